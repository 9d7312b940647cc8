import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { parseReplyText, type ReplyLine, type TextRun } from '../../lib/chat/replyText';
import { Row, Stack, Text } from '../ui';

function renderRun({ text, isBold }: TextRun, index: number): ReactElement | string {
  if (!isBold) return text;
  return (
    <Text key={index} variant="bodyStrong">
      {text}
    </Text>
  );
}

function renderLine({ marker, isNested, runs }: ReplyLine, index: number): ReactElement {
  return (
    <Row key={index} gap="xs" align="flex-start" style={isNested && styles.nested}>
      {marker !== null && (
        <Text color="textSecondary" style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text selectable style={styles.text}>
        {runs.map(renderRun)}
      </Text>
    </Row>
  );
}

export function ReplyText({ text }: { text: string }): ReactElement {
  return (
    <Stack>
      {parseReplyText(text).map((lines, index) => (
        <Stack key={index} gap="xs">
          {lines.map(renderLine)}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: spacing.lg, flexShrink: 0 },
  text: { minWidth: 0 },
  nested: { paddingLeft: spacing.xl },
});
