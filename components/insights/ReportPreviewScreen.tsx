import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScreenFooter, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { yieldToEventLoop } from '@/lib/device/eventLoop';
import { writeReportFile, type ReportFormat } from '@/lib/insights/reportFile';
import { loadTherapistReport, type TherapistReport } from '@/lib/insights/therapistReport';
import { shareWhenUnlocked } from '@/lib/sharing/shareDialog';
import { PAGE_GUTTER, SPACING } from '@/lib/theme/metrics';

import { CsvReportPreview } from './CsvReportPreview';
import { useReportParams } from './insightsLinks';
import { PdfReportPreview } from './PdfReportPreview';

interface ReportPreviewProps {
  report: TherapistReport;
  format: ReportFormat;
}

function ReportPreview({ report, format }: ReportPreviewProps): ReactElement {
  const services = useServices();
  const formatter = useFormatter();
  const share = useAsyncAction(async () => {
    // Lets the spinner draw before a long report is built.
    await yieldToEventLoop();
    await shareWhenUnlocked(services, await writeReportFile(services, report, format, formatter));
  }, 'shareFailed');
  return (
    <>
      <Card style={styles.page}>
        {format === 'pdf' ? (
          <PdfReportPreview report={report} />
        ) : (
          <CsvReportPreview report={report} />
        )}
      </Card>
      <ScreenFooter hasSurface={false}>
        {share.errorMessage ? (
          <Banner tone="error" message={share.errorMessage} />
        ) : (
          <Text variant="supporting" color="onSurfaceVariant" align="center">
            {report.includesNotes ? 'Your notes are included' : 'Your notes are left out'}
          </Text>
        )}
        <Button
          label={`Share ${format.toUpperCase()}`}
          icon="share-outline"
          isBusy={share.isRunning}
          onPress={share.run}
        />
      </ScreenFooter>
    </>
  );
}

export function ReportPreviewScreen(): ReactElement {
  const { database } = useServices().journal;
  const { range, includesNotes, format } = useReportParams();
  const query = useJournalQuery(
    useCallback(
      () => loadTherapistReport(database, { range, includesNotes }),
      [database, range, includesNotes],
    ),
  );
  return (
    <Screen>
      <ScreenHeader title="Preview" />
      {query.status === 'ready' ? (
        <ReportPreview report={query.data} format={format} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginHorizontal: PAGE_GUTTER, marginTop: SPACING.sm, padding: 0 },
});
