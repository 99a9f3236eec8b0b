import type { Bytes } from '@/lib/core/domain/bytes';

export interface OutgoingFile {
  /** With its extension. It must not contain the user's text: the receiving app displays it. */
  fileName: string;
  mimeType: string;
  bytes: Bytes;
}

export type FilePickResult = { status: 'picked'; bytes: Bytes } | { status: 'cancelled' | 'tooLarge' };

/** The only way in which a file enters or leaves the app. */
export interface FileSharing {
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Accepts any name and type. A file larger than `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<FilePickResult>;
}
