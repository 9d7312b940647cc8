import { html } from 'hono/html';
import { renderPage, type Html } from './layout';

const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  invalid: 'Enter the e-mail address and password of your account.',
  invalid_credentials: "That e-mail address and password don't match.",
  rate_limited: 'Too many tries. Wait 15 minutes, then try again.',
};
const DEFAULT_ERROR_MESSAGE = "We couldn't delete your account just now. Try again in a few minutes.";

export function renderDeleteAccountForm(email = '', errorCode?: string): Html {
  return renderPage(
    'Delete your Lintel account',
    html`<p>
        This erases your account with all its homes, projects, items, payments, photos and conversations. It
        can't be undone. See the <a href="privacy">privacy policy</a> for details.
      </p>
      ${errorCode && html`<p role="alert">${MESSAGE_BY_ERROR_CODE[errorCode] ?? DEFAULT_ERROR_MESSAGE}</p>`}
      <form method="post">
        <label for="email">E-mail</label>
        <input id="email" name="email" type="email" autocomplete="username" value="${email}" required />
        <label for="password">Password</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required />
        <button type="submit">Delete my account permanently</button>
      </form>
      <p>Forgot your password? Reset it from the app's sign-in screen first.</p>`,
  );
}

export function renderAccountDeletedPage(): Html {
  return renderPage(
    'Your account is deleted',
    html`<p>Your data is erased from our server. Uninstall Lintel to remove the copy on your phone.</p>`,
  );
}
