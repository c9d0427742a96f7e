import type { FileLocation } from '../files/types';

export interface SharedFile {
  /** Must be under the cache root. The last path segment is the name that the recipient sees. */
  location: FileLocation;
  mimeType: string;
}

export interface Sharing {
  /** Opens the system share sheet. A dismissal resolves. */
  shareFile(file: SharedFile): Promise<void>;
  /** `null` where the share sheet already offers saving to files. */
  saveFile: ((file: SharedFile) => Promise<'saved' | 'cancelled'>) | null;
}
