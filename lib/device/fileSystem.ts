import type * as FileSystem from 'expo-file-system';

export type FileSystemModule = Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;

/** The cache subdirectory that holds the files handed to the share sheet. */
export const OUTGOING_DIRECTORY_NAME = 'OutgoingFiles';

export function deleteIfExists(entry: FileSystem.File | FileSystem.Directory): void {
  if (entry.exists) entry.delete();
}
