import {
  FULL_VERSION_PRODUCT_ID,
  type BillingService,
  type Ownership,
} from '@/lib/billing/billingService';

export type FakeStoreState = 'none' | 'purchased' | 'pending' | 'error';

export interface FakeBilling extends BillingService {
  /** What the user, or their bank, does with the next purchase. */
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'refused';
  delayMs: number;
  getState(): FakeStoreState;
  /** Changes the store's record from outside the app, as a refund or an approval does. */
  setState(state: FakeStoreState): void;
}

const OWNED = {
  status: 'owned',
  entitlement: {
    productId: FULL_VERSION_PRODUCT_ID,
    purchasedAt: Date.UTC(2027, 0, 1),
    verified: true,
  },
} as const;

export function createFakeBilling(initialState: FakeStoreState = 'none'): FakeBilling {
  let state = initialState;
  const listeners = new Set<() => void>();

  async function waitForStore(): Promise<void> {
    if (billing.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
    if (state === 'error') throw new Error('The fake store is in state error');
  }

  async function getOwnership(): Promise<Ownership> {
    await waitForStore();
    if (state === 'purchased') return OWNED;
    return { status: state === 'pending' ? 'pending' : 'notOwned' };
  }

  const billing: FakeBilling = {
    purchaseOutcome: 'purchased',
    delayMs: 0,
    getState: () => state,
    setState(newState) {
      state = newState;
      listeners.forEach((listener) => listener());
    },
    getEntitlement: getOwnership,
    restore: getOwnership,
    async getPrice() {
      await waitForStore();
      return '£6.99';
    },
    async buy() {
      await waitForStore();
      const outcome = billing.purchaseOutcome;
      if (outcome === 'purchased' || outcome === 'pending') state = outcome;
      return outcome === 'purchased' ? OWNED : { status: outcome };
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
