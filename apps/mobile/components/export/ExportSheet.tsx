import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../constants/theme';
import { Banner, Button, ListRow, ProgressBar, Row, Stack, Text, type IconName } from '../ui';
import { useExportTask, type ExportTask } from './useExportTask';

export interface ExportChoice {
  label: string;
  caption: string;
  icon: IconName;
  task: ExportTask;
}

interface ExportSheetProps {
  description: string;
  choices: readonly ExportChoice[];
  /** Aborts when the sheet closes. */
  signal: AbortSignal;
  onClose: () => void;
}

export function ExportSheet({ description, choices, signal, onClose }: ExportSheetProps): ReactElement {
  const { colors } = useTheme();
  const { progress, notice, runTask } = useExportTask(signal, onClose);

  if (progress !== null) {
    return (
      <Stack gap="lg">
        <Row>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text aria-live="polite" color="textSecondary">
            Preparing your file…
          </Text>
        </Row>
        <ProgressBar progress={progress} label="Export progress" />
        <Button label="Cancel" variant="outline" onPress={onClose} />
      </Stack>
    );
  }

  return (
    <Stack gap="sm">
      <Text color="textSecondary">{description}</Text>
      {notice && <Banner {...notice} isInline />}
      <View>
        {choices.map(({ label, caption, icon, task }, index) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            captions={[caption]}
            aria-label={label}
            accessibilityHint={caption}
            hasDivider={index < choices.length - 1}
            hasChevron
            onPress={() => void runTask(task)}
          />
        ))}
      </View>
    </Stack>
  );
}
