import type { ReactElement } from 'react';

import { Button, MenuButton, type MenuOption, Stack, Text, useSheet } from '../ui';
import { describeSentData, PRIVACY_NOTICE_TITLE } from './privacyNotice';
import { useDeleteConversation } from './useDeleteConversation';

export function ChatMenuButton({ projectId }: { projectId: string | null }): ReactElement {
  const deleteConversation = useDeleteConversation(projectId);
  const showSheet = useSheet();

  function showPrivacyNotice(): void {
    void showSheet(
      (close) => (
        <Stack gap="xl">
          <Text color="textSecondary">{describeSentData(projectId)}</Text>
          <Button label="Done" variant="outline" onPress={() => close()} />
        </Stack>
      ),
      { title: PRIVACY_NOTICE_TITLE },
    );
  }

  const options: MenuOption[] = [
    { label: PRIVACY_NOTICE_TITLE, icon: 'lock-closed-outline', onPress: showPrivacyNotice },
    { label: 'Delete conversation', icon: 'trash-outline', isDestructive: true, onPress: deleteConversation },
  ];

  return <MenuButton options={options} />;
}
