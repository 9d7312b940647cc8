import type { ImportPreview, Sheet } from '@lintel/spreadsheet';
import { useIsFocused, useNavigation } from 'expo-router';
import { useReducer, type ReactElement } from 'react';

import { reduceOverrides } from '../../lib/import/importOverrides';
import type { ImportTarget } from '../../lib/import/importPlan';
import { AppScreen } from '../common/AppScreen';
import { useScreenDiscardGuard } from '../forms/useScreenDiscardGuard';
import { openHome } from '../navigation/routes';
import { EmptyState, LoadingState, ScreenScrollView, useAndroidBack, useConfirmDiscard } from '../ui';
import { ImportFooter } from './ImportFooter';
import { ImportProgress } from './ImportProgress';
import { PreviewList } from './PreviewList';
import { useImportPlan } from './useImportPlan';
import { useImportPreview } from './useImportPreview';
import { useSaveImport } from './useSaveImport';

const NO_ITEMS: ImportPreview['items'] = [];

interface PreviewStepProps {
  title: string;
  sheet: Sheet;
  /** Undefined when the import creates the home. */
  home: ImportTarget | undefined;
  onBack(): void;
}

export function PreviewStep({ title, sheet, home, onBack }: PreviewStepProps): ReactElement {
  const [overrides, dispatchOverride] = useReducer(reduceOverrides, {});
  const { preview, progress } = useImportPreview(sheet, overrides);
  const hasOverrides = Object.keys(overrides).length > 0;
  const closeScreen = useScreenDiscardGuard(hasOverrides);
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const { saveProgress, savePlan } = useSaveImport((homeId) => {
    if (!navigation.isFocused()) return;
    closeScreen();
    openHome(homeId);
  });
  const isSaving = saveProgress !== null;
  const planState = useImportPlan(preview?.items ?? NO_ITEMS, sheet.name, home, isSaving);

  async function leaveStep(): Promise<void> {
    if (!isSaving && (!hasOverrides || (await confirmDiscard()))) onBack();
  }
  useAndroidBack(useIsFocused(), leaveStep);

  function renderFooter(): ReactElement | null {
    if (progress !== null) return <ImportProgress label="Checking the rows" progress={progress} />;
    if (!preview) return null;
    return (
      <ImportFooter
        preview={preview}
        planState={planState}
        onImport={(plan) => savePlan(plan, planState.duplicateRowIndexes.size)}
      />
    );
  }

  if (isSaving) {
    return (
      <AppScreen title={title} footer={<ImportProgress label="Saving your items" progress={saveProgress} />}>
        <LoadingState label="Importing" />
      </AppScreen>
    );
  }

  return (
    <AppScreen title={title} onBack={leaveStep} footer={renderFooter()}>
      {preview && <PreviewList preview={preview} planState={planState} onOverride={dispatchOverride} />}
      {!preview && progress !== null && <LoadingState label="Preparing the preview" />}
      {!preview && progress === null && (
        <ScreenScrollView>
          <EmptyState
            icon="alert-circle-outline"
            title="Lintel can’t follow this sheet’s layout"
            message="Copy just the table of costs, with its column names, and paste that instead."
            actionLabel="Start again"
            onAction={onBack}
          />
        </ScreenScrollView>
      )}
    </AppScreen>
  );
}
