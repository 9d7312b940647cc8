import { act, screen, waitFor } from '@testing-library/react-native';

import { createKitchenApp } from '../../test/appFixture';
import { createPhotoApp, syncPhotos } from '../../test/photoFixture';
import { pressButton, renderApp } from '../../test/renderApp';

async function openProjectExport() {
  const app = await createKitchenApp();
  await app.addItem({ title: 'Wiring', budgetMinor: 320_000 });
  await renderApp(app, `/projects/${app.projectId}`);
  await pressButton('More actions');
  await pressButton('Export project');
  return app.device.documents;
}

async function openAccountExport(app) {
  await renderApp(app, '/settings');
  await pressButton(/Export all my data/);
}

/** Returns a spy whose PDF never finishes rendering. */
function suspendPdfRendering(documents) {
  return jest.spyOn(documents, 'sharePdf').mockReturnValue(new Promise(() => {}));
}

describe('exporting a project', () => {
  it.each([
    ['Excel spreadsheet', /^Kitchen \d{4}-\d\d-\d\d\.xlsx$/],
    ['CSV file', /^Kitchen \d{4}-\d\d-\d\d\.csv$/],
  ])('shares the %s', async (label, expectedName) => {
    const documents = await openProjectExport();

    await pressButton(label);

    await waitFor(() =>
      expect(documents.sharedFiles).toMatchObject([{ name: expect.stringMatching(expectedName) }]),
    );
  });

  it('shares the PDF report', async () => {
    const documents = await openProjectExport();

    await pressButton('PDF report');

    await waitFor(() =>
      expect(documents.sharedPdfs).toMatchObject([{ html: expect.stringContaining('$3,200.00') }]),
    );
  });

  it('closes the sheet after sharing', async () => {
    await openProjectExport();

    await pressButton('CSV file');

    await waitFor(() => expect(screen.queryByText('Export project')).toBeNull());
  });

  it('shows progress until the file is shared', async () => {
    suspendPdfRendering(await openProjectExport());

    await pressButton('PDF report');

    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
  });

  it('aborts the export on Cancel', async () => {
    const sharePdf = suspendPdfRendering(await openProjectExport());
    await pressButton('PDF report');

    await pressButton('Cancel');

    expect(sharePdf.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('explains a failure and offers the formats again', async () => {
    const documents = await openProjectExport();
    jest.spyOn(documents, 'shareFile').mockRejectedValueOnce(new Error('No space'));

    await pressButton('CSV file');
    expect(await screen.findByText(/Couldn’t export the file/)).toBeOnTheScreen();
    await pressButton('CSV file');

    await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  });
});

it('exports a home from its menu', async () => {
  const app = await createKitchenApp();
  await renderApp(app, `/homes/${app.homeId}`);

  await pressButton('More actions');
  await pressButton('Export home');
  await pressButton('PDF report');

  await waitFor(() => expect(app.device.documents.sharedPdfs[0].name).toMatch(/^Main house .*\.pdf$/));
});

describe('Export all my data', () => {
  it.each([
    ['Data and photos', 'application/zip'],
    ['Data only', 'application/json'],
  ])('shares "%s" as %s', async (label, mimeType) => {
    const app = await createKitchenApp();
    await openAccountExport(app);

    await pressButton(label);

    await waitFor(() => expect(app.device.documents.sharedFiles).toMatchObject([{ mimeType }]));
  });

  it('says how many photos the file lacks', async () => {
    const firstApp = await createPhotoApp();
    await firstApp.addPhoto();
    await syncPhotos(firstApp);
    const app = await firstApp.openSecondDevice();
    app.device.setOnline(false);
    await openAccountExport(app);

    await pressButton('Data and photos');

    expect(await screen.findByText(/That file is missing 1 photo/)).toBeOnTheScreen();
  });

  it('refuses until the first download has finished', async () => {
    const app = await createKitchenApp();
    app.device.setOnline(false);
    await openAccountExport(app);
    await act(() => app.runtime.store.setState({ lastSyncedAt: null }));

    await pressButton('Data only');

    expect(await screen.findByText(/hasn’t finished downloading/)).toBeOnTheScreen();
  });
});
