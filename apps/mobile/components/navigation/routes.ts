import { router } from 'expo-router';

// `navigate` rather than `push`, so that a double tap opens one screen.

export function openHome(homeId: string): void {
  router.navigate(`/homes/${homeId}`);
}

export function openProject(projectId: string): void {
  router.navigate(`/projects/${projectId}`);
}

export function openItem(itemId: string): void {
  router.navigate(`/items/${itemId}`);
}

/** A screen opened from a link may have nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
