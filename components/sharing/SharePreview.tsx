import type { ReactElement, ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { describeContents } from '@/lib/sharing/draftText';
import type { RouteSummary } from '@/lib/sharing/routeSummary';
import { PICTURE_MAP_SIZE } from '@/lib/sharing/summaryMap';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { FilePreview } from './FilePreview';
import { PDF_PREVIEW_WIDTH, PdfPreview } from './PdfPreview';
import { PictureCard } from './PictureCard';
import { ScaledView } from './ScaledView';

/** Of the window's height. It keeps the privacy switches from lying unseen below the preview. */
const MAX_SHEET_WIDTH_FRACTION = 0.31;

interface PreviewFrameProps {
  label: string;
  contentWidth: number;
  children: ReactNode;
}

function PreviewFrame({ label, contentWidth, children }: PreviewFrameProps): ReactElement {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().height * MAX_SHEET_WIDTH_FRACTION;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <ScaledView contentWidth={contentWidth} style={[styles.sheet, { maxWidth }]}>
        {children}
      </ScaledView>
    </View>
  );
}

interface SharePreviewProps {
  summary: RouteSummary;
  pictureRef: Ref<View>;
}

/** Shows what an export holds and says so in words. */
export function SharePreview({ summary, pictureRef }: SharePreviewProps): ReactElement {
  const styles = useStyles();
  const { draft, formatter } = summary;
  return (
    <View style={styles.preview}>
      {draft.format === 'png' && (
        <PreviewFrame label="Preview of the picture" contentWidth={PICTURE_MAP_SIZE.width}>
          <PictureCard summary={summary} ref={pictureRef} />
        </PreviewFrame>
      )}
      {draft.format === 'pdf' && (
        <PreviewFrame label="Preview of the PDF" contentWidth={PDF_PREVIEW_WIDTH}>
          <PdfPreview summary={summary} />
        </PreviewFrame>
      )}
      {(draft.format === 'gpx' || draft.format === 'package') && <FilePreview summary={summary} />}
      <Text variant="supporting" color="onSurfaceVariant">
        {describeContents(draft, formatter)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { gap: SPACING.sm },
  frame: {
    alignItems: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceActive,
  },
  sheet: { borderRadius: RADIUS.xs, boxShadow: `0 0 0 1px ${colors.outline}` },
}));
