import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import { DeviceBilling } from './deviceBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PURCHASE = {
  id: '1001',
  productId: 'lintel_premium',
  purchaseState: 'purchased',
  purchaseToken: 'token-1',
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };

const emitPurchase = (purchase) => purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => purchaseErrorListener.mock.lastCall[0]({ code });

let billing;
let buyer;

beforeEach(() => {
  for (const mock of [
    fetchProducts,
    finishTransaction,
    purchaseErrorListener,
    purchaseUpdatedListener,
    restorePurchases,
  ]) {
    mock.mockReset();
  }
  initConnection.mockReset().mockResolvedValue(true);
  requestPurchase.mockReset().mockResolvedValue(null);
  getAvailablePurchases.mockReset().mockResolvedValue([]);
  billing = new DeviceBilling();
  buyer = { userId: crypto.randomUUID(), isPremium: false, verifyPurchase: jest.fn(async () => undefined) };
});

/** Starts a purchase, and calls `emitEvents` after the request's own promise has resolved. */
async function buyWithEvents(emitEvents) {
  const result = billing.buy(buyer);
  await jest.advanceTimersByTimeAsync(0);
  emitEvents();
  return result;
}

describe('connection', () => {
  it('registers the listeners before connecting', async () => {
    await billing.recoverPurchases(buyer);

    const [connectionOrder] = initConnection.mock.invocationCallOrder;
    expect(purchaseUpdatedListener.mock.invocationCallOrder[0]).toBeLessThan(connectionOrder);
    expect(purchaseErrorListener.mock.invocationCallOrder[0]).toBeLessThan(connectionOrder);
  });

  it.each([
    ['init-connection', initConnection],
    ['service-disconnected', getAvailablePurchases],
  ])('connects again after %s', async (code, failingMock) => {
    failingMock.mockRejectedValueOnce({ code });
    await expect(billing.recoverPurchases(buyer)).rejects.toThrow();

    await billing.recoverPurchases(buyer);

    expect(initConnection).toHaveBeenCalledTimes(2);
    expect(purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  });
});

describe('getProduct', () => {
  it('returns the store’s price', async () => {
    fetchProducts.mockResolvedValue([{ id: 'lintel_premium', displayPrice: '9,99 €' }]);

    expect(await billing.getProduct()).toEqual({ displayPrice: '9,99 €' });
    expect(fetchProducts).toHaveBeenCalledWith({ skus: ['lintel_premium'], type: 'in-app' });
  });

  it('rejects when the store omits the product', async () => {
    fetchProducts.mockResolvedValue([]);

    await expect(billing.getProduct()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('buy', () => {
  it('gives the store the user id', async () => {
    await buyWithEvents(() => emitPurchase(PURCHASE));

    expect(requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: {
        apple: { sku: 'lintel_premium', appAccountToken: buyer.userId },
        google: { skus: ['lintel_premium'], obfuscatedAccountId: buyer.userId },
      },
    });
  });

  it('verifies and finishes the purchase of an event', async () => {
    expect(await buyWithEvents(() => emitPurchase(PURCHASE))).toEqual({ premium: true });
    expect(buyer.verifyPurchase).toHaveBeenCalledWith({ platform: Platform.OS, purchaseToken: 'token-1' });
    expect(finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  it('takes the purchase from the promise when no event arrives', async () => {
    requestPurchase.mockResolvedValue(PURCHASE);

    expect(await billing.buy(buyer)).toEqual({ premium: true });
  });

  it('verifies once when both the event and the promise report the purchase', async () => {
    requestPurchase.mockImplementation(async () => {
      emitPurchase(PURCHASE);
      return [PURCHASE];
    });

    await billing.buy(buyer);

    expect(buyer.verifyPurchase).toHaveBeenCalledTimes(1);
  });

  it('does not finish a purchase whose verification fails', async () => {
    buyer.verifyPurchase.mockRejectedValue(new Error('Status 503'));

    await expect(buyWithEvents(() => emitPurchase(PURCHASE))).rejects.toThrow('Status 503');
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  it('treats a cancellation that arrives as an event and as a rejection as no error', async () => {
    requestPurchase.mockImplementation(() => {
      emitError('user-cancelled');
      return Promise.reject({ code: 'user-cancelled' });
    });

    expect(await billing.buy(buyer)).toEqual({ premium: false });
  });

  it.each([
    ['pending', PENDING_PURCHASE],
    ['unverified', { ...PURCHASE, purchaseToken: null }],
  ])('neither verifies nor finishes a purchase that it reports as %s', async (code, purchase) => {
    await expect(buyWithEvents(() => emitPurchase(purchase))).rejects.toMatchObject({ code });
    expect(buyer.verifyPurchase).not.toHaveBeenCalled();
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['network-error', 'network'],
    ['billing-unavailable', 'unavailable'],
    ['sku-not-found', 'unavailable'],
    ['developer-error', 'failed'],
  ])('maps the store error %s to %s', async (storeCode, expectedCode) => {
    await expect(buyWithEvents(() => emitError(storeCode))).rejects.toMatchObject({ code: expectedCode });
  });

  it('restores a product that is already owned', async () => {
    getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await buyWithEvents(() => emitError('already-owned'))).toEqual({ premium: true });
  });

  it('replaces a checkout that the store never answered', async () => {
    const unansweredResult = billing.buy(buyer);

    expect(await buyWithEvents(() => emitPurchase(PURCHASE))).toEqual({ premium: true });
    expect(await unansweredResult).toEqual({ premium: false });
  });

  it('notifies listeners when a pending purchase completes later', async () => {
    const listener = jest.fn();
    billing.addPurchaseListener(listener);
    await expect(buyWithEvents(() => emitPurchase(PENDING_PURCHASE))).rejects.toThrow();

    emitPurchase(PURCHASE);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  it('verifies a purchase that the store lists only after restoring', async () => {
    restorePurchases.mockImplementation(async () => void getAvailablePurchases.mockResolvedValue([PURCHASE]));

    expect(await billing.restore(buyer)).toEqual({ premium: true });
  });

  it('ignores other products', async () => {
    getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other' }]);

    expect(await billing.restore(buyer)).toEqual({ premium: false });
  });

  it('uses a known purchase when the password prompt is dismissed', async () => {
    restorePurchases.mockRejectedValue({ code: 'user-cancelled' });
    getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.restore(buyer)).toEqual({ premium: true });
  });

  it('succeeds when the server refuses only one of two purchases', async () => {
    getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, id: '1000' }, PURCHASE]);
    buyer.verifyPurchase.mockRejectedValueOnce(new Error('purchase_refunded'));

    expect(await billing.restore(buyer)).toEqual({ premium: true });
  });
});

describe('recoverPurchases', () => {
  it('completes a purchase without the call that prompts for a password', async () => {
    getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.recoverPurchases(buyer)).toEqual({ premium: true });
    expect(restorePurchases).not.toHaveBeenCalled();
  });

  it('repeats a failed finish for a premium account until it succeeds', async () => {
    getAvailablePurchases.mockResolvedValue([PURCHASE]);
    finishTransaction.mockRejectedValueOnce({ code: 'network-error' });
    await buyWithEvents(() => emitPurchase(PURCHASE));

    await billing.recoverPurchases({ ...buyer, isPremium: true });
    await billing.recoverPurchases({ ...buyer, isPremium: true });

    expect(finishTransaction).toHaveBeenCalledTimes(2);
  });

  it('skips an acknowledged purchase of a premium account', async () => {
    getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: true }]);

    await billing.recoverPurchases({ ...buyer, isPremium: true });

    expect(buyer.verifyPurchase).not.toHaveBeenCalled();
  });
});
