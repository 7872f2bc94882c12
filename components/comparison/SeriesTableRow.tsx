import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import type { GrowthRate } from '@/domain/comparison/growthRates';
import type { TableRow, TableValueColumn } from '@/domain/comparison/seriesTable';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { getDifferenceColor } from './RankingRow';
import { SeriesMarker } from './SeriesMarker';
import type { ComparisonModel } from './useComparisonModel';

const EMPTY_CELL = { value: '–' };

export const TABLE_COLUMN_FLEX = { name: 1.9, value: 1, visitCount: 0.6 };

export function getColumnFlex(column: TableValueColumn): number {
  return column === 'visitCount' ? TABLE_COLUMN_FLEX.visitCount : TABLE_COLUMN_FLEX.value;
}

function describeCells(
  row: TableRow,
  { text }: ComparisonModel,
): Record<TableValueColumn, { value: string; detail?: string }> {
  const describeRate = (rate: GrowthRate | null) =>
    rate
      ? {
          value: text.formatValue(rate.ratePerDay, 'rate'),
          detail: text.formatDayRange(rate.from.dayOffset, rate.to.dayOffset),
        }
      : EMPTY_CELL;
  const { latest, reading, difference } = row;
  const noDifference = row.isReference ? { value: t('comparison.reference') } : EMPTY_CELL;

  return {
    latest: latest
      ? { value: text.formatValue(latest.mean), detail: text.formatShortDay(latest.dayOffset) }
      : EMPTY_CELL,
    cursor: reading
      ? { value: `${reading.isInterpolated ? '≈ ' : ''}${text.formatValue(reading.value)}` }
      : EMPTY_CELL,
    difference: difference ? { value: text.formatDifference(difference, 'value') } : noDifference,
    averageRate: describeRate(row.averageRate),
    peakRate: describeRate(row.peakRate),
    visitCount: { value: String(row.visitCount) },
  };
}

interface SeriesTableRowProps {
  model: ComparisonModel;
  row: TableRow;
  columns: TableValueColumn[];
  /** Puts labeled cells under the name, where the columns do not fit side by side. */
  isStacked: boolean;
}

export function SeriesTableRow({ model, row, columns, isStacked }: SeriesTableRowProps) {
  const { isNarrow } = useLayout();
  const cells = describeCells(row, model);
  return (
    <Row wraps={isStacked} gap="sm" style={[styles.row, isStacked && styles.stackedRow]}>
      <Row gap="sm" style={isStacked ? styles.stackedName : { flex: TABLE_COLUMN_FLEX.name }}>
        <SeriesMarker styleIndex={model.styleIndexes.get(row.series.key)} />
        <Column fills>
          <Text variant="strong" numberOfLines={2}>
            {model.text.getName(row.series)}
          </Text>
          <Caption numberOfLines={1}>{model.text.getOrigin(row.series)}</Caption>
        </Column>
      </Row>
      {columns.map((column) => {
        const { value, detail } = cells[column];
        const title = t(`comparison.table.${column}`);
        const align = isStacked ? undefined : 'right';
        return (
          <Column
            key={column}
            accessible
            aria-label={[title, value, detail].filter(Boolean).join(', ')}
            style={
              isStacked ? { width: isNarrow ? '47%' : '31%' } : { flex: getColumnFlex(column) }
            }
          >
            {isStacked && <Caption>{title}</Caption>}
            <Text
              variant="strong"
              align={align}
              color={column === 'difference' ? getDifferenceColor(row) : 'text'}
            >
              {value}
            </Text>
            {detail !== undefined && <Caption align={align}>{detail}</Caption>}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  stackedRow: { alignItems: 'flex-start' },
  stackedName: { width: '100%' },
});
