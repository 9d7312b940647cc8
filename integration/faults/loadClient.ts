import { getAdapter } from 'axios';

import type { AppRuntime } from '../../apps/mobile/lib/runtime';
import { selectChildren } from '../../apps/mobile/lib/store/recordSelectors';
import { launchApp } from '../../apps/mobile/test/appFixture';
import { createTestDevice } from '../../apps/mobile/test/testDevice';
import { createTestAccount } from '../support/testAccount';
import { buildHomeEdit, buildProjectEdit } from '../support/testEdits';

export type LoadClient = Awaited<ReturnType<typeof createLoadClient>>;

/** Returns the app's runtime, signed in to a new account, with a loop that edits and syncs without pause. */
export async function createLoadClient(apiUrl: string) {
  const { email, password, pushEdits } = await createTestAccount({ apiUrl });
  const home = buildHomeEdit();
  const project = buildProjectEdit(home);
  await pushEdits([home, project]);

  async function signInOnNewDevice() {
    const app = await launchApp(createTestDevice(getAdapter('fetch'), apiUrl));
    await app.actions.signIn({ email, password });
    await app.actions.requestSync();
    return app;
  }

  function listTitles(app: AppRuntime) {
    return selectChildren(app.store.getState(), 'item', project.recordId).map((item) => item.title);
  }

  const runtime = await signInOnNewDevice();
  const savedTitles: string[] = [];

  return {
    savedTitles,
    getState: runtime.store.getState,
    stop: () => runtime.stop(),
    listLocalTitles: () => listTitles(runtime),

    async editUntilSyncFails() {
      do {
        const title = `Task ${savedTitles.length}`;
        await runtime.actions.createItem(project.recordId, { kind: 'task', title });
        savedTitles.push(title);
      } while (await runtime.actions.requestSync());
    },

    async listTitlesOnNewDevice() {
      const app = await signInOnNewDevice();
      const titles = listTitles(app);
      await app.stop();
      return titles;
    },
  };
}
