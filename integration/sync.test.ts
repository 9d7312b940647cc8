import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, describe, expect, it } from 'vitest';

import { selectRejectedChanges } from '../apps/mobile/lib/store/queueSelectors';
import {
  selectChildren,
  selectVisibleProjects,
  selectVisibleRecord,
} from '../apps/mobile/lib/store/recordSelectors';
import { selectHomeTotals } from '../apps/mobile/lib/store/totalsSelectors';
import { createTestAccount } from './support/testAccount';
import { buildHomeEdit, buildItemEdit, buildProjectEdit } from './support/testEdits';
import { openTestPhone, syncPhones, type TestPhone } from './support/testPhone';
import { startTestServer, type TestServer } from './support/testServer';

const HOUR_MS = 3_600_000;
/** Longer than the error of a phone's clock offset, which is one response's transit time. */
const EDIT_INTERVAL_MS = 1_000;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

/** Returns two synced phones of a free account with the projects "Kitchen" and "Hallway", and one item. */
async function createTwoPhones() {
  const account = await createTestAccount(server);
  const home = buildHomeEdit();
  const project = buildProjectEdit(home, { name: 'Kitchen' });
  const item = buildItemEdit(project, { title: 'Tiles', budgetMinor: 100_000 });
  await account.pushEdits([home, project, buildProjectEdit(home, { name: 'Hallway' }), item]);
  const phoneA = await openTestPhone(server, account);
  const phoneB = await openTestPhone(server, account);
  return {
    account,
    project,
    phoneA,
    phoneB,
    homeId: home.recordId,
    projectId: project.recordId,
    itemId: item.recordId,
    getItem: (phone: TestPhone) => selectVisibleRecord(phone.getState(), 'item', item.recordId),
  };
}

function listProjectNames(phone: TestPhone) {
  return selectVisibleProjects(phone.getState()).map((project) => project.name);
}

function listItems(phone: TestPhone, projectId: string) {
  return selectChildren(phone.getState(), 'item', projectId);
}

describe('conflicts', () => {
  it('lets a later edit win over one from a clock that is an hour fast', async () => {
    const { phoneA, phoneB, itemId, getItem } = await createTwoPhones();
    phoneA.device.clockSkewMs = HOUR_MS;
    await phoneA.actions.updateItem(itemId, { budgetMinor: 100 });
    await syncPhones(phoneA);
    await sleep(EDIT_INTERVAL_MS);

    await phoneB.actions.updateItem(itemId, { budgetMinor: 200 });
    await syncPhones(phoneB, phoneA);

    expect([phoneA, phoneB].map((phone) => getItem(phone).budgetMinor)).toEqual([200, 200]);
  });

  it('lets a later edit win when the one from the fast clock arrives last', async () => {
    const { phoneA, phoneB, itemId, getItem } = await createTwoPhones();
    phoneA.device.clockSkewMs = HOUR_MS;
    await syncPhones(phoneA);
    phoneA.device.setOnline(false);
    await phoneA.actions.updateItem(itemId, { budgetMinor: 100 });
    await sleep(EDIT_INTERVAL_MS);

    await phoneB.actions.updateItem(itemId, { budgetMinor: 200 });
    await syncPhones(phoneB, phoneA, phoneB);

    expect([phoneA, phoneB].map((phone) => getItem(phone).budgetMinor)).toEqual([200, 200]);
  });

  it('keeps both a rename and an offline budget change', async () => {
    const { phoneA, phoneB, itemId, getItem } = await createTwoPhones();
    phoneB.device.setOnline(false);

    await phoneB.actions.updateItem(itemId, { budgetMinor: 200 });
    await phoneA.actions.updateItem(itemId, { title: 'Floor tiles' });
    await syncPhones(phoneA, phoneB, phoneA);

    expect(getItem(phoneA)).toMatchObject({ title: 'Floor tiles', budgetMinor: 200 });
    expect(getItem(phoneB)).toEqual(getItem(phoneA));
  });

  it('keeps a project deleted, and out of the totals, when a stale phone syncs twice', async () => {
    const { phoneA, phoneB, homeId, projectId } = await createTwoPhones();

    await phoneA.actions.deleteRecord('project', projectId);
    await syncPhones(phoneA, phoneB, phoneB, phoneA);

    expect([phoneA, phoneB].map(listProjectNames)).toEqual([['Hallway'], ['Hallway']]);
    expect(selectHomeTotals(phoneB.getState(), homeId).budgetMinor).toBe(0);
  });

  it('restores a deleted item whose cost is set later on an offline phone', async () => {
    const { phoneA, phoneB, itemId, getItem } = await createTwoPhones();
    phoneB.device.setOnline(false);
    await phoneA.actions.deleteRecord('item', itemId);
    await sleep(EDIT_INTERVAL_MS);

    await phoneB.actions.updateItem(itemId, { actualMinor: 4_200 });
    await syncPhones(phoneA, phoneB, phoneA);

    expect([phoneA, phoneB].map((phone) => getItem(phone)?.actualMinor)).toEqual([4_200, 4_200]);
  });

  it('does not restore a deleted project that is reordered later on an offline phone', async () => {
    const { phoneA, phoneB, projectId } = await createTwoPhones();
    phoneB.device.setOnline(false);
    await phoneA.actions.deleteRecord('project', projectId);
    await sleep(EDIT_INTERVAL_MS);

    await phoneB.actions.reorderRecord('project', projectId, selectVisibleProjects(phoneB.getState())[1].id);
    await syncPhones(phoneA, phoneB);

    expect(listProjectNames(phoneB)).toEqual(['Hallway']);
  });
});

