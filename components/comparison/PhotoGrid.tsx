import clamp from 'lodash/clamp';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { GridRow } from '@/components/ui/GridRow';
import { List } from '@/components/ui/List';
import { Column, Row, Spacer } from '@/components/ui/Stack';
import { Caption, Text } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import { buildPhotoColumns, listVisitsInRange, type DayRange } from '@/domain/comparison/photoGrid';
import type { GrowthSeries } from '@/domain/comparison/types';
import { useContentPadding, useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { createPhotoPane, PhotoCell } from './PhotoCell';
import { SeriesMarker } from './SeriesMarker';
import { useOpenSeriesRecords, type ComparisonModel } from './useComparisonModel';
import { usePhotoPairing } from './usePhotoPairing';

const NAME_WIDTH = 150;

function RowName({ model, series }: { model: ComparisonModel; series: GrowthSeries }) {
  const { isCompact } = useLayout();
  const showsMarker = model.comparison.series === model.comparison.fieldSeries;
  return (
    <Column gap="xs" style={isCompact ? styles.nameAbove : styles.nameBeside}>
      {showsMarker && <SeriesMarker styleIndex={model.styleIndexes.get(series.key)} />}
      <Text variant="strong" numberOfLines={isCompact ? 1 : 3}>
        {model.text.getName(series)}
      </Text>
      <Caption numberOfLines={isCompact ? 1 : 2} style={isCompact && styles.folderAfterName}>
        {series.folderName}
      </Caption>
    </Column>
  );
}

/** Fields as rows, and as many ranges of days as fit as columns. Buttons move through the rest. */
export function PhotoGrid({ model }: { model: ComparisonModel }) {
  const { isNarrow, isCompact, isWide } = useLayout();
  const openSeriesRecords = useOpenSeriesRecords(model);
  const pairing = usePhotoPairing();
  const { fieldSeries } = model.comparison;
  const allColumns = useMemo(() => buildPhotoColumns(fieldSeries), [fieldSeries]);
  const columnCount = isWide ? 6 : isNarrow ? 2 : isCompact ? 3 : 4;
  const maxStartIndex = Math.max(allColumns.length - columnCount, 0);
  const [requestedStartIndex, setStartIndex] = useState(0);
  const startIndex = clamp(requestedStartIndex, 0, maxStartIndex);
  const gridProps = {
    gap: 'sm',
    items: allColumns.slice(startIndex, startIndex + columnCount),
    columnCount,
  } as const;

  const renderCell = (series: GrowthSeries, range: DayRange) => {
    const visits = listVisitsInRange(series.visits, range);
    const cellKey = `${series.key} ${range.firstDay}`;
    return (
      <PhotoCell
        model={model}
        series={series}
        visits={visits}
        isSelected={cellKey === pairing.chosenCellKey}
        onPress={() => {
          if (pairing.isPairing)
            pairing.chooseCell(cellKey, createPhotoPane(model, series, visits));
          else openSeriesRecords(series, range);
        }}
      />
    );
  };

  return (
    <Column fills style={useContentPadding()}>
      <Card fills gap="sm" style={[styles.card, isCompact && styles.compactCard]}>
        <Row gap="sm">
          <Chip
            icon="compare"
            label={pairing.label}
            isSelected={pairing.isPairing}
            onPress={pairing.togglePairing}
          />
          <Spacer />
          {!isCompact && <Caption>{model.text.axisTitle}</Caption>}
          {maxStartIndex > 0 && (
            <>
              <IconButton
                icon="chevron-left"
                label={t('comparison.earlier')}
                isDisabled={startIndex === 0}
                onPress={() => setStartIndex(startIndex - columnCount)}
              />
              <IconButton
                icon="chevron-right"
                label={t('comparison.later')}
                isDisabled={startIndex === maxStartIndex}
                onPress={() => setStartIndex(startIndex + columnCount)}
              />
            </>
          )}
        </Row>
        <GridRow
          {...gridProps}
          style={!isCompact && styles.headings}
          renderItem={({ firstDay, lastDay }) => (
            <Caption variant="label" role="heading">
              {model.text.formatDayRange(firstDay, lastDay)}
            </Caption>
          )}
        />
        <List
          data={fieldSeries}
          keyExtractor={({ key }) => key}
          renderItem={({ item: series }) => (
            <Column style={[styles.row, !isCompact && styles.rowBeside]}>
              <RowName model={model} series={series} />
              <GridRow
                {...gridProps}
                style={!isCompact && styles.cells}
                renderItem={(range) => renderCell(series, range)}
              />
            </Column>
          )}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: 0, overflow: 'hidden' },
  compactCard: { paddingHorizontal: spacing.md },
  headings: { marginLeft: NAME_WIDTH },
  row: { paddingBottom: spacing.sm },
  rowBeside: { flexDirection: 'row', alignItems: 'center' },
  nameBeside: { width: NAME_WIDTH, paddingRight: spacing.md },
  nameAbove: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  folderAfterName: { flex: 1 },
  cells: { flex: 1 },
});
