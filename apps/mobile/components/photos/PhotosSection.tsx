import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { RecordOf } from '../../lib/store/entities';
import { selectItemPhotos } from '../../lib/store/photoSelectors';
import { useAppStore } from '../app/runtimeContext';
import { SectionHeader } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useAddPhoto } from './useAddPhoto';

export function PhotosSection({ item }: { item: RecordOf<'item'> }): ReactElement | null {
  const photos = useAppStore((state) => selectItemPhotos(state, item.id));
  const addPhoto = useAddPhoto();
  if (photos.length === 0) return null;

  return (
    <View>
      <SectionHeader
        title="Photos"
        actionLabel="Add another"
        actionAriaLabel="Add another photo"
        onAction={() => addPhoto(item)}
      />
      {/* Mounting a thumbnail downloads its photo, so the window is small. */}
      <FlatList
        horizontal
        data={photos}
        renderItem={({ item: photo }) => <PhotoThumbnail photo={photo} />}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
