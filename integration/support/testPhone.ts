import { getAdapter } from 'axios';
import { onTestFinished } from 'vitest';

import { launchApp } from '../../apps/mobile/test/appFixture';
import { createTestDevice } from '../../apps/mobile/test/testDevice';
import type { TestAccount } from './testAccount';
import type { ServerInfo } from './testServer';

export type TestPhone = Awaited<ReturnType<typeof openTestPhone>>;

/** Returns the app's runtime on a device in memory, signed in to `account` and synced. */
export async function openTestPhone(server: ServerInfo, { email, password }: TestAccount) {
  const device = createTestDevice(getAdapter('fetch'), server.apiUrl);
  let runtime = await launchApp(device);
  onTestFinished(() => runtime.stop());
  await runtime.actions.signIn({ email, password });
  await runtime.actions.requestSync();

  return {
    device,
    get actions() {
      return runtime.actions;
    },
    getState: () => runtime.store.getState(),
    async restartApp() {
      await runtime.stop();
      runtime = await launchApp(device);
    },
  };
}

/** Brings each phone online and syncs it, in the given order. */
export async function syncPhones(...phones: TestPhone[]) {
  for (const phone of phones) {
    phone.device.setOnline(true);
    if (!(await phone.actions.requestSync())) throw new Error(`Sync failed: ${phone.getState().syncFailure}`);
  }
}
