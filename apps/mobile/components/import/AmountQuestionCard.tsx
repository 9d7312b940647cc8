import type { AmountAnswer, AmountQuestion } from '@lintel/spreadsheet';
import type { ReactElement } from 'react';

import { QuestionCard } from './QuestionCard';

const CHOICES = [
  { answer: 'planned', label: 'Planned' },
  { answer: 'spent', label: 'Already spent' },
] as const;

interface AmountQuestionCardProps {
  question: AmountQuestion;
  onAnswer(answer: AmountAnswer): void;
}

export function AmountQuestionCard({ question, onAnswer }: AmountQuestionCardProps): ReactElement {
  return (
    <QuestionCard
      title="Are these amounts planned or already spent?"
      caption="Planned amounts become your budget. Spent ones count as paid on the date beside them."
      choices={CHOICES}
      selectedAnswer={question.answer}
      onAnswer={onAnswer}
    />
  );
}
