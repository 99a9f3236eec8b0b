import type { PhotoPickResult } from '@/lib/core/services/photoPicker';

/** An 8 × 8 JPEG with the comment "sample pixels". */
export const SAMPLE_JPEG_BYTES = new Uint8Array(
  Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD//gAPc2FtcGxlIHBpeGVsc//bAEMAKBweIx4ZKCMhIy0rKDA8ZEE8Nzc8e1hdSWSRgJmWj4CM' +
      'iqC05sOgqtqtiozI/8va7vX///+bwf////r/5v3/+P/bAEMBKy0tPDU8dkFBdviljKX4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4' +
      '+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+Pj4+P/AABEIAAgACAMBIgACEQEDEQH/xAAVAAEBAAAAAAAAAAAAAAAAAAAABP/EABQQAQAA' +
      'AAAAAAAAAAAAAAAAAAD/xAAVAQEBAAAAAAAAAAAAAAAAAAAAA//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKAB' +
      'R//Z',
    'base64',
  ),
);

export function createFakePhotoPicker() {
  return {
    pickPhoto: async (): Promise<PhotoPickResult> => ({ status: 'picked', jpegBytes: SAMPLE_JPEG_BYTES }),
  };
}
