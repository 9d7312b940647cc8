import { Buffer } from 'node:buffer';

import type { Documents, SharedFileInfo, SharedPdf } from '../lib/services/documents';

export function createFakeDocuments() {
  const controls = {
    /** What the picker answers; null cancels it. */
    pickedFile: null as { name: string; bytes: Uint8Array } | null,
    clipboardText: '',
    /** As on a phone, shared files remain until `deleteTemporaryFiles`. */
    sharedFiles: [] as (SharedFileInfo & { bytes: Uint8Array })[],
    sharedPdfs: [] as SharedPdf[],
  };

  const documents: Documents = {
    async pickDocument() {
      if (!controls.pickedFile) return null;
      const { name, bytes } = controls.pickedFile;
      return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    readClipboardText: async () => controls.clipboardText,
    shareFile: async (file) => void controls.sharedFiles.push(file),
    async shareStream({ name, mimeType, writeContent }) {
      const chunks: Uint8Array[] = [];
      await writeContent(async (bytes) => void chunks.push(bytes));
      controls.sharedFiles.push({ name, mimeType, bytes: new Uint8Array(Buffer.concat(chunks)) });
    },
    sharePdf: async (pdf) => void controls.sharedPdfs.push(pdf),
    async deleteTemporaryFiles() {
      controls.sharedFiles = [];
      controls.sharedPdfs = [];
    },
  };
  return Object.assign(controls, documents);
}
