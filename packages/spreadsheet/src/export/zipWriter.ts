import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { concatenateBytes } from './bytes';

/** The fastest level, because Hermes runs the compressor in its interpreter. */
const DEFLATE_OPTIONS = { level: 1 } as const;

interface ZipTextEntry {
  appendText(text: string): void;
  close(): void;
}

/** Writes a ZIP archive in steps. It uses only fflate's synchronous streams, as the others need a Worker. */
export class ZipWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });

  openTextEntry(path: string): ZipTextEntry {
    const entry = new ZipDeflate(path, DEFLATE_OPTIONS);
    this.zip.add(entry);
    return {
      appendText: (text) => entry.push(strToU8(text)),
      close: () => entry.push(new Uint8Array(0), true),
    };
  }

  addTextEntry(path: string, text: string): void {
    const entry = this.openTextEntry(path);
    entry.appendText(text);
    entry.close();
  }

  addUncompressedEntry(path: string, bytes: Uint8Array): void {
    const entry = new ZipPassThrough(path);
    this.zip.add(entry);
    entry.push(bytes, true);
  }

  close(): void {
    this.zip.end();
  }

  /** Returns the output since the previous call, and releases it. */
  drainOutput(): Uint8Array {
    return concatenateBytes(this.chunks.splice(0));
  }
}
