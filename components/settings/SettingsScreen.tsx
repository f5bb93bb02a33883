import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { RestoreRow } from '@/components/backup/RestoreRow';
import { UpgradeRow } from '@/components/billing/UpgradeRow';
import { ImportGpxRow } from '@/components/gpxImport/ImportGpxRow';
import { AppLockRow } from '@/components/lock/AppLockRow';
import { useSettings } from '@/components/services/useSettings';
import { ChipGroup } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenContent, ScreenHeader } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { AutoAddRow } from './AutoAddRow';
import { DeleteAllRow } from './DeleteAllRow';
import { useSettingsUpdate } from './useSettingsUpdate';

const UNIT_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenContent>
        <RowGroup title="Recording">
          <ListRow
            icon="speedometer-outline"
            title="Units"
            trailing={
              <ChipGroup
                label="Units"
                options={UNIT_OPTIONS}
                selectedValue={settings.units}
                onSelect={(units) => updateSettings({ units })}
              />
            }
          />
          <AutoAddRow />
          <SwitchRow
            icon="pause-outline"
            title="Pause detection"
            subtitle="Pauses when you stand still"
            isOn={settings.autoPause}
            onChange={(autoPause) => updateSettings({ autoPause })}
          />
        </RowGroup>
        <RowGroup
          title="Your data"
          footnote="Your walks are only on this phone. Without a backup, a lost phone means lost walks."
        >
          <BackupRow />
          <RestoreRow />
          <ImportGpxRow />
          <AppLockRow />
        </RowGroup>
        <RowGroup title="Ambleline">
          <UpgradeRow />
          <ListRow
            icon="shield-checkmark-outline"
            title="About and privacy"
            onPress={() => router.navigate('/about')}
          />
        </RowGroup>
        <RowGroup>
          <DeleteAllRow />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
