import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { getViewportWidth } from '@/lib/core/domain/paper';
import type { DocumentPreviewProps } from '@/lib/runtime/platformViews';

/** An iframe ignores the document's viewport tag, so it is scaled to fit as a phone's web view would be. */
export function BrowserDocumentPreview({ document, accessibilityLabel }: DocumentPreviewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const width = getViewportWidth(document.paper);
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {layout && layout.width > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={document.html}
          sandbox="allow-same-origin"
          style={{
            position: 'absolute',
            width,
            height: (layout.height * width) / layout.width,
            border: 0,
            transform: `scale(${layout.width / width})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
