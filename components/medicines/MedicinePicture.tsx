import type { ReactNode } from 'react';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { usePhotoUri } from '@/lib/hooks/usePhotoUri';

import { MedicineDrawing } from './MedicineDrawing';

interface MedicinePictureProps {
  medicine: Pick<Medicine, 'name' | 'form' | 'photoFileName'>;
  size?: number;
  /** Pass false inside a pressable row, which cannot contain another button. */
  isEnlargeable?: boolean;
}

/** The medicine's photo, or a drawing of its form when it has none. */
export function MedicinePicture({
  medicine: { name, form, photoFileName },
  size = 52,
  isEnlargeable = true,
}: MedicinePictureProps): ReactNode {
  const uri = usePhotoUri(isEnlargeable ? null : photoFileName);
  const drawing = <MedicineDrawing form={form} size={size} />;
  if (isEnlargeable)
    return (
      <PhotoThumbnail photoFileName={photoFileName} medicineName={name} size={size} fallback={drawing} />
    );
  return uri ? <PhotoImage key={photoFileName} uri={uri} width={size} /> : drawing;
}
