import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddAttachmentSheets } from '@/components/attachments/AddAttachmentSheets';
import { AutoAddedPhotosReview } from '@/components/attachments/AutoAddedPhotosReview';
import { usePaywall } from '@/components/billing/PaywallProvider';
import { RouteStatistics } from '@/components/report/RouteStatistics';
import type { RouteDetails } from '@/components/routeDetails/RouteLoader';
import { RouteTextFields, useRouteTextForm } from '@/components/routes/RouteTextFields';
import { useServices } from '@/components/services/servicesContext';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen, ScreenContent, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAndroidBackButton } from '@/components/ui/useAndroidBackButton';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { AppError } from '@/lib/errors/appError';
import type { RouteText } from '@/lib/routes/routeText';
import { SPACING } from '@/lib/theme/metrics';

import { RoutePreview } from './RoutePreview';
import { TimeLimitBanner } from './TimeLimitBanner';

interface SaveRouteFormProps {
  details: RouteDetails;
  hasReachedTimeLimit: boolean;
}

export function SaveRouteForm({ details, hasReachedTimeLimit }: SaveRouteFormProps): ReactElement {
  const { route } = details;
  const { recorder } = useServices();
  const { requestUnlock } = usePaywall();
  const form = useRouteTextForm(route);
  const { validText } = form;
  const [openSheet, setOpenSheet] = useState<'add' | 'discard' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useAndroidBackButton(openSheet === null, () => setOpenSheet('discard'));

  const saving = useAsyncAction(async (text: RouteText) => {
    try {
      await recorder.save(text);
    } catch (error) {
      const isOverLimit = error instanceof AppError && error.code === 'routeLimitReached';
      if (!isOverLimit || !(await requestUnlock('routes'))) throw error;
      await recorder.save(text);
    }
  }, 'writeFailed');

  return (
    <Screen>
      <ScreenContent contentContainerStyle={styles.content}>
        <Text role="heading" variant="pageTitle">
          Save route
        </Text>
        {hasReachedTimeLimit && <TimeLimitBanner />}
        <RoutePreview {...details} />
        <RouteStatistics route={route} />
        <AutoAddedPhotosReview routeId={route.id} />
        <RouteTextFields form={form} />
        <Button
          label="Add a closing mood or note"
          icon="happy-outline"
          variant="secondary"
          onPress={() => setOpenSheet('add')}
        />
      </ScreenContent>
      <ScreenFooter>
        {saving.errorMessage && <Banner tone="error" message={saving.errorMessage} />}
        <View style={styles.buttons}>
          <Button
            label="Discard"
            variant="secondary"
            size="large"
            isDisabled={saving.isRunning}
            onPress={() => setOpenSheet('discard')}
          />
          <Button
            label="Save"
            isBusy={saving.isRunning}
            isDisabled={!validText}
            onPress={() => validText && saving.run(validText)}
            style={styles.saveButton}
          />
        </View>
      </ScreenFooter>
      <AddAttachmentSheets routeId={route.id} isOpen={openSheet === 'add'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        title="Discard this walk?"
        message="Its path, moods and notes will be deleted. Photos, video and audio captured in Ambleline have no other copy."
        confirmLabel="Discard walk"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={recorder.discard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl, paddingBottom: SPACING.lg },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  saveButton: { flex: 1 },
});
