import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectChildren } from '../../lib/store/recordSelectors';
import { createKitchenApp } from '../../test/appFixture';
import { delayWrites } from '../../test/memoryStorage';
import {
  advanceTime,
  fillField,
  finishAnimations,
  pressButton,
  pressCheckbox,
  renderApp,
} from '../../test/renderApp';
import { dropRow } from '../../test/rowEvents';

async function renderItem(fields = {}, entryTexts = []) {
  const app = await createKitchenApp();
  const itemId = await app.addItem({ title: 'Wiring', ...fields });
  for (const text of entryTexts) await app.actions.createChecklistEntry(itemId, text);
  await app.actions.requestSync();
  await renderApp(app, `/items/${itemId}`);
  await screen.findByRole('heading', { name: 'Checklist' });
  return { ...app, itemId, getStatus: () => app.getItem(itemId).status };
}

async function submitEntry(text) {
  await fillField('Step', text);
  await fireEvent(screen.getByLabelText('Step'), 'submitEditing');
}

function expectEntries(texts) {
  const listTexts = () =>
    screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
  return waitFor(() => expect(listTexts()).toEqual(texts));
}

function getProgressBar() {
  return screen.getByRole('progressbar', { name: 'Item progress' });
}

describe('item', () => {
  it('shows every field', async () => {
    await renderItem({
      title: 'Tile',
      kind: 'material',
      notes: 'Matte white',
      budgetMinor: 15_000,
      quantity: 4,
      unitPriceMinor: 2550,
      dueAt: new Date(2099, 0, 15, 9).toISOString(),
      reminderOffsetMin: 1440,
    });

    expect(screen.getByRole('heading', { name: 'Tile' })).toBeVisible();
    expect(screen.getByText('To do')).toBeVisible();
    expect(screen.getByText('Material · Kitchen')).toBeVisible();
    expect(screen.getByLabelText('Budget: $150.00')).toBeVisible();
    expect(screen.getByLabelText('Actual: $102.00')).toBeVisible();
    expect(screen.getByLabelText('$48.00 under budget')).toBeVisible();
    expect(screen.getByText('4 × $25.50')).toBeVisible();
    expect(screen.getByText('Due Thu, Jan 15, 2099, 9:00 AM · reminder 1 day before')).toBeVisible();
    expect(screen.getByText('Matte white')).toBeVisible();
  });

  it.each([
    ['Mark done', 'todo', 'done'],
    ['Reopen', 'done', 'todo'],
  ])('"%s" changes the status from %s to %s', async (buttonName, status, expectedStatus) => {
    const app = await renderItem({ status });

    await pressButton(buttonName);

    await waitFor(() => expect(app.getStatus()).toBe(expectedStatus));
  });

  it('opens the form', async () => {
    await renderItem();

    await pressButton('Edit item');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Wiring');
  });

  it('reorders the item from the menu', async () => {
    const app = await renderItem();
    await act(() => app.addItem({ title: 'Paint' }));

    await pressButton('More actions');
    await pressButton('Move down');

    await screen.findByText('Now number 2 of 2 in the project');
    const titles = selectChildren(app.getState(), 'item', app.projectId).map((item) => item.title);
    expect(titles).toEqual(['Paint', 'Wiring']);
  });

  it('leaves the screen after a confirmed delete', async () => {
    const app = await renderItem();

    await pressButton('More actions');
    await pressButton('Delete item');
    await pressButton('Delete');

    expect(await screen.findByText('Main house')).toBeOnTheScreen();
    expect(app.getItem(app.itemId).deletedAt).not.toBeNull();
  });

  it('says so when its project is deleted while it is open', async () => {
    const app = await renderItem();

    await act(() => app.actions.deleteRecord('project', app.projectId));

    expect(screen.getByText('This item was deleted')).toBeVisible();
  });
});

describe('ticking', () => {
  it('acceptance check 6: ticks move the progress and the status, and the last one asks "Mark done?"', async () => {
    await renderItem({}, ['Measure', 'Cut', 'Fit', 'Test']);

    await pressCheckbox('Measure');
    await pressCheckbox('Cut');
    expect(getProgressBar()).toHaveAccessibilityValue({ now: 50 });
    expect(screen.getByText('In progress')).toBeVisible();

    await pressCheckbox('Fit');
    expect(screen.queryByText('Mark done?')).toBeNull();
    await pressCheckbox('Test');
    expect(await screen.findByRole('heading', { name: 'Mark done?' })).toBeOnTheScreen();
  });

  it.each([
    ['Mark done', 'done'],
    ['Not yet', 'in_progress'],
  ])('answering "%s" leaves the status at %s', async (buttonName, expectedStatus) => {
    const app = await renderItem({}, ['Measure']);
    await pressCheckbox('Measure');
    await screen.findByText('Mark done?');

    await pressButton(buttonName);

    await waitFor(() => expect(app.getStatus()).toBe(expectedStatus));
  });

  it('does not ask about an item that is already done', async () => {
    await renderItem({ status: 'done' }, ['Measure']);

    await pressCheckbox('Measure');

    expect(screen.getByRole('checkbox', { name: 'Measure' })).toBeChecked();
    expect(screen.queryByText('Mark done?')).toBeNull();
  });

  it('lowers the progress when a step is unticked', async () => {
    await renderItem({}, ['Measure', 'Cut']);
    await pressCheckbox('Measure');

    await pressCheckbox('Measure');

    expect(getProgressBar()).toHaveAccessibilityValue({ now: 0 });
  });
});

