import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/components/ui/theme';
import { formatFileSize } from '@/lib/format/fileSizes';
import { createSafeFileName } from '@/lib/sharing/exportFile';
import { estimatePackageSizeBytes } from '@/lib/sharing/routePackage';
import type { RouteSummary } from '@/lib/sharing/routeSummary';
import { SPACING } from '@/lib/theme/metrics';

import { MapFigure } from './MapFigure';
import { ScaledView } from './ScaledView';
import { SHARE_FORMAT_TEXT } from './shareFormats';

function describeSize({ draft, formatter }: RouteSummary): string {
  if (draft.format === 'gpx') return formatter.formatCount(draft.content.points.length, 'location');
  return `About ${formatFileSize(formatter, estimatePackageSizeBytes(draft))}`;
}

/** The preview of a GPX file or a package: the path that it holds, its name and its size. */
export function FilePreview({ summary }: { summary: RouteSummary }): ReactElement {
  const { scheme } = useTheme();
  const { draft, map, snapshot } = summary;
  const extension = draft.format === 'gpx' ? 'gpx' : 'zip';
  return (
    <Card style={styles.card}>
      {map && (
        <View accessible role="img" aria-label="Map of the path in the file">
          <ScaledView contentWidth={map.size.width}>
            <MapFigure map={map} snapshot={snapshot} scheme={scheme} />
          </ScaledView>
        </View>
      )}
      <View style={styles.file}>
        <ListRow
          icon={SHARE_FORMAT_TEXT[draft.format].icon}
          title={createSafeFileName(draft.content.route.title, extension)}
          subtitle={describeSize(summary)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  file: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
