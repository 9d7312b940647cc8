import { CREDENTIALS } from '../../test/appFixture';
import { createChatApp, TASK_LIST_REPLY } from '../../test/chatFixture';
import { selectAddableSuggestionIndexes, selectRemainingMessageCount } from '../store/chatSelectors';
import { LimitReachedError } from './freeLimits';

const REPLY_TEXT = TASK_LIST_REPLY.text;

async function syncDevices(first, second) {
  for (const app of [first, second, first]) await app.actions.requestSync();
}

async function createAppWithUsage(aiMessages: number) {
  const app = await createChatApp();
  app.account.aiMessages = aiMessages;
  await app.actions.requestSync();
  return app;
}

describe('the request', () => {
  it('holds only the project name, item titles and kinds, the two totals and the messages', async () => {
    const app = await createChatApp();
    await app.addItem({ title: 'Wiring', notes: 'Door code 1234', budgetMinor: 50_000, actualMinor: 65_000 });
    await app.addItem({ title: 'Tile', kind: 'material', quantity: 4, unitPriceMinor: 2_550 });
    await app.actions.deleteRecord('item', await app.addItem({ title: 'Island', budgetMinor: 900 }));
    await app.askAssistant('Hello');
    const messageId = await app.createMessage('Review my budget');

    await app.actions.requestChatReply(messageId);

    expect(app.assistant.requests.at(-1)).toEqual({
      messageId,
      context: {
        projectName: 'Kitchen',
        items: [
          { title: 'Wiring', kind: 'task' },
          { title: 'Tile', kind: 'material' },
        ],
        budgetMinor: 50_000,
        actualMinor: 75_200,
      },
      messages: [
        { role: 'user', text: 'Hello' },
        { role: 'assistant', text: REPLY_TEXT },
        { role: 'user', text: 'Review my budget' },
      ],
    });
  });

  it('holds no project data or project messages in the general conversation', async () => {
    const app = await createChatApp();
    await app.askAssistant('About the kitchen');
    const messageId = crypto.randomUUID();
    await app.actions.createChatMessage(null, messageId, 'Hello');

    await app.actions.requestChatReply(messageId);

    expect(app.assistant.requests.at(-1)).toEqual({
      messageId,
      context: null,
      messages: [{ role: 'user', text: 'Hello' }],
    });
  });

  it('holds the last 20 messages', async () => {
    const app = await createChatApp();
    const texts = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
    for (const text of texts) await app.createMessage(text);

    await app.askAssistant('Last');

    expect(app.assistant.requests[0].messages.map(({ text }) => text)).toEqual([...texts.slice(6), 'Last']);
  });

  it('holds at most 10,000 items, with the totals of all', async () => {
    const app = await createChatApp();
    const itemId = await app.addItem({ title: 'Tile', budgetMinor: 1 });
    await app.actions.requestSync();
    const row = app.account.rows.get(itemId)!;
    const revision = ++app.account.revision;
    for (let index = 0; index < 10_000; index += 1) {
      const id = crypto.randomUUID();
      app.account.rows.set(id, { ...row, revision, record: { ...row.record, id } });
    }
    await app.actions.requestSync();

    await app.askAssistant();

    const { items, budgetMinor } = app.assistant.requests[0].context!;
    expect([items.length, budgetMinor]).toEqual([10_000, 10_001]);
  });

  it('is not repeated while it is running', async () => {
    const app = await createChatApp();
    const messageId = await app.createMessage('Hello');

    await Promise.all([app.actions.requestChatReply(messageId), app.actions.requestChatReply(messageId)]);

    expect(app.assistant.requests).toHaveLength(1);
  });
});

describe('a late reply', () => {
  async function startPausedRequest() {
    const app = await createChatApp();
    const resumeResponses = app.assistant.pauseResponses();
    const request = app.actions.requestChatReply(await app.createMessage('Hello'));
    await app.actions.requestSync();
    async function finishRequest() {
      resumeResponses();
      await request;
    }
    return { app, finishRequest };
  }

  it('is dropped after a sign-out, even when the user has signed in again', async () => {
    const { app, finishRequest } = await startPausedRequest();
    await app.actions.signOut();
    await app.actions.signIn(CREDENTIALS);
    await app.actions.requestSync();

    await finishRequest();

    expect(app.listMessageTexts()).toEqual(['Hello']);
  });

  it('is dropped after its conversation was deleted', async () => {
    const { app, finishRequest } = await startPausedRequest();
    await app.actions.deleteConversation(app.projectId);

    await finishRequest();

    expect(app.getState().tables.chatMessage.listRecords()).toMatchObject([{ text: 'Hello' }]);
  });
});

