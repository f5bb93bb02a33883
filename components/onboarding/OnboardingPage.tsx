import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACING } from '@/lib/theme/metrics';

import { StepIndicator } from './StepIndicator';

interface OnboardingPageProps {
  artwork: ReactNode;
  overline: string;
  title: string;
  message: string;
  stepIndex: number;
  stepCount: number;
  /** The buttons. */
  children: ReactNode;
}

export function OnboardingPage(props: OnboardingPageProps): ReactElement {
  const { artwork, overline, title, message, stepIndex, stepCount, children } = props;
  const styles = useStyles();
  useAnnouncement(`${overline}. ${title}`);
  return (
    <View style={styles.page}>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        {artwork}
        <View style={styles.text}>
          <Text variant="supportingStrong" color="onPrimaryContainer">
            {overline}
          </Text>
          <Text role="heading" variant="pageTitle">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          <StepIndicator stepIndex={stepIndex} stepCount={stepCount} />
        </View>
      </ScrollView>
      <ScreenFooter hasSurface={false}>{children}</ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
}));
