import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

const BENEFITS = [
  { icon: 'mic-outline', title: 'Audio and video', subtitle: 'Birdsong, a thought, the view' },
  { icon: 'infinite-outline', title: 'Every route', subtitle: 'Save as many walks as you like' },
  { icon: 'time-outline', title: 'No time limit', subtitle: 'Ten minutes or ten hours' },
] as const;

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }): ReactElement {
  const checkmark = isUnlocked ? <Icon name="checkmark-circle" color="onPrimaryContainer" /> : null;
  return (
    <View>
      {BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} trailing={checkmark} />
      ))}
    </View>
  );
}
