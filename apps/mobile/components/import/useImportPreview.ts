import { previewImportInSlices, type FieldLimits, type ImportPreview, type Sheet } from '@lintel/spreadsheet';
import { useEffect, useState } from 'react';

import * as limits from '../../lib/api/fieldLimits';
import type { ImportOverrides } from '../../lib/import/importOverrides';
import { useMoney } from '../common/useMoney';

const FIELD_LIMITS: FieldLimits = {
  title: limits.MAX_ITEM_TITLE_LENGTH,
  notes: limits.MAX_ITEM_NOTES_LENGTH,
  supplier: limits.MAX_SUPPLIER_LENGTH,
  unit: limits.MAX_UNIT_LENGTH,
  projectName: limits.MAX_PROJECT_NAME_LENGTH,
  homeName: limits.MAX_HOME_NAME_LENGTH,
  checklistEntry: limits.MAX_CHECKLIST_ENTRY_LENGTH,
};

interface PreviewResult {
  /** Null if the calculation failed. */
  preview: ImportPreview | null;
  overrides: ImportOverrides;
  currency: string;
}

interface PreviewState {
  /** The latest result, which stays on screen while the next is calculated. Null at first and after a failure. */
  preview: ImportPreview | null;
  /** The fraction complete, or null once `preview` is up to date. */
  progress: number | null;
}

export function useImportPreview({ rows }: Sheet, overrides: ImportOverrides): PreviewState {
  const { currency, locale } = useMoney();
  const [result, setResult] = useState<PreviewResult | null>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const options = { ...overrides, currency, locale, fieldLimits: FIELD_LIMITS };
    void previewImportInSlices(rows, options, { signal, onProgress: setProgress })
      .catch(() => null)
      .then((preview) => {
        if (signal.aborted) return;
        setResult({ preview, overrides, currency });
        setProgress(0);
      });
    return () => controller.abort();
  }, [rows, overrides, currency, locale]);

  const isCurrent = result?.overrides === overrides && result.currency === currency;
  return { preview: result?.preview ?? null, progress: isCurrent ? null : progress };
}
