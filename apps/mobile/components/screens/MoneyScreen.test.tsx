import { act, screen, waitFor } from '@testing-library/react-native';

import { selectProjectForecast } from '../../lib/store/forecastSelectors';
import { selectChildren } from '../../lib/store/recordSelectors';
import { createKitchenApp } from '../../test/appFixture';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

/** Budget 5,000 and forecast 5,500: 1,000 paid, 3,000 owed to one supplier and 1,500 estimated. */
async function createOverBudgetApp() {
  const app = await createKitchenApp();
  const wiringId = await app.addItem({
    title: 'Wiring',
    supplier: 'Volt Electric',
    budgetMinor: 250_000,
    actualMinor: 300_000,
  });
  const lightsId = await app.addItem({
    title: 'Lights',
    supplier: 'volt  electric',
    budgetMinor: 100_000,
    actualMinor: 100_000,
  });
  await app.addItem({ title: 'Tiling', budgetMinor: 150_000 });

  const addPayment = (itemId, fields) =>
    app.actions.createPayment(itemId, {
      kind: 'payment',
      status: 'paid',
      date: '2020-01-04',
      note: '',
      ...fields,
    });
  await addPayment(wiringId, { amountMinor: 100_000, note: 'Deposit' });
  await addPayment(wiringId, { amountMinor: 200_000, status: 'scheduled', date: '2040-03-01' });

  const listAmounts = (itemId, status) =>
    selectChildren(app.getState(), 'payment', itemId)
      .filter((payment) => payment.status === status)
      .map(({ amountMinor }) => amountMinor)
      .sort((first, second) => first - second);

  return { ...app, wiringId, lightsId, addPayment, listAmounts };
}

const renderMoney = (app) => renderApp(app, `/homes/${app.homeId}/money`);

async function openSupplierPayment() {
  const app = await createOverBudgetApp();
  await renderMoney(app);
  await pressButton(/^Volt Electric/);
  return app;
}

describe('"Heading for"', () => {
  it('opens Money from the home card', async () => {
    await renderApp(await createOverBudgetApp());

    await pressButton(/^Heading for \$5,500\.00 · \$500\.00 over budget/);

    expect(await screen.findByLabelText('Heading for: $5,500.00')).toBeOnTheScreen();
  });

  it.each([
    ['Home detail', (app) => `/homes/${app.homeId}`],
    ['Project detail', (app) => `/projects/${app.projectId}`],
  ])('opens Money from %s', async (_screenName, getUrl) => {
    const app = await createOverBudgetApp();
    await renderApp(app, getUrl(app));

    await pressButton(/\$500\.00 over budget · \$4,500\.00 to pay/);

    expect(await screen.findByLabelText('Heading for: $5,500.00')).toBeOnTheScreen();
  });

  it('is absent while it would repeat the budget', async () => {
    const app = await createKitchenApp();
    await app.addItem({ title: 'Tiling', budgetMinor: 150_000 });

    await renderApp(app, `/homes/${app.homeId}`);

    await screen.findByLabelText('Budget: $1,500.00');
    expect(screen.queryByText(/Heading for/)).toBeNull();
  });

  it('is not recomputed for a project when an item of another project changes', async () => {
    const app = await createOverBudgetApp();
    const bathroomId = await app.actions.createProject(app.homeId, { name: 'Bathroom', startDate: null });
    const initialForecast = selectProjectForecast(app.getState(), app.projectId);

    await app.addItem({ title: 'Shower' }, bathroomId);

    expect(selectProjectForecast(app.getState(), app.projectId)).toBe(initialForecast);
  });
});

