import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BALANCE, BOUGHT_TILE, createPaymentApp, DEPOSIT, REFUND, TODAY } from '../../test/paymentFixture';
import { fillField, pressButton, pressCheckbox, pressRadio, renderApp } from '../../test/renderApp';

async function renderItem(payments = [], fields = {}) {
  const app = await createPaymentApp(payments, fields);
  await renderApp(app, `/items/${app.itemId}`);
  await screen.findByRole('heading', { name: 'Checklist' });
  return app;
}

async function expectTiles(...labels) {
  for (const label of labels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

function expectPayments(app, expectedPayments) {
  return waitFor(() => expect(app.listPayments()).toMatchObject(expectedPayments));
}

describe('the payment sheet', () => {
  it('offers the remaining balance, paid today', async () => {
    const app = await renderItem([DEPOSIT]);

    await pressButton('Add payment');
    await pressButton('Save');

    await expectPayments(app, [DEPOSIT, { amountMinor: 235_000, status: 'paid', date: TODAY }]);
  });

  it('schedules a payment with a future date', async () => {
    const app = await renderItem();
    app.device.pickedDate = new Date(2027, 0, 22);

    await pressButton('Add payment');
    await pressButton(/^Date:/);
    await pressButton('Save');

    await expectPayments(app, [{ status: 'scheduled', date: '2027-01-22' }]);
  });

  it('asks for notifications when a payment is scheduled', async () => {
    const { device } = await renderItem();
    device.notifier.permission = 'undetermined';

    await pressButton('Add payment');
    await pressRadio('Scheduled');
    await pressButton('Save');

    await waitFor(() => expect(device.notifier.promptCount).toBe(1));
  });

  it('keeps the schedule when the user says that the payment is additional', async () => {
    const app = await renderItem([DEPOSIT, BALANCE]);

    await pressButton('Add payment');
    await fillField('Amount', '80');
    await pressCheckbox('Take $80.00 off what’s scheduled');
    await pressButton('Save');

    await expectPayments(app, [DEPOSIT, { amountMinor: 8000 }, BALANCE]);
  });

  it.each([
    ['Payment', '0', 'Enter an amount above zero.'],
    ['Refund', '1500.01', 'A refund can’t be more than the $1,500.00 you’ve paid.'],
  ])('refuses a %s of %s', async (kindLabel, amountText, expectedMessage) => {
    const app = await renderItem([DEPOSIT]);

    await pressButton('Add payment');
    await pressRadio(kindLabel);
    await fillField('Amount', amountText);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(app.listPayments()).toHaveLength(1);
  });

  it('edits a payment', async () => {
    await renderItem([DEPOSIT]);

    await pressButton('Deposit, $1,500.00, Paid Jan 4');
    await fillField('Amount', '1,600');
    await pressButton('Save');

    await expectTiles('Paid: $1,600.00', 'Owed: $2,250.00');
  });

  it('deletes a payment', async () => {
    const app = await renderItem([DEPOSIT]);

    await pressButton(/^Deposit/);
    await pressButton('Delete payment');
    await pressButton('Delete');

    await expectPayments(app, []);
  });

  it('keeps a payment on which a refund depends', async () => {
    const app = await renderItem([DEPOSIT, REFUND]);

    await pressButton(/^Deposit/);
    await pressButton('Delete payment');

    expect(await screen.findByText(/^Refunds would be more than you paid/)).toBeOnTheScreen();
    expect(app.listPayments()).toHaveLength(2);
  });
});

describe('Item detail', () => {
  it('shows no payment figures before the first payment', async () => {
    await renderItem();

    expect(screen.queryByText(/^(Payments|Paid|Owed)/)).toBeNull();
  });

  it('calls the balance "Still estimated" without an actual', async () => {
    await renderItem([DEPOSIT], { actualMinor: null });

    await expectTiles('Still estimated: $1,700.00');
  });

  it('offers to raise an actual that the payments pass', async () => {
    await renderItem([{ ...DEPOSIT, amountMinor: 400_000 }]);

    await pressButton('Raise actual');

    await expectTiles('Actual: $4,000.00');
  });

  it('points out refunds that exceed the payments', async () => {
    await renderItem([DEPOSIT, { ...REFUND, amountMinor: DEPOSIT.amountMinor }, REFUND]);

    expect(screen.getByText(/^Refunds come to \$20\.00 more than you paid/)).toBeOnTheScreen();
  });

  it('offers no return on a material that is still to buy', async () => {
    await renderItem([], { ...BOUGHT_TILE, status: 'todo' });

    await pressButton('More actions');

    await screen.findByRole('button', { name: 'Delete item' });
    expect(screen.queryByRole('button', { name: 'Record a return' })).toBeNull();
  });

  it('records a return', async () => {
    await renderItem([], BOUGHT_TILE);

    await pressButton('More actions');
    await pressButton('Record a return');
    await fillField('Value returned', '25.50');
    await pressButton('Save');

    await expectTiles('Actual: $76.50');
  });

  it('lists a return with its note in the price history', async () => {
    const app = await renderItem([], BOUGHT_TILE);

    await act(() => app.actions.recordReturn(app.itemId, 2550, 'Spare box'));

    expect(await screen.findByText('Return: Spare box')).toBeOnTheScreen();
  });

  it('cancels a job at the cost of its deposit', async () => {
    const app = await renderItem([DEPOSIT, BALANCE]);

    await pressButton('More actions');
    await pressButton('Cancel job');
    await screen.findByText('Cancel this job?');
    await pressButton('Cancel job');

    await expectPayments(app, [DEPOSIT]);
    expect(app.getItem(app.itemId)).toMatchObject({ status: 'done', actualMinor: 150_000 });
  });
});

describe('completing a task with a balance', () => {
  it.each([
    ['Paid in full', 'Owed: $0.00'],
    ['Not yet', 'Owed: $2,350.00'],
  ])('answering "%s" gives %s', async (answer, expectedTile) => {
    await renderItem([DEPOSIT, BALANCE]);

    await pressButton('Mark done');
    await screen.findByText('Has it been paid?');
    await fireEvent.press(screen.getAllByRole('button', { name: answer }).at(-1));

    await screen.findByRole('button', { name: 'Undo' });
    await expectTiles(expectedTile);
  });

  it('offers "Paid in full" without a dialog to someone who records no payments', async () => {
    await renderItem();

    await pressButton('Mark done');
    await screen.findByText('Wiring marked as done');
    expect(screen.queryByText('Has it been paid?')).toBeNull();
    await pressButton('Paid in full');

    await expectTiles('Paid: $3,850.00');
  });

  it('does not offer "Paid in full" while a refund is expected', async () => {
    await renderItem([DEPOSIT, { ...REFUND, status: 'scheduled' }], { status: 'done' });

    expect(screen.queryByRole('button', { name: 'Paid in full' })).toBeNull();
  });
});

it('offers "Paid in full" when a material with a deposit is bought', async () => {
  const app = await createPaymentApp([DEPOSIT], { kind: 'material', title: 'Cabinets' });
  await renderApp(app, '/shopping');

  await pressCheckbox('Mark Cabinets as bought');
  await pressButton('Paid in full');

  await expectPayments(app, [DEPOSIT, { amountMinor: 235_000, status: 'paid' }]);
});

describe('a scheduled payment', () => {
  it.each([
    ['2027-01-07', 'Overdue · 1'],
    [TODAY, 'Today · 1'],
    ['2027-01-14', 'This week · 1'],
    ['2027-01-15', 'Later · 1'],
  ])('dated %s is in Upcoming under "%s"', async (date, expectedHeading) => {
    await renderApp(await createPaymentApp([DEPOSIT, { ...BALANCE, date }]), '/upcoming');

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-23T09:00', 'Due Jan 22 · $2,350.00 to pay'],
    ['2027-01-21T09:00', 'Due Thu, Jan 21'],
  ])('on a task due %s makes Next up say "%s"', async (dueTime, expectedCaption) => {
    await renderApp(await createPaymentApp([BALANCE], { dueAt: new Date(dueTime).toISOString() }));

    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  });

  it('is marked paid in one tap, which Undo reverses', async () => {
    const app = await createPaymentApp([BALANCE]);
    await renderApp(app, '/upcoming');

    await pressButton('Mark paid: Wiring, $2,350.00');
    await expectPayments(app, [{ status: 'paid', date: TODAY }]);
    await pressButton('Undo');

    await expectPayments(app, [BALANCE]);
  });

  it('opens its item from the notification', async () => {
    const app = await createPaymentApp([BALANCE]);
    await app.actions.reconcileReminders();
    const paymentId = app.listPayments()[0].id;
    app.device.notifier.fireReminder(paymentId);
    await renderApp(app);

    await act(async () => app.device.notifier.tapNotification(paymentId));

    expect(await screen.findByRole('button', { name: 'Mark paid: Balance, $2,350.00' })).toBeOnTheScreen();
  });
});

describe('from Project detail', () => {
  it.each([
    ['a cost', 'Record cost', 'Actual cost', 'Actual: $1,500.00'],
    ['a payment', 'Add payment', 'Amount', 'Paid: $1,500.00'],
  ])('recording %s takes at most 3 taps', async (_, buttonName, fieldLabel, expectedTile) => {
    const app = await createPaymentApp([], { actualMinor: null });
    await renderApp(app, `/projects/${app.projectId}`);
    const tapButton = jest.fn(pressButton);

    await tapButton(/^Wiring/);
    await tapButton(buttonName);
    // A field that opens without the focus would cost another tap.
    expect(await screen.findByLabelText(fieldLabel)).toHaveProp('autoFocus', true);
    await fillField(fieldLabel, '1500');
    await tapButton('Save');

    await expectTiles(expectedTile);
    expect(tapButton.mock.calls.length).toBeLessThanOrEqual(3);
  });
});
