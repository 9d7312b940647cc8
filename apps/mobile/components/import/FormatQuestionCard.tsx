import type { FormatAnswer, FormatQuestion, ImportColumn } from '@lintel/spreadsheet';
import type { ReactElement } from 'react';

import { useServices } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { Card, Chip, Row, Stack, Text } from '../ui';
import { getColumnName, quoteCell, ROLE_LABELS } from './importLabels';

interface FormatQuestionCardProps {
  question: FormatQuestion;
  column: ImportColumn | undefined;
  onAnswer(answer: FormatAnswer): void;
}

export function FormatQuestionCard({ question, column, onAnswer }: FormatQuestionCardProps): ReactElement {
  const { locale } = useServices();
  const formatDate = useFormatDate();
  const isDate = question.type === 'date_order';
  const title = `Which ${isDate ? 'date' : 'number'} is ${quoteCell(question.sample)}?`;

  function formatChoice(value: string): string {
    if (isDate) return formatDate(value, 'fullDate');
    // A thousands separator would be as ambiguous as the cell.
    return Number(value).toLocaleString(locale, { useGrouping: false });
  }

  return (
    <Card tone={question.isAnswered ? undefined : 'warning'}>
      <Stack gap="sm">
        <Stack gap="xxs">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            Your answer applies to all of “{column ? getColumnName(column) : ROLE_LABELS[question.role]}”.
          </Text>
        </Stack>
        <Row wrap role="radiogroup" aria-label={title}>
          {question.choices.map(({ answer, value }) => (
            <Chip
              key={answer}
              label={formatChoice(value)}
              isSelected={question.isAnswered && question.answer === answer}
              onPress={() => onAnswer(answer)}
            />
          ))}
        </Row>
      </Stack>
    </Card>
  );
}
