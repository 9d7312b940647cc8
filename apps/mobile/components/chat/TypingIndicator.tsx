import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../constants/theme';
import { Row, Text } from '../ui';
import { MessageBubble } from './MessageBubble';

export function TypingIndicator(): ReactElement {
  const { colors } = useTheme();
  return (
    <MessageBubble sender="assistant">
      <Row accessible role="progressbar" aria-label="The assistant is typing" aria-live="polite">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="textSecondary">Typing…</Text>
      </Row>
    </MessageBubble>
  );
}
