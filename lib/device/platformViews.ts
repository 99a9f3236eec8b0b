import type { PlatformViews } from '@/lib/runtime/platformViews';

import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { DeviceDocumentPreview } from './DeviceDocumentPreview';

export const devicePlatformViews: PlatformViews = {
  DateTimeInput: DeviceDateTimeInput,
  DocumentPreview: DeviceDocumentPreview,
};