describe('Money', () => {
  it('opens from the menu of a home without items', async () => {
    const app = await createKitchenApp();
    await renderApp(app, `/homes/${app.homeId}`);

    await pressButton('More actions');
    await pressButton('Money');

    expect(await screen.findByText('Nothing paid or owed yet')).toBeOnTheScreen();
  });

  it('splits the forecast into paid, owed and estimated', async () => {
    await renderMoney(await createOverBudgetApp());

    expect(await screen.findByLabelText('Paid: $1,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Owed: $3,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Still estimated: $1,500.00')).toBeOnTheScreen();
  });

  it('opens an item that causes the overrun', async () => {
    await renderMoney(await createOverBudgetApp());

    await pressButton(/\$3,000\.00 of \$2,500\.00/);

    expect(await screen.findByRole('button', { name: 'Edit item' })).toBeOnTheScreen();
  });

  it('totals the payments due in a month', async () => {
    await renderMoney(await createOverBudgetApp());

    expect(await screen.findByText('Due in March 2040 · $2,000.00')).toBeOnTheScreen();
  });

  it('marks a due payment paid in one tap', async () => {
    await renderMoney(await createOverBudgetApp());

    await pressButton(/^Mark paid/);

    expect(await screen.findByLabelText('Paid: $3,000.00')).toBeOnTheScreen();
  });

  it('expands a long section on request', async () => {
    const app = await createKitchenApp();
    for (let index = 1; index <= 6; index += 1) {
      await app.addItem({ title: `Job ${index}`, budgetMinor: 10, actualMinor: index });
    }
    await renderMoney(app);
    expect(screen.queryByText('Job 1')).toBeNull();

    await pressButton('Show 2 more');

    expect(await screen.findByText('Job 1')).toBeOnTheScreen();
  });
});

describe('limit and contingency', () => {
  it('compares the forecast with both', async () => {
    await renderMoney(await createOverBudgetApp());
    await pressButton('Set a limit or contingency');

    await fillField('Spending limit', '5,400');
    await fillField('Contingency (%)', '15 %');
    await pressButton('Save');

    expect(await screen.findByText('$100.00 over your $5,400.00 limit')).toBeOnTheScreen();
    expect(screen.getByText('$250.00 left of your $750.00 contingency')).toBeOnTheScreen();
  });

  it.each(['101', '12.5'])('rejects a contingency of %s', async (text) => {
    await renderMoney(await createKitchenApp());
    await pressButton('Set a limit or contingency');

    await fillField('Contingency (%)', text);
    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
  });

  it('removes the limit when its field is cleared', async () => {
    const app = await createKitchenApp();
    await app.actions.updateRecord('home', app.homeId, { spendingLimitMinor: 100 });
    await renderMoney(app);
    await pressButton('Edit limit and contingency');

    await fillField('Spending limit', '');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Set a limit or contingency' })).toBeOnTheScreen();
  });
});

describe('a payment to a supplier', () => {
  it('previews the split', async () => {
    await openSupplierPayment();

    await fillField('Amount', '900');

    expect(await screen.findByText('$600.00')).toBeOnTheScreen();
    expect(screen.getByText('$300.00')).toBeOnTheScreen();
    expect(screen.getByText('Lowers the payment due Mar 1, 2040 to $1,400.00')).toBeOnTheScreen();
  });

  it('saves the previewed split', async () => {
    const app = await openSupplierPayment();

    await fillField('Amount', '900');
    await pressButton('Save');

    await screen.findByLabelText('Paid: $1,900.00');
    expect(app.listAmounts(app.lightsId, 'paid')).toEqual([30_000]);
    expect(app.listAmounts(app.wiringId, 'paid')).toEqual([60_000, 100_000]);
    expect(app.listAmounts(app.wiringId, 'scheduled')).toEqual([140_000]);
  });

  it('does not count a scheduled payment twice when the whole balance is paid', async () => {
    const app = await openSupplierPayment();

    await pressButton('Save');

    await screen.findByLabelText('Owed: $0.00');
    expect(screen.getByLabelText('Heading for: $5,500.00')).toBeOnTheScreen();
    expect(app.listAmounts(app.wiringId, 'scheduled')).toEqual([]);
  });

  it('restores every payment on Undo', async () => {
    const app = await openSupplierPayment();
    await pressButton('Save');

    await pressButton('Undo');

    await waitFor(() => expect(app.listAmounts(app.lightsId, 'paid')).toEqual([]));
    expect(await screen.findByText('Due in March 2040 · $2,000.00')).toBeOnTheScreen();
  });

  it('rejects an overpayment', async () => {
    await openSupplierPayment();

    await fillField('Amount', '3000.01');
    await pressButton('Save');

    expect(await screen.findByText(/You only owe \$3,000\.00/)).toBeOnTheScreen();
  });

  it('validates against a balance that changed while the sheet was open', async () => {
    const app = await openSupplierPayment();
    await act(() => app.addPayment(app.lightsId, { amountMinor: 100_000 }));

    await pressButton('Save');

    expect(await screen.findByText(/You only owe \$2,000\.00/)).toBeOnTheScreen();
  });
});
