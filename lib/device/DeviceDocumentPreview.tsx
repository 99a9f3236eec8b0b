import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentPreviewProps } from '@/lib/runtime/platformViews';

/** WebView hands a URL outside this list to the system browser, so every URL must reach the handler below. */
const ALL_ORIGINS = ['*'];

export function DeviceDocumentPreview({ document, accessibilityLabel }: DocumentPreviewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html: document.html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      incognito
      // The pages are laid out for print, so they are enlarged by pinching and not by the text size setting.
      textZoom={100}
    />
  );
}
