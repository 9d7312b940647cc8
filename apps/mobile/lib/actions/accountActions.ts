import { createApiClient } from '../api/apiClient';
import { ApiError, isAccountDeletedError } from '../api/apiErrors';
import type { LogInRequest, PasswordResetConfirmation, SignUpRequest } from '../api/generated/client';
import { selectUnsentPhotoCount } from '../store/photoSelectors';
import type { ActionContext } from './actionContext';

export const FLUSH_TIMEOUT_MS = 4_000;

export interface AccountActions {
  signUp(request: SignUpRequest): Promise<void>;
  signIn(request: LogInRequest): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Sets the new password and signs in with it. */
  resetPassword(request: PasswordResetConfirmation): Promise<void>;
  /** Tries to send the edits and photos, for at most `FLUSH_TIMEOUT_MS`. The rest stays queued. */
  flushQueue(): Promise<void>;
  /** Erases the local copy, unsent edits included. It needs no connection. */
  signOut(): Promise<void>;
  /** Resolves to whether this device has also downloaded its records in the new currency. */
  changeCurrency(currency: string): Promise<boolean>;
  /** After a lost response, a retry or the next sync finishes erasing the device. */
  deleteAccount(): Promise<void>;
}

export function createAccountActions({
  services,
  store,
  sessions,
  assertServerReachable,
}: ActionContext): AccountActions {
  const publicApi = createApiClient(services);
  /** The code of a reset that the server may have applied although the device did not sign in. */
  let interruptedResetCode: string | null = null;

  async function signIn(request: LogInRequest): Promise<void> {
    const { data } = await publicApi.logIn(request);
    await sessions.startSession(data.token, data.user);
    interruptedResetCode = null;
  }

  return {
    signIn,
    async signUp(request) {
      const { data } = await publicApi.signUp(request);
      await sessions.startSession(data.token, data.user);
    },
    async requestPasswordReset(email) {
      await publicApi.requestPasswordReset({ email });
    },
    async resetPassword({ code, ...credentials }) {
      try {
        await publicApi.confirmPasswordReset({ code, ...credentials });
        await signIn(credentials);
      } catch (error) {
        const isCodeInvalid = error instanceof ApiError && error.code === 'invalid_code';
        if (!isCodeInvalid) {
          interruptedResetCode = code;
          throw error;
        }
        if (code !== interruptedResetCode) throw error;
        // A code is single-use, so the interrupted attempt may have consumed it and set the password.
        await signIn(credentials).catch(() => Promise.reject(error));
      }
    },
    async flushQueue() {
      const state = store.getState();
      if (!state.isOnline || state.queue.length + selectUnsentPhotoCount(state) === 0) return;
      const { photos, scheduler } = sessions.getSession();
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<void>((resolve) => {
        timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      });
      await Promise.race([scheduler.requestSync().then(() => photos.uploader.waitUntilIdle()), timeout]);
      clearTimeout(timer);
    },
    async signOut() {
      const session = sessions.getSession();
      await sessions.endSession(session, 'signOut');
      // The token is gone from the device, so a session that this request fails to end only idles out.
      session.api.logOut().catch(() => undefined);
    },
    async changeCurrency(currency) {
      const { api, scheduler } = sessions.getSession();
      // Queued amounts go first, so that the server checks them against the new currency's maximum.
      await scheduler.requestSync();
      assertServerReachable();
      await api.updateAccount({ currency });
      // The device takes the new currency from a pull, together with the records that are in it.
      return scheduler.requestSync();
    },
    async deleteAccount() {
      const session = sessions.getSession();
      await session.localCopy.updateAccount({ isDeletionRequested: true });
      try {
        await session.api.deleteAccount();
      } catch (error) {
        const isRefused = error instanceof ApiError && error.status !== 401;
        if (isRefused) await session.localCopy.updateAccount({ isDeletionRequested: false });
        if (!isAccountDeletedError(error)) throw error;
      }
      await sessions.endSession(session, 'signOut');
    },
  };
}
