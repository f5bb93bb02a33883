import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

const BUY = 'Buy · £6.99';

async function renderFreeTier(routeCount = 1) {
  const device = await createTestDevice({ fullUnlocked: false });
  for (let index = 0; index < routeCount; index++) {
    await insertSyntheticRoute(device.journal, { id: `route-${index}` });
  }
  return { fakeStore: device.billingService, ...(await renderApp(device)) };
}

describe('the free-tier notice', () => {
  it.each([
    [0, 'Free: one route, up to 20 minutes'],
    [1, '1 of 1 route used'],
    [3, '3 of 1 route used'],
  ])('with %d routes reads "%s"', async (routeCount, expectedText) => {
    await renderFreeTier(routeCount);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('does not wait for a store that never answers', async () => {
    const device = await createTestDevice({ fullUnlocked: false });
    device.billingService.getEntitlement = () => new Promise(() => {});

    await renderApp(device);

    expect(await screen.findByText(/^Free: one route/)).toBeOnTheScreen();
  });
});

describe('the Paywall', () => {
  it('continues with Start after a purchase', async () => {
    await renderFreeTier();
    await pressControl('Start');

    await pressControl(BUY);
    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('starts nothing after Not now', async () => {
    const { recorder } = await renderFreeTier();
    await pressControl('Start');

    await pressControl('Not now');

    expect(recorder.store.getState().status).toBe('idle');
  });

  it.each([
    ['cancelled', /Purchase cancelled/],
    ['refused', /did not complete the purchase/],
    ['pending', /waiting for approval/],
  ])('explains a %s purchase', async (outcome, expectedText) => {
    const { fakeStore } = await renderFreeTier();
    fakeStore.purchaseOutcome = outcome;
    await pressControl('Start');

    await pressControl(BUY);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderFreeTier();
    await pressControl('Start');

    await pressControl('Restore');

    expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen();
  });

  it('unlocks on Restore', async () => {
    const { fakeStore } = await renderFreeTier();
    fakeStore.restore = () => fakeStore.buy('ambleline.full');
    await pressControl('Start');

    await pressControl('Restore');

    expect(await screen.findByText('Everything is unlocked')).toBeOnTheScreen();
  });

  it('offers "Restore purchase" from Settings', async () => {
    await renderFreeTier();
    await pressControl('Settings');

    await pressControl(/^Upgrade/);

    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  });

  it('offers the price once an unavailable store is back', async () => {
    const { fakeStore } = await renderFreeTier();
    await act(async () => fakeStore.setState('error'));
    await pressControl('Start');
    await screen.findByText(/store is not available/);

    await act(async () => fakeStore.setState('none'));
    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: BUY })).toBeEnabled();
  });
});
