import type { NewItemInput } from '../lib/actions/itemActions';
import { createAppRuntime, type AppRuntime } from '../lib/runtime';
import { selectChildren } from '../lib/store/recordSelectors';
import { createMemoryServer } from './memoryServer';
import { createTestDevice, type TestDevice } from './testDevice';

export const CREDENTIALS = { email: 'owner@example.com', password: 'correct horse' };

export type AppFixture = Awaited<ReturnType<typeof createSignedOutApp>>;

/** Starts the app on `device`. A second call with the same device is a restart. */
export async function launchApp(device: TestDevice): Promise<AppRuntime> {
  const runtime = createAppRuntime(device.services);
  await runtime.start();
  return runtime;
}

export async function createSignedOutApp(server = createMemoryServer()) {
  const device = createTestDevice(server.adapter);
  const runtime = await launchApp(device);
  return { server, device, runtime, actions: runtime.actions, getState: runtime.store.getState };
}

/** Returns a running app with a new, synced account. `account` is the server's side of it. */
export async function createSignedInApp({ premium = false, currency = 'USD' } = {}) {
  const app = await createSignedOutApp();
  await app.actions.signUp({ ...CREDENTIALS, currency });
  const account = app.server.accounts.get(CREDENTIALS.email)!;
  account.user.premium = premium;
  await app.actions.requestSync();
  return { ...app, account };
}

/** Returns a signed-in app with the home "Main house" and its empty project "Kitchen". */
export async function createKitchenApp(options?: Parameters<typeof createSignedInApp>[0]) {
  const app = await createSignedInApp(options);
  const homeId = await app.actions.createHome('Main house');
  const projectId = await app.actions.createProject(homeId, { name: 'Kitchen', startDate: null });

  /** Adds an item, by default a task in the kitchen, and resolves to its id. */
  async function addItem(
    input: Partial<NewItemInput> & { title: string },
    parentId = projectId,
  ): Promise<string> {
    await app.actions.createItem(parentId, { kind: 'task', ...input });
    return selectChildren(app.getState(), 'item', parentId).at(-1)!.id;
  }

  const getItem = (itemId: string) => app.getState().tables.item.getRecord(itemId)!;

  return { ...app, homeId, projectId, addItem, getItem };
}
