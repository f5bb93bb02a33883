import { AppState, Platform } from 'react-native';

import { FULL_VERSION_PRODUCT_ID } from '@/lib/billing/billingService';
import { storeBilling, type StorePurchase } from '@/modules/store-billing';

import { createStoreBillingService } from '../storeBillingService';

jest.mock('@/modules/store-billing', () => ({
  storeBilling: {
    getPurchases: jest.fn(),
    getPrice: jest.fn(),
    purchaseProduct: jest.fn(),
    syncPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(),
    addListener: jest.fn(),
  },
}));

const PAID_PURCHASE: StorePurchase = {
  productId: FULL_VERSION_PRODUCT_ID,
  purchasedAt: 1_800_000_000_000,
  isPending: false,
  isVerified: true,
};
const UNACKNOWLEDGED_PURCHASE = { ...PAID_PURCHASE, acknowledgementToken: 'token-1' };
const PENDING_PURCHASE = { ...UNACKNOWLEDGED_PURCHASE, isPending: true };
const OWNED = {
  status: 'owned',
  entitlement: {
    productId: FULL_VERSION_PRODUCT_ID,
    purchasedAt: 1_800_000_000_000,
    verified: true,
  },
};

const store = jest.mocked(storeBilling);
const logError = jest.fn();
const billingService = createStoreBillingService(logError);

beforeEach(() => {
  jest.resetAllMocks();
  store.getPurchases.mockResolvedValue([]);
  store.acknowledgePurchase.mockResolvedValue();
});

it('makes no store call when it is created', () => {
  createStoreBillingService(logError);

  expect(Object.values(store).flatMap((method) => method.mock.calls)).toEqual([]);
});

describe('getEntitlement', () => {
  it.each([
    ['a paid purchase', [PAID_PURCHASE], OWNED],
    ['a pending purchase', [PENDING_PURCHASE], { status: 'pending' }],
    ['a paid purchase after a pending one', [PENDING_PURCHASE, PAID_PURCHASE], OWNED],
    ['no purchase, as after a refund', [], { status: 'notOwned' }],
    ['another product', [{ ...PAID_PURCHASE, productId: 'other' }], { status: 'notOwned' }],
  ])('maps %s', async (_description, purchases, expectedOwnership) => {
    store.getPurchases.mockResolvedValue(purchases);

    expect(await billingService.getEntitlement()).toEqual(expectedOwnership);
  });

  it('reports a purchase with an invalid signature as unverified', async () => {
    store.getPurchases.mockResolvedValue([{ ...PAID_PURCHASE, isVerified: false }]);

    expect(await billingService.getEntitlement()).toMatchObject({
      entitlement: { verified: false },
    });
  });

  it('rejects when the store gives no answer', async () => {
    store.getPurchases.mockRejectedValue(new Error('responseCode 3'));

    await expect(billingService.getEntitlement()).rejects.toThrow('responseCode 3');
  });

  it('does not ask the user to sign in', async () => {
    await billingService.getEntitlement();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  it('acknowledges a new purchase', async () => {
    const purchases = [UNACKNOWLEDGED_PURCHASE];
    store.purchaseProduct.mockResolvedValue({ status: 'completed', purchases });

    await billingService.buy(FULL_VERSION_PRODUCT_ID);

    expect(store.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it('acknowledges a purchase that was paid while the app was closed', async () => {
    store.getPurchases.mockResolvedValue([UNACKNOWLEDGED_PURCHASE]);

    await billingService.getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  it.each([
    ['a pending', PENDING_PURCHASE],
    ['an acknowledged', PAID_PURCHASE],
  ])('skips %s purchase', async (_description, purchase) => {
    store.getPurchases.mockResolvedValue([purchase]);

    await billingService.getEntitlement();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('reports ownership when the acknowledgement fails', async () => {
    store.getPurchases.mockResolvedValue([UNACKNOWLEDGED_PURCHASE]);
    store.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));

    expect(await billingService.getEntitlement()).toEqual(OWNED);
  });
});

describe('buy', () => {
  it.each([
    ['a paid purchase', [PAID_PURCHASE], OWNED],
    ['a pending purchase', [PENDING_PURCHASE], { status: 'pending' }],
    ['no purchase', [], { status: 'refused' }],
  ])('maps a completed flow with %s', async (_description, purchases, expectedResult) => {
    store.purchaseProduct.mockResolvedValue({ status: 'completed', purchases });

    expect(await billingService.buy(FULL_VERSION_PRODUCT_ID)).toEqual(expectedResult);
  });

  it.each(['pending', 'cancelled', 'refused'] as const)('passes on %s', async (status) => {
    store.purchaseProduct.mockResolvedValue({ status });

    expect(await billingService.buy(FULL_VERSION_PRODUCT_ID)).toEqual({ status });
  });

  it('returns the existing purchase when the product is already owned', async () => {
    store.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });
    store.getPurchases.mockResolvedValue([PAID_PURCHASE]);

    expect(await billingService.buy(FULL_VERSION_PRODUCT_ID)).toEqual(OWNED);
  });
});

describe('restore', () => {
  it('reads the purchases after the App Store has synced on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    store.syncPurchases.mockImplementation(async () => {
      store.getPurchases.mockResolvedValue([PAID_PURCHASE]);
    });

    expect(await billingService.restore()).toEqual(OWNED);
  });

  it('does not call the iOS-only sync on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await billingService.restore();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });
});

it('returns the price as the store formats it', async () => {
  store.getPrice.mockImplementation(async (productId) => `6,99 € for ${productId}`);

  expect(await billingService.getPrice('product-1')).toBe('6,99 € for product-1');
});

describe('onChange', () => {
  function subscribeToChanges() {
    const removeSubscription = jest.fn();
    store.addListener.mockReturnValue({ remove: removeSubscription });
    const addAppStateListener = jest
      .spyOn(AppState, 'addEventListener')
      .mockReturnValue({ remove: removeSubscription });
    const listener = jest.fn();
    const unsubscribe = billingService.onChange(listener);
    return {
      listener,
      unsubscribe,
      removeSubscription,
      emitStoreChange: store.addListener.mock.calls[0][1],
      emitAppState: addAppStateListener.mock.calls[0][1],
    };
  }

  it('fires when the store reports a change', () => {
    const { listener, emitStoreChange } = subscribeToChanges();

    emitStoreChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('fires once when the app leaves and returns to the foreground', () => {
    const { listener, emitAppState } = subscribeToChanges();

    emitAppState('background');
    emitAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes both subscriptions', () => {
    const { unsubscribe, removeSubscription } = subscribeToChanges();

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});
