/** A relative path, because the absolute path of an iOS app container changes between launches. */
export interface FileLocation {
  root: 'documents' | 'cache';
  path: string;
}

export interface FileStore {
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(location: FileLocation, bytes: Uint8Array): Promise<void>;
  /** Resolves to `null` when the file does not exist. */
  readFile(location: FileLocation): Promise<Uint8Array | null>;
  hasFile(location: FileLocation): Promise<boolean>;
  /** Names of the direct children; empty when the directory does not exist. */
  listDirectory(location: FileLocation): Promise<string[]>;
  /** Removes a file, or a directory with its content. An empty path empties the root. */
  removePath(location: FileLocation): Promise<void>;
  /** A URI that `Image` and `PdfView` can load. */
  getUri(location: FileLocation): string;
}
