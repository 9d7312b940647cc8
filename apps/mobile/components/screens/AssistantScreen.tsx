import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { selectVisibleProjects } from '../../lib/store/recordSelectors';
import { ChatAvailability } from '../chat/ChatAvailability';
import { ConversationRow } from '../chat/ConversationRow';
import { AppScreen } from '../common/AppScreen';
import { FirstDownloadGate } from '../common/FirstDownloadGate';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useSyncRefresh } from '../common/useSyncRefresh';
import { Card, contentStyles, Divider, EmptyState, SectionHeader, Stack } from '../ui';

export function AssistantScreen(): ReactElement {
  const projects = useFocusedAppStore(selectVisibleProjects);
  const refreshProps = useSyncRefresh();
  return (
    <AppScreen title="Assistant">
      <FlatList
        data={projects}
        keyExtractor={(project) => project.id}
        renderItem={({ item: project }) => <ConversationRow projectId={project.id} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Stack>
            <Card style={styles.generalCard}>
              <ConversationRow projectId={null} />
            </Card>
            <ChatAvailability />
            {projects.length > 0 && <SectionHeader title="Your projects" />}
          </Stack>
        }
        ListEmptyComponent={
          <FirstDownloadGate>
            <EmptyState
              icon="chatbubbles-outline"
              title="Advice for your projects"
              message="Each project gets a conversation that knows its items and budget."
              actionLabel="Go to your homes"
              onAction={() => router.navigate('/')}
            />
          </FirstDownloadGate>
        }
        contentContainerStyle={contentStyles.list}
        {...refreshProps}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({ generalCard: { paddingVertical: 0 } });
