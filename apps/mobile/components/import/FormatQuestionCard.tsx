import type { FormatAnswer, FormatQuestion, ImportColumn } from '@lintel/spreadsheet';
import type { ReactElement } from 'react';

import { useServices } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { getColumnName, quoteCell, ROLE_LABELS } from './importLabels';
import { QuestionCard } from './QuestionCard';

interface FormatQuestionCardProps {
  question: FormatQuestion;
  column: ImportColumn | undefined;
  onAnswer(answer: FormatAnswer): void;
}

export function FormatQuestionCard({ question, column, onAnswer }: FormatQuestionCardProps): ReactElement {
  const { locale } = useServices();
  const formatDate = useFormatDate();
  const isDate = question.type === 'date_order';

  function formatChoice(value: string): string {
    if (isDate) return formatDate(value, 'fullDate');
    // A thousands separator would be as ambiguous as the cell.
    return Number(value).toLocaleString(locale, { useGrouping: false });
  }

  return (
    <QuestionCard
      title={`Which ${isDate ? 'date' : 'number'} is ${quoteCell(question.sample)}?`}
      caption={`Your answer applies to all of “${column ? getColumnName(column) : ROLE_LABELS[question.role]}”.`}
      choices={question.choices.map(({ answer, value }) => ({ answer, label: formatChoice(value) }))}
      selectedAnswer={question.isAnswered ? question.answer : null}
      onAnswer={onAnswer}
    />
  );
}
