import { createApiClient } from '../api/apiClient';
import type { ActionContext } from './actionContext';

export interface AccountActions {
  signUp(request: { email: string; password: string; currency: string }): Promise<void>;
  signIn(request: { email: string; password: string }): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(request: { email: string; code: string; password: string }): Promise<void>;
  /** Erases the local copy, unsent edits included. It needs no connection. */
  signOut(): Promise<void>;
  changeCurrency(currency: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAccountActions({ services, sessions }: ActionContext): AccountActions {
  const publicApi = createApiClient(services);
  return {
    async signUp(request) {
      const { data } = await publicApi.signUp(request);
      await sessions.startSession(data.token, data.user);
    },
    async signIn(request) {
      const { data } = await publicApi.logIn(request);
      await sessions.startSession(data.token, data.user);
    },
    async requestPasswordReset(email) {
      await publicApi.requestPasswordReset({ email });
    },
    async confirmPasswordReset(request) {
      await publicApi.confirmPasswordReset(request);
    },
    async signOut() {
      const session = sessions.getSession();
      await sessions.endSession(session, 'signOut');
      // The token is gone from the device, so a session that this request fails to end only idles out.
      session.api.logOut().catch(() => undefined);
    },
    async changeCurrency(currency) {
      const { api, scheduler } = sessions.getSession();
      await api.updateAccount({ currency });
      // The device takes the new currency from a pull, together with the records that are in it.
      await scheduler.requestSync();
    },
    async deleteAccount() {
      const session = sessions.getSession();
      await session.api.deleteAccount();
      await sessions.endSession(session, 'signOut');
    },
  };
}
