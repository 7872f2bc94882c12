import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/tokens';
import type { Measurement } from '@/domain/comparison/choices';
import {
  buildTableRows,
  TABLE_VALUE_COLUMNS,
  type TableOrder,
  type TableValueColumn,
} from '@/domain/comparison/seriesTable';
import { useContentPadding, useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { MeasurementHeading } from './ChartCard';
import { CursorControls } from './CursorControls';
import { useRanking } from './RankedDay';
import { getColumnFlex, SeriesTableRow, TABLE_COLUMN_FLEX } from './SeriesTableRow';
import type { ComparisonModel } from './useComparisonModel';

const MIN_WIDTH_FOR_COLUMNS = 1000;
const ONE_TIME_COLUMNS: TableValueColumn[] = ['latest', 'difference', 'visitCount'];

interface SortControlsProps {
  columns: TableValueColumn[];
  order: TableOrder;
  isStacked: boolean;
  onChange: (order: TableOrder) => void;
}

function SortControls({ columns, order, isStacked, onChange }: SortControlsProps) {
  const controls = (['name', ...columns] as const).map((column) => {
    const isSelected = column === order.column;
    const label = t(`comparison.table.${column}`);
    const direction = t(
      order.isDescending ? 'comparison.table.descending' : 'comparison.table.ascending',
    );
    return {
      column,
      label,
      isSelected,
      accessibilityLabel: `${t('comparison.table.sortBy', { column: label })}${isSelected ? `, ${direction}` : ''}`,
      trailingIcon: isSelected ? (order.isDescending ? 'arrow-down' : 'arrow-up') : undefined,
      onPress: () =>
        onChange({ column, isDescending: isSelected ? !order.isDescending : column !== 'name' }),
    } as const;
  });

  if (isStacked) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {controls.map(({ column, ...chip }) => (
          <Chip key={column} {...chip} />
        ))}
      </ScrollView>
    );
  }
  return (
    <Row gap="sm">
      {controls.map(({ column, label, isSelected, accessibilityLabel, trailingIcon, onPress }) => (
        <Touchable
          key={column}
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={[
            styles.heading,
            column === 'name' ? styles.nameHeading : { flex: getColumnFlex(column) },
          ]}
        >
          {trailingIcon && <Icon name={trailingIcon} size={16} color="primaryText" />}
          <Text variant="label" align="right" color={isSelected ? 'primaryText' : 'textSecondary'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function SeriesTable({
  model,
  measurement,
}: {
  model: ComparisonModel;
  measurement: Measurement;
}) {
  const { width, isCompact } = useLayout();
  const isStacked = width < MIN_WIDTH_FOR_COLUMNS;
  const columns = model.comparison.isOneTime ? ONE_TIME_COLUMNS : [...TABLE_VALUE_COLUMNS];
  const [order, setOrder] = useState<TableOrder>({ column: 'latest', isDescending: true });
  const { ranking } = useRanking(model, 'value');
  const rows = useMemo(() => buildTableRows(ranking, order), [ranking, order]);

  return (
    <Column fills style={useContentPadding()}>
      <Card fills style={styles.card}>
        <List
          data={rows}
          extraData={isStacked}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <Column gap="sm" style={styles.header}>
              <Row wraps>
                <MeasurementHeading model={model} measurement={measurement} metric="value" />
                <Column style={isCompact ? styles.fullWidth : styles.cursor}>
                  <CursorControls model={model} />
                </Column>
              </Row>
              <SortControls
                columns={columns}
                order={order}
                isStacked={isStacked}
                onChange={setOrder}
              />
              <Divider />
            </Column>
          }
          renderItem={({ item }) => (
            <SeriesTableRow model={model} row={item} columns={columns} isStacked={isStacked} />
          )}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  header: { paddingTop: spacing.lg },
  cursor: { width: 320 },
  fullWidth: { width: '100%' },
  chips: { gap: spacing.sm, paddingVertical: 2 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
  },
  nameHeading: { flex: TABLE_COLUMN_FLEX.name, justifyContent: 'flex-start' },
});
