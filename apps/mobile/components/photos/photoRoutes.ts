import { router } from 'expo-router';

import type { RecordOf } from '../../lib/store/entities';

export function openPhotoViewer({ id, itemId }: RecordOf<'photo'>): void {
  router.navigate(`/items/${itemId}/photos?photoId=${id}`);
}
