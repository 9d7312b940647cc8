import { router } from 'expo-router';

/** A null `projectId` opens the general conversation. */
export function openChat(projectId: string | null): void {
  router.navigate(projectId === null ? '/chat' : `/chat?projectId=${projectId}`);
}
