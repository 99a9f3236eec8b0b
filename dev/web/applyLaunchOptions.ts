import { loadFixture } from '@/dev/fixtures/loadFixture';
import type { AppServices } from '@/lib/core/services/appServices';
import { startRuntime } from '@/lib/runtime/startRuntime';

import { setPreviewTimeZone, setPreviewWallTime } from './services/clock';
import { useLocaleStore } from './services/localeProvider';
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
  const [timeZone, wallTime, languageTag, textScale, fixtureName] = [
    'zone',
    'now',
    'locale',
    'textScale',
    'fixture',
    'profile',
  ].map(consumeQueryParameter);

  if (timeZone) setPreviewTimeZone(timeZone);
  if (wallTime) setPreviewWallTime(wallTime);
  if (languageTag) useLocaleStore.setState({ languageTag });
  if (textScale) useTextScaleStore.setState({ textScale: Number(textScale) });
  applyTextScale();

  if (fixtureName && !(await services.sqlConnectionFactory.hasDatabase())) {
    const runtime = await startRuntime(services);
    await loadFixture(runtime.context, fixtureName);
    await runtime.stop();
  }
}
