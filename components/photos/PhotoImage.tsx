import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { BORDER_RADIUS } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

interface PhotoImageProps extends Pick<ImageProps, 'accessibilityLabel' | 'contentFit'> {
  uri: string;
  /** The image is square. */
  width: number | '100%';
}

/** Draws a decrypted photo. It is decorative unless it has an `accessibilityLabel`. */
export function PhotoImage({ uri, width, accessibilityLabel = '', contentFit }: PhotoImageProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      // The default policy would write the decrypted photo to the disk cache.
      cachePolicy="memory"
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      contentFit={contentFit}
      style={{ width, aspectRatio: 1, borderRadius: BORDER_RADIUS, backgroundColor: useColors().surface }}
    />
  );
}
