import { ALLOWED_STATUS_BY_SYSTEM } from '@/dev/fakes/reminders/systemStatus';
import { loadFixture } from '@/dev/fixtures/loadFixture';
import type { AppServices } from '@/lib/core/services/appServices';
import { startRuntime } from '@/lib/runtime/startRuntime';

import { changeSystemSettings } from './services/alarmSystem';
import { setPreviewTimeZone, setPreviewWallTime } from './services/clock';
import { useLocaleStore } from './services/localeProvider';
import { useSystemUiStore } from './systemUi/systemUiStore';
import { applyTextScale, useTextScaleStore } from './textScale';

/** Reads a query parameter and removes it from the address, so that a reload does not apply it again. */
function consumeQueryParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  history.replaceState(history.state, '', url);
  return value;
}

/** Applies the query parameters listed in docs/preview.md. */
export async function applyLaunchOptions(services: AppServices): Promise<void> {
  const [timeZone, wallTime, languageTag, textScale, reminderVisibility, fixtureName] = [
    'zone',
    'now',
    'locale',
    'textScale',
    'reminders',
    'fixture',
    'profile',
  ].map(consumeQueryParameter);

  if (timeZone) setPreviewTimeZone(timeZone);
  if (wallTime) setPreviewWallTime(wallTime);
  if (languageTag) useLocaleStore.setState({ languageTag });
  if (textScale) useTextScaleStore.setState({ textScale: Number(textScale) });
  applyTextScale();
  if (reminderVisibility) useSystemUiStore.setState({ isVisible: reminderVisibility !== 'hidden' });

  if (fixtureName && !(await services.sqlConnectionFactory.hasDatabase())) {
    changeSystemSettings(ALLOWED_STATUS_BY_SYSTEM.Android);
    const runtime = await startRuntime(services);
    await loadFixture(runtime.context, fixtureName);
    await runtime.stop();
  }
}
