import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { buildCreate, buildUpdate, createSyncFixture } from '../../test/sync';

const database = await createTestDatabase();
const server = createTestServer(database);

describe('an invalid edit', () => {
  it.each([
    ['home', 'name', ''],
    ['home', 'name', '  '],
    ['item', 'title', '\n'],
    ['checklistEntry', 'text', ' '],
    ['home', 'createdAt', '0000-01-01T00:00:00Z'],
    ['project', 'startDate', '0000-01-01'],
    ['project', 'startDate', '2027-02-30'],
    ['item', 'projectId', 'kitchen'],
    ['item', 'title', 'a\0b'],
    ['item', 'notes', '\ud83d'],
    ['item', 'budgetMinor', -1],
    ['item', 'budgetMinor', 1.5],
    ['item', 'budgetMinor', null],
    ['item', 'actualMinor', 1_000_000_000],
    ['item', 'quantity', -1],
    ['item', 'quantity', 1.0001],
    ['item', 'dueAt', '9999-12-31T23:00:00-05:00'],
    ['item', 'reminderOffsetMin', 5],
    ['item', 'sortIndex', '1'],
    ['item', 'revision', 1],
    ['home', 'spendingLimitMinor', -1],
    ['home', 'contingencyPercent', 101],
    ['home', 'contingencyPercent', 12.5],
    ['item', 'supplier', null],
    ['payment', 'amountMinor', -1],
    ['payment', 'kind', 'deposit'],
    ['payment', 'date', '2027-02-30'],
    ['payment', 'date', '0000-01-01'],
    ['quote', 'supplier', ' '],
    ['priceChange', 'previousMinor', null],
    ['photo', 'width', 0],
    ['photo', 'height', 2 ** 31],
    ['chatMessage', 'suggestedTasks', [{ title: '\0', kind: 'task', budgetMinor: 0 }]],
  ])('names the field when %s.%s is %j', async (entity, field, value) => {
    const fixture = await createSyncFixture(server);
    const edit = buildUpdate(fixture[entity], { [field]: value });

    expect(await fixture.client.pushEdits(edit)).toEqual([
      { id: edit.id, code: 'invalid', message: expect.stringContaining(field) },
    ]);
  });

  it.each([
    ['id', 'not-a-uuid'],
    ['entity', 'constructor'],
    ['operation', 'delete'],
    ['recordId', 7],
    ['fields', null],
    ['currency', 'DOLLARS'],
    ['updatedAt', '0000-01-01T00:00:00Z'],
  ])('names the property when %s is %j', async (property, value) => {
    const { client, item } = await createSyncFixture(server);
    const edit = buildUpdate(item, {}, { [property]: value });

    expect(await client.pushEdits(edit)).toEqual([
      { id: edit.id, code: 'invalid', message: expect.stringMatching(`^${property}:`) },
    ]);
  });

  it.each([
    ['home', 'name', 60],
    ['project', 'name', 60],
    ['item', 'title', 120],
    ['item', 'notes', 4_000],
    ['checklistEntry', 'text', 200],
    ['item', 'supplier', 60],
    ['item', 'unit', 20],
    ['payment', 'note', 200],
    ['quote', 'supplier', 60],
    ['quote', 'phone', 40],
    ['quote', 'note', 500],
    ['priceChange', 'reason', 200],
    ['chatMessage', 'text', 4_000],
  ])('is one whose %s.%s is longer than %i characters', async (entity, field, maxLength) => {
    const fixture = await createSyncFixture(server);
    const editAtLimit = buildUpdate(fixture[entity], { [field]: 'a'.repeat(maxLength) });
    const editPastLimit = buildUpdate(fixture[entity], { [field]: 'a'.repeat(maxLength + 1) });

    expect(await fixture.client.pushEdits(editAtLimit, editPastLimit)).toMatchObject([
      { id: editPastLimit.id, code: 'invalid' },
    ]);
  });

  it('is a create that lacks a field', async () => {
    const { client } = await createSyncFixture(server);

    expect(await client.pushEdits(buildCreate('item'))).toMatchObject([
      { code: 'invalid', message: expect.stringContaining('projectId') },
    ]);
  });

  it('is one that takes quantity × unit price past the maximum amount', async () => {
    const { client, item } = await createSyncFixture(server);
    const editAtLimit = buildUpdate(item, { quantity: 3, unitPriceMinor: 333_333_333 });
    const editPastLimit = buildUpdate(item, { quantity: 3.001 });

    expect(await client.pushEdits(editAtLimit, editPastLimit)).toMatchObject([
      { id: editPastLimit.id, code: 'invalid' },
    ]);
  });

  it('does not block the rest of its batch', async () => {
    const { client, item } = await createSyncFixture(server);

    await client.pushEdits(
      buildUpdate(item, { title: 'Grout' }),
      buildUpdate(item, { title: 'Paint', budgetMinor: -1 }),
      buildUpdate(item, { notes: 'Grey' }),
    );

    expect(await client.pullRecord(item)).toMatchObject({
      title: 'Grout',
      budgetMinor: 100_000,
      notes: 'Grey',
    });
  });
});

