import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { selectConversation } from '../../lib/store/chatSelectors';
import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { ChatComposer } from '../chat/ChatComposer';
import { ChatIntroduction } from '../chat/ChatIntroduction';
import { ChatMenuButton } from '../chat/ChatMenuButton';
import { MessageList } from '../chat/MessageList';
import { AppScreen } from '../common/AppScreen';
import { goBack } from '../navigation/routes';
import { MissingRecordScreen } from './MissingRecordScreen';

export function ChatScreen(): ReactElement {
  const projectId = useLocalSearchParams<{ projectId?: string }>().projectId || null;
  const project = useAppStore((state) =>
    projectId ? selectVisibleRecord(state, 'project', projectId) : null,
  );
  const messages = useAppStore((state) => selectConversation(state, projectId));
  const hasMessages = messages.length > 0;

  if (projectId && !project) return <MissingRecordScreen noun="project" />;
  return (
    <AppScreen
      key={projectId}
      title={`Assistant · ${project?.name ?? 'General'}`}
      onBack={goBack}
      actions={hasMessages && <ChatMenuButton projectId={projectId} />}
      footer={<ChatComposer projectId={projectId} />}
      resizesForKeyboard
    >
      {hasMessages ? <MessageList messages={messages} /> : <ChatIntroduction projectId={projectId} />}
    </AppScreen>
  );
}
