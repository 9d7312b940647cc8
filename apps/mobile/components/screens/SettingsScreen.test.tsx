import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FLUSH_TIMEOUT_MS } from '../../lib/actions/accountActions';
import { createKitchenApp, createSignedInApp, CREDENTIALS } from '../../test/appFixture';
import { createErrorResponse } from '../../test/memoryServer';
import { advanceTime, fillField, pressButton, renderApp } from '../../test/renderApp';

async function listUserStorageKeys({ device, account }) {
  return (await device.storage.getAllKeys()).filter((key) => key.includes(account.user.id));
}

it('shows the email, the currency and the version', async () => {
  await renderApp(await createSignedInApp({ currency: 'EUR' }), '/settings');

  expect(await screen.findByText(CREDENTIALS.email)).toBeOnTheScreen();
  expect(screen.getByText('Euro (EUR)')).toBeOnTheScreen();
  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  const app = await createSignedInApp();
  await renderApp(app, '/settings');

  await pressButton(/Privacy policy/);

  expect(app.device.openedUrls).toEqual(['http://localhost/privacy']);
});

describe('currency', () => {
  async function renderCurrencyScreen() {
    const app = await createSignedInApp();
    app.server.routes['PATCH /account'] = ({ account, body }) => {
      account.user.currency = body.currency;
      return { status: 200, data: { user: account.user } };
    };
    await renderApp(app, '/settings');
    await pressButton(/Currency/);
    return app;
  }

  async function selectCurrency(code) {
    await fillField('Search currencies', code);
    await fireEvent.press(screen.getByRole('radio'));
  }

  it('shows the new currency in Settings after the confirmation', async () => {
    await renderCurrencyScreen();

    await selectCurrency('JPY');
    await screen.findByText(/No exchange rate is applied: \$1,000\.00 becomes ¥1,000/);
    await pressButton('Change currency');

    expect(await screen.findByText('Yen (JPY)')).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    const { account } = await renderCurrencyScreen();

    await selectCurrency('JPY');
    await pressButton('Cancel');

    expect(account.user.currency).toBe('USD');
  });

  it('needs a connection', async () => {
    const { device } = await renderCurrencyScreen();
    await act(() => device.setOnline(false));

    await selectCurrency('JPY');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });

  it('names the maximum and the possible causes when the server refuses an amount', async () => {
    const { server } = await renderCurrencyScreen();
    server.routes['PATCH /account'] = () => createErrorResponse(409, 'amount_too_large');

    await selectCurrency('KWD');
    await pressButton('Change currency');

    expect(
      await screen.findByText(/Nothing was changed.+KWD\s999,999\.999.+deleted.+price history/),
    ).toBeOnTheScreen();
  });
});

describe('sign out', () => {
  it('sends queued edits before it asks', async () => {
    const app = await createSignedInApp();
    await renderApp(app, '/settings');
    await act(() => app.actions.createHome('Main house'));

    await pressButton('Sign out');

    expect(await screen.findByRole('heading', { name: 'Sign out?' })).toBeOnTheScreen();
    expect(app.account.rows.size).toBe(1);
  });

  it('warns with the count of unsent edits when the sync times out', async () => {
    const app = await createKitchenApp();
    app.device.networkFault = 'hang';
    await renderApp(app, '/settings');

    await pressButton('Sign out');
    await advanceTime(FLUSH_TIMEOUT_MS);

    expect(await screen.findByRole('heading', { name: 'Sign out and lose 2 changes?' })).toBeOnTheScreen();
  });

  it('keeps unsent edits when the user stays signed in', async () => {
    const app = await createKitchenApp();
    app.device.setOnline(false);
    await renderApp(app, '/settings');

    await pressButton('Sign out');
    await pressButton('Stay signed in');

    expect(app.getState().queue).toHaveLength(2);
  });

  it('keeps unsent edits when the sync finds the session expired', async () => {
    const app = await createSignedInApp();
    await renderApp(app, '/settings');
    app.server.endAllSessions();
    await act(() => app.actions.createHome('Main house'));

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await listUserStorageKeys(app)).toEqual([expect.stringContaining('/queue/')]);
  });

  it('erases the local copy without a connection', async () => {
    const app = await createKitchenApp();
    app.device.setOnline(false);
    await renderApp(app, '/settings');

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await listUserStorageKeys(app)).toEqual([]);
  });
});

describe('delete account', () => {
  async function submitDeletion(app, confirmation) {
    await renderApp(app, '/settings');
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', confirmation);
    await pressButton('Delete my account');
  }

  it('requires the confirmation text', async () => {
    const app = await createSignedInApp();

    await submitDeletion(app, 'yes');

    expect(await screen.findByText('Type the word DELETE to continue.')).toBeOnTheScreen();
    expect(app.server.accounts.size).toBe(1);
  });

  it('keeps the session without a connection', async () => {
    const app = await createSignedInApp();
    app.device.setOnline(false);

    await submitDeletion(app, 'DELETE');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(app.getState().account).not.toBeNull();
  });

  it('erases the account on the server and on the device', async () => {
    const app = await createKitchenApp();

    await submitDeletion(app, 'delete ');

    await waitFor(() => expect(app.server.accounts.size).toBe(0));
    expect(await listUserStorageKeys(app)).toEqual([]);
  });
});
