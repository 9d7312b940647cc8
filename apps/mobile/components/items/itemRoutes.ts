import { router } from 'expo-router';

import type { Item } from '../../lib/api/generated/client';

export function openNewItemForm(projectId: string, kind: Item['kind']): void {
  router.navigate(`/items/new?projectId=${projectId}&kind=${kind}`);
}

export function openEditItemForm(itemId: string): void {
  router.navigate(`/items/${itemId}/edit`);
}
