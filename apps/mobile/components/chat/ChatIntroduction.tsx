import type { ReactElement } from 'react';

import { Card, Icon, Row, ScreenScrollView, Text } from '../ui';
import { MessageBubble } from './MessageBubble';
import { describeSentData, PRIVACY_NOTICE_TITLE } from './privacyNotice';

/** The empty state of a conversation. The privacy notice is first, so that small phones show it unscrolled. */
export function ChatIntroduction({ projectId }: { projectId: string | null }): ReactElement {
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <Card tone="info">
        <Row>
          <Icon name="lock-closed-outline" size="sm" color="info" />
          <Text role="heading" variant="section" color="info">
            {PRIVACY_NOTICE_TITLE}
          </Text>
        </Row>
        <Text>{describeSentData(projectId)}</Text>
      </Card>
      <MessageBubble sender="assistant">
        <Text>
          {projectId === null
            ? 'Ask me about any renovation: what order to work in, what needs a permit, or how a room could look.'
            : 'I can draft a task list for this project, review its budget or suggest a look. Where shall we start?'}
        </Text>
      </MessageBubble>
    </ScreenScrollView>
  );
}
