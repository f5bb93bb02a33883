import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlWriter } from '@/lib/database/sqlConnection';
import { AppError } from '@/lib/errors/appError';
import type { Journal } from '@/lib/journal/journal';
import { getUnfinishedRoute } from '@/lib/routes/routeQueries';
import type { SettingsService } from '@/lib/settings/settings';

import {
  FULL_VERSION_PRODUCT_ID,
  type BillingService,
  type Entitlement,
  type Ownership,
  type PurchaseResult,
} from './billingService';

/** For calls that show no store dialog. A purchase or a sign-in takes as long as the user does. */
export const STORE_TIMEOUT_MS = 15_000;

export interface Billing {
  store: StoreApi<{ isPurchasePending: boolean }>;
  /** Brings the cached unlock into line with the store. Never rejects. */
  checkEntitlement(): Promise<void>;
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult['status']>;
  restore(): Promise<Ownership['status']>;
}

interface BillingDependencies {
  journal: Journal;
  settings: SettingsService;
  billingService: BillingService;
}

async function callStore<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (cause) {
    throw new AppError('storeUnavailable', 'The store call was rejected', { cause });
  }
}

async function writeEntitlementCache(
  transaction: SqlWriter,
  entitlement: Entitlement | null,
): Promise<void> {
  await transaction.run('DELETE FROM entitlement_cache');
  if (!entitlement) return;
  await transaction.run(
    'INSERT INTO entitlement_cache (product_id, purchased_at, verified) VALUES (?, ?, ?)',
    [entitlement.productId, Math.round(entitlement.purchasedAt), Number(entitlement.verified)],
  );
}

export function createBilling({ journal, settings, billingService }: BillingDependencies): Billing {
  const store = createStore(() => ({ isPurchasePending: false }));
  let grantCount = 0;

  async function grantUnlock(entitlement: Entitlement): Promise<void> {
    if (!entitlement.verified) {
      throw new AppError('purchaseRefused', `Unverified purchase of ${entitlement.productId}`);
    }
    grantCount++;
    await settings.updateSettings({ fullUnlocked: true }, (transaction) =>
      writeEntitlementCache(transaction, entitlement),
    );
  }

  /** During a recording the unlock stays, and a later check removes it. */
  async function revokeUnlock(): Promise<void> {
    if (!settings.store.getState().fullUnlocked) return;
    if (await getUnfinishedRoute(journal.database)) return;
    await settings.updateSettings({ fullUnlocked: false }, (transaction) =>
      writeEntitlementCache(transaction, null),
    );
  }

  async function applyAnswer<Answer extends Ownership | PurchaseResult>(
    storeCall: Promise<Answer>,
  ): Promise<Answer['status']> {
    const grantCountAtCall = grantCount;
    const answer = await callStore(storeCall);
    // A slow answer may predate a purchase that completed while it was on its way.
    const isCurrent = grantCount === grantCountAtCall;
    if (answer.status === 'owned') await grantUnlock(answer.entitlement);
    if (answer.status === 'notOwned' && isCurrent) await revokeUnlock();
    store.setState({ isPurchasePending: answer.status === 'pending' && isCurrent });
    return answer.status;
  }

  async function checkEntitlement(): Promise<void> {
    try {
      await applyAnswer(billingService.getEntitlement());
    } catch (error) {
      journal.logError('Kept the cached entitlement after a failed store check', error);
    }
  }

  billingService.onChange(checkEntitlement);

  return {
    store,
    checkEntitlement,
    getPrice: () =>
      callStore(pTimeout(billingService.getPrice(FULL_VERSION_PRODUCT_ID), STORE_TIMEOUT_MS)),
    buy: () => applyAnswer(billingService.buy(FULL_VERSION_PRODUCT_ID)),
    restore: () => applyAnswer(billingService.restore()),
  };
}
