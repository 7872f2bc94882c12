import type { FlashListRef } from '@shopify/flash-list';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Card, useCardSurface } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Stack';
import { radii, spacing } from '@/constants/tokens';
import type { Measurement } from '@/domain/comparison/choices';
import { findShownVisit, type RankingEntry } from '@/domain/comparison/ranking';
import { useContentPadding, useLayout } from '@/hooks/useLayout';

import { ChartCard, ChartLegend } from './ChartCard';
import { CursorControls } from './CursorControls';
import { HighlightActions } from './HighlightActions';
import { NearestPhoto } from './NearestPhoto';
import { useRanking } from './RankedDay';
import { RankingRow } from './RankingRow';
import type { ComparisonModel } from './useComparisonModel';

interface ChartPageProps {
  model: ComparisonModel;
  measurement: Measurement;
}

/** Memoized, since the list around it renders on each move of the cursor. */
const ChartHeader = memo(function ChartHeader({ model, measurement }: ChartPageProps) {
  const { isCompact, height } = useLayout();
  return (
    <Column gap="sm" style={styles.header}>
      <ChartCard
        model={model}
        measurement={measurement}
        chartHeight={isCompact ? 230 : Math.max(height * 0.31, 200)}
      >
        <HighlightActions model={model} />
      </ChartCard>
      <Card style={styles.controls}>
        <CursorControls model={model} />
      </Card>
    </Column>
  );
});

/** The chart above the ranking, each row with its photo, for a phone or an upright tablet. */
export function ChartPage({ model, measurement }: ChartPageProps) {
  const cardSurface = useCardSurface();
  const listRef = useRef<FlashListRef<RankingEntry>>(null);
  const { ranking, cursorDay } = useRanking(model, model.metric);

  return (
    <List
      ref={listRef}
      data={ranking}
      contentContainerStyle={useContentPadding()}
      ListHeaderComponent={<ChartHeader model={model} measurement={measurement} />}
      ListFooterComponent={<ChartLegend model={model} />}
      renderItem={({ item: entry, index }) => {
        const visit = findShownVisit(entry.series, cursorDay);
        return (
          <Row gap="xs" style={[cardSurface, styles.row]}>
            <RankingRow
              model={model}
              entry={entry}
              rank={index + 1}
              onHighlight={() => listRef.current?.scrollToTop({ animated: true })}
            />
            {visit && <NearestPhoto model={model} series={entry.series} visit={visit} />}
          </Row>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  controls: { padding: spacing.sm, borderRadius: radii.row },
  row: {
    marginBottom: spacing.sm,
    padding: spacing.xs + 2,
    paddingRight: spacing.sm,
    borderRadius: radii.row,
    boxShadow: [],
  },
});
