import { createKitchenApp } from './appFixture';
import type { MemoryServer } from './memoryServer';

/** Makes `POST /billing/verify` accept every receipt. */
export function acceptPurchases({ routes }: MemoryServer): void {
  routes['POST /billing/verify'] = ({ account }) => {
    account.user.premium = true;
    return { status: 200, data: { premium: true } };
  };
}

/** Returns a synced free account with one home and three projects, on a server that accepts purchases. */
export async function createAppAtFreeLimits() {
  const app = await createKitchenApp();
  const addProject = (name: string, homeId = app.homeId) =>
    app.actions.createProject(homeId, { name, startDate: null });
  acceptPurchases(app.server);
  await addProject('Bathroom');
  await addProject('Hallway');
  await app.actions.requestSync();

  /** Changes the plan on the server, as another device's purchase or a refund does, and syncs. */
  async function setServerPremium(premium: boolean): Promise<void> {
    app.account.user.premium = premium;
    await app.actions.requestSync();
  }

  return { ...app, addProject, setServerPremium, billing: app.device.billing };
}
