import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '../../lib/api/generated/client';
import { Stack, Text } from '../ui';
import { MessageBubble } from './MessageBubble';
import { ReplyStatus } from './ReplyStatus';
import { ReplyText } from './ReplyText';
import { ReportReplyButton } from './ReportReplyButton';
import { SuggestionCard } from './SuggestionCard';

export function MessageRow({ message, isNewest }: { message: ChatMessage; isNewest: boolean }): ReactElement {
  const { id, role, text, suggestedTasks } = message;
  return (
    <View>
      <Stack>
        <MessageBubble sender={role}>
          {role === 'user' ? (
            <Text selectable color="onPrimary" aria-label={`You: ${text}`}>
              {text}
            </Text>
          ) : (
            <ReplyText text={text} />
          )}
        </MessageBubble>
        {suggestedTasks?.length ? <SuggestionCard reply={message} suggestions={suggestedTasks} /> : null}
        {isNewest && role === 'user' && <ReplyStatus messageId={id} />}
      </Stack>
      {role === 'assistant' && <ReportReplyButton replyId={id} />}
    </View>
  );
}
