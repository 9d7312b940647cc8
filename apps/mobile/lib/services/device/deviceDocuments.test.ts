import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceDocuments } from './deviceDocuments';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const CSV_FILE = { name: 'Κουζίνα 2027-01-15.csv', mimeType: 'text/csv', bytes: BYTES };
const PDF = { name: 'Kitchen.pdf', html: '<p></p>', page: { widthPt: 595, heightPt: 842, marginPt: 40 } };

const getExportedFile = (name) => new File(Paths.cache, 'exports', name);

async function writeCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  await file.write(BYTES);
  return file;
}

async function sharePdf(signal = new AbortController().signal) {
  const { uri } = await writeCacheFile('Print/1234.pdf');
  printToFileAsync.mockResolvedValue({ uri });
  await deviceDocuments.sharePdf({ ...PDF, signal });
}

afterEach(async () => {
  jest.clearAllMocks();
  await deviceDocuments.deleteTemporaryFiles();
});

it('shares a file by its URI and MIME type', async () => {
  await deviceDocuments.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith(getExportedFile(CSV_FILE.name).uri, { mimeType: 'text/csv' });
});

it('replaces an earlier export of the same name', async () => {
  await deviceDocuments.shareFile({ ...CSV_FILE, bytes: Uint8Array.of(9) });
  await deviceDocuments.shareFile(CSV_FILE);

  expect(await getExportedFile(CSV_FILE.name).bytes()).toEqual(BYTES);
});

it('joins the chunks of a stream', async () => {
  await deviceDocuments.shareStream({
    ...CSV_FILE,
    async writeContent(appendBytes) {
      await appendBytes(Uint8Array.of(1));
      await appendBytes(Uint8Array.of(2, 3));
    },
  });

  expect(await getExportedFile(CSV_FILE.name).bytes()).toEqual(BYTES);
});

it('deletes the partial file when a stream fails', async () => {
  const writeContent = () => Promise.reject(new Error('No space'));

  await expect(deviceDocuments.shareStream({ ...CSV_FILE, writeContent })).rejects.toThrow('No space');
  expect(getExportedFile(CSV_FILE.name).exists).toBe(false);
});

it('prints with the page size and margins', async () => {
  await sharePdf();

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: PDF.html,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

it('shares the printed PDF under its own name', async () => {
  await sharePdf();

  const file = getExportedFile('Kitchen.pdf');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf' });
  expect(await file.bytes()).toEqual(BYTES);
});

it('does not share a cancelled PDF', async () => {
  await sharePdf(AbortSignal.abort());

  expect(shareAsync).not.toHaveBeenCalled();
});

it.each(['exports/a.csv', 'DocumentPicker/a.csv', 'Print/a.pdf'])(
  'deletes %s as a temporary file',
  async (path) => {
    const file = await writeCacheFile(path);

    await deviceDocuments.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

it('reads a picked document whose provider reports no size', async () => {
  const { uri } = await writeCacheFile('DocumentPicker/1234.csv');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Budget.csv', uri }] });

  const document = await deviceDocuments.pickDocument();

  expect(document).toMatchObject({ name: 'Budget.csv', sizeBytes: 3 });
  expect(await document.readBytes()).toEqual(BYTES);
});

it('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocuments.pickDocument()).toBeNull();
});

it('reads the clipboard as text', async () => {
  getStringAsync.mockResolvedValue('Tiles\t100');

  expect(await deviceDocuments.readClipboardText()).toBe('Tiles\t100');
});
