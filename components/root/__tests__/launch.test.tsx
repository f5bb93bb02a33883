import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { resolveMediaUri } from '@/lib/journal/journal';
import { markUnreferenced } from '@/lib/journal/mediaFiles';
import { createServicesLoader } from '@/lib/services/appServices';
import { pressControl, renderApp, renderAppRoot } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

async function renderWithFirstOpenFailing() {
  const device = await createTestDevice();
  await insertSyntheticRoute(device.journal, { id: 'a', title: 'Canal' });
  const openSqlConnection = jest
    .fn(device.openSqlConnection)
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderAppRoot(createServicesLoader({ ...device, openSqlConnection }));
}

describe('the splash screen', () => {
  it('stays while the journal opens', async () => {
    await renderAppRoot(() => new Promise(jest.fn()));

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('hides when the journal is open', async () => {
    await renderApp(await createTestDevice());

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('hides when the journal does not open', async () => {
    await renderWithFirstOpenFailing();

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe('a launch', () => {
  it('explains a database that does not open', async () => {
    await renderWithFirstOpenFailing();

    expect(await screen.findByText(/could not open your journal/)).toBeOnTheScreen();
  });

  it('shows the journal when a retry succeeds', async () => {
    await renderWithFirstOpenFailing();

    await pressControl('Try again');

    expect(await screen.findByText('Canal')).toBeOnTheScreen();
  });

  it('deletes earlier exports and unreferenced files', async () => {
    const device = await createTestDevice();
    const { journal, storage } = device;
    await storage.writeFile(`${storage.temporaryDirectoryUri}/route.gpx`, new Uint8Array(1));
    await storage.writeFile(resolveMediaUri(journal, 'media/a.jpg'), new Uint8Array(1));
    await journal.database.runTransaction((writer) => markUnreferenced(writer, ['media/a.jpg']));

    await renderApp(device);

    expect([...storage.files.keys()]).toEqual([]);
  });

  it('leads from an unknown link back to Routes', async () => {
    await renderApp(await createTestDevice(), { path: '/unknown' });

    await pressControl('Go to Routes');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });
});