describe('backlogs', () => {
  it('delivers 3 of 5 materials ticked offline before the app was killed', async () => {
    const { account, project, phoneA, phoneB, projectId } = await createTwoPhones();
    await account.pushEdits(Array.from({ length: 5 }, () => buildItemEdit(project, { kind: 'material' })));
    await syncPhones(phoneA);
    const listOpenMaterials = (phone: TestPhone) =>
      listItems(phone, projectId).filter((item) => item.kind === 'material' && item.status !== 'done');
    phoneA.device.setOnline(false);

    for (const { id } of listOpenMaterials(phoneA).slice(0, 3)) {
      await phoneA.actions.updateItem(id, { status: 'done' });
    }
    await phoneA.restartApp();
    await syncPhones(phoneA, phoneB);

    expect([phoneA, phoneB].map((phone) => listOpenMaterials(phone).length)).toEqual([2, 2]);
    expect(phoneA.getState().queue).toEqual([]);
  });

  it('downloads more records than one page holds', async () => {
    const { account, project, phoneA, projectId } = await createTwoPhones();
    await account.pushEdits(Array.from({ length: 2_100 }, () => buildItemEdit(project)));

    await syncPhones(phoneA);

    expect(listItems(phoneA, projectId)).toHaveLength(2_101);
  });
});

describe('a change of currency', () => {
  it('keeps the face value of a budget from USD to JPY to KWD', async () => {
    const { phoneA, getItem } = await createTwoPhones();

    await phoneA.actions.changeCurrency('JPY');
    expect(getItem(phoneA).budgetMinor).toBe(1_000);

    await phoneA.actions.changeCurrency('KWD');
    expect(getItem(phoneA).budgetMinor).toBe(1_000_000);
  });

  it("keeps the face value of another phone's offline edit, after it signs in again", async () => {
    const { account, phoneA, phoneB, itemId, getItem } = await createTwoPhones();
    phoneB.device.networkFault = 'unreachable';
    await phoneB.actions.updateItem(itemId, { actualMinor: 25_000 });
    await phoneA.actions.changeCurrency('JPY');
    phoneB.device.networkFault = null;
    await phoneB.actions.requestSync();
    expect(phoneB.getState().expiredSessionEmail).toBe(account.email);

    await phoneB.actions.signIn({ email: account.email, password: account.password });
    await syncPhones(phoneB);

    expect(getItem(phoneB)).toMatchObject({ budgetMinor: 1_000, actualMinor: 250 });
  });

  it('delivers an offline item that was too large for the new currency, once that is changed back', async () => {
    const { account, phoneA, phoneB, projectId } = await createTwoPhones();
    const credentials = { email: account.email, password: account.password };
    phoneB.device.setOnline(false);
    await phoneB.actions.createItem(projectId, {
      kind: 'task',
      title: 'Extension',
      budgetMinor: 200_000_000,
    });
    await phoneA.actions.changeCurrency('KWD');
    phoneB.device.setOnline(true);
    await phoneB.actions.requestSync();
    await phoneB.actions.signIn(credentials);
    await syncPhones(phoneB);
    expect(selectRejectedChanges(phoneB.getState())).toMatchObject([{ rejection: { code: 'invalid' } }]);

    await phoneB.actions.changeCurrency('USD');
    await syncPhones(phoneB);

    expect(phoneB.getState().queue).toEqual([]);
    expect(listItems(phoneB, projectId).at(-1)).toMatchObject({
      title: 'Extension',
      budgetMinor: 200_000_000,
    });
  });
});

