import { createProfileStore } from '@/dev/web/profile';
import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY, type PhotoPicker } from '@/lib/core/services/photoPicker';

import { selectBrowserFile } from './fileSharing';

export const useCameraStore = createProfileStore('camera', { isAllowed: true });

/** The file dialog stands in for both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && !useCameraStore.getState().isAllowed) return { status: 'cameraDenied' };
    const file = await selectBrowserFile('image/*');
    if (!file) return { status: 'cancelled' };

    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
    return { status: 'picked', jpegBytes: new Uint8Array(await blob.arrayBuffer()) };
  },
};
