import { countSavedRoutes } from '@/lib/routes/routeQueries';
import { createTestDevice, launchServices } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

import { STORE_TIMEOUT_MS } from '../billing';

async function launchBilling({ fullUnlocked }) {
  const device = await createTestDevice({ fullUnlocked });
  const services = await launchServices(device);
  const isUnlocked = () => services.settings.store.getState().fullUnlocked;
  return { ...services, device, fakeStore: device.billingService, isUnlocked };
}

afterEach(() => jest.useRealTimers());

describe('buy', () => {
  it('unlocks the app for later launches', async () => {
    const { billing, device } = await launchBilling({ fullUnlocked: false });

    await billing.buy();

    expect((await launchServices(device)).settings.store.getState().fullUnlocked).toBe(true);
  });

  it('writes the entitlement cache', async () => {
    const { billing, journal } = await launchBilling({ fullUnlocked: false });

    await billing.buy();

    expect(await journal.database.selectAll('SELECT * FROM entitlement_cache')).toEqual([
      { product_id: 'ambleline.full', purchased_at: Date.UTC(2027, 0, 1), verified: 1 },
    ]);
  });

  it.each(['cancelled', 'refused', 'pending'])(
    'stays free when the purchase is %s',
    async (outcome) => {
      const { billing, fakeStore, isUnlocked } = await launchBilling({ fullUnlocked: false });
      fakeStore.purchaseOutcome = outcome;

      expect(await billing.buy()).toBe(outcome);
      expect(isUnlocked()).toBe(false);
    },
  );

  it('refuses a purchase that the store could not verify', async () => {
    const { billing, fakeStore, isUnlocked } = await launchBilling({ fullUnlocked: false });
    fakeStore.buy = async (productId) => ({
      status: 'owned',
      entitlement: { productId, purchasedAt: 0, verified: false },
    });

    await expect(billing.buy()).rejects.toMatchObject({ code: 'purchaseRefused' });
    expect(isUnlocked()).toBe(false);
  });
});

describe('checkEntitlement', () => {
  it('keeps the unlock when the store fails', async () => {
    const { billing, fakeStore, isUnlocked } = await launchBilling({ fullUnlocked: true });
    fakeStore.setState('error');

    await billing.checkEntitlement();

    expect(isUnlocked()).toBe(true);
  });

  it('removes a refunded unlock and no route', async () => {
    const { billing, fakeStore, journal, isUnlocked } = await launchBilling({ fullUnlocked: true });
    for (const id of ['a', 'b']) await insertSyntheticRoute(journal, { id });
    fakeStore.setState('none');

    await billing.checkEntitlement();

    expect(isUnlocked()).toBe(false);
    expect(await countSavedRoutes(journal.database)).toBe(2);
  });

  it('keeps a refunded unlock during a recording', async () => {
    const { billing, fakeStore, recorder, isUnlocked } = await launchBilling({
      fullUnlocked: true,
    });
    await recorder.start();
    fakeStore.setState('none');

    await billing.checkEntitlement();

    expect(isUnlocked()).toBe(true);
  });

  it('ignores a "not owned" answer that a purchase overtook', async () => {
    const { billing, fakeStore, isUnlocked } = await launchBilling({ fullUnlocked: false });
    let answerCheck;
    fakeStore.getEntitlement = () => new Promise((resolve) => (answerCheck = resolve));
    const check = billing.checkEntitlement();
    await billing.buy();

    answerCheck({ status: 'notOwned' });
    await check;

    expect(isUnlocked()).toBe(true);
  });

  it('runs by itself when the store approves a pending purchase', async () => {
    const { fakeStore, isUnlocked } = await launchBilling({ fullUnlocked: false });

    fakeStore.setState('purchased');
    await new Promise(setImmediate);

    expect(isUnlocked()).toBe(true);
  });
});

describe('getPrice', () => {
  it('rejects when the store does not answer in time', async () => {
    const { billing, fakeStore } = await launchBilling({ fullUnlocked: false });
    jest.useFakeTimers();
    fakeStore.delayMs = 2 * STORE_TIMEOUT_MS;

    const price = billing.getPrice();
    jest.advanceTimersByTime(STORE_TIMEOUT_MS);

    await expect(price).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});
