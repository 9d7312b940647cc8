import { createSignedOutApp, CREDENTIALS } from '../../test/appFixture';
import { BALANCE, BOUGHT_TILE, createPaymentApp, DEPOSIT, REFUND, TODAY } from '../../test/paymentFixture';
import { selectRestoresExcessRefund } from '../store/paymentSelectors';

const PAID_BALANCE = { ...BALANCE, status: 'paid', date: TODAY, note: '' };

describe('createPayment', () => {
  it('replaces the scheduled payment that it covers', async () => {
    const app = await createPaymentApp([DEPOSIT, BALANCE]);

    await app.actions.createPayment(app.itemId, PAID_BALANCE);

    expect(app.listPayments()).toMatchObject([DEPOSIT, { ...PAID_BALANCE, note: 'Balance' }]);
  });

  it('takes a part payment off the scheduled balance', async () => {
    const app = await createPaymentApp([DEPOSIT, BALANCE]);

    await app.actions.createPayment(app.itemId, { ...PAID_BALANCE, amountMinor: 100_000 });

    expect(app.listPayments().map(({ amountMinor }) => amountMinor)).toEqual([150_000, 100_000, 135_000]);
  });

  it('takes the rest off the next payment, although a later one has that amount', async () => {
    const app = await createPaymentApp(
      [
        { ...BALANCE, amountMinor: 100, date: '2027-02-01' },
        { ...BALANCE, amountMinor: 300, date: '2027-03-01' },
        { ...BALANCE, amountMinor: 150, date: '2027-04-01' },
      ],
      { actualMinor: 550 },
    );

    await app.actions.createPayment(app.itemId, { ...PAID_BALANCE, amountMinor: 250 });

    expect(app.listPayments().map(({ amountMinor }) => amountMinor)).toEqual([250, 150, 150]);
  });

  it('keeps two refunds of one amount', async () => {
    const app = await createPaymentApp([DEPOSIT, REFUND]);

    await app.actions.createPayment(app.itemId, REFUND);

    expect(app.listPayments()).toMatchObject([DEPOSIT, REFUND, REFUND]);
  });

  it('records the purchase with the first refund on a bought material', async () => {
    const app = await createPaymentApp([], BOUGHT_TILE);

    await app.actions.createPayment(app.itemId, REFUND);

    expect(app.listPayments()).toMatchObject([{ note: 'Purchase', amountMinor: 10_200 }, REFUND]);
  });
});

it('detects a deleted refund that has no payment left to refund', async () => {
  const app = await createPaymentApp([DEPOSIT, REFUND]);
  const [deposit, refund] = app.listPayments();

  await app.actions.deleteRecord('payment', refund.id);
  await app.actions.deleteRecord('payment', deposit.id);

  expect(selectRestoresExcessRefund(app.getState(), refund.id)).toBe(true);
});

describe('payItemInFull', () => {
  it('pays the scheduled and the unscheduled part', async () => {
    const app = await createPaymentApp([BALANCE]);

    await app.actions.payItemInFull(app.itemId);

    expect(app.getForecast()).toMatchObject({ paidMinor: 385_000, outstandingMinor: 0 });
  });

  it('makes a paid estimate the actual', async () => {
    const app = await createPaymentApp([DEPOSIT], { actualMinor: null });

    await app.actions.payItemInFull(app.itemId);

    expect(app.getItem(app.itemId).actualMinor).toBe(320_000);
  });
});

describe('recordReturn', () => {
  it.each([
    ['no payment records', []],
    ['a payment record', [{ ...DEPOSIT, amountMinor: 10_200 }]],
  ])('lowers the actual and paid of a bought material with %s', async (_, payments) => {
    const app = await createPaymentApp(payments, BOUGHT_TILE);

    await app.actions.recordReturn(app.itemId, 2550, '');

    expect(app.getForecast()).toMatchObject({
      expectedCostMinor: 7650,
      paidMinor: 7650,
      outstandingMinor: 0,
    });
  });

  it('restores quantity × unit price and removes the refund on Undo', async () => {
    const app = await createPaymentApp([{ ...DEPOSIT, amountMinor: 10_200 }], BOUGHT_TILE);
    const undoReturn = await app.actions.recordReturn(app.itemId, 2550, '');

    await undoReturn();

    expect(app.getItem(app.itemId).actualMinor).toBeNull();
    expect(app.getForecast().paidMinor).toBe(10_200);
  });
});

