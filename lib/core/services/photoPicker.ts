import type { Bytes } from '@/lib/core/domain/bytes';

export const MAX_PHOTO_EDGE_PIXELS = 1024;
export const PHOTO_JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; jpegBytes: Bytes } | { status: 'cancelled' | 'cameraDenied' };

export interface PhotoPicker {
  /**
   * Scales the photo down to `MAX_PHOTO_EDGE_PIXELS` and encodes its pixels again, which drops the location
   * and all other metadata. It leaves no copy on disk.
   */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
}
