import { useCallback, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { useSettings } from '@/components/services/useSettings';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { showToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { PhotoAttachment } from '@/lib/attachments/attachment';
import { deleteAttachment } from '@/lib/attachments/attachmentWrites';
import { addPickedPhotos, listLibraryPhotos } from '@/lib/attachments/libraryPhotos';
import { getUserMessage } from '@/lib/errors/appError';
import { getRoute } from '@/lib/routes/routeQueries';
import { SPACING } from '@/lib/theme/metrics';

import { LibraryPhotoStrip } from './LibraryPhotoStrip';
import { PhotoLibraryNotice } from './PhotoLibraryNotice';
import { useLibraryScan } from './useLibraryScan';

function ScanProgress(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="supporting" color="onSurfaceVariant" style={styles.progressText}>
        Looking for photos from this walk…
      </Text>
    </View>
  );
}

/** What auto-add attached to the route, or why it could not. Empty when there is nothing to say. */
export function AutoAddedPhotosReview({ routeId }: { routeId: string }): ReactElement | null {
  const services = useServices();
  const { journal, photoLibrary, lifecycle } = services;
  const { autoAddPhotos } = useSettings();
  const { formatCount } = useFormatter();
  const scan = useLibraryScan(routeId);
  const contentQuery = useJournalQuery(
    useCallback(
      async () => ({
        route: await getRoute(journal.database, routeId),
        photos: await listLibraryPhotos(journal.database, routeId),
      }),
      [journal, routeId],
    ),
  );
  const picking = useAsyncAction(() => addPickedPhotos(services, routeId), 'attachmentWriteFailed');

  const { permission } = scan;
  if (permission === null || contentQuery.status !== 'ready') return null;
  const { route, photos } = contentQuery.data;
  const hasNotice = autoAddPhotos && permission !== 'granted';
  const hasContent =
    photos.length > 0 || hasNotice || scan.isProgressShown || scan.errorMessage !== null;
  if (!route || !hasContent) return null;

  async function allowAccess(): Promise<void> {
    if (permission !== 'undetermined') return lifecycle.openSystemSettings();
    await photoLibrary.requestPermission();
    await scan.run();
  }

  function removePhoto(photo: PhotoAttachment): void {
    deleteAttachment(journal, photo).catch((error: unknown) =>
      showToast(getUserMessage(error, 'writeFailed'), 'error'),
    );
  }

  return (
    <View style={styles.section}>
      {photos.length > 0 && (
        <>
          <View>
            <Text role="heading" variant="section">
              {`${formatCount(photos.length, 'photo')} from your library`}
            </Text>
            <Text variant="supporting" color="onSurfaceVariant">
              A photo you remove here stays in your library.
            </Text>
          </View>
          <LibraryPhotoStrip
            photos={photos}
            utcOffsetMinutes={route.utcOffsetMinutes}
            onRemove={removePhoto}
          />
        </>
      )}
      {scan.isProgressShown && <ScanProgress />}
      {scan.errorMessage && (
        <Banner
          tone="error"
          message="Some photos could not be added. They are still in your library."
          action={{ label: 'Try again', onPress: () => scan.run() }}
        />
      )}
      {picking.errorMessage && <Banner tone="error" message={picking.errorMessage} />}
      {hasNotice && (
        <PhotoLibraryNotice
          permission={permission}
          chooseAction={{ isBusy: picking.isRunning, onPress: () => picking.run() }}
          onAllowAccess={allowAccess}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progressText: { flex: 1 },
});
