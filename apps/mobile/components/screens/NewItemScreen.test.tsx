import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { pickDueDate, pickReminder, renderNewItemForm } from '../../test/itemForm';
import { delayWrites } from '../../test/memoryStorage';
import { advanceTime, fillField, fillFields, pressButton, pressRadio } from '../../test/renderApp';

const getLastFocusedLabel = () =>
  jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];

beforeEach(() => jest.clearAllMocks());

it('saves every field', async () => {
  const app = await renderNewItemForm();

  await pressRadio('Material');
  await fillFields({
    Title: ' Tile ',
    Budget: '150',
    Quantity: '4',
    'Unit price': '25.50',
    'Actual cost': '99',
    Notes: 'Matte',
  });
  await pickDueDate(app, Date.parse('2099-01-30T09:00:00Z'));
  await pickReminder('1 day before');
  await pressRadio('In progress');
  await pressButton('Save');

  expect(app.listItems()).toMatchObject([
    {
      kind: 'material',
      title: 'Tile',
      budgetMinor: 15_000,
      quantity: 4,
      unitPriceMinor: 2550,
      actualMinor: 9900,
      dueAt: '2099-01-30T09:00:00.000Z',
      reminderOffsetMin: 1440,
      status: 'in_progress',
      notes: 'Matte',
    },
  ]);
});