describe('two offline phones that each add a third free project', () => {
  async function createRejectedProject() {
    const fixture = await createTwoPhones();
    const { phoneA, phoneB, homeId } = fixture;
    async function addProjectOffline(phone: TestPhone, name: string) {
      phone.device.setOnline(false);
      const projectId = await phone.actions.createProject(homeId, { name, startDate: null });
      await phone.actions.createItem(projectId, { kind: 'task', title: `Paint the ${name}` });
      return projectId;
    }
    await addProjectOffline(phoneA, 'Porch');
    const atticId = await addProjectOffline(phoneB, 'Attic');
    await syncPhones(phoneA, phoneB, phoneA);
    return { ...fixture, atticId, rejectedEditId: selectRejectedChanges(phoneB.getState())[0].edit.id };
  }

  it('syncs one, and keeps the other with its items across a restart', async () => {
    const { phoneA, phoneB, atticId } = await createRejectedProject();

    await phoneB.restartApp();

    expect(listProjectNames(phoneA)).toEqual(['Kitchen', 'Hallway', 'Porch']);
    expect(listProjectNames(phoneB).sort()).toEqual(['Attic', 'Hallway', 'Kitchen', 'Porch']);
    expect(listItems(phoneB, atticId)).toMatchObject([{ title: 'Paint the Attic' }]);
    expect(selectRejectedChanges(phoneB.getState())).toMatchObject([
      { rejection: { code: 'limit_reached' } },
    ]);
  });

  it('removes the other and its items when it is discarded', async () => {
    const { phoneB, rejectedEditId } = await createRejectedProject();

    await phoneB.actions.discardEdit(rejectedEditId);

    expect(listProjectNames(phoneB)).toEqual(['Kitchen', 'Hallway', 'Porch']);
    expect(phoneB.getState().queue).toEqual([]);
  });

  it('delivers an item that was moved out of the other before the discard', async () => {
    const { phoneA, phoneB, projectId, atticId, rejectedEditId } = await createRejectedProject();
    const [item] = listItems(phoneB, atticId);
    await phoneB.actions.createChecklistEntry(item.id, 'Sand');
    await phoneB.actions.moveItemToProject(item.id, projectId);

    await phoneB.actions.discardEdit(rejectedEditId);
    await syncPhones(phoneB, phoneA);

    expect(listItems(phoneA, projectId)).toMatchObject([{ title: 'Tiles' }, { title: 'Paint the Attic' }]);
    expect(selectChildren(phoneA.getState(), 'checklistEntry', item.id)).toMatchObject([{ text: 'Sand' }]);
  });

  it('delivers the other in the sync that deletes a project', async () => {
    const { phoneA, phoneB, projectId, atticId } = await createRejectedProject();

    await phoneB.actions.deleteRecord('project', projectId);
    await syncPhones(phoneB, phoneA);

    expect(listItems(phoneA, atticId)).toMatchObject([{ title: 'Paint the Attic' }]);
    expect(phoneB.getState().queue).toEqual([]);
  });
});
