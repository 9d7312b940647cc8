import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../constants/theme';
import { MAX_CHAT_MESSAGE_LENGTH } from '../../lib/api/fieldLimits';
import { selectIsReplyPending } from '../../lib/store/chatSelectors';
import { useActions, useAppStore, useServices } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { createTextSchema } from '../forms/fieldSchemas';
import { useScreenDiscardGuard } from '../forms/useScreenDiscardGuard';
import { useSingleFlight } from '../forms/useSingleFlight';
import { Chip, IconButton, Row, Stack, TextField } from '../ui';
import { ChatAvailability } from './ChatAvailability';

const QUICK_PROMPTS = ['Generate task list', 'Review my budget', 'Design ideas'];

const messageSchema = createTextSchema(MAX_CHAT_MESSAGE_LENGTH);

export function ChatComposer({ projectId }: { projectId: string | null }): ReactElement {
  const { createChatMessage, requestChatReply } = useActions();
  const { createId } = useServices();
  const { fontScale } = useWindowDimensions();
  // On a small phone, the keyboard and a composer of three rows would leave no room for the messages.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const canSend = useAppStore((state) => state.isOnline && !selectIsReplyPending(state, projectId));
  const [draft, setDraft] = useState('');
  const { data: draftText = '', error } = messageSchema.safeParse(draft);
  useScreenDiscardGuard(draft.trim() !== '');

  // Saving and asking are separate actions, so the one that is repeated after a purchase duplicates nothing.
  function sendMessage(text: string, onSaved?: () => void): void {
    void runOnce(async () => {
      const messageId = createId();
      if (!(await runAction(() => createChatMessage(projectId, messageId, text)))) return;
      onSaved?.();
      void runAction(() => requestChatReply(messageId));
    });
  }

  return (
    <>
      {draft === '' && !isKeyboardVisible && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.prompts}
          contentContainerStyle={styles.promptsContent}
        >
          {QUICK_PROMPTS.map((prompt) => (
            <Chip
              key={prompt}
              label={prompt}
              isDisabled={!canSend}
              onPress={() => sendMessage(prompt)}
              style={styles.prompt}
            />
          ))}
        </ScrollView>
      )}
      <Row align="flex-end">
        <Stack fill>
          <TextField
            label="Message"
            isLabelHidden
            multiline
            placeholder={projectId === null ? 'Ask about renovating' : 'Ask about this project'}
            value={draft}
            error={error?.issues[0]?.message}
            onChangeText={setDraft}
            // A multiline input that is cleared from code can keep its grown height.
            style={[styles.input, draft === '' && { height: sizes.touchTarget * fontScale }]}
          />
        </Stack>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant={draftText === '' ? 'bordered' : 'primary'}
          haptic="light"
          isDisabled={!canSend || draftText === ''}
          onPress={() => sendMessage(draftText, () => setDraft(''))}
        />
      </Row>
      {!isKeyboardVisible && <ChatAvailability />}
    </>
  );
}

const styles = StyleSheet.create({
  prompts: { flexGrow: 0, marginHorizontal: -spacing.lg },
  promptsContent: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  prompt: { flexGrow: 1 },
  input: { minHeight: sizes.touchTarget, maxHeight: 3 * sizes.touchTarget },
});
