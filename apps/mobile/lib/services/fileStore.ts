export type Bytes = Uint8Array<ArrayBuffer>;

/** Files under one root directory. Every path is relative, because iOS moves the root on an app update. */
export interface FileStore {
  /** Creates missing directories. A crash leaves the whole file or none. */
  writeFile(path: string, bytes: Bytes): Promise<void>;
  readFile(path: string): Promise<Bytes>;
  /** Resolves to a URI for an `Image`, valid for this launch only, or to null when the file is missing. */
  findFileUri(path: string): Promise<string | null>;
  /** A missing directory has no files. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory is missing. */
  deleteDirectory(directoryPath: string): Promise<void>;
}
