import { useState, type ReactElement } from 'react';

import type { PhotoSource } from '../../lib/services/photoPicker';
import { useServices } from '../app/runtimeContext';
import { Button, SegmentedControl, Stack, Text, type SegmentOption } from '../ui';
import { PHOTO_KIND_LABELS, type PhotoKind } from './photoLabels';

const KIND_OPTIONS: SegmentOption<PhotoKind>[] = [
  { value: 'receipt', label: PHOTO_KIND_LABELS.receipt },
  { value: 'progress', label: PHOTO_KIND_LABELS.progress },
];

export interface PhotoRequest {
  kind: PhotoKind;
  source: PhotoSource;
}

interface AddPhotoFormProps {
  initialKind: PhotoKind;
  onSubmit: (request: PhotoRequest) => void;
}

export function AddPhotoForm({ initialKind, onSubmit }: AddPhotoFormProps): ReactElement {
  const { isCameraSupported } = useServices().photoPicker;
  const [kind, setKind] = useState(initialKind);
  return (
    <Stack>
      <SegmentedControl label="Kind of photo" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {isCameraSupported && (
        <Button
          label="Take photo"
          icon="camera-outline"
          onPress={() => onSubmit({ kind, source: 'camera' })}
        />
      )}
      <Button
        label="Choose from library"
        icon="images-outline"
        variant={isCameraSupported ? 'outline' : 'primary'}
        onPress={() => onSubmit({ kind, source: 'library' })}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Photos are saved without their location.
      </Text>
    </Stack>
  );
}
