import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Stack';
import { spacing } from '@/constants/tokens';
import type { Measurement } from '@/domain/comparison/choices';
import { findShownVisit } from '@/domain/comparison/ranking';
import { useRanking } from '@/hooks/useComparison';
import { useContentPadding, useMeasuredSize } from '@/hooks/useLayout';

import { ChartCard } from './ChartCard';
import { CursorControls } from './CursorControls';
import { NearestPhoto } from './NearestPhoto';
import { RankingRow } from './RankingRow';
import type { ComparisonModel } from './useComparisonModel';

const PHOTO_STRIP_HEIGHT = 184;

function RankingList({ model }: { model: ComparisonModel }) {
  const { ranking } = useRanking(model.comparison, model.metric, model.referenceKey);
  return (
    <List
      data={ranking}
      ItemSeparatorComponent={Divider}
      renderItem={({ item, index }) => <RankingRow model={model} entry={item} rank={index + 1} />}
    />
  );
}

function PhotoStrip({ model }: { model: ComparisonModel }) {
  const { size, onLayout } = useMeasuredSize();
  const { ranking, cursorDay } = useRanking(model.comparison, model.metric, model.referenceKey);
  // Half a card at the edge shows that the strip scrolls.
  const visibleCount = clamp(ranking.length, 4, 4.5);
  const slotWidth = ((size?.width ?? 0) + spacing.lg) / visibleCount;

  return (
    <View onLayout={onLayout} style={styles.strip}>
      {size && (
        <List
          horizontal
          data={ranking}
          extraData={slotWidth}
          renderItem={({ item: { series }, index }) => {
            const visit = findShownVisit(series, cursorDay);
            return (
              <View style={index < ranking.length - 1 && styles.stripSlot}>
                {visit && (
                  <NearestPhoto
                    model={model}
                    series={series}
                    visit={visit}
                    cardWidth={slotWidth - spacing.lg}
                  />
                )}
              </View>
            );
          }}
        />
      )}
    </View>
  );
}

/** The chart, the ranking and the photos all in view, for a tablet in landscape. */
export function ChartDashboard({
  model,
  measurement,
}: {
  model: ComparisonModel;
  measurement: Measurement;
}) {
  return (
    <Column fills gap="lg" style={useContentPadding()}>
      <Row fills gap="lg" style={styles.panels}>
        <Column style={styles.chart}>
          <ChartCard model={model} measurement={measurement} />
        </Column>
        <Card fills gap="sm" style={styles.ranking}>
          <CursorControls model={model} />
          <Divider />
          <RankingList model={model} />
        </Card>
      </Row>
      <PhotoStrip model={model} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panels: { alignItems: 'stretch' },
  chart: { flex: 1.9 },
  ranking: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  strip: { height: PHOTO_STRIP_HEIGHT },
  stripSlot: { paddingRight: spacing.lg },
});
