import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSignedInApp, createSignedOutApp, CREDENTIALS } from '../../test/appFixture';
import { createErrorResponse } from '../../test/memoryServer';
import { fillField, pressButton, pressRadio, renderApp } from '../../test/renderApp';

const RESET_CODE = '01234567';
const NEW_PASSWORD = 'another password';

/** Returns a signed-out app whose server has the account of `CREDENTIALS`. */
async function createRegisteredApp() {
  const app = await createSignedInApp();
  await app.actions.signOut();
  return app;
}

async function fillCredentials(overrides = {}) {
  const { email, password } = { ...CREDENTIALS, ...overrides };
  await fillField('Email', email);
  await fillField('Password', password);
}

function expectSignedIn(app) {
  return waitFor(() => expect(app.getState().account?.user.email).toBe(CREDENTIALS.email));
}

describe('Sign in', () => {
  it('ignores the case of the email and the whitespace around it', async () => {
    const app = await createRegisteredApp();
    await renderApp(app);

    await fillCredentials({ email: ' Owner@Example.com ' });
    await pressButton('Sign in');

    await expectSignedIn(app);
  });

  it('sends one request for two presses of the return key', async () => {
    const app = await createRegisteredApp();
    const logIn = jest.spyOn(app.server.routes, 'POST /auth/login');
    await renderApp(app);
    await fillCredentials();

    const { onSubmitEditing } = screen.getByLabelText('Password').props;
    await act(() => Promise.all([onSubmitEditing(), onSubmitEditing()]));

    expect(logIn).toHaveBeenCalledTimes(1);
  });

  it('shows an error for each empty field', async () => {
    await renderApp(await createSignedOutApp());

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('shows wrong credentials on the password field and keeps its text', async () => {
    await renderApp(await createRegisteredApp());

    await fillCredentials({ password: 'wrong password' });
    await pressButton('Sign in');

    expect(await screen.findByHintText('That email and password don’t match.')).toHaveDisplayValue(
      'wrong password',
    );
  });

  it.each(['unreachable', 'portal'])(
    'needs a connection when the network fault is %s',
    async (networkFault) => {
      const app = await createRegisteredApp();
      app.device.networkFault = networkFault;
      await renderApp(app);

      await fillCredentials();
      await pressButton('Sign in');

      expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
      expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
    },
  );

  it('explains an expired session', async () => {
    const app = await createSignedInApp();
    await renderApp(app);

    app.server.endAllSessions();
    await act(() => app.actions.requestSync());

    expect(await screen.findByText(/signed out\. Any unsent changes are safe/)).toBeOnTheScreen();
  });

  it('fills in the email of an expired session', async () => {
    const app = await createSignedInApp();
    await renderApp(app);

    app.server.endAllSessions();
    await act(() => app.actions.requestSync());

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
  });

  it.each(['Create account', 'Forgot password?'])(
    'passes the email to the screen behind %j',
    async (label) => {
      await renderApp(await createSignedOutApp());

      await fillField('Email', CREDENTIALS.email);
      await pressButton(label);

      await screen.findByRole('button', { name: 'Back' });
      expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
    },
  );

  it('submits the email that was typed on Sign up', async () => {
    const app = await createRegisteredApp();
    await renderApp(app);
    await pressButton('Create account');
    await fillField('Email', CREDENTIALS.email);
    await pressButton('Back');

    await fillField('Password', CREDENTIALS.password);
    await pressButton('Sign in');

    await expectSignedIn(app);
  });
});

describe('Sign up', () => {
  it('creates the account in the currency chosen from the list', async () => {
    const app = await createSignedOutApp();
    await renderApp(app, '/sign-up');

    await fillCredentials();
    await pressButton('Currency: US Dollar (USD)');
    await fillField('Search currencies', 'euro');
    await pressRadio('Euro (EUR)');
    await pressButton('Create account');

    await waitFor(() => expect(app.getState().account?.user.currency).toBe('EUR'));
  });

  it.each([
    ['Enter an address like name@example.com.', { email: 'owner@example' }],
    ['Use at least 8 characters.', { password: 'x'.repeat(7) }],
    ['Use 128 characters or fewer.', { password: 'x'.repeat(129) }],
    ['This email already has an account. Go back to sign in.', { email: CREDENTIALS.email }],
  ])('shows %j on the field that causes it', async (message, values) => {
    await renderApp(await createRegisteredApp(), '/sign-up');

    await fillCredentials(values);
    await pressButton('Create account');

    expect(await screen.findByHintText(message)).toHaveDisplayValue(values.email ?? values.password);
  });

  it('links to the privacy policy', async () => {
    const app = await createSignedOutApp();
    await renderApp(app, '/sign-up');

    await fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));

    expect(app.device.openedUrls).toEqual(['http://localhost/privacy']);
  });
});

describe('Reset password', () => {
  /** Renders the second step, against a server that accepts `RESET_CODE` once. */
  async function renderConfirmationStep() {
    const app = await createRegisteredApp();
    const validCodes = new Set([RESET_CODE]);
    const requestCode = jest.fn(() => ({ status: 204 }));
    app.server.routes['POST /auth/reset-request'] = requestCode;
    app.server.routes['POST /auth/reset-confirm'] = ({ body }) => {
      if (!validCodes.delete(body.code)) return createErrorResponse(400, 'invalid_code');
      app.account.password = body.password;
      return { status: 204 };
    };
    await renderApp(app, '/reset-password');
    await fillField('Email', CREDENTIALS.email);
    await pressButton('Send code');
    return { ...app, requestCode };
  }

  async function submitCode(code, password = NEW_PASSWORD) {
    await fillField('Code', code);
    await fillField('New password', password);
    await pressButton('Change password');
  }

  it('signs in with a pasted code that contains whitespace', async () => {
    const app = await renderConfirmationStep();

    await submitCode('\u200e 0123\u00a04567\n');

    await expectSignedIn(app);
    expect(app.account.password).toBe(NEW_PASSWORD);
  });

  it('rejects a wrong code even with the current password', async () => {
    await renderConfirmationStep();

    await submitCode('99999999', CREDENTIALS.password);

    expect(await screen.findByHintText(/wrong or has expired/)).toHaveDisplayValue('99999999');
  });

  it('signs in on a retry after a lost response consumed the code', async () => {
    const app = await renderConfirmationStep();
    app.device.networkFault = 'lostResponse';
    await submitCode(RESET_CODE);
    await screen.findByText('Needs a connection');

    app.device.networkFault = null;
    await pressButton('Change password');

    await expectSignedIn(app);
  });

  it('requests a new code', async () => {
    const { requestCode } = await renderConfirmationStep();

    await pressButton('Send a new code');

    expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
    expect(requestCode).toHaveBeenCalledTimes(2);
  });
});
