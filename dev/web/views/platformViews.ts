import type { PlatformViews } from '@/lib/runtime/platformViews';

import { BrowserDateTimeInput } from './BrowserDateTimeInput';

export const browserPlatformViews: PlatformViews = {
  DateTimeInput: BrowserDateTimeInput,
};
