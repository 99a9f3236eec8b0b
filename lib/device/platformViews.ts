import type { PlatformViews } from '@/lib/runtime/platformViews';

import { DeviceDateTimeInput } from './DeviceDateTimeInput';

export const devicePlatformViews: PlatformViews = {
  DateTimeInput: DeviceDateTimeInput,
};
