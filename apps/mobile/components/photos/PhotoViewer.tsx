import { useState, type ReactElement } from 'react';

import { RESTORE_PERIOD_DAYS } from '../../lib/store/deletedSelectors';
import type { RecordOf } from '../../lib/store/entities';
import { useActions, useAppStore } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { useDeleteRecord } from '../common/useDeleteRecord';
import { useFormatDate } from '../common/useFormatDate';
import { useRunAction } from '../common/useRunAction';
import { goBack } from '../navigation/routes';
import { Banner, IconButton, MenuButton, type MenuOption, Row, Text } from '../ui';
import { PHOTO_KIND_LABELS, UPLOAD_STATUS_LABELS } from './photoLabels';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  photos: readonly RecordOf<'photo'>[];
  /** The element of `photos` that is shown. */
  photo: RecordOf<'photo'>;
  onIndexChange: (index: number) => void;
}

export function PhotoViewer({ photos, photo, onIndexChange }: PhotoViewerProps): ReactElement {
  const { retryPhotoUpload, updateRecord } = useActions();
  const deleteRecord = useDeleteRecord();
  const formatDate = useFormatDate();
  const runAction = useRunAction();
  const uploadStatus = useAppStore((state) => state.photoUploads[photo.id]);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const index = photos.indexOf(photo);
  const isZoomed = zoomedPhotoId === photo.id;

  function setIsZoomed(value: boolean): void {
    setZoomedPhotoId(value ? photo.id : null);
  }

  function showPage(pageIndex: number): void {
    setIsZoomed(false);
    onIndexChange(pageIndex);
  }

  async function deletePhoto(): Promise<void> {
    const isDeleted = await deleteRecord({
      entity: 'photo',
      id: photo.id,
      noun: 'photo',
      message: `It’s removed from all your devices, and erased for good after ${RESTORE_PERIOD_DAYS} days.`,
    });
    if (isDeleted && photos.length === 1) goBack();
  }

  const otherKind = photo.kind === 'receipt' ? 'progress' : 'receipt';
  const menuOptions: MenuOption[] = [
    {
      label: `Label as ${PHOTO_KIND_LABELS[otherKind]}`,
      icon: 'pricetag-outline',
      onPress: () => runAction(() => updateRecord('photo', photo.id, { kind: otherKind })),
    },
    { label: 'Delete photo', icon: 'trash-outline', isDestructive: true, onPress: deletePhoto },
  ];

  return (
    <AppScreen
      title={`${PHOTO_KIND_LABELS[photo.kind]} · ${formatDate(photo.createdAt, 'date')}`}
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <MenuButton options={menuOptions} />
        </>
      }
      banner={
        uploadStatus && (
          <Banner
            {...UPLOAD_STATUS_LABELS[uploadStatus]}
            actionLabel={uploadStatus === 'quotaExceeded' ? 'Try again' : undefined}
            onAction={() => runAction(() => retryPhotoUpload(photo.id))}
          />
        )
      }
      footer={
        photos.length > 1 && (
          <Row justify="space-between">
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
            <Text aria-live="polite" color="textSecondary">{`${index + 1} of ${photos.length}`}</Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              isDisabled={index === photos.length - 1}
              onPress={() => showPage(index + 1)}
            />
          </Row>
        )
      }
    >
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={showPage}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
      />
    </AppScreen>
  );
}
