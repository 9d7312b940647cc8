import {
  buildExportFileName,
  getExportTitle,
  getReportPage,
  writeAccountArchive,
  writeAccountJson,
  writeCsv,
  writeReportHtml,
  writeXlsx,
  type AccountData,
} from '@lintel/spreadsheet';

import type { SessionPhotos } from '../photos/sessionPhotos';
import {
  selectAccountData,
  selectExportSource,
  selectVisiblePhotoIds,
  type ExportTarget,
} from '../store/exportSelectors';
import type { ActionContext } from './actionContext';

const SPREADSHEET_FORMATS = {
  xlsx: {
    writeFile: writeXlsx,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { writeFile: writeCsv, mimeType: 'text/csv' },
};

const ACCOUNT_FILE_TITLE = 'Lintel data';

export type ExportFormat = 'pdf' | keyof typeof SPREADSHEET_FORMATS;

export interface ExportTaskOptions {
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export class ExportUnavailableError extends Error {
  constructor(readonly reason: 'deleted' | 'notDownloaded') {
    super(`The records to export are unavailable: ${reason}`);
  }
}

/** Each action writes a file from the local copy and opens the share sheet. */
export interface ExportActions {
  exportItems(target: ExportTarget, format: ExportFormat, options: ExportTaskOptions): Promise<void>;
  exportAccountRecords(options: ExportTaskOptions): Promise<void>;
  /** Adds the photo files, and downloads those that the device lacks. */
  exportAccountArchive(options: ExportTaskOptions): Promise<{ missingPhotoCount: number }>;
}

/** Stops downloading after a connection failure, since each further attempt could wait for a timeout. */
function createPhotoReader({
  files,
  loader,
}: SessionPhotos): (photoId: string) => Promise<Uint8Array | null> {
  let isReachable = true;
  return async (photoId) => {
    if (isReachable) isReachable = (await loader.loadPhoto(photoId)).status !== 'offline';
    // An upload moves a file from `pending` to `cache`, so this order cannot miss it.
    return files
      .readPhoto('pending', photoId)
      .catch(() => files.readPhoto('cache', photoId))
      .catch(() => null);
  };
}

export function createExportActions({
  services,
  sessions,
  store,
  getTimestamp,
}: ActionContext): ExportActions {
  const { documents, locale } = services;
  const getCurrentDate = (): Date => new Date(services.getTime());

  function getAccountData(): AccountData {
    const data = selectAccountData(store.getState(), getTimestamp());
    if (!data) throw new ExportUnavailableError('notDownloaded');
    return data;
  }

  return {
    async exportItems(target, format, taskOptions) {
      const state = store.getState();
      const source = selectExportSource(state, target);
      if (!state.account || state.lastSyncedAt === null) throw new ExportUnavailableError('notDownloaded');
      if (!source) throw new ExportUnavailableError('deleted');

      const createdAt = getCurrentDate();
      const name = buildExportFileName(getExportTitle(source), createdAt, format);
      const options = { ...taskOptions, currency: state.account.user.currency, locale };
      if (format === 'pdf') {
        const html = await writeReportHtml(source, { ...options, createdAt });
        await documents.sharePdf({ name, html, page: getReportPage(locale), signal: options.signal });
      } else {
        const { writeFile, mimeType } = SPREADSHEET_FORMATS[format];
        await documents.shareFile({ name, mimeType, bytes: await writeFile(source, options) });
      }
    },
    async exportAccountRecords(options) {
      const data = getAccountData();
      await documents.shareStream({
        name: buildExportFileName(ACCOUNT_FILE_TITLE, getCurrentDate(), 'json'),
        mimeType: 'application/json',
        writeContent: (appendBytes) => writeAccountJson(data, { ...options, appendBytes }),
      });
    },
    async exportAccountArchive(options) {
      const data = getAccountData();
      const photoIds = selectVisiblePhotoIds(store.getState());
      const readPhotoFile = createPhotoReader(sessions.getSession().photos);
      let missingPhotoCount = 0;

      async function readPhoto(photoId: string): Promise<Uint8Array | null> {
        const bytes = await readPhotoFile(photoId);
        if (!bytes) missingPhotoCount += 1;
        return bytes;
      }

      await documents.shareStream({
        name: buildExportFileName(ACCOUNT_FILE_TITLE, getCurrentDate(), 'zip'),
        mimeType: 'application/zip',
        writeContent: (appendBytes) =>
          writeAccountArchive(data, { photoIds, readPhoto }, { ...options, appendBytes }),
      });
      return { missingPhotoCount };
    },
  };
}
