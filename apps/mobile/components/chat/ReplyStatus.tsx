import type { ReactElement } from 'react';

import { useActions, useAppStore } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { Button, Card, Text } from '../ui';
import { TypingIndicator } from './TypingIndicator';

const FAILURE_MESSAGES = {
  // The server may have counted a reply that was lost on the way. Retry then returns it uncounted.
  noResponse: 'The assistant didn’t answer. Check your connection and try again.',
  timeout: 'The assistant took too long to answer. This message wasn’t counted.',
  unavailable: 'The assistant isn’t available right now. This message wasn’t counted.',
  limitReached: 'You’ve used this month’s free messages.',
};

/** Takes the position of the reply to a message that has none yet. */
export function ReplyStatus({ messageId }: { messageId: string }): ReactElement {
  const { requestChatReply } = useActions();
  const runAction = useRunAction();
  const status = useAppStore((state) => state.chatRequests[messageId]);
  const isOnline = useAppStore((state) => state.isOnline);

  if (status === 'pending') return <TypingIndicator />;
  return (
    <Card tone={status ? 'danger' : undefined}>
      {status ? (
        <Text role="alert" aria-live="polite" color="danger">
          {FAILURE_MESSAGES[status]}
        </Text>
      ) : (
        <Text color="textSecondary">This message has no reply yet.</Text>
      )}
      <Button
        variant="outline"
        icon="refresh-outline"
        label="Retry"
        isDisabled={!isOnline}
        onPress={() => void runAction(() => requestChatReply(messageId))}
      />
    </Card>
  );
}
