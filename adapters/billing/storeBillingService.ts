import { AppState, Platform } from 'react-native';

import {
  type BillingService,
  FULL_VERSION_PRODUCT_ID,
  type Ownership,
  type PurchaseResult,
} from '@/lib/billing/billingService';
import type { Journal } from '@/lib/journal/journal';
import { storeBilling, type StorePurchase } from '@/modules/store-billing';

function getOwnership(purchases: StorePurchase[], productId: string): Ownership {
  const productPurchases = purchases.filter((purchase) => purchase.productId === productId);
  const paidPurchase = productPurchases.find((purchase) => !purchase.isPending);
  if (!paidPurchase)
    return productPurchases.length > 0 ? { status: 'pending' } : { status: 'notOwned' };
  const { purchasedAt, isVerified } = paidPurchase;
  return { status: 'owned', entitlement: { productId, purchasedAt, verified: isVerified } };
}

function convertToPurchaseResult(ownership: Ownership): PurchaseResult {
  return ownership.status === 'notOwned' ? { status: 'refused' } : ownership;
}

export function createStoreBillingService(logError: Journal['logError']): BillingService {
  /**
   * Google Play refunds a purchase that stays unacknowledged for three days. The unlock does not
   * wait for the acknowledgement, and each later check retries one that failed.
   */
  function acknowledgePaidPurchases(purchases: StorePurchase[]): void {
    for (const { productId, isPending, acknowledgementToken } of purchases) {
      if (isPending || !acknowledgementToken) continue;
      storeBilling
        .acknowledgePurchase(acknowledgementToken)
        .catch((error) => logError(`Failed to acknowledge the purchase of ${productId}`, error));
    }
  }

  async function queryOwnership(productId: string): Promise<Ownership> {
    const purchases = await storeBilling.getPurchases();
    acknowledgePaidPurchases(purchases);
    return getOwnership(purchases, productId);
  }

  async function buy(productId: string): Promise<PurchaseResult> {
    const outcome = await storeBilling.purchaseProduct(productId);
    switch (outcome.status) {
      case 'completed':
        acknowledgePaidPurchases(outcome.purchases);
        return convertToPurchaseResult(getOwnership(outcome.purchases, productId));
      case 'alreadyOwned':
        return convertToPurchaseResult(await queryOwnership(productId));
      case 'pending':
      case 'cancelled':
      case 'refused':
        return { status: outcome.status };
    }
  }

  async function restore(): Promise<Ownership> {
    // Google Play has no restore step: its query already reads the signed-in account.
    if (Platform.OS === 'ios') await storeBilling.syncPurchases();
    return queryOwnership(FULL_VERSION_PRODUCT_ID);
  }

  function onChange(listener: () => void): () => void {
    const storeSubscription = storeBilling.addListener('onPurchasesChange', () => listener());
    // Neither store reliably reports a payment or a refund made while the app was not in front.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => {
      storeSubscription.remove();
      appStateSubscription.remove();
    };
  }

  return {
    getEntitlement: () => queryOwnership(FULL_VERSION_PRODUCT_ID),
    getPrice: (productId) => storeBilling.getPrice(productId),
    buy,
    restore,
    onChange,
  };
}
