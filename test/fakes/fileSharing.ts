import type { Bytes } from '@/lib/core/domain/bytes';
import type { FilePickResult, OutgoingFile } from '@/lib/core/services/fileSharing';

export function createFakeFileSharing() {
  const sharedFiles: OutgoingFile[] = [];
  let fileToPick: Bytes | null = null;
  return {
    sharedFiles,
    /** Sets what the user picks from now on. With null the user cancels the picker. */
    setFileToPick(bytes: Bytes | null) {
      fileToPick = bytes;
    },
    shareFile: async (file: OutgoingFile) => void sharedFiles.push(file),
    async pickFile(maxByteCount: number): Promise<FilePickResult> {
      if (!fileToPick) return { status: 'cancelled' };
      return fileToPick.length > maxByteCount
        ? { status: 'tooLarge' }
        : { status: 'picked', bytes: fileToPick };
    },
  };
}
