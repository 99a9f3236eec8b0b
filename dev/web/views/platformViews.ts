import type { PlatformViews } from '@/lib/runtime/platformViews';

import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserDocumentPreview } from './BrowserDocumentPreview';

export const browserPlatformViews: PlatformViews = {
  DateTimeInput: BrowserDateTimeInput,
  DocumentPreview: BrowserDocumentPreview,
};