describe('amounts', () => {
  it.each([
    ['86,40', 'USD', 'en-US', 8640],
    ['86.40', 'EUR', 'de-DE', 8640],
    ['$1,659.84', 'USD', 'en-US', 165_984],
    ['1.659,84 €', 'EUR', 'en-US', 165_984],
    ['1 659,84', 'USD', 'en-US', 165_984],
    ['1,500', 'USD', 'en-US', 150_000],
    ['1.500', 'EUR', 'de-DE', 150_000],
    ['80.60', 'USD', 'en-US', 8060],
    ['1500', 'JPY', 'en-US', 1500],
    ['463.872', 'KWD', 'en-US', 463_872],
    ['١٢٣', 'USD', 'en-US', 12_300],
  ])('saves %s (%s, %s) as %i minor units', async (text, currency, locale, budgetMinor) => {
    const app = await renderNewItemForm({ currency, locale });

    await fillFields({ Title: 'Paint', Budget: text });
    await fireEvent(screen.getByLabelText('Budget'), 'blur');
    await pressButton('Save');

    expect(app.listItems()).toMatchObject([{ budgetMinor }]);
  });

  it.each([
    ['-5', 'This can’t be negative.'],
    ['1e3', 'Enter a number, using digits only.'],
    ['12abc34', 'Enter a number, using digits only.'],
    ['1.234', 'Use at most 2 decimal places.'],
    ['10000000.00', 'This can’t be more than $9,999,999.99.'],
  ])('refuses %s and keeps the text', async (text, message) => {
    const app = await renderNewItemForm();

    await fillFields({ Title: 'Paint', Budget: text });
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Budget')).toHaveDisplayValue(text);
    expect(app.listItems()).toEqual([]);
  });

  it('shows how an amount was read once its field is left', async () => {
    await renderNewItemForm();

    await fillField('Budget', '1,500');
    await fireEvent(screen.getByLabelText('Budget'), 'blur');

    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('$1,500.00');
  });

  it('offers quantity × unit price as the actual cost', async () => {
    await renderNewItemForm({ kind: 'material' });

    await fillFields({ Quantity: '4.1', 'Unit price': '19.95' });

    expect(screen.getByLabelText('Actual cost')).toHaveProp('placeholder', '$81.80');
    expect(
      screen.getByText('4.1 × $19.95. Or type the full price, not what you’ve paid so far.'),
    ).toBeVisible();
  });

  it('refuses quantity × unit price past the maximum', async () => {
    await renderNewItemForm({ kind: 'material' });

    await fillFields({ Title: 'Marble', Quantity: '2', 'Unit price': '5000000' });
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Quantity × unit price can’t be more than $9,999,999.99.',
    );
  });

  it('clears the product’s error when the quantity is lowered', async () => {
    await renderNewItemForm({ kind: 'material' });
    await fillFields({ Title: 'Marble', Quantity: '2', 'Unit price': '5000000' });
    await pressButton('Save');

    await fillField('Quantity', '1');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('switching kind', () => {
  it('keeps a material’s cost when it becomes a task', async () => {
    const app = await renderNewItemForm({ kind: 'material' });
    await fillFields({ Title: 'Tile', Quantity: '4', 'Unit price': '25.50' });

    await pressRadio('Task');
    await pressButton('Save');

    expect(app.listItems()).toMatchObject([{ actualMinor: 10_200, quantity: null, unitPriceMinor: null }]);
  });

  it('restores the material’s fields on a switch back', async () => {
    const app = await renderNewItemForm({ kind: 'material' });
    await fillFields({ Title: 'Tile', Quantity: '4', 'Unit price': '25.50' });

    await pressRadio('Task');
    await pressRadio('Material');
    await pressButton('Save');

    expect(app.listItems()).toMatchObject([{ actualMinor: null, quantity: 4, unitPriceMinor: 2550 }]);
  });

  it('is not blocked by invalid text in a hidden field', async () => {
    const app = await renderNewItemForm({ kind: 'material' });
    await fillFields({ Title: 'Tile', Quantity: 'many' });

    await pressRadio('Task');
    await pressButton('Save');

    expect(app.listItems()).toHaveLength(1);
  });
});

describe('focus', () => {
  it.each([
    ['task', 'Title', 'Budget'],
    ['task', 'Budget', 'Actual cost'],
    ['material', 'Budget', 'Quantity'],
    ['material', 'Quantity', 'Unit price'],
  ])('for a %s, the return key moves from %s to %s', async (kind, label, nextLabel) => {
    await renderNewItemForm({ kind });

    await fireEvent(screen.getByLabelText(label), 'submitEditing');
    await advanceTime(0);

    expect(getLastFocusedLabel()).toBe(nextLabel);
  });

  it('goes to the topmost error', async () => {
    await renderNewItemForm();
    await pressRadio('Material');
    await fireEvent(screen.getByLabelText('Quantity'), 'layout', { nativeEvent: { layout: { y: 216 } } });
    await fillFields({ Title: 'Tile', Quantity: 'many', Notes: 'x'.repeat(4001) });

    await pressButton('Save');
    await advanceTime(0);

    expect(getLastFocusedLabel()).toBe('Quantity');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200 });
  });
});

describe('Save and add another', () => {
  async function saveFirstMaterial() {
    const app = await renderNewItemForm();
    await pressRadio('Material');
    await fillFields({ Title: 'Tile', Budget: '150', Quantity: '4' });
    await pressButton('Save and add another');
    await advanceTime(0);
    return app;
  }

  it('carries only the kind over to the next item', async () => {
    const app = await saveFirstMaterial();

    await fillField('Title', 'Grout');
    await pressButton('Save');

    expect(app.listItems()).toMatchObject([
      { title: 'Tile' },
      { title: 'Grout', kind: 'material', budgetMinor: 0, quantity: null },
    ]);
  });

  it('focuses Title', async () => {
    await saveFirstMaterial();

    expect(getLastFocusedLabel()).toBe('Title');
  });

  it('lets Save close the blank form that follows', async () => {
    const app = await saveFirstMaterial();

    await pressButton('Save');

    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(app.listItems()).toHaveLength(1);
  });
});

it('creates one item for a double tap on Save', async () => {
  const app = await renderNewItemForm();
  delayWrites(app.device.storage, 50);
  await fillField('Title', 'Paint');

  await pressButton('Save');
  await pressButton('Save');
  await advanceTime(200);

  expect(app.listItems()).toHaveLength(1);
});

it('keeps the form when the write fails', async () => {
  const app = await renderNewItemForm();
  app.device.storage.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await fillField('Title', 'Paint');

  await pressButton('Save');

  expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paint');
});

describe('closing', () => {
  it('does not ask when nothing was entered', async () => {
    await renderNewItemForm();

    await pressButton('Close');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('keeps what was typed after Keep editing', async () => {
    await renderNewItemForm();
    await fillField('Title', 'Paint');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Paint');
  });

  it('saves nothing after Discard', async () => {
    const app = await renderNewItemForm();
    await fillField('Title', 'Paint');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('Main house')).toBeOnTheScreen();
    expect(app.listItems()).toEqual([]);
  });

  it('does not block the end of the session', async () => {
    const app = await renderNewItemForm();
    await fillField('Title', 'Paint');
    app.server.endAllSessions();

    await act(() => app.actions.requestSync());

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });
});
