export const FULL_VERSION_PRODUCT_ID = 'ambleline.full';

/** The store's purchase record. */
export interface Entitlement {
  productId: string;
  purchasedAt: number;
  verified: boolean;
}

export type Ownership =
  { status: 'owned'; entitlement: Entitlement } | { status: 'pending' } | { status: 'notOwned' };

export type PurchaseResult =
  Exclude<Ownership, { status: 'notOwned' }> | { status: 'cancelled' } | { status: 'refused' };

/** The app store. Each call rejects when the store gives no answer, which is never `notOwned`. */
export interface BillingService {
  getEntitlement(): Promise<Ownership>;
  buy(productId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in, so only the Restore button calls it. */
  restore(): Promise<Ownership>;
  /** Returns the price as the store formats it. */
  getPrice(productId: string): Promise<string>;
  /** Fires when ownership may have changed outside `buy`. Returns the function that removes it. */
  onChange(listener: () => void): () => void;
}
