import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RecordOf } from '../../lib/store/entities';
import { PhotoPage } from './PhotoPage';

interface PhotoPagerProps {
  photos: readonly RecordOf<'photo'>[];
  index: number;
  onIndexChange: (index: number) => void;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Shows `photos[index]`. A swipe changes the page unless the photo is zoomed, when it pans instead. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
  isZoomed,
  onZoomChange,
}: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [initialIndex] = useState(index);
  const listRef = useRef<FlatList<RecordOf<'photo'>>>(null);
  const scrolledIndex = useRef(index);

  useEffect(() => {
    if (index === scrolledIndex.current) return;
    scrolledIndex.current = index;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll(offset: number): void {
    const nearestIndex = Math.min(Math.max(Math.round(offset / width), 0), photos.length - 1);
    if (nearestIndex === scrolledIndex.current) return;
    scrolledIndex.current = nearestIndex;
    onIndexChange(nearestIndex);
  }

  return (
    <FlatList
      ref={listRef}
      aria-label="Photos"
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialScrollIndex={Math.min(initialIndex, photos.length - 1)}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, pageIndex) => ({ index: pageIndex, length: width, offset: width * pageIndex })}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      renderItem={({ item: photo, index: pageIndex }) => (
        <View aria-hidden={pageIndex !== index}>
          <PhotoPage
            photo={photo}
            viewport={{ width, height }}
            isZoomed={isZoomed && pageIndex === index}
            onZoomChange={onZoomChange}
          />
        </View>
      )}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
