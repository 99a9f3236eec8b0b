import type * as DocumentPicker from 'expo-document-picker';
import type * as Sharing from 'expo-sharing';
import type { Platform } from 'react-native';

import { MINUTE_MS } from '@/lib/core/domain/time/durations';
import type { FileSharing } from '@/lib/core/services/fileSharing';

import { deleteIfExists, type FileSystemModule, OUTGOING_DIRECTORY_NAME } from './fileSystem';

/** Android closes the share sheet before the receiving app, such as a cloud drive, has read the file. */
const ANDROID_DELETION_DELAY_MS = 10 * MINUTE_MS;

interface FileSharingModules {
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  fileSystem: FileSystemModule;
  platform: Pick<typeof Platform, 'OS'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
}

export function createDeviceFileSharing({
  documentPicker,
  fileSystem: { Directory, File, Paths },
  platform,
  sharing,
}: FileSharingModules): FileSharing {
  let shareCount = 0;

  return {
    async shareFile({ fileName, mimeType, bytes }) {
      // One directory per share, so that a delayed deletion cannot remove a later file of the same name.
      shareCount += 1;
      const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME, String(shareCount));
      try {
        directory.create({ idempotent: true, intermediates: true });
        const file = new File(directory, fileName);
        file.write(bytes);
        await sharing.shareAsync(file.uri, { mimeType });
      } catch (error) {
        deleteIfExists(directory);
        throw error;
      }
      if (platform.OS === 'android') setTimeout(() => deleteIfExists(directory), ANDROID_DELETION_DELAY_MS);
      else deleteIfExists(directory);
    },
    async pickFile(maxByteCount) {
      const asset = (await documentPicker.getDocumentAsync()).assets?.[0];
      if (!asset) return { status: 'cancelled' };
      // The picker returns its own copy in the cache. `asset.size` is absent for some document providers.
      const file = new File(asset.uri);
      try {
        return file.size > maxByteCount
          ? { status: 'tooLarge' }
          : { status: 'picked', bytes: await file.bytes() };
      } finally {
        deleteIfExists(file);
      }
    },
  };
}