describe('the free limit', () => {
  it('refuses a message at the limit and saves nothing', async () => {
    const app = await createAppWithUsage(20);

    await expect(app.createMessage('Hello')).rejects.toEqual(new LimitReachedError('aiMessages'));

    expect(app.getState().queue).toEqual([]);
  });

  it('rejects on a 402', async () => {
    const app = await createChatApp();
    app.account.aiMessages = 20;

    await expect(app.askAssistant()).rejects.toEqual(new LimitReachedError('aiMessages'));
  });

  it('lets a retry fetch the lost reply to the last free message', async () => {
    const app = await createAppWithUsage(19);
    app.device.networkFault = 'lostResponse';
    const message = await app.askAssistant('Hello');
    app.device.networkFault = null;
    await app.actions.requestSync();

    await app.actions.requestChatReply(message.id);

    expect(app.listMessageTexts()).toEqual(['Hello', REPLY_TEXT]);
  });

  it.each([
    ['2027-01-31T23:59:59Z', 0],
    ['2027-02-01T00:00:00Z', 20],
  ])('at %s leaves %i messages after a full January, without a sync', async (time, expectedCount) => {
    jest.setSystemTime(Date.parse('2027-01-31T12:00:00Z'));
    const app = await createAppWithUsage(20);

    expect(selectRemainingMessageCount(app.getState(), Date.parse(time))).toBe(expectedCount);
  });
});

describe('adding suggestions', () => {
  it('creates each item once when called twice at the same time', async () => {
    const app = await createChatApp();
    const reply = await app.askAssistant();
    const addItems = () => app.actions.addSuggestedItems(reply, [2, 0], app.projectId);

    await Promise.all([addItems(), addItems()]);

    expect(app.listItems()).toMatchObject([{ title: 'Patch walls' }, { title: 'Laminate' }]);
  });

  async function createAppWithPaidSuggestion() {
    const app = await createChatApp();
    const reply = await app.askAssistant();
    const bathroomId = await app.actions.createProject(app.homeId, { name: 'Bathroom', startDate: null });
    await app.actions.addSuggestedItems(reply, [0], bathroomId);
    const [{ id: itemId }] = app.listItems(bathroomId);
    await app.actions.updateItem(itemId, { actualMinor: 700 });
    return { app, reply, bathroomId, itemId };
  }

  it('carries no cost over from the same suggestion in a deleted project', async () => {
    const { app, reply, bathroomId } = await createAppWithPaidSuggestion();
    await app.actions.deleteRecord('project', bathroomId);

    await app.actions.addSuggestedItems(reply, [0], app.projectId);

    expect(app.listItems()).toMatchObject([{ title: 'Patch walls', actualMinor: null }]);
  });

  it('leaves a deleted item restorable when its suggestion is added again', async () => {
    const { app, reply, bathroomId, itemId } = await createAppWithPaidSuggestion();
    await app.actions.deleteRecord('item', itemId);
    await app.actions.addSuggestedItems(reply, [0], app.projectId);

    await app.actions.restoreRecord('item', itemId);

    expect(app.listItems(bathroomId)).toMatchObject([{ id: itemId, actualMinor: 700 }]);
  });

  it('stops offering a suggestion that was added again after a delete', async () => {
    const { app, reply, itemId } = await createAppWithPaidSuggestion();
    await app.actions.deleteRecord('item', itemId);

    await app.actions.addSuggestedItems(reply, [0], app.projectId);

    expect(selectAddableSuggestionIndexes(app.getState(), reply)).toEqual([1, 2, 3]);
  });
});

describe('two devices', () => {
  async function createTwoThreads() {
    const first = await createChatApp();
    const second = await first.openSecondDevice();
    await first.askAssistant('First');
    jest.setSystemTime(Date.now() + 1_000);
    await second.askAssistant('Second');
    await syncDevices(first, second);
    return { first, second };
  }

  it('see one conversation after each created a thread', async () => {
    const { first, second } = await createTwoThreads();

    expect(first.listMessageTexts()).toEqual(['First', REPLY_TEXT, 'Second', REPLY_TEXT]);
    expect(second.listMessageTexts()).toEqual(first.listMessageTexts());
  });

  it('delete both threads with the conversation', async () => {
    const { first, second } = await createTwoThreads();

    await first.actions.deleteConversation(first.projectId);
    await syncDevices(first, second);

    expect(second.listMessages()).toEqual([]);
  });

  it('store one reply when both request it', async () => {
    const first = await createChatApp();
    const messageId = await first.createMessage('Hello');
    const second = await first.openSecondDevice();

    await first.actions.requestChatReply(messageId);
    await second.actions.requestChatReply(messageId);
    await syncDevices(first, second);

    expect(first.listMessageTexts()).toEqual(['Hello', REPLY_TEXT]);
  });

  it('create one item when both add a suggestion', async () => {
    const first = await createChatApp();
    const reply = await first.askAssistant();
    const second = await first.openSecondDevice();

    await first.actions.addSuggestedItems(reply, [0, 1], first.projectId);
    await second.actions.addSuggestedItems(reply, [1, 2], first.projectId);
    await syncDevices(first, second);

    expect(first.listItems()).toHaveLength(3);
    expect(selectAddableSuggestionIndexes(second.getState(), reply)).toEqual([3]);
  });
});
