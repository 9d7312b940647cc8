import type { RecordOf } from '../../lib/store/entities';
import { useActions, useServices } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useSingleFlight } from '../forms/useSingleFlight';
import { useConfirm, useSheet, useToast } from '../ui';
import { AddPhotoForm, type PhotoRequest } from './AddPhotoForm';
import { describeAddedPhotos } from './photoLabels';

/** The returned function asks for the kind and the source, then adds the picked photos to `item`. */
export function useAddPhoto(): (item: RecordOf<'item'>) => void {
  const { addPhotos } = useActions();
  const { photoPicker, openSystemSettings } = useServices();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const showSheet = useSheet();
  const showToast = useToast();

  async function offerCameraSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Lintel can’t use the camera',
      message: 'Allow camera access in your phone’s settings, or choose a photo from your library instead.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  }

  async function promptForPhotos(item: RecordOf<'item'>): Promise<void> {
    const initialKind = item.kind === 'material' ? 'receipt' : 'progress';
    const request = await showSheet<PhotoRequest>(
      (close) => <AddPhotoForm initialKind={initialKind} onSubmit={close} />,
      { title: 'Add a photo' },
    );
    if (!request) return;
    if (request.source === 'camera' && !(await photoPicker.requestCameraPermission())) {
      return offerCameraSettings();
    }
    const message = describeAddedPhotos(
      await addPhotos({ itemId: item.id, kind: request.kind }, request.source),
    );
    if (message) showToast(message);
  }

  return (item) => void runOnce(() => runAction(() => promptForPhotos(item)));
}
