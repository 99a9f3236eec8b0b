import { encodeBase64 } from '@/lib/core/domain/bytes';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { openPhotoStore } from './photoStore';

/** Resolves with a data URI, which keeps the decrypted photo off the disk, or null for an unreadable photo. */
export async function loadPhotoUri(
  { services }: UseCaseContext,
  photoFileName: string,
): Promise<string | null> {
  const jpegBytes = await (await openPhotoStore(services)).readPhoto(photoFileName);
  return jpegBytes && `data:image/jpeg;base64,${encodeBase64(jpegBytes)}`;
}
