import { fireEvent, screen } from '@testing-library/react-native';

import { setLifecycleState } from '@/test/helpers/recordingScreens';
import { flushPendingWork, pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

async function renderTwoRoutes() {
  const device = await createTestDevice();
  await insertSyntheticRoute(device.journal, { id: 'a', title: 'Canal', moods: ['😌'] });
  await insertSyntheticRoute(device.journal, {
    id: 'b',
    title: 'Heath',
    startedAt: Date.UTC(2026, 11, 5),
    notes: ['A heron by the café'],
  });
  await renderApp(device);
  return device;
}

async function requestDeletion(name) {
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushPendingWork();
}

describe('Routes', () => {
  it('describes a route by title, date, distance, duration and mood', async () => {
    await renderTwoRoutes();

    expect(
      await screen.findByRole('button', {
        name: 'Canal, Yesterday · 0.84 km · 10 min, mostly Calm',
      }),
    ).toBeOnTheScreen();
  });

  it('dates its routes anew when the app returns on a later day', async () => {
    const device = await renderTwoRoutes();
    await setLifecycleState(device, 'background');

    device.clock.advanceTime(24 * 3_600_000);
    await setLifecycleState(device, 'active');

    expect(screen.getByRole('button', { name: /^Canal, Sat/ })).toBeOnTheScreen();
  });

  it('groups earlier routes under their month', async () => {
    await renderTwoRoutes();

    expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  it('opens Route Details from a row', async () => {
    await renderTwoRoutes();

    await pressControl(/^Heath/);

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });

  it('removes a route once its deletion is confirmed', async () => {
    await renderTwoRoutes();
    await requestDeletion(/^Heath/);

    await pressControl('Delete route');

    expect(screen.getByText('Canal')).toBeOnTheScreen();
    expect(screen.queryByText('Heath')).toBeNull();
  });

  it('keeps a route whose deletion is cancelled', async () => {
    await renderTwoRoutes();
    await requestDeletion(/^Heath/);

    await pressControl('Cancel');

    expect(screen.getByText('Heath')).toBeOnTheScreen();
  });

  it('reports a deletion that fails', async () => {
    const { faults } = await renderTwoRoutes();
    await requestDeletion(/^Heath/);
    faults.scheduleFault('fail');

    await pressControl('Delete route');

    expect(screen.getByText(/Could not save that change/)).toBeOnTheScreen();
  });
});

describe('Search', () => {
  async function enterSearchText(text) {
    await renderTwoRoutes();
    await pressControl('Search');
    fireEvent.changeText(await screen.findByRole('searchbox'), text);
    await flushPendingWork();
  }

  it('shows the note that matched', async () => {
    await enterSearchText('CAFE');

    expect(await screen.findByText('A heron by the café')).toBeOnTheScreen();
  });

  it('says when nothing matches the text and the mood together', async () => {
    await enterSearchText('heron');

    await pressControl('Calm', 'checkbox');

    expect(await screen.findByText('No walks found')).toBeOnTheScreen();
  });
});
