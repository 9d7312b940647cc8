import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { createTestServer } from '../../test/server';
import { buildCreate, buildUpdate, createSyncFixture, createTimestamp } from '../../test/sync';
import { users } from '../db/accounts';
import { syncStates } from '../db/records';

const database = await createTestDatabase();
const server = createTestServer(database);

const deletedAt = createTimestamp('09:00');

function buildProjects(home, projectCount) {
  return Array.from({ length: projectCount }, () => buildCreate('project', { homeId: home.recordId }));
}

async function setPremium(client, premium) {
  await database.update(users).set({ premium }).where(eq(users.id, client.user.id));
}

describe('a free account with one home and one project', () => {
  it('cannot add a second home', async () => {
    const { client } = await createSyncFixture(server);

    expect(await client.pushEdits(buildCreate('home'))).toMatchObject([
      { code: 'limit_reached', message: 'The free plan includes 1 home.' },
    ]);
  });

  it('cannot add a fourth project', async () => {
    const { client, home } = await createSyncFixture(server);
    const projects = buildProjects(home, 3);

    expect(await client.pushEdits(...projects)).toEqual([
      { id: projects[2].id, code: 'limit_reached', message: 'The free plan includes 3 projects.' },
    ]);
  });

  it('cannot pass the limit with concurrent pushes', async () => {
    const { client, home } = await createSyncFixture(server);

    await Promise.all(buildProjects(home, 6).map((project) => client.pushEdits(project)));

    expect((await client.pullPage()).records.project).toHaveLength(3);
  });

  it('can replace a deleted project', async () => {
    const { client, home, project } = await createSyncFixture(server);

    expect(await client.pushEdits(buildUpdate(project, { deletedAt }), ...buildProjects(home, 3))).toEqual(
      [],
    );
  });

  it('can replace a deleted home and its projects', async () => {
    const { client, home } = await createSyncFixture(server);
    const cabin = buildCreate('home');

    expect(
      await client.pushEdits(buildUpdate(home, { deletedAt }), cabin, ...buildProjects(cabin, 3)),
    ).toEqual([]);
  });

  it('cannot restore a fourth project', async () => {
    const { client, home, project } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(project, { deletedAt }), ...buildProjects(home, 3));

    expect(await client.pushEdits(buildUpdate(project, { deletedAt: null }))).toMatchObject([
      { code: 'limit_reached' },
    ]);
  });

  it('cannot restore a home that holds four projects', async () => {
    const { client, home } = await createSyncFixture(server);
    await client.pushEdits(buildUpdate(home, { deletedAt }), ...buildProjects(home, 3));

    expect(await client.pushEdits(buildUpdate(home, { deletedAt: null }))).toMatchObject([
      { code: 'limit_reached' },
    ]);
  });

  it('can resend a rejected project and its item after buying premium', async () => {
    const { client, home } = await createSyncFixture(server);
    const projects = buildProjects(home, 3);
    const item = buildCreate('item', { projectId: projects[2].recordId });
    expect(await client.pushEdits(...projects, item)).toMatchObject([
      { code: 'limit_reached' },
      { code: 'not_found' },
    ]);

    await setPremium(client, true);
    await client.pushEdits(projects[2], item);

    expect(await client.pullRecord(item)).toMatchObject(item.fields);
  });
});

it('keeps records above the free limits editable after premium ends', async () => {
  const { client, home, project } = await createSyncFixture(server, { premium: true });
  expect(await client.pushEdits(buildCreate('home'), ...buildProjects(home, 4))).toEqual([]);
  await setPremium(client, false);

  const rejectedEdits = await client.pushEdits(
    buildUpdate(home, { name: 'Cabin', deletedAt: null }),
    buildUpdate(project, { name: 'Bath', deletedAt: null }),
    buildCreate('item', { projectId: project.recordId }),
  );

  expect(rejectedEdits).toEqual([]);
});

describe('the record limit', () => {
  it('counts each record once', async () => {
    const { client, item } = await createSyncFixture(server);
    const thread = buildCreate('chatThread');

    await client.pushEdits(
      thread,
      buildUpdate(thread, { deletedAt }),
      buildUpdate(item, { title: 'Grout' }),
      buildCreate('home'),
    );

    const [state] = await database.select().from(syncStates).where(eq(syncStates.ownerId, client.user.id));
    expect(Object.values((await client.pullPage()).records).flat()).toHaveLength(state.recordCount);
  });

  it('rejects only the creates past 250,000 records', async () => {
    const { client, item } = await createSyncFixture(server, { premium: true });
    await database
      .update(syncStates)
      .set({ recordCount: 249_999 })
      .where(eq(syncStates.ownerId, client.user.id));
    const edits = [
      buildCreate('chatThread'),
      buildCreate('chatThread'),
      buildUpdate(item, { title: 'Grout' }),
    ];

    expect(await client.pushEdits(...edits)).toEqual([
      { id: edits[1].id, code: 'limit_reached', message: 'An account holds at most 250,000 records.' },
    ]);
  });
});
