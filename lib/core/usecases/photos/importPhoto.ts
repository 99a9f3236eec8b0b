import type { PhotoSource } from '@/lib/core/services/photoPicker';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { openPhotoStore } from './photoStore';

type PhotoImportResult =
  { status: 'imported'; photoFileName: string } | { status: 'cancelled' | 'cameraDenied' };

/** Stores a picked photo. Unless a medicine is then saved with it, the next launch deletes it. */
export async function importPhoto(
  { services }: UseCaseContext,
  source: PhotoSource,
): Promise<PhotoImportResult> {
  const result = await services.photoPicker.pickPhoto(source);
  if (result.status !== 'picked') return result;
  const photoStore = await openPhotoStore(services);
  return { status: 'imported', photoFileName: await photoStore.writePhoto(result.jpegBytes) };
}
