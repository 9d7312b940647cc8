import { act, screen } from '@testing-library/react-native';

import { createKitchenApp } from '../../test/appFixture';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

async function createQuotedItem() {
  const app = await createKitchenApp();
  const itemId = await app.addItem({ title: 'Wiring', budgetMinor: 320_000 });
  await app.actions.createQuote(itemId, {
    supplier: 'Volt & Co',
    amountMinor: 360_000,
    phone: '(212) 555-0100',
    note: '',
  });
  await app.actions.createQuote(itemId, { supplier: 'Ampère', amountMinor: 410_000, phone: '', note: '' });
  return { ...app, itemId };
}

async function renderQuotes() {
  const app = await createQuotedItem();
  await renderApp(app, `/items/${app.itemId}`);
  return app;
}

async function editFirstQuoteAmount(text: string) {
  await pressButton('Edit or delete quote from Volt & Co');
  await pressButton('Edit quote');
  await fillField('Amount', text);
  await pressButton('Save');
}

describe('quotes', () => {
  it('shows each quote’s difference from the budget', async () => {
    await renderQuotes();

    expect(await screen.findByText('$400.00 over budget')).toBeOnTheScreen();
    expect(screen.getByText('$900.00 over budget')).toBeOnTheScreen();
  });

  it('adds a quote without changing the actual', async () => {
    const app = await renderQuotes();

    await pressButton('Add quote');
    await fillField('Supplier', 'Sparks');
    await fillField('Amount', '3,000');
    await fillField('Note', 'Permit not included');
    await pressButton('Save');

    expect(await screen.findByText('$200.00 under budget')).toBeOnTheScreen();
    expect(screen.getByText('Permit not included')).toBeOnTheScreen();
    expect(app.getItem(app.itemId).actualMinor).toBeNull();
  });

  it('refuses a quote without a supplier or an amount', async () => {
    await renderQuotes();

    await pressButton('Add quote');
    await pressButton('Save');

    expect(await screen.findByText('Enter who gave this quote.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  });

  it('edits a quote', async () => {
    await renderQuotes();

    await editFirstQuoteAmount('3500');

    expect(await screen.findByText('$300.00 over budget')).toBeOnTheScreen();
  });

  it('deletes a quote after a confirmation', async () => {
    await renderQuotes();

    await pressButton('Edit or delete quote from Ampère');
    await pressButton('Delete quote');
    await pressButton('Delete');

    expect(await screen.findAllByRole('button', { name: /^Accept quote/ })).toHaveLength(1);
  });

  it('calls the supplier', async () => {
    const { device } = await renderQuotes();

    await pressButton(/^Call Volt & Co/);

    expect(device.openedUrls).toEqual(['tel:2125550100']);
  });

  it('sets the actual and the supplier on acceptance', async () => {
    const app = await renderQuotes();

    await pressButton('Accept quote from Volt & Co');

    expect(await screen.findByLabelText('Quote from Volt & Co accepted')).toBeOnTheScreen();
    expect(app.getItem(app.itemId)).toMatchObject({ actualMinor: 360_000, supplier: 'Volt & Co' });
  });

  it('returns to the earlier quote on Undo', async () => {
    const app = await renderQuotes();
    await pressButton('Accept quote from Volt & Co');
    await pressButton('Accept quote from Ampère');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Quote from Volt & Co accepted')).toBeOnTheScreen();
    expect(app.getItem(app.itemId)).toMatchObject({ actualMinor: 360_000, supplier: 'Volt & Co' });
    expect(screen.queryByText('Price history')).toBeNull();
  });

  it('keeps a quote accepted after an extra', async () => {
    const app = await renderQuotes();
    await pressButton('Accept quote from Volt & Co');

    await act(() => app.actions.updateItem(app.itemId, { actualMinor: 385_000 }));

    expect(screen.getByLabelText('Quote from Volt & Co accepted')).toBeOnTheScreen();
  });

  it('offers to accept a quote again after its amount is edited', async () => {
    await renderQuotes();
    await pressButton('Accept quote from Volt & Co');

    await editFirstQuoteAmount('3500');

    expect(await screen.findByRole('button', { name: 'Accept quote from Volt & Co' })).toBeOnTheScreen();
  });
});

describe('the supplier on the item form', () => {
  async function renderSupplierForm() {
    const app = await createQuotedItem();
    await app.addItem({ title: 'Tiling', supplier: 'Tile Barn' });
    await app.addItem({ title: 'Grouting', supplier: 'tile barn' });
    await app.actions.deleteRecord('item', await app.addItem({ title: 'Skip', supplier: 'Haulers' }));
    await renderApp(app, `/items/${app.itemId}/edit`);
    return app;
  }

  it('suggests each supplier of a visible item or quote once', async () => {
    await renderSupplierForm();

    expect(await screen.findAllByRole('button', { name: /^Use / })).toHaveLength(3);
  });

  it('saves the one suggestion that matches the typed text', async () => {
    const app = await renderSupplierForm();

    await fillField('Supplier', 'ampe');
    await pressButton(/^Use /);
    await pressButton('Save');

    expect(app.getItem(app.itemId).supplier).toBe('Ampère');
  });

  it('refuses a name that is too long', async () => {
    await renderSupplierForm();

    await fillField('Supplier', 'x'.repeat(61));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 60 characters or fewer.');
  });
});
