import { act, screen, waitFor } from '@testing-library/react-native';

import { CORRUPT_IMAGE_URI } from '../../test/fakePhotoPicker';
import { createErrorResponse } from '../../test/memoryServer';
import { createPhotoApp, syncPhotos } from '../../test/photoFixture';
import { pressButton, pressRadio, renderApp } from '../../test/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

async function openAddSheet() {
  const app = await createPhotoApp();
  app.device.setOnline(false);
  await renderApp(app, `/items/${app.itemId}`);
  await pressButton('Add photo');
  return app;
}

/** Opens the viewer on the second of two photos, a receipt. */
async function openViewer() {
  const app = await createPhotoApp();
  const photoId = await app.addPhoto('receipt');
  await app.addPhoto('progress');
  await syncPhotos(app);
  await renderApp(app, `/items/${app.itemId}`);
  await pressButton(/^Receipt photo/);
  await screen.findByRole('img', { name: 'Receipt photo' });
  return { getPhoto: () => app.getState().tables.photo.getRecord(photoId) };
}

async function openRefusedPhoto(status, code) {
  const app = await createPhotoApp();
  app.server.photos.respond = () => createErrorResponse(status, code);
  await app.addPhoto();
  await syncPhotos(app);
  await renderApp(app, `/items/${app.itemId}`);
  await pressButton(/^Receipt photo.*Not uploaded:/);
  return app;
}

describe('adding', () => {
  it('shows a photo at once while offline', async () => {
    await openAddSheet();

    await pressButton('Take photo');

    expect(await findButton(/^Progress photo.*Waiting to upload/)).toBeOnTheScreen();
  });

  it('labels the thumbnail with the chosen kind', async () => {
    await openAddSheet();

    await pressRadio('Receipt');
    await pressButton('Choose from library');

    expect(await findButton(/^Receipt photo/)).toHaveTextContent(/Receipt/);
  });

  it('adds the readable photos of a selection and reports the rest', async () => {
    const { device } = await openAddSheet();
    device.photoPicker.pickedUris = ['file:///1.jpg', CORRUPT_IMAGE_URI, 'file:///2.jpg'];

    await pressButton('Choose from library');

    expect(await screen.findByText('2 photos added. 1 photo couldn’t be read.')).toBeOnTheScreen();
  });

  it('offers system settings when the camera is denied', async () => {
    const { device } = await openAddSheet();
    device.photoPicker.hasCameraPermission = false;

    await pressButton('Take photo');
    await pressButton('Open settings');

    expect(device.systemSettingsOpenCount).toBe(1);
    expect(device.photoPicker.openedSources).toEqual([]);
  });

  it('reopens the item with a photo taken while Android destroyed the app', async () => {
    const app = await createPhotoApp();
    app.device.photoPicker.pickedUris = [];
    await app.actions.addPhotos({ itemId: app.itemId, kind: 'receipt' }, 'camera');
    await app.runtime.stop();
    await app.runtime.start();
    app.device.photoPicker.pendingUris = ['file:///camera.jpg'];

    await renderApp(app);

    expect(await findButton(/^Receipt photo/)).toBeOnTheScreen();
  });
});

describe('a refused upload', () => {
  it.each([
    [409, 'quota_exceeded', /1 GB for photos is full. Delete photos/],
    [413, 'too_large', /over 5 MB/],
  ])('explains %i %s', async (status, code, expectedText) => {
    await openRefusedPhoto(status, code);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('uploads on Try again', async () => {
    const { server } = await openRefusedPhoto(409, 'quota_exceeded');
    server.photos.respond = null;

    await pressButton('Try again');

    await waitFor(() => expect(server.photos.files.size).toBe(1));
  });
});

describe('a second device', () => {
  it('says that an uncached photo needs a connection', async () => {
    const app = await createPhotoApp();
    await app.addPhoto();
    await syncPhotos(app);
    const secondApp = await app.openSecondDevice();
    secondApp.device.setOnline(false);

    await renderApp(secondApp, `/items/${app.itemId}`);

    expect(await findButton(/^Receipt photo.*Needs a connection/)).toBeOnTheScreen();
  });

  it('shows a photo once the first device has uploaded it', async () => {
    const app = await createPhotoApp();
    app.server.photos.respond = () => createErrorResponse(404, 'not_found');
    await app.addPhoto();
    await syncPhotos(app);
    const secondApp = await app.openSecondDevice();
    await renderApp(secondApp, `/items/${app.itemId}`);
    await pressButton(/^Receipt photo.*Not uploaded yet/);

    app.server.photos.respond = null;
    await act(() => syncPhotos(app));
    await act(() => syncPhotos(secondApp));

    expect(await screen.findByRole('img', { name: 'Receipt photo' })).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  it('opens at the tapped photo', async () => {
    await openViewer();

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('says that a linked photo was deleted', async () => {
    const app = await createPhotoApp();
    const photoId = await app.addPhoto();
    await app.addPhoto();
    await app.actions.deleteRecord('photo', photoId);
    await syncPhotos(app);

    await renderApp(app, `/items/${app.itemId}/photos?photoId=${photoId}`);

    expect(await screen.findByText('This photo was deleted')).toBeOnTheScreen();
  });

  it('pages with the buttons', async () => {
    await openViewer();

    await pressButton('Previous photo');

    expect(screen.getByRole('heading', { name: /^Progress ·/ })).toBeOnTheScreen();
  });

  it('disables paging by swipe while zoomed', async () => {
    await openViewer();

    await pressButton('Zoom in');

    expect(screen.getByLabelText('Photos')).toHaveProp('scrollEnabled', false);
  });

  it('changes the label', async () => {
    const { getPhoto } = await openViewer();

    await pressButton('More actions');
    await pressButton('Label as Progress');

    await waitFor(() => expect(getPhoto().kind).toBe('progress'));
  });

  it('deletes only after confirmation', async () => {
    const { getPhoto } = await openViewer();

    await pressButton('More actions');
    await pressButton('Delete photo');
    expect(getPhoto().deletedAt).toBeNull();
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: /^Progress ·/ })).toBeOnTheScreen();
    expect(getPhoto().deletedAt).not.toBeNull();
  });
});

it('counts a pending photo in the sign-out warning', async () => {
  const app = await createPhotoApp();
  app.device.setOnline(false);
  await app.addPhoto();
  await app.actions.createChecklistEntry(app.itemId, 'Book the inspection');
  await renderApp(app, '/settings');

  await pressButton('Sign out');

  expect(await screen.findByText('Sign out and lose 1 change and 1 photo?')).toBeOnTheScreen();
});
