import type { PhotoPickResult } from '@/lib/core/services/photoPicker';

/** A JFIF header followed by filler. */
export const SAMPLE_JPEG_BYTES = new Uint8Array(
  Buffer.concat([Buffer.from('ffd8ffe000104a46494600', 'hex'), Buffer.from('pixels'.repeat(40))]),
);

export function createFakePhotoPicker() {
  return {
    pickPhoto: async (): Promise<PhotoPickResult> => ({ status: 'picked', jpegBytes: SAMPLE_JPEG_BYTES }),
  };
}
