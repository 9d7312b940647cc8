import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents, SharedPdf, SharedStream } from '../documents';

/** A file stays here after the share sheet closes, because an Android app may read it later. */
const EXPORT_DIRECTORY = 'exports';

/** expo-document-picker and expo-print write to the last two. */
const TEMPORARY_DIRECTORIES = [EXPORT_DIRECTORY, 'DocumentPicker', 'Print'];

function createExportFile(name: string): File {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function shareStream({ name, mimeType, writeContent }: SharedStream): Promise<void> {
  const file = createExportFile(name);
  try {
    await writeContent((bytes) => file.write(bytes, { append: true }));
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}

async function sharePdf({ name, html, page, signal }: SharedPdf): Promise<void> {
  const { widthPt, heightPt, marginPt } = page;
  const { uri } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // Only iOS reads `margins`, and only Android reads the HTML's @page rule.
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
  });
  const printedFile = new File(uri);
  if (signal.aborted) return printedFile.delete();

  // The printed file has a UUID for a name, which the recipient would see.
  const file = createExportFile(name);
  await printedFile.move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

export const deviceDocuments: Documents = {
  async pickDocument() {
    // No type filter: Android's providers give CSV files many MIME types, and a filter would disable some.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // `asset.size` is missing when the provider does not report it.
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  readClipboardText: () => getStringAsync(),
  shareFile: ({ bytes, ...fileInfo }) =>
    shareStream({ ...fileInfo, writeContent: (appendBytes) => appendBytes(bytes) }),
  shareStream,
  sharePdf,
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
