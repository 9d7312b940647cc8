import type { ReactElement } from 'react';

import { Card, Chip, Row, Stack, Text } from '../ui';

interface QuestionCardProps<Answer> {
  title: string;
  caption: string;
  choices: readonly { answer: Answer; label: string }[];
  /** Null until the user answers. */
  selectedAnswer: Answer | null;
  onAnswer(answer: Answer): void;
}

export function QuestionCard<Answer extends string>({
  title,
  caption,
  choices,
  selectedAnswer,
  onAnswer,
}: QuestionCardProps<Answer>): ReactElement {
  return (
    <Card tone={selectedAnswer === null ? 'warning' : undefined}>
      <Stack gap="sm">
        <Stack gap="xxs">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Stack>
        <Row wrap role="radiogroup" aria-label={title}>
          {choices.map(({ answer, label }) => (
            <Chip
              key={answer}
              label={label}
              isSelected={answer === selectedAnswer}
              onPress={() => onAnswer(answer)}
            />
          ))}
        </Row>
      </Stack>
    </Card>
  );
}
