import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { useServices } from '@/components/services/servicesContext';
import { useFormatter } from '@/components/services/useFormatter';
import { useJournalQuery } from '@/components/services/useJournalQuery';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenContent, ScreenFooter, ScreenHeader } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getCurrentLocalTimeMs } from '@/lib/format/localTime';
import { getUnitRange, isInRange } from '@/lib/insights/periods';
import type { ReportFormat } from '@/lib/insights/reportFile';
import { countWalks } from '@/lib/insights/walkQueries';

import { openReportPreview, useRangeParams } from './insightsLinks';
import { ReportRangeFields } from './ReportRangeFields';

const FORMAT_OPTIONS = [
  { value: 'pdf', icon: 'document-text-outline', title: 'PDF', subtitle: 'To read or print' },
  { value: 'csv', icon: 'grid-outline', title: 'CSV', subtitle: 'For a spreadsheet' },
] as const;

export function ReportOptionsScreen(): ReactElement {
  const { journal, clock } = useServices();
  const formatter = useFormatter();
  const today = getUnitRange('day', getCurrentLocalTimeMs(clock));
  const linkedRange = useRangeParams();
  const [range, setRange] = useState(
    isInRange(linkedRange, today.startMs) ? { ...linkedRange, endMs: today.endMs } : linkedRange,
  );
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [includesNotes, setIncludesNotes] = useState(false);
  // This screen stays mounted under the preview, and each report must start without notes.
  useFocusEffect(useCallback(() => setIncludesNotes(false), []));
  const query = useJournalQuery(
    useCallback(() => countWalks(journal.database, range), [journal, range]),
  );
  const walkCount = query.status === 'ready' ? query.data : null;

  return (
    <Screen>
      <ScreenHeader title="Therapist report" />
      <ScreenContent>
        <Banner
          icon="shield-checkmark-outline"
          message="It holds dates, distances and moods. It has no map, location, title or photo."
        />
        <ReportRangeFields range={range} today={today} onChange={setRange} />
        <RowGroup title="File">
          {FORMAT_OPTIONS.map(({ value, ...rowProps }) => (
            <ListRow
              key={value}
              {...rowProps}
              role="radio"
              aria-checked={value === format}
              onPress={() => setFormat(value)}
              trailing={
                <Icon
                  name={value === format ? 'radio-button-on' : 'radio-button-off'}
                  color={value === format ? 'onPrimaryContainer' : 'onSurfaceSubtle'}
                />
              }
            />
          ))}
          <SwitchRow
            icon="create-outline"
            title="Include my notes"
            subtitle="They may name people or places"
            isOn={includesNotes}
            onChange={setIncludesNotes}
          />
        </RowGroup>
      </ScreenContent>
      <ScreenFooter>
        {walkCount !== null && (
          <Text variant="supporting" color="onSurfaceVariant" align="center">
            {walkCount === 0 ? 'No walks' : formatter.formatCount(walkCount, 'walk')} in these dates
          </Text>
        )}
        <Button
          label="Preview report"
          isDisabled={walkCount === 0}
          onPress={() => openReportPreview({ range, includesNotes }, format)}
        />
      </ScreenFooter>
    </Screen>
  );
}
