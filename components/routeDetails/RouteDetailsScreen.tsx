import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddAttachmentSheets } from '@/components/attachments/AddAttachmentSheets';
import { ReportTab } from '@/components/report/ReportTab';
import { DeleteRouteSheet } from '@/components/routes/DeleteRouteSheet';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { TimelineTab } from '@/components/timeline/TimelineTab';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { Tabs } from '@/components/ui/Tabs';
import { createThemedStyles } from '@/components/ui/theme';

import { EditRouteSheet } from './EditRouteSheet';
import { MapTab } from './MapTab';
import { RouteActionsSheet } from './RouteActionsSheet';
import { RouteHeading } from './RouteHeading';
import { RouteLoader, type RouteDetails } from './RouteLoader';

const TAB_LABELS = ['Map', 'Timeline', 'Report'] as const;

type SheetName = 'actions' | 'edit' | 'add' | 'addMood' | 'share' | 'delete';

function RouteDetailsPage(details: RouteDetails): ReactElement {
  const styles = useStyles();
  const [tab, setTab] = useState<(typeof TAB_LABELS)[number]>('Map');
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const { route } = details;
  const closeSheet = (): void => setSheet(null);

  function openReplay(): void {
    closeSheet();
    router.push({ pathname: '/route/[routeId]/replay', params: { routeId: route.id } });
  }

  return (
    <Screen>
      <ScreenHeader
        actions={
          <>
            <IconButton icon="share-outline" label="Share" onPress={() => setSheet('share')} />
            <IconButton
              icon="ellipsis-horizontal"
              label="More actions"
              onPress={() => setSheet('actions')}
            />
          </>
        }
      />
      <RouteHeading route={route} />
      <Tabs labels={TAB_LABELS} selectedLabel={tab} onSelect={(label) => setTab(label)} />
      <View style={styles.fill}>
        {/* The map stays mounted under the other tabs, so it keeps its line and its camera. */}
        <View aria-hidden={tab !== 'Map'} collapsable={false} style={styles.fill}>
          <MapTab {...details} onShowTimeline={() => setTab('Timeline')} />
        </View>
        {tab !== 'Map' && (
          <View style={[StyleSheet.absoluteFill, styles.cover]}>
            {tab === 'Timeline' ? (
              <TimelineTab {...details} onAdd={() => setSheet('add')} />
            ) : (
              <ReportTab {...details} onAddMood={() => setSheet('addMood')} onReplay={openReplay} />
            )}
          </View>
        )}
      </View>

      <RouteActionsSheet
        isOpen={sheet === 'actions'}
        onClose={closeSheet}
        onEdit={() => setSheet('edit')}
        onAdd={() => setSheet('add')}
        onReplay={openReplay}
        onDelete={() => setSheet('delete')}
      />
      <EditRouteSheet route={route} isOpen={sheet === 'edit'} onClose={closeSheet} />
      <AddAttachmentSheets
        routeId={route.id}
        kind={sheet === 'addMood' ? 'mood' : undefined}
        isOpen={sheet === 'add' || sheet === 'addMood'}
        onClose={closeSheet}
      />
      <ShareSheet routeId={route.id} isOpen={sheet === 'share'} onClose={closeSheet} />
      <DeleteRouteSheet
        route={sheet === 'delete' ? route : null}
        onClose={closeSheet}
        onDeleted={navigateBack}
      />
    </Screen>
  );
}

export function RouteDetailsScreen(): ReactElement {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  return (
    <RouteLoader key={routeId} routeId={routeId}>
      {(details) => <RouteDetailsPage {...details} />}
    </RouteLoader>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  cover: { backgroundColor: colors.background },
}));
