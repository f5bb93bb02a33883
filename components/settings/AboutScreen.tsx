import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenContent, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

const SECTIONS = [
  {
    title: 'We collect nothing',
    text: 'Ambleline has no account, no server, no analytics and no crash reporting. Your routes, moods, notes and media stay on this phone, and are left out of its cloud backup. They leave only when you share them or make a backup.',
  },
  {
    title: 'What uses the internet',
    text: 'The app store, to check or make your purchase. And, where street maps are offered, the map provider, which can see your internet address and which areas of the map you look at. Neither receives your walks.',
  },
  {
    title: 'What your watch sees',
    text: 'The time and distance of the current walk, and whether it is paused. Never where you are or how you feel.',
  },
  {
    title: 'A journal, not a diagnosis',
    text: 'Ambleline describes what you noted. It does not score or treat anything. If you are struggling, please talk to someone you trust or a health professional.',
  },
];

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScreenHeader title="About and privacy" />
      <ScreenContent>
        <View style={styles.identity}>
          <Logo size={56} />
          <View>
            <Text variant="cardTitle">Ambleline</Text>
            <Text variant="supporting" color="onSurfaceVariant">
              Version {appVersion}
            </Text>
          </View>
        </View>
        <Card style={styles.sections}>
          {SECTIONS.map(({ title, text }) => (
            <View key={title} style={styles.section}>
              <Text role="heading" variant="section">
                {title}
              </Text>
              <Text color="onSurfaceVariant">{text}</Text>
            </View>
          ))}
        </Card>
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title="Licences"
            subtitle="Maps, fonts and open-source software"
            onPress={() => router.navigate('/licences')}
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sections: { gap: SPACING.xl },
  section: { gap: SPACING.xs },
});
