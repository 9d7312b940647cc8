import type { Checkpoint } from '@lintel/slices';
import { DecodeUTF8, Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import sumBy from 'lodash/sumBy';

import { ImportError, MAX_UNPACKED_BYTES } from './importError';

const PACKED_BYTES_PER_STEP = 8 * 1024;

/** The workbook, its relationships, styles, shared strings and worksheets. */
const REQUIRED_PART_PATH = /^xl\/(?:_rels\/workbook\.xml\.rels|(?:worksheets\/)?(?!calcChain)[^/]+\.xml)$/;

/** Reads only the archive's directory: the filter rejects every entry, so nothing is inflated. */
function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter: (entry) => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function assertSupportedArchive(entries: readonly UnzipFileInfo[]): void {
  const paths = entries.map((entry) => entry.name);
  if (paths.some((path) => /\.iwa$|Index\.zip$/.test(path))) throw new ImportError('numbers_file');
  if (paths.includes('content.xml')) throw new ImportError('ods_file');
  const declaredByteCount = sumBy(entries, (entry) => entry.originalSize);
  if (declaredByteCount > MAX_UNPACKED_BYTES) throw new ImportError('unpacked_too_large');
  if (!paths.includes('xl/workbook.xml')) throw new ImportError('unreadable_workbook');
}

/** Returns the XML of the parts that hold cell data, by path. */
export async function unpackWorkbook(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Map<string, string>> {
  assertSupportedArchive(listEntries(bytes));

  const parts = new Map<string, string>();
  let unpackedByteCount = 0;
  const archive = new Unzip((entry) => {
    if (!REQUIRED_PART_PATH.test(entry.name)) return;
    const texts: string[] = [];
    const decoder = new DecodeUTF8((text, isFinal) => {
      texts.push(text);
      if (isFinal) parts.set(entry.name, texts.join(''));
    });
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      // The declared sizes may be wrong.
      unpackedByteCount += chunk.length;
      if (unpackedByteCount > MAX_UNPACKED_BYTES) throw new ImportError('unpacked_too_large');
      decoder.push(chunk, isFinal);
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += PACKED_BYTES_PER_STEP) {
    await checkpoint(offset / bytes.length);
    const endOffset = offset + PACKED_BYTES_PER_STEP;
    archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  return parts;
}
