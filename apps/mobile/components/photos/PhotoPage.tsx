import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RecordOf } from '../../lib/store/entities';
import { EmptyState, LoadingState, ScreenScrollView } from '../ui';
import { LOAD_FAILURE_LABELS, PHOTO_KIND_LABELS } from './photoLabels';
import { usePhotoFile } from './usePhotoFile';
import { ZoomableImage, type ZoomProps } from './ZoomableImage';
import { fitSize } from './zoomGeometry';

export function PhotoPage({ photo, ...zoomProps }: ZoomProps & { photo: RecordOf<'photo'> }): ReactElement {
  const file = usePhotoFile(photo.id);

  if (file.status === 'ready') {
    return (
      <ZoomableImage
        uri={file.uri}
        label={`${PHOTO_KIND_LABELS[photo.kind]} photo`}
        size={fitSize(photo, zoomProps.viewport)}
        {...zoomProps}
      />
    );
  }
  return (
    <View style={zoomProps.viewport}>
      <ScreenScrollView>
        {file.status === 'loading' ? (
          <LoadingState label="Loading photo…" />
        ) : (
          <EmptyState {...LOAD_FAILURE_LABELS[file.status]} />
        )}
      </ScreenScrollView>
    </View>
  );
}
