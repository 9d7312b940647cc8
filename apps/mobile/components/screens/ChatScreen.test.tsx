import { act, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { launchApp } from '../../test/appFixture';
import { createChatApp, TASK_LIST_REPLY } from '../../test/chatFixture';
import { createErrorResponse } from '../../test/memoryServer';
import { acceptPurchases } from '../../test/premiumFixture';
import { advanceTime, fillField, pressButton, pressCheckbox, renderApp } from '../../test/renderApp';

const REPLY_TEXT = TASK_LIST_REPLY.text;

const renderChat = (app) => renderApp(app, `/chat?projectId=${app.projectId}`);

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function selectSuggestion(title: string) {
  await pressCheckbox(new RegExp(`^${title}`));
}

it('hides the quick prompts while the keyboard is open', async () => {
  const keyboardState = jest.mocked(useKeyboardState)();
  const keyboardVisibility = jest.replaceProperty(keyboardState, 'isVisible', true);

  await renderChat(await createChatApp());
  keyboardVisibility.restore();

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Design ideas' })).toBeNull();
});

describe('suggestions', () => {
  it('acceptance check 9: saves the 3 selected suggestions and no others', async () => {
    const app = await createChatApp();
    await renderApp(app, `/projects/${app.projectId}`);
    await pressButton('Ask assistant');
    await pressButton('Generate task list');
    for (const title of ['Patch walls', 'Primer', 'Replace light']) await selectSuggestion(title);
    expect(app.listItems()).toEqual([]);

    await pressButton('Add selected (3)');

    expect(await screen.findByText('3 items added to Kitchen')).toBeOnTheScreen();
    expect(app.listItems()).toMatchObject([
      { title: 'Patch walls', kind: 'task', budgetMinor: 18_000 },
      { title: 'Primer', kind: 'material', budgetMinor: 14_000 },
      { title: 'Replace light', kind: 'task', budgetMinor: 16_000 },
    ]);
  });

  it('labels budgets as estimates', async () => {
    const app = await createChatApp();
    await app.askAssistant();
    await renderChat(app);

    expect(screen.getByRole('checkbox', { name: 'Primer, Material, estimated $140.00' })).toHaveTextContent(
      /est\. \$140\.00/,
    );
  });

  it('selects all but those already added', async () => {
    const app = await createChatApp();
    await app.actions.addSuggestedItems(await app.askAssistant(), [1], app.projectId);
    await renderChat(app);

    await pressButton('Select all');

    expect(screen.getByLabelText('Primer, added')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it('asks for the project in the general conversation', async () => {
    const app = await createChatApp();
    const bathroomId = await app.actions.createProject(app.homeId, { name: 'Bathroom', startDate: null });
    await renderApp(app, '/assistant');
    await pressButton(/General/);
    await pressButton('Generate task list');
    await selectSuggestion('Primer');

    await pressButton('Add selected (1)');
    await pressButton('Bathroom');

    expect(await screen.findByText('1 item added to Bathroom')).toBeOnTheScreen();
    expect(app.listItems(bathroomId)).toMatchObject([{ title: 'Primer' }]);
  });
});

describe('failures', () => {
  it('acceptance check 10: shows an error with Retry and leaves the count unchanged', async () => {
    const app = await createChatApp();
    app.assistant.errorResponse = createErrorResponse(503, 'assistant_unavailable');
    await renderChat(app);

    await sendMessage('Oak or pine?');
    await advanceTime(1_000);

    expect(screen.getByRole('alert', { name: /isn’t available right now/ })).toBeOnTheScreen();
    expect(screen.getByText('Oak or pine?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByText('20 of 20 free messages left this month')).toBeOnTheScreen();
  });

  it('shows the typing indicator until the 30-second timeout, then Retry', async () => {
    const app = await createChatApp();
    await renderChat(app);
    app.device.networkFault = 'hang';
    await sendMessage('Hello');

    await advanceTime(29_900);
    expect(screen.getByRole('progressbar', { name: 'The assistant is typing' })).toBeOnTheScreen();
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('retries an unanswered message with its id after a restart', async () => {
    const app = await createChatApp();
    const messageId = await app.createMessage('Hello');
    await renderChat({ ...app, runtime: await launchApp(app.device) });

    await pressButton('Retry');

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen();
    expect(app.assistant.requests).toMatchObject([{ messageId }]);
  });

  it('disables sending offline and keeps the history readable', async () => {
    const app = await createChatApp();
    await app.askAssistant();
    app.device.setOnline(false);
    await renderChat(app);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Design ideas' })).toBeDisabled();
    await fillField('Message', 'Hello');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('refuses 4,001 characters and keeps the text', async () => {
    const app = await createChatApp();
    await renderChat(app);

    await sendMessage('a'.repeat(4_001));

    expect(screen.getByRole('alert', { name: /Use 4,?000 characters or fewer/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4_001));
    expect(app.listMessages()).toEqual([]);
  });
});

describe('free messages', () => {
  it('counts a reply', async () => {
    await renderChat(await createChatApp());

    await sendMessage('Hello');

    expect(await screen.findByText('19 of 20 free messages left this month')).toBeOnTheScreen();
  });

  it('shows no count with Premium', async () => {
    await renderChat(await createChatApp({ premium: true }));

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
    expect(screen.queryByText(/free messages left/)).toBeNull();
  });

  it('keeps the typed text when the purchase sheet is dismissed', async () => {
    const app = await createChatApp();
    app.account.aiMessages = 20;
    await app.actions.requestSync();
    await renderChat(app);

    await sendMessage('Hello');
    await pressButton('Not now');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hello');
    expect(app.listMessages()).toEqual([]);
  });

  it.each([
    ['the device’s count', true],
    ['a 402', false],
  ])('sends the message once after a purchase prompted by %s', async (_trigger, hasSyncedUsage) => {
    const app = await createChatApp();
    acceptPurchases(app.server);
    await app.actions.requestSync();
    app.account.aiMessages = 20;
    if (hasSyncedUsage) await app.actions.requestSync();
    await renderChat(app);

    await sendMessage('Hello');
    await pressButton(/^Buy Premium · /);

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen();
    expect(app.listMessageTexts()).toEqual(['Hello', REPLY_TEXT]);
  });
});

describe('reporting a reply', () => {
  it('sends the report only after saying what it contains', async () => {
    const app = await createChatApp();
    const reply = await app.askAssistant();
    await renderChat(app);
    await pressButton('Report reply');
    expect(await screen.findByText(/We’ll get this reply, its suggestions/)).toBeOnTheScreen();
    expect(app.assistant.reportedReplyIds).toEqual([]);

    await pressButton('Send report');

    expect(await screen.findByText('Reply reported. Thank you.')).toBeOnTheScreen();
    expect(app.assistant.reportedReplyIds).toEqual([reply.id]);
  });

  it('says that it needs a connection when the server does not answer', async () => {
    const app = await createChatApp();
    await app.askAssistant();
    await renderChat(app);
    app.device.networkFault = 'lostResponse';

    await pressButton('Report reply');
    await pressButton('Send report');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('a conversation', () => {
  it('says what is sent before the first message', async () => {
    await renderChat(await createChatApp());

    expect(screen.getByText(/^Only this project’s name, .* the last 20 messages here/)).toBeOnTheScreen();
  });

  it('receives the reply after the screen was closed', async () => {
    const app = await createChatApp();
    const resumeResponses = app.assistant.pauseResponses();
    await renderApp(app, '/assistant');
    await pressButton(/Kitchen/);
    await sendMessage('Hello');

    await pressButton('Back');
    await act(async () => resumeResponses());

    expect(await screen.findByRole('button', { name: /Here is a plan/ })).toBeOnTheScreen();
  });

  it('asks before discarding a draft', async () => {
    await renderApp(await createChatApp(), '/assistant');
    await pressButton(/Kitchen/);
    await fillField('Message', 'Hello');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('renders only the newest messages when it opens', async () => {
    const app = await createChatApp();
    for (let index = 0; index < 200; index += 1) await app.createMessage(`Question ${index}`);

    await renderChat(app);

    expect(screen.getByText('Question 199')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Question/)).toHaveLength(10);
  });

  it('is deleted only after a confirmation', async () => {
    const app = await createChatApp();
    await app.askAssistant();
    await renderChat(app);
    await pressButton('More actions');
    await pressButton('Delete conversation');
    expect(app.listMessages()).toHaveLength(2);

    await pressButton('Delete');

    expect(await screen.findByText('Conversation deleted')).toBeOnTheScreen();
    expect(app.listMessages()).toEqual([]);
  });

  it('is restored as one when it has two threads', async () => {
    const app = await createChatApp();
    const secondApp = await app.openSecondDevice();
    await app.createMessage('First');
    await secondApp.createMessage('Second');
    await secondApp.actions.requestSync();
    await app.actions.requestSync();
    await app.actions.deleteConversation(app.projectId);
    await renderApp(app, '/recently-deleted');

    await pressButton('Restore Conversation');

    expect(await screen.findByText('Nothing deleted recently')).toBeOnTheScreen();
    expect(app.listMessages()).toHaveLength(2);
  });

  it('is restored from Recently deleted', async () => {
    const app = await createChatApp();
    await app.askAssistant('Hello');
    await app.actions.deleteConversation(app.projectId);
    await renderApp(app, '/recently-deleted');

    await pressButton('Restore Conversation');

    expect(await screen.findByText('Conversation restored')).toBeOnTheScreen();
    expect(app.listMessageTexts()).toEqual(['Hello', REPLY_TEXT]);
  });
});
