import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { createStyles, useTheme } from '../../constants/theme';
import type { RecordOf } from '../../lib/store/entities';
import { useAppStore } from '../app/runtimeContext';
import { useFormatDate } from '../common/useFormatDate';
import { Icon, Text, Touchable, useIsLargeText } from '../ui';
import { LOAD_FAILURE_LABELS, PHOTO_KIND_LABELS, UPLOAD_STATUS_LABELS } from './photoLabels';
import { openPhotoViewer } from './photoRoutes';
import { usePhotoFile } from './usePhotoFile';

const THUMBNAIL_WIDTH = 104;
const LARGE_TEXT_THUMBNAIL_WIDTH = 144;

export function PhotoThumbnail({ photo }: { photo: RecordOf<'photo'> }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const width = useIsLargeText() ? LARGE_TEXT_THUMBNAIL_WIDTH : THUMBNAIL_WIDTH;
  const file = usePhotoFile(photo.id);
  const uploadStatus = useAppStore((state) => state.photoUploads[photo.id]);

  const upload = uploadStatus && UPLOAD_STATUS_LABELS[uploadStatus];
  const failure =
    file.status === 'ready' || file.status === 'loading' ? null : LOAD_FAILURE_LABELS[file.status];
  const statusTitle = (upload ?? failure)?.title;
  const kindLabel = PHOTO_KIND_LABELS[photo.kind];
  const date = formatDate(photo.createdAt, 'date');

  return (
    <Touchable
      aria-label={[`${kindLabel} photo`, date, statusTitle].filter(Boolean).join(', ')}
      onPress={() => openPhotoViewer(photo)}
      style={{ width }}
    >
      <View style={[styles.frame, { height: width }]}>
        {file.status === 'ready' && (
          // Without `resize`, Android decodes the whole photo for each thumbnail.
          <Image source={{ uri: file.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
        {file.status === 'loading' && <ActivityIndicator aria-hidden color={colors.accent} />}
        {failure && <Icon name={failure.icon} size="lg" />}
      </View>
      <Text variant="captionStrong">{kindLabel}</Text>
      <Text variant="caption" color={upload?.tone ?? 'textSecondary'}>
        {statusTitle ?? date}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
}));
