/** Resolves the names in Kotlin sources without a compiler. Members and the names inside libraries are not checked. */
import { listCaptures } from './listCaptures';

/** The names that need no import. Add any other such name that the check reports. */
const IMPLICIT_NAMES = [
  // Kotlin's default imports
  'Any Array ArrayList Boolean ByteArray CharSequence Charsets Collection Double Exception Float HashMap',
  'IllegalArgumentException IllegalStateException Int JvmStatic List Long Map MutableList MutableMap',
  'MutableSet Pair RuntimeException Set String Suppress Synchronized System Thread Throwable Unit Volatile',
  // Functions of Expo's ModuleDefinitionBuilder
  'AsyncFunction Constant Events Function Name OnActivityEntersForeground OnCreate OnDestroy',
  // Constants inherited from android.app.Service
  'START_NOT_STICKY START_STICKY',
].flatMap((line) => line.split(' '));

/** Functions of kotlinx.coroutines that share their name with no member. */
const COROUTINE_CALL_PATTERN =
  /\b(async|cancelAndJoin|coroutineScope|delay|launch|withContext|withLock|withTimeout\w*)(?:\(| \{)/g;
const OWN_PACKAGE_PREFIX = 'app.dosewren.';
const COMMENT_OR_LITERAL_PATTERN =
  /"""[^]*?"""|"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])+'|`.*?`|\/\/.*|\/\*[^]*?\*\//g;
const IMPORT_PATTERN = /^import ([\w.]+)(?: as (\w+))?/gm;
/** Captures the name, after any type parameters and receiver. */
const DECLARATION = String.raw`(?:class|fun|interface|object|typealias|val|var) (?:<.+?> )?(?:[\w<>?]+\.)*(\w+)`;

interface KotlinFile {
  path: string;
  packageName: string;
  /** Without the package and import lines, comments and literals. */
  code: string;
  importsByName: Map<string, string>;
}

export function parseKotlinFile(path: string, text: string): KotlinFile {
  const code = text.replace(COMMENT_OR_LITERAL_PATTERN, (literal) =>
    literal.startsWith('"') ? `(${listCaptures(literal, /\$(\w+|\{.*?\})/g).join()})` : ' ',
  );
  const imports = [...code.matchAll(IMPORT_PATTERN)].map(
    ([, qualifiedName = '', alias]) => [alias ?? getSimpleName(qualifiedName), qualifiedName] as const,
  );
  return {
    path,
    packageName: listCaptures(code, /^package (\S+)/gm).join(),
    code: code.replace(/^(?:package|import) .*/gm, ''),
    importsByName: new Map(imports),
  };
}

function getSimpleName(qualifiedName: string): string {
  return qualifiedName.replace(/.*\./, '');
}

/** Returns the qualified names of the top-level declarations that are not private. */
export function listExportedNames({ packageName, code }: KotlinFile): string[] {
  const pattern = new RegExp(String.raw`^(?!private )(?:[a-z]+ )*${DECLARATION}`, 'gm');
  return listCaptures(code, pattern).map((name) => `${packageName}.${name}`);
}

/** Returns the declarations at any depth, the enum entries and the type parameters. */
function listLocalNames(code: string): string[] {
  return [
    new RegExp(String.raw`\b(?:fun (?=interface))?${DECLARATION}`, 'g'),
    /\benum class [^{]+\{([^;}]*)/g,
    /\b(?:fun |(?:class|interface) \w+)<(?:reified |in |out )?(\w+(?:, \w+)*)/g,
  ].flatMap((pattern) => listCaptures(listCaptures(code, pattern).join(), /(?<![\w@(])(\w+)/g));
}

/** `generatedNames` are the qualified names of classes that the build generates. */
export function listUnresolvedNames(files: KotlinFile[], generatedNames: string[]): string[] {
  const exportedNames = new Set([...files.flatMap(listExportedNames), ...generatedNames]);
  const importedNames = files.flatMap(({ importsByName }) => [...importsByName.values()]);
  const topLevelNames = new Set([...exportedNames, ...importedNames].map(getSimpleName));

  return files.flatMap(({ path, packageName, code, importsByName }) => {
    const visibleNames = new Set([...IMPLICIT_NAMES, ...importsByName.keys(), ...listLocalNames(code)]);
    const usedNames = new Set([
      ...listCaptures(code, /(?<!\w|[^.]\.|\w::)([A-Z]\w*)/g),
      ...listCaptures(code, COROUTINE_CALL_PATTERN),
      // Any other unqualified name can be a parameter or an inherited member.
      ...listCaptures(code, /(?<![\w.])([a-z]\w*)(?:[(<.]| \{)/g).filter((name) => topLevelNames.has(name)),
    ]);
    return [
      ...[...usedNames]
        .filter((name) => !visibleNames.has(name) && !exportedNames.has(`${packageName}.${name}`))
        .map((name) => `${path}: ${name} is not imported, declared in ${packageName} or in IMPLICIT_NAMES`),
      ...[...importsByName.values()]
        .filter((name) => name.startsWith(OWN_PACKAGE_PREFIX) && !exportedNames.has(name))
        .map((name) => `${path}: import ${name} matches no non-private top-level declaration`),
    ];
  });
}