describe('adding steps', () => {
  it('adds several in a row', async () => {
    await renderItem();
    await pressButton('Add step');

    await submitEntry(' Measure ');
    await submitEntry('Cut');
    await fillField('Step', 'Fit');
    await pressButton('Save');

    await expectEntries(['Measure', 'Cut', 'Fit']);
  });

  it('adds steps in order while earlier ones are still being written', async () => {
    const app = await renderItem();
    await pressButton('Add step');
    delayWrites(app.device.storage, 1_000);

    for (const text of ['Measure', 'Cut', 'Fit']) await submitEntry(text);
    await advanceTime(5_000);

    expect(selectChildren(app.getState(), 'checklistEntry', app.itemId)).toMatchObject([
      { text: 'Measure', sortIndex: 0 },
      { text: 'Cut', sortIndex: 1 },
      { text: 'Fit', sortIndex: 2 },
    ]);
  });

  it.each(['Save', 'Save and add another'])('adds one step for a double tap on %s', async (name) => {
    const app = await renderItem();
    await pressButton('Add step');
    await fillField('Step', 'Measure');
    const { onClick } = screen.getByRole('button', { name }).props;

    await act(() => {
      onClick({});
      onClick({});
    });
    await finishAnimations();

    expect(selectChildren(app.getState(), 'checklistEntry', app.itemId)).toHaveLength(1);
  });

  it('does not refuse the blank field that follows a step', async () => {
    await renderItem();
    await pressButton('Add step');
    await submitEntry('Measure');

    await pressButton('Save and add another');
    await finishAnimations();

    expect(screen.getByText('1 step added')).toBeOnTheScreen();
  });

  it.each([
    ['a blank step', '  ', 'Describe the step.'],
    ['a step of 201 characters', 'x'.repeat(201), 'Use 200 characters or fewer.'],
  ])('refuses %s', async (_description, text, expectedMessage) => {
    const app = await renderItem();
    await pressButton('Add step');

    await submitEntry(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(selectChildren(app.getState(), 'checklistEntry', app.itemId)).toEqual([]);
  });

  it('keeps the text when the save fails', async () => {
    const app = await renderItem();
    await pressButton('Add step');
    jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await submitEntry('Measure');

    expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Step')).toHaveDisplayValue('Measure');
  });

  it('keeps the text of the next step too when the save fails', async () => {
    const app = await renderItem();
    await pressButton('Add step');
    jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    delayWrites(app.device.storage, 1_000);

    await submitEntry('Measure');
    await fillField('Step', 'Cut');
    await advanceTime(2_000);

    expect(screen.getByLabelText('Step')).toHaveDisplayValue('Measure Cut');
  });

  it('keeps the text when the save fails after Done was pressed', async () => {
    const app = await renderItem();
    await pressButton('Add step');
    jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    delayWrites(app.device.storage, 1_000);

    await submitEntry('Measure');
    await pressButton('Done');
    await advanceTime(2_000);
    await finishAnimations();

    expect(screen.getByLabelText('Step')).toHaveDisplayValue('Measure');
  });

  it('closes on Done after a step is saved', async () => {
    await renderItem();
    await pressButton('Add step');
    await submitEntry('Measure');

    await pressButton('Done');

    await expectEntries(['Measure']);
  });

  it('asks before discarding typed text', async () => {
    await renderItem();
    await pressButton('Add step');
    await fillField('Step', 'Measure');

    await pressButton('Dismiss');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('changing steps', () => {
  it('edits a step', async () => {
    await renderItem({}, ['Measure']);

    await pressButton('Measure');
    await pressButton('Edit step');
    await fillField('Step', 'Measure twice');
    await pressButton('Save');

    await expectEntries(['Measure twice']);
  });

  it('saves the order of a dragged step', async () => {
    await renderItem({}, ['Measure', 'Cut', 'Fit']);

    await dropRow(screen.getByRole('button', { name: 'Fit' }), { from: 2, to: 0 });

    await expectEntries(['Fit', 'Measure', 'Cut']);
  });

  it('moves a step from its menu', async () => {
    await renderItem({}, ['Measure', 'Cut']);

    await pressButton('Cut');
    await pressButton('Move up');

    await expectEntries(['Cut', 'Measure']);
  });

  it('deletes a step after confirmation', async () => {
    await renderItem({}, ['Measure', 'Cut']);

    await pressButton('Measure');
    await pressButton('Delete step');
    await pressButton('Delete');

    await expectEntries(['Cut']);
  });
});
