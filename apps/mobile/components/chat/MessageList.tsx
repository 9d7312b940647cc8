import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ChatMessage } from '../../lib/api/generated/client';
import { MessageRow } from './MessageRow';

/** `messages` is ordered newest first, and the list is inverted. */
export function MessageList({ messages }: { messages: readonly ChatMessage[] }): ReactElement {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeightRef = useRef(0);
  const revealedIdRef = useRef(messages[0]?.id);

  /** Scrolls to a new message once. One that is taller than the list is shown from its first line. */
  function revealMessage(messageId: string, rowHeight: number): void {
    if (messageId === revealedIdRef.current) return;
    revealedIdRef.current = messageId;
    const offset = Math.max(0, rowHeight + spacing.lg - listHeightRef.current);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item: message, index }) => (
        <View
          style={styles.row}
          onLayout={({ nativeEvent }) => {
            if (index === 0) revealMessage(message.id, nativeEvent.layout.height);
          }}
        >
          <MessageRow message={message} isNewest={index === 0} />
        </View>
      )}
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // On Android, text in clipped subviews cannot be selected.
      removeClippedSubviews={false}
    />
  );
}

const styles = StyleSheet.create({
  // The container is inverted too: its top is the bottom of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.lg, paddingBottom: spacing.xs },
  row: { paddingTop: spacing.md },
});
