import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { selectItemPhotos } from '../../lib/store/photoSelectors';
import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { PhotoViewer } from '../photos/PhotoViewer';
import { MissingRecordScreen } from './MissingRecordScreen';

export function PhotoViewerScreen(): ReactElement {
  const { itemId, photoId } = useLocalSearchParams<{ itemId: string; photoId: string }>();
  const isItemVisible = useAppStore((state) => selectVisibleRecord(state, 'item', itemId) !== undefined);
  const photos = useAppStore((state) => selectItemPhotos(state, itemId));
  const linkedIndex = photos.findIndex(({ id }) => id === photoId);
  const [index, setIndex] = useState(linkedIndex);
  // A link can open this screen before the photo's record has been downloaded.
  if (index === -1 && linkedIndex !== -1) setIndex(linkedIndex);
  // Deleting the last photo leaves `index` past the end.
  const photo = photos[Math.min(index, photos.length - 1)];
  if (!isItemVisible || !photo) return <MissingRecordScreen noun="photo" />;

  return <PhotoViewer photos={photos} photo={photo} onIndexChange={setIndex} />;
}