describe('cancelJob', () => {
  it('costs nothing when nothing was paid', async () => {
    const app = await createPaymentApp([], { actualMinor: null });

    await app.actions.cancelJob(app.itemId);

    expect(app.getForecast().forecastMinor).toBe(0);
  });

  it('restores the actual, the status and the schedule on Undo', async () => {
    const app = await createPaymentApp([DEPOSIT, BALANCE], { status: 'in_progress' });
    const undoCancellation = await app.actions.cancelJob(app.itemId);
    await app.actions.requestSync();

    await undoCancellation();
    await app.actions.requestSync();

    expect(app.getItem(app.itemId)).toMatchObject({ actualMinor: 385_000, status: 'in_progress' });
    expect(app.listPayments()).toMatchObject([DEPOSIT, BALANCE]);
  });
});

describe('two devices that have not synced', () => {
  async function runOnBothDevices(app, runFirstAction, runSecondAction = runFirstAction) {
    const secondApp = await createSignedOutApp(app.server);
    await secondApp.actions.signIn(CREDENTIALS);
    await secondApp.actions.requestSync();
    await runFirstAction(app.actions);
    jest.setSystemTime(Date.now() + 1000);
    await runSecondAction(secondApp.actions);
    for (const { actions } of [app, secondApp, app]) await actions.requestSync();
  }

  it('count a balance once when one pays it and the other marks it paid', async () => {
    const app = await createPaymentApp([DEPOSIT, BALANCE]);
    const balanceId = app.listPayments()[1].id;

    await runOnBothDevices(
      app,
      (actions) => actions.createPayment(app.itemId, PAID_BALANCE),
      (actions) => actions.markPaymentPaid(balanceId),
    );

    expect(app.getForecast().paidMinor).toBe(385_000);
  });

  it('count "Paid in full" once', async () => {
    const app = await createPaymentApp([DEPOSIT]);

    await runOnBothDevices(app, (actions) => actions.payItemInFull(app.itemId));

    expect(app.getForecast().paidMinor).toBe(385_000);
  });

  it('count the same refund and its purchase once', async () => {
    const app = await createPaymentApp([], BOUGHT_TILE);

    await runOnBothDevices(app, (actions) => actions.createPayment(app.itemId, REFUND));

    expect(app.listPayments()).toMatchObject([{ amountMinor: 10_200 }, REFUND]);
  });

  it('keep refunds of different amounts', async () => {
    const app = await createPaymentApp([DEPOSIT]);

    await runOnBothDevices(
      app,
      (actions) => actions.createPayment(app.itemId, REFUND),
      (actions) => actions.createPayment(app.itemId, { ...REFUND, amountMinor: 3000 }),
    );

    expect(app.getForecast().paidMinor).toBe(145_000);
  });

  it.each([{ date: '2027-01-07' }, { status: 'scheduled' }, { note: 'Damaged socket' }])(
    'keep refunds that differ only in %j',
    async (difference) => {
      const app = await createPaymentApp([DEPOSIT]);

      await runOnBothDevices(
        app,
        (actions) => actions.createPayment(app.itemId, REFUND),
        (actions) => actions.createPayment(app.itemId, { ...REFUND, ...difference }),
      );

      expect(app.listPayments().filter(({ kind }) => kind === 'refund')).toHaveLength(2);
    },
  );

  it('take the actual and the refund from the later return', async () => {
    const app = await createPaymentApp([{ ...DEPOSIT, amountMinor: 10_200 }], BOUGHT_TILE);

    await runOnBothDevices(
      app,
      (actions) => actions.recordReturn(app.itemId, 10_200, ''),
      (actions) => actions.recordReturn(app.itemId, 7650, ''),
    );

    expect(app.getForecast()).toMatchObject({ expectedCostMinor: 2550, paidMinor: 2550 });
  });
});

describe('the reminder of a scheduled payment', () => {
  it('fires at 9:00 on its date', async () => {
    const app = await createPaymentApp([DEPOSIT, BALANCE]);

    await app.actions.reconcileReminders();

    expect(app.device.notifier.scheduled).toMatchObject([
      { title: 'Wiring', body: '$2,350.00 due today · Balance', fireAt: new Date(2027, 0, 22, 9).getTime() },
    ]);
  });

  it('remains after the task is done', async () => {
    const app = await createPaymentApp([BALANCE], { status: 'done' });

    await app.actions.reconcileReminders();

    expect(app.device.notifier.scheduled).toHaveLength(1);
  });

  it.each([
    ['it is marked paid', (app) => app.actions.markPaymentPaid(app.listPayments()[0].id)],
    ['its item is deleted', (app) => app.actions.deleteRecord('item', app.itemId)],
    ['its home is deleted', (app) => app.actions.deleteRecord('home', app.homeId)],
  ])('is cancelled when %s', async (_, runChange) => {
    const app = await createPaymentApp([BALANCE]);
    await app.actions.reconcileReminders();

    await runChange(app);
    await app.actions.reconcileReminders();

    expect(app.device.notifier.scheduled).toEqual([]);
  });
});
