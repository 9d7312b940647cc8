import type { ReactElement } from 'react';

import type { ChatMessage } from '../../lib/api/generated/client';
import { removeMarkup } from '../../lib/chat/replyText';
import { truncateText } from '../../lib/format/truncateText';
import { selectConversation, selectIsReplyPending } from '../../lib/store/chatSelectors';
import { selectProjectPath } from '../../lib/store/projectPathSelectors';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useFormatDate } from '../common/useFormatDate';
import { ListRow, Text } from '../ui';
import { openChat } from './chatRoutes';

const MAX_PREVIEW_LENGTH = 70;

function buildPreview({ role, text }: ChatMessage): string {
  return truncateText(role === 'user' ? `You: ${text}` : removeMarkup(text), MAX_PREVIEW_LENGTH);
}

export function ConversationRow({ projectId }: { projectId: string | null }): ReactElement {
  const isGeneral = projectId === null;
  const formatDate = useFormatDate();
  const title = useFocusedAppStore((state) => (isGeneral ? 'General' : selectProjectPath(state, projectId)));
  const lastMessage = useFocusedAppStore((state) => selectConversation(state, projectId)[0]);
  const isReplyPending = useFocusedAppStore((state) => selectIsReplyPending(state, projectId));
  const hint = isGeneral ? 'Ask anything about renovating' : 'Get a task list, budget advice or ideas';
  const preview = lastMessage ? buildPreview(lastMessage) : hint;

  return (
    <ListRow
      icon={isGeneral ? 'sparkles-outline' : 'chatbubble-outline'}
      iconColor={isGeneral ? 'accent' : undefined}
      title={title}
      captions={[isReplyPending ? 'Typing…' : preview]}
      trailing={
        lastMessage && (
          <Text variant="caption" color="textSecondary">
            {formatDate(lastMessage.createdAt, 'date')}
          </Text>
        )
      }
      hasChevron
      hasDivider={false}
      onPress={() => openChat(projectId)}
    />
  );
}
