export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFileInfo {
  /** A safe file name, with its extension. */
  name: string;
  mimeType: string;
}

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export interface SharedStream extends SharedFileInfo {
  /** A rejection discards the file. */
  writeContent(appendBytes: AppendBytes): Promise<void>;
}

export interface SharedPdf {
  name: string;
  html: string;
  page: { widthPt: number; heightPt: number; marginPt: number };
  /** Rendering cannot be interrupted, but once this aborts the share sheet does not open. */
  signal: AbortSignal;
}

/** Files that enter and leave the app. The share methods resolve when the share sheet closes, used or not. */
export interface Documents {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Resolves to the empty string when there is no text, or when the user refuses the paste on iOS. */
  readClipboardText(): Promise<string>;
  shareFile(file: SharedFileInfo & { bytes: Uint8Array }): Promise<void>;
  /** Shares a file that may be too large to hold in memory. */
  shareStream(stream: SharedStream): Promise<void>;
  sharePdf(pdf: SharedPdf): Promise<void>;
  /** Deletes the shared files and the copies of picked ones. */
  deleteTemporaryFiles(): Promise<void>;
}
