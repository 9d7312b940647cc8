import type { Documents, PickedDocument, SharedFileInfo } from '../lib/services/documents';

function toPickedDocument(file: File): PickedDocument {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function downloadFile({ name, mimeType }: SharedFileInfo, parts: BlobPart[]): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A file input stands in for the picker, and a download for the share sheet. A PDF downloads as its HTML. */
export const browserDocuments: Documents = {
  pickDocument() {
    const input = document.createElement('input');
    input.type = 'file';
    return new Promise((resolve) => {
      input.onchange = () => resolve(input.files?.[0] ? toPickedDocument(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    });
  },
  readClipboardText: () => navigator.clipboard.readText(),
  shareFile: async (file) => downloadFile(file, [file.bytes.slice()]),
  async shareStream(stream) {
    const parts: BlobPart[] = [];
    await stream.writeContent(async (bytes) => void parts.push(bytes.slice()));
    downloadFile(stream, parts);
  },
  sharePdf: async ({ name, html }) => downloadFile({ name: `${name}.html`, mimeType: 'text/html' }, [html]),
  async deleteTemporaryFiles() {},
};
