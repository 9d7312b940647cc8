import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { readDocumentSource, readPastedSource, type ImportSource } from '../../lib/import/importSource';
import { useServices } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { useSingleFlight } from '../forms/useSingleFlight';
import { goBack } from '../navigation/routes';
import { Banner, Button, EmptyState, ScreenScrollView, Stack } from '../ui';
import { describeImportError } from './describeImportError';
import { ImportProgress } from './ImportProgress';
import { useSlicedTask } from './useSlicedTask';

export function SourceStep({ onRead }: { onRead(source: ImportSource): void }): ReactElement {
  const { documents } = useServices();
  const { progress, runTask, cancelTask } = useSlicedTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const runOnce = useSingleFlight();

  async function readFile(): Promise<ImportSource | null> {
    const document = await documents.pickDocument();
    return document && runTask((options) => readDocumentSource(document, options));
  }

  async function readClipboard(): Promise<ImportSource | null> {
    const text = await documents.readClipboardText();
    return runTask((options) => readPastedSource(text, options));
  }

  function showError(error: unknown): void {
    const message = describeImportError(error);
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function loadSource(readSource: () => Promise<ImportSource | null>): Promise<void> {
    setErrorMessage(null);
    return runOnce(() => readSource().then((source) => source && onRead(source), showError));
  }

  return (
    <AppScreen
      title="Import"
      onClose={goBack}
      banner={errorMessage && <Banner tone="danger" message={errorMessage} />}
      footer={
        progress === null ? (
          <Stack gap="sm">
            <Button label="Choose a file" icon="document-outline" onPress={() => loadSource(readFile)} />
            <Button
              label="Paste cells"
              variant="outline"
              icon="clipboard-outline"
              onPress={() => loadSource(readClipboard)}
            />
          </Stack>
        ) : (
          <Stack>
            <ImportProgress label="Reading your spreadsheet" progress={progress} />
            <Button label="Cancel" variant="outline" onPress={cancelTask} />
          </Stack>
        )
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon="grid-outline"
          title="Bring your spreadsheet"
          message="Choose an Excel (.xlsx), CSV or TSV file, or copy cells and paste them. There’s no need to tidy it first, and nothing is saved until you’ve checked it."
        />
      </ScreenScrollView>
    </AppScreen>
  );
}
