import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { countMoods } from '@/lib/attachments/moods';
import { resolveMediaUri } from '@/lib/journal/journal';
import { PAPER_COLORS } from '@/lib/sharing/pdfDocument';
import { NO_PATH_TEXT, ROUTE_PDF_LABEL } from '@/lib/sharing/routePdfDocument';
import type { RouteSummary } from '@/lib/sharing/routeSummary';
import {
  formatStartTime,
  listMoods,
  listNoteExcerpts,
  listPdfStatistics,
  selectPdfPhotos,
} from '@/lib/sharing/summaryContent';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { FixedText } from './FixedText';
import { MapFigure } from './MapFigure';
import { ScaledView } from './ScaledView';

export const PDF_PREVIEW_WIDTH = 520;
/** More photos than fit in one row are shown smaller. */
const PHOTOS_PER_ROW = 4;

/** The PDF's content on one sheet. The app has no web view in which to show its real pages. */
export function PdfPreview({ summary }: { summary: RouteSummary }): ReactElement {
  const { journal } = useServices();
  const { draft, map, snapshot, formatter } = summary;
  const { route } = draft.content;
  const moodCounts = countMoods(listMoods(draft).map(({ emoji }) => emoji));
  const photos = selectPdfPhotos(draft);
  return (
    <View style={styles.page}>
      <View style={styles.masthead}>
        <FixedText variant="cardTitle" color="onPrimaryContainer">
          Ambleline
        </FixedText>
        <FixedText variant="supporting" color="onSurfaceVariant">
          {ROUTE_PDF_LABEL}
        </FixedText>
      </View>
      <View>
        <FixedText variant="pageTitle">{route.title}</FixedText>
        <FixedText color="onSurfaceVariant">{formatStartTime(route, formatter)}</FixedText>
      </View>
      {route.description && <FixedText numberOfLines={2}>{route.description}</FixedText>}
      {map ? (
        <ScaledView contentWidth={map.size.width} style={styles.map}>
          <MapFigure map={map} snapshot={snapshot} />
        </ScaledView>
      ) : (
        <FixedText color="onSurfaceVariant">{NO_PATH_TEXT}</FixedText>
      )}
      <View style={styles.statistics}>
        {listPdfStatistics(summary).map(({ label, value, unit }) => (
          <View key={label} style={styles.statistic}>
            <FixedText variant="cardTitle">
              {value}
              {unit && <FixedText variant="label"> {unit}</FixedText>}
            </FixedText>
            <FixedText variant="label" color="onSurfaceVariant">
              {label}
            </FixedText>
          </View>
        ))}
      </View>
      {moodCounts.length > 0 && (
        <View style={styles.wrappingRow}>
          {moodCounts.map(({ mood, count }) => (
            <View key={mood.name} style={styles.chip}>
              <FixedText variant="supporting">{`${mood.emoji} ${mood.name} ${count}`}</FixedText>
            </View>
          ))}
        </View>
      )}
      {listNoteExcerpts(draft).map(({ id, excerpt }) => (
        <FixedText key={id}>{excerpt}</FixedText>
      ))}
      {photos.length > 0 && (
        <View style={styles.wrappingRow}>
          {photos.map(({ attachment }) => (
            <Image
              key={attachment.id}
              source={{
                uri: resolveMediaUri(journal, attachment.thumbnailUri ?? attachment.fileUri),
              }}
              accessibilityLabel="Photo"
              style={photos.length > PHOTOS_PER_ROW ? styles.smallPhoto : styles.photo}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: SPACING.md,
    minHeight: 640,
    padding: SPACING.xxl,
    backgroundColor: PAPER_COLORS.surface,
  },
  masthead: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    paddingBottom: SPACING.xs,
    borderBottomWidth: 2,
    borderColor: PAPER_COLORS.primary,
  },
  map: { borderRadius: RADIUS.md },
  statistics: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: PAPER_COLORS.outlineVariant,
  },
  statistic: { flex: 1, alignItems: 'center' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: PAPER_COLORS.surfaceVariant,
  },
  photo: { width: 107, height: 84, borderRadius: RADIUS.sm },
  smallPhoto: { width: 69, height: 54, borderRadius: RADIUS.xs },
});
