import { CellTooLongError } from '@lintel/spreadsheet';

import { ExportUnavailableError } from '../../lib/actions/exportActions';

const UNAVAILABLE_MESSAGES: Record<ExportUnavailableError['reason'], string> = {
  deleted: 'This was deleted, so there’s nothing to export.',
  notDownloaded: 'Your data hasn’t finished downloading to this phone. Connect, let it sync, and try again.',
};

export function describeExportError(error: unknown): string {
  if (error instanceof ExportUnavailableError) return UNAVAILABLE_MESSAGES[error.reason];
  if (error instanceof CellTooLongError) {
    return `The checklist of “${error.itemTitle}” is too long for an Excel cell. Export a CSV file instead.`;
  }
  return 'Couldn’t export the file. Check that your phone has free storage, and try again.';
}
