import { FlashList } from '@shopify/flash-list';
import { sum } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/components/services/useFormatter';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/components/ui/theme';
import { buildReportTable, type CsvCell } from '@/lib/insights/reportCsv';
import type { TherapistReport } from '@/lib/insights/therapistReport';
import { SPACING } from '@/lib/theme/metrics';

/** In the order of the table's columns, at the default text size. */
const COLUMN_WIDTHS = [46, 88, 50, 50, 82, 72, 72, 60, 260];

interface TableRowProps {
  cells: readonly CsvCell[];
  widths: readonly number[];
  isHeader?: boolean;
}

function TableRow({ cells, widths, isHeader = false }: TableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={cells.filter((cell) => cell !== '').join(', ')}
      style={[styles.row, isHeader && styles.headerRow]}
    >
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={isHeader ? 'labelStrong' : 'label'}
          style={[styles.cell, { width: widths[index] }]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** Every row and column of the CSV file. */
export function CsvReportPreview({ report }: { report: TherapistReport }): ReactElement {
  const { units } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { columnNames, rows } = useMemo(() => buildReportTable(report, units), [report, units]);
  const widths = COLUMN_WIDTHS.slice(0, columnNames.length).map((width) => width * fontScale);
  return (
    <ScrollView horizontal tabIndex={0}>
      <View style={{ width: sum(widths) }}>
        <TableRow cells={columnNames} widths={widths} isHeader />
        <FlashList
          tabIndex={0}
          data={rows}
          renderItem={({ item }) => <TableRow cells={item} widths={widths} />}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.outlineVariant },
  headerRow: { backgroundColor: colors.surfaceVariant },
  cell: { paddingVertical: SPACING.sm, paddingLeft: SPACING.md },
}));
