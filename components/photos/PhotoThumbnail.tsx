import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { usePhotoUri } from '@/lib/hooks/usePhotoUri';
import { translateText } from '@/lib/i18n';

import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  photoFileName: string | null;
  medicineName: string;
  size: number;
  /** Shown while there is no photo to show. */
  fallback: ReactNode;
}

/** A medicine's photo, which enlarges on tap. */
export function PhotoThumbnail({
  photoFileName,
  medicineName,
  size,
  fallback,
}: PhotoThumbnailProps): ReactNode {
  const uri = usePhotoUri(photoFileName);
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (uri === null) return fallback;

  return (
    <>
      <PressableSurface
        aria-label={translateText('photos.enlarge', { medicineName })}
        onPress={() => setIsEnlarged(true)}
      >
        {/* Without the key, a recycled row would show the previous medicine until the new photo is decoded. */}
        <PhotoImage key={photoFileName} uri={uri} width={size} />
      </PressableSurface>
      {isEnlarged && (
        <Dialog title={medicineName} onDismiss={() => setIsEnlarged(false)}>
          <PhotoImage
            uri={uri}
            width="100%"
            contentFit="contain"
            accessibilityLabel={translateText('photos.description', { medicineName })}
          />
        </Dialog>
      )}
    </>
  );
}