describe('a valid edit', () => {
  it.each([
    ['item', 'title', 'Πλακάκια, 1/2" 🧱 \'; --'],
    ['item', 'quantity', 4.1],
    ['item', 'actualMinor', 0],
    ['item', 'sortIndex', 0.1 + 0.2],
    ['item', 'sortIndex', -Number.MAX_VALUE],
    ['item', 'sortIndex', Number.MIN_VALUE],
    ['item', 'dueAt', '0001-01-01T00:00:00.000Z'],
    ['item', 'dueAt', '9999-12-31T23:59:59.999Z'],
    ['item', 'reminderOffsetMin', 10_080],
    ['project', 'startDate', '2027-08-01'],
    ['chatThread', 'projectId', null],
    ['chatMessage', 'suggestedTasks', [{ title: 'Tiles', kind: 'material', budgetMinor: 5_000 }]],
  ])('round-trips %s.%s = %j', async (entity, field, value) => {
    const fixture = await createSyncFixture(server);

    await fixture.client.pushEdits(buildUpdate(fixture[entity], { [field]: value }));

    expect((await fixture.client.pullRecord(fixture[entity]))[field]).toEqual(value);
  });

  it('may give a time with an offset', async () => {
    const { client, item } = await createSyncFixture(server);

    await client.pushEdits(buildUpdate(item, { dueAt: '2027-03-14T23:00:00+23:00' }));

    expect(await client.pullRecord(item)).toMatchObject({ dueAt: '2027-03-14T00:00:00.000Z' });
  });

  it('may use upper-case ids', async () => {
    const { client, project, item } = await createSyncFixture(server);
    const fields = { title: 'Grout', projectId: project.recordId.toUpperCase() };

    await client.pushEdits(
      buildUpdate(item, { notes: 'Grey' }),
      buildUpdate(item, fields, { recordId: item.recordId.toUpperCase() }),
    );

    expect(await client.pullRecord(item)).toMatchObject({
      title: 'Grout',
      notes: 'Grey',
      projectId: project.recordId,
    });
  });

  it('may have no fields', async () => {
    const { client, item } = await createSyncFixture(server);

    expect(await client.pushEdits(buildUpdate(item, {}))).toEqual([]);
  });

  it('may carry record keys that the server ignores', async () => {
    const { client, home } = await createSyncFixture(server);
    const edit = buildUpdate(home, { name: 'Cabin', id: 'a', ownerId: 'b', reminderId: 'c', updatedAt: 'd' });

    await client.pushEdits(edit);

    expect(await client.pullRecord(home)).toMatchObject({
      name: 'Cabin',
      ownerId: client.user.id,
      updatedAt: edit.updatedAt,
    });
  });
});

it('refuses a push of 501 edits and names the limit', async () => {
  const { token } = await server.signUp();
  const edits = Array.from({ length: 501 }, () => buildCreate('chatThread'));

  const response = await server.sendRequest('POST', '/sync', { token, body: { edits } });

  expect(response).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('500') } },
  });
});
