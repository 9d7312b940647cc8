import { createCheckpoint, scaleCheckpoint, type Checkpoint, type SliceOptions } from '@lintel/slices';
import { strToU8 } from 'fflate';
import sumBy from 'lodash/sumBy';

import { forEachBatch } from './batches';
import { ZipWriter } from './zipWriter';

const FORMAT_FIELDS = { format: 'lintel-account', version: 1 };
const PHOTO_PROGRESS_FRACTION = 0.8;

export interface AccountData {
  /** ISO timestamp. */
  exportedAt: string;
  user: object;
  usage: object | null;
  /** By entity name. */
  records: Readonly<Record<string, readonly object[]>>;
}

interface AccountPhotos {
  photoIds: readonly string[];
  /** Resolves to null when the file is unavailable. */
  readPhoto(photoId: string): Promise<Uint8Array | null>;
}

interface StreamOptions extends SliceOptions {
  appendBytes(bytes: Uint8Array): Promise<void>;
}

/** Writes `fields` and `records` as one JSON object, with a line for each record. */
async function writeJson(
  fields: object,
  records: AccountData['records'],
  appendText: (text: string) => unknown,
  checkpoint: Checkpoint,
): Promise<void> {
  const fieldLines = Object.entries({ ...FORMAT_FIELDS, ...fields }).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)},\n`,
  );
  await appendText(`{\n${fieldLines.join('')}  "records": {`);

  const totalCount = sumBy(Object.values(records), (entityRecords) => entityRecords.length);
  let writtenCount = 0;
  function appendRecords(batch: object[], startIndex: number): unknown {
    writtenCount += batch.length;
    const lines = batch.map((record) => `\n      ${JSON.stringify(record)}`);
    return appendText(`${startIndex > 0 ? ',' : ''}${lines.join(',')}`);
  }

  for (const [entityIndex, [entity, entityRecords]] of Object.entries(records).entries()) {
    await appendText(`${entityIndex > 0 ? ',' : ''}\n    "${entity}": [`);
    await forEachBatch(entityRecords, appendRecords, () => checkpoint(writtenCount / totalCount));
    await appendText('\n    ]');
  }
  await appendText('\n  }\n}\n');
}

export function writeAccountJson({ records, ...fields }: AccountData, options: StreamOptions): Promise<void> {
  return writeJson(fields, records, (text) => options.appendBytes(strToU8(text)), createCheckpoint(options));
}

/** Writes a ZIP of `photos/<id>.jpg` and `data.json`, holding one photo in memory at a time. */
export async function writeAccountArchive(
  { records, ...fields }: AccountData,
  { photoIds, readPhoto }: AccountPhotos,
  options: StreamOptions,
): Promise<void> {
  const checkpoint = createCheckpoint(options);
  const zip = new ZipWriter();
  const missingPhotoIds: string[] = [];

  for (const [index, photoId] of photoIds.entries()) {
    await checkpoint((PHOTO_PROGRESS_FRACTION * index) / photoIds.length);
    const bytes = await readPhoto(photoId);
    if (bytes) {
      zip.addUncompressedEntry(`photos/${photoId}.jpg`, bytes);
      await options.appendBytes(zip.drainOutput());
    } else {
      missingPhotoIds.push(photoId);
    }
  }

  const entry = zip.openTextEntry('data.json');
  const jsonCheckpoint = scaleCheckpoint(checkpoint, [PHOTO_PROGRESS_FRACTION, 1]);
  await writeJson({ ...fields, missingPhotoIds }, records, entry.appendText, jsonCheckpoint);
  entry.close();
  zip.close();
  await options.appendBytes(zip.drainOutput());
}
