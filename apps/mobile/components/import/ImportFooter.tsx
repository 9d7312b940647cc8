import type { ImportPreview } from '@lintel/spreadsheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../lib/format/counts';
import { planSingleProject, type ImportPlan, type ImportTarget } from '../../lib/import/importPlan';
import type { AppState } from '../../lib/store/appStore';
import { selectFreeLimits, selectIsPremium } from '../../lib/store/premiumSelectors';
import { selectVisibleProjects } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { usePurchaseSheet } from '../premium/usePurchaseSheet';
import { Button, Row, Stack, Text, useMenu } from '../ui';
import type { ImportPlanState } from './useImportPlan';

interface ImportFooterProps {
  preview: ImportPreview;
  planState: ImportPlanState;
  onImport(plan: ImportPlan): void;
}

function selectAvailableProjectCount(state: AppState): number {
  const limits = selectFreeLimits(state);
  if (!limits || selectIsPremium(state)) return Infinity;
  return Math.max(0, limits.projects - selectVisibleProjects(state).length);
}

function countOpenQuestions({ formatQuestions, amountQuestion }: ImportPreview): number {
  const formatQuestionCount = formatQuestions.filter((question) => !question.isAnswered).length;
  return formatQuestionCount + (amountQuestion?.answer === null ? 1 : 0);
}

export function ImportFooter({ preview, planState, onImport }: ImportFooterProps): ReactElement {
  const { plan, defaultProject, existingProjects } = planState;
  const availableCount = useAppStore(selectAvailableProjectCount);
  const openPurchaseSheet = usePurchaseSheet();
  const showMenu = useMenu();
  const newProjectCount = plan.projects.filter((project) => project.id === null).length;
  const questionCount = countOpenQuestions(preview);

  function importIntoProject(project: ImportTarget): void {
    onImport({ ...plan, projects: [planSingleProject(preview.items, project)] });
  }

  function importAsOneProject(): void {
    if (availableCount > 0) return importIntoProject(defaultProject);
    showMenu({
      title: 'Add everything to which project?',
      options: existingProjects.map((project) => ({
        label: project.name,
        onPress: () => importIntoProject(project),
      })),
    });
  }

  async function buyAndImport(): Promise<void> {
    if (await openPurchaseSheet(availableCount === 0 ? 'projects' : null)) onImport(plan);
  }

  if (questionCount > 0 || newProjectCount <= availableCount) {
    return (
      <Stack gap="sm">
        {questionCount > 0 && (
          <Text variant="caption" color="textSecondary">
            Answer {formatCount(questionCount, 'question')} at the top first.
          </Text>
        )}
        <Button
          label={`Import ${formatCount(preview.items.length, 'item')}`}
          isDisabled={questionCount > 0 || preview.items.length === 0}
          onPress={() => onImport(plan)}
        />
      </Stack>
    );
  }

  return (
    <Stack gap="sm">
      <Text variant="caption" color="textSecondary">
        This adds {formatCount(newProjectCount, 'project')}, and your free plan has {availableCount || 'none'}{' '}
        left.
      </Text>
      <Row wrap>
        {(availableCount > 0 || existingProjects.length > 0) && (
          <Button
            label="Import as one project"
            variant="outline"
            style={styles.choice}
            onPress={importAsOneProject}
          />
        )}
        <Button label="Buy Premium" style={styles.choice} onPress={buyAndImport} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, maxWidth: '100%' } });
