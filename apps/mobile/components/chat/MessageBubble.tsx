import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../constants/theme';
import type { ChatMessage } from '../../lib/api/generated/client';

interface MessageBubbleProps {
  sender: ChatMessage['role'];
  children: ReactNode;
}

export function MessageBubble({ sender, children }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bubble, styles[sender]]}>{children}</View>;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bubble: {
    maxWidth: '89%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.lg,
  },
  user: { alignSelf: 'flex-end', backgroundColor: colors.primary },
  assistant: {
    alignSelf: 'flex-start',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
