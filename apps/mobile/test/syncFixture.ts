import type { Edit, RejectedEdit } from '../lib/api/generated/client';
import type { AppRuntime } from '../lib/runtime';
import { createKitchenApp, launchApp, type AppFixture } from './appFixture';
import type { MemoryServer } from './memoryServer';
import type { TestDevice } from './testDevice';

/** Returns a synced app whose kitchen has the item "Tiles", with a budget of 100 minor units. */
export async function createSyncedApp() {
  const app = await createKitchenApp();
  const itemId = await app.addItem({ title: 'Tiles', budgetMinor: 100 });
  await app.actions.requestSync();
  return { ...app, itemId, getServerItem: () => app.account.rows.get(itemId)!.record };
}

/** Stops the app and launches it again without a connection, so its state comes from storage alone. */
export async function restartOffline({ runtime, device }: AppFixture): Promise<AppRuntime> {
  await runtime.stop();
  device.storage.beforeWrite = () => undefined;
  device.setOnline(false);
  return launchApp(device);
}

/** Lets `successCount` more writes succeed and fails all later ones. */
export function failWrites({ storage }: TestDevice, successCount = 0): void {
  let writeCount = 0;
  storage.beforeWrite = () => {
    if (writeCount++ >= successCount) throw new Error('Disk full');
  };
}

export function listKeys({ storage }: TestDevice, keyPart: string): string[] {
  return [...storage.values.keys()].filter((key) => key.includes(keyPart));
}

/** Makes the server reject the edits that match `predicate`, until the returned function is called. */
export function rejectEdits(
  { routes }: MemoryServer,
  code: RejectedEdit['code'],
  predicate: (edit: Edit) => boolean,
): () => void {
  const pushEdits = routes['POST /sync']!;
  routes['POST /sync'] = async (request) => {
    const edits: Edit[] = request.body.edits;
    const response = await pushEdits({
      ...request,
      body: { edits: edits.filter((edit) => !predicate(edit)) },
    });
    const { rejectedEdits } = response.data as { rejectedEdits: RejectedEdit[] };
    rejectedEdits.push(...edits.filter(predicate).map(({ id }) => ({ id, code, message: code })));
    return response;
  };
  return () => {
    routes['POST /sync'] = pushEdits;
  };
}
