import { useSheet } from '../ui';
import { ExportSheet, type ExportChoice } from './ExportSheet';

interface ExportSheetOptions {
  title: string;
  description: string;
  choices: readonly ExportChoice[];
}

/** Closing the sheet in any way, sign-out included, cancels its export. */
export function useExportSheet(): (options: ExportSheetOptions) => Promise<void> {
  const showSheet = useSheet();
  return async ({ title, ...content }) => {
    const controller = new AbortController();
    await showSheet((close) => <ExportSheet {...content} signal={controller.signal} onClose={close} />, {
      title,
    });
    controller.abort();
  };
}
