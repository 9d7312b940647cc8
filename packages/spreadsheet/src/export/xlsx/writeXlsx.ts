import { getCurrencyExponent } from '@lintel/budget';
import { createCheckpoint, scaleCheckpoint, type Checkpoint } from '@lintel/slices';

import { forEachBatch } from '../batches';
import { listExportRows, type ExportRow } from '../exportRows';
import type { ExportOptions, ExportSource } from '../exportSource';
import { ZipWriter } from '../zipWriter';
import { buildSharedStringXml, SharedStringTable } from './sharedStrings';
import { buildStylesXml } from './styles';
import {
  buildWorkbookParts,
  MAIN_NAMESPACE,
  SHARED_STRINGS_PATH,
  SHEET_PATH,
  STYLES_PATH,
  XML_DECLARATION,
} from './workbookParts';
import { buildRowXml, buildSheetPrefix, buildSheetSuffix, type SheetContext } from './worksheet';

const FIRST_ITEM_ROW_NUMBER = 2;
const SHEET_PROGRESS_FRACTION = 0.8;

async function writeSheet(
  zip: ZipWriter,
  rows: readonly ExportRow[],
  context: SheetContext,
  checkpoint: Checkpoint,
): Promise<void> {
  const entry = zip.openTextEntry(SHEET_PATH);

  function appendRows(batch: ExportRow[], startIndex: number): void {
    const firstRowNumber = FIRST_ITEM_ROW_NUMBER + startIndex;
    entry.appendText(batch.map((row, index) => buildRowXml(row, firstRowNumber + index, context)).join(''));
  }

  entry.appendText(buildSheetPrefix(rows.length + 1, context));
  await forEachBatch(rows, appendRows, checkpoint);
  entry.appendText(buildSheetSuffix(rows.length + 1));
  entry.close();
}

async function writeSharedStrings(
  zip: ZipWriter,
  texts: readonly string[],
  checkpoint: Checkpoint,
): Promise<void> {
  const entry = zip.openTextEntry(SHARED_STRINGS_PATH);
  entry.appendText(`${XML_DECLARATION}<sst xmlns="${MAIN_NAMESPACE}" uniqueCount="${texts.length}">`);
  await forEachBatch(
    texts,
    (batch) => entry.appendText(batch.map(buildSharedStringXml).join('')),
    checkpoint,
  );
  entry.appendText('</sst>');
  entry.close();
}

/**
 * Writes the workbook's XML directly, in batches. write-excel-file builds and compresses a whole sheet in
 * one call, which would block a phone's JavaScript thread for seconds.
 */
export async function writeXlsx(source: ExportSource, options: ExportOptions): Promise<Uint8Array> {
  const checkpoint = createCheckpoint(options);
  const rows = listExportRows(source);
  const sharedStrings = new SharedStringTable();
  const context = { sharedStrings, currencyExponent: getCurrencyExponent(options.currency) };
  const zip = new ZipWriter();

  for (const [path, xml] of Object.entries(buildWorkbookParts(rows.length + 1))) zip.addTextEntry(path, xml);
  zip.addTextEntry(STYLES_PATH, buildStylesXml(options));
  await writeSheet(zip, rows, context, scaleCheckpoint(checkpoint, [0, SHEET_PROGRESS_FRACTION]));
  await writeSharedStrings(
    zip,
    sharedStrings.listTexts(),
    scaleCheckpoint(checkpoint, [SHEET_PROGRESS_FRACTION, 1]),
  );
  zip.close();
  return zip.drainOutput();
}
