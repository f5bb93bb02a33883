import { useState, type ReactElement } from 'react';

import licences from '@/assets/licences.json';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenContent, ScreenHeader } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

type Licence = (typeof licences)[number];

export function LicencesScreen(): ReactElement {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <ScreenContent>
        <RowGroup title="Maps and design">
          <ListRow icon="earth-outline" title="World map" subtitle="Natural Earth, public domain" />
          <ListRow
            icon="map-outline"
            title="Street maps, where offered"
            subtitle="© OpenMapTiles © OpenStreetMap contributors, ODbL"
          />
          <ListRow
            icon="text-outline"
            title="Barlow Condensed"
            subtitle="The Barlow Project Authors, SIL Open Font License 1.1"
          />
          <ListRow icon="shapes-outline" title="Ionicons" subtitle="Ionic, MIT" />
        </RowGroup>
        <RowGroup title="Open-source software">
          {licences.map((licence) => (
            <ListRow
              key={licence.name}
              icon="code-slash-outline"
              title={licence.name}
              subtitle={licence.identifier}
              onPress={() => setOpenLicence(licence)}
            />
          ))}
        </RowGroup>
      </ScreenContent>
      <Sheet
        isOpen={openLicence !== null}
        onClose={() => setOpenLicence(null)}
        title={openLicence?.name ?? ''}
      >
        <Text variant="supporting" color="onSurfaceVariant">
          {openLicence?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
