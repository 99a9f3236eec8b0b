import { listUnresolvedReferences } from '@/scripts/native/androidReferences';

const MODULE_FILES = {
  'build.gradle': "android { namespace 'app.dosewren.sample' }",
  'src/main/AndroidManifest.xml': '<activity android:exported="false"\n android:name=".SampleActivity" />',
  'src/main/res/layout/screen.xml': '<TextView android:id="@+id/title" />',
  'src/main/res/values-night/strings.xml': '<string name="greeting">Hello</string>',
  'src/main/java/core/Plan.kt': `package app.dosewren.sample.core
const val MINUTE_MS = 60_000L
private class Cache
enum class ActionType { TAKE, SKIP }
fun interface Listener { fun onChange() }
inline fun <reified Value : Any> parsePlan(json: String): Value? = null`,
  'src/main/java/core/Engine.kt': `package app.dosewren.sample.core
class Engine(val listener: Listener)`,
  'src/main/java/SampleActivity.kt': `package app.dosewren.sample
import android.app.Activity
import android.os.Build
import android.os.Bundle as SavedState
import app.dosewren.sample.core.ActionType
import app.dosewren.sample.core.MINUTE_MS
import app.dosewren.sample.core.parsePlan
import kotlinx.coroutines.launch
/** Neither a Comment nor a Literal names a type. */
class SampleActivity : Activity() {
  override fun onCreate(state: SavedState?) {
    setContentView(R.layout.screen)
    showText(R.id.title, R.string.greeting, android.R.string.ok, "Open https://Host \${Build.MODEL}")
    for (offset in 0..MINUTE_MS) scope.launch { parsePlan<String>(ActionType.TAKE.name) }
  }
}`,
};

function checkModule(searchText = '', replacement = '') {
  return listUnresolvedReferences(
    Object.entries(MODULE_FILES).map(([path, text]) => ({
      path,
      text: text.replace(searchText, replacement),
    })),
  );
}

test('a valid module has no unresolved reference', () => {
  expect(checkModule()).toEqual([]);
});

test.each(['Activity', 'Build', 'SavedState', 'ActionType', 'MINUTE_MS', 'parsePlan', 'launch'])(
  'reports a missing import of %s',
  (name) => {
    expect(checkModule(new RegExp(`^import .*\\b${name}$`, 'm'))).toEqual([
      expect.stringContaining(`SampleActivity.kt: ${name} is not imported`),
    ]);
  },
);

test.each([
  ['sample.core.parsePlan', 'sample.parsePlan', 'import app.dosewren.sample.parsePlan matches no'],
  ['const val', 'private const val', 'import app.dosewren.sample.core.MINUTE_MS matches no'],
  ['listener: Listener', 'cache: Cache', 'Engine.kt: Cache is not imported'],
  ['listener: Listener', 'viewId: Int = R.id.title', 'Engine.kt: R is not imported'],
  ['R.layout.screen', 'R.drawable.screen', 'R.drawable.screen matches no resource'],
  ['@+id/title', '@+id/heading', 'R.id.title matches no resource'],
  ['name="greeting"', 'name="welcome"', 'R.string.greeting matches no resource'],
  ['".SampleActivity"', '".core.SampleActivity"', 'the component .core.SampleActivity matches no class'],
])('reports the change from %s to %s', (searchText, replacement, expectedMessage) => {
  expect(checkModule(searchText, replacement)).toEqual([expect.stringContaining(expectedMessage)]);
});
