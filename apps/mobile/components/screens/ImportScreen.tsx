import type { Sheet } from '@lintel/spreadsheet';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { ImportSource } from '../../lib/import/importSource';
import { selectHomes, selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { PreviewStep } from '../import/PreviewStep';
import { SheetStep } from '../import/SheetStep';
import { SourceStep } from '../import/SourceStep';
import { MissingRecordScreen } from './MissingRecordScreen';

export function ImportScreen(): ReactElement {
  const { homeId } = useLocalSearchParams<{ homeId?: string }>();
  const home = useAppStore((state) =>
    homeId ? selectVisibleRecord(state, 'home', homeId) : selectHomes(state)[0],
  );
  const [source, setSource] = useState<ImportSource | null>(null);
  const [selectedSheet, setSelectedSheet] = useState<Sheet | null>(null);

  if (homeId && !home) return <MissingRecordScreen noun="home" />;
  if (!source) return <SourceStep onRead={setSource} />;

  const sheet = source.sheets.length === 1 ? source.sheets[0] : selectedSheet;
  if (!sheet)
    return <SheetStep sheets={source.sheets} onSelect={setSelectedSheet} onBack={() => setSource(null)} />;

  return (
    <PreviewStep
      title={selectedSheet?.name ?? source.fileName ?? 'Pasted cells'}
      sheet={sheet}
      home={home}
      onBack={() => (selectedSheet ? setSelectedSheet(null) : setSource(null))}
    />
  );
}
