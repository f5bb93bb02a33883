import { FAKE_LOCALE } from '@/dev/fakes/fakeLocale';
import { createTestJournal } from '@/test/helpers/testJournal';

import { loadSettingsService } from '../settings';

describe('settings', () => {
  it('takes the default units from the locale', async () => {
    const { journal, connection } = await createTestJournal();
    await connection.run('DELETE FROM settings');

    const settings = await loadSettingsService(journal, { ...FAKE_LOCALE, usesMiles: true });

    expect(settings.store.getState().units).toBe('mi');
  });

  it('keeps both of two concurrent changes across a launch', async () => {
    const { journal, settings } = await createTestJournal();

    await Promise.all([
      settings.updateSettings({ units: 'mi' }),
      settings.updateSettings({ autoPause: true }),
    ]);

    const reloaded = await loadSettingsService(journal, FAKE_LOCALE);
    expect(reloaded.store.getState()).toMatchObject({ units: 'mi', autoPause: true });
  });

  it('publishes nothing when the write fails', async () => {
    const { settings, faults } = await createTestJournal();
    faults.scheduleFault('fail');

    await expect(settings.updateSettings({ units: 'mi' })).rejects.toThrow();

    expect(settings.store.getState().units).toBe('km');
  });
});
