import { ALLOWED_STATUS_BY_SYSTEM } from '@/dev/fakes/reminders/systemStatus';
import { loadFixture } from '@/dev/fixtures/loadFixture';
import type { AppServices } from '@/lib/core/services/appServices';
import { startRuntime } from '@/lib/runtime/startRuntime';

import { launchParameters } from './launchParameters';
import { changeSystemSettings } from './services/alarmSystem';
import { setPreviewTimeZone, setPreviewWallTime } from './services/clock';
import { useLocaleStore } from './services/localeProvider';
import { useSystemUiStore } from './systemUi/systemUiStore';
import { applyTextScale, useTextScaleStore } from './textScale';

/** Applies the query parameters listed in docs/development.md. */
export async function applyLaunchOptions(services: AppServices): Promise<void> {
  const { timeZone, wallTime, languageTag, textScale, reminderVisibility, fixtureName } = launchParameters;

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
