import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { spacing } from '@/constants/tokens';
import type { Measurement } from '@/domain/comparison/choices';
import { findShownVisit } from '@/domain/comparison/ranking';
import { useMeasuredSize } from '@/hooks/useLayout';

import { ChartCard, ChartLegend } from './ChartCard';
import { CursorControls } from './CursorControls';
import { HighlightActions } from './HighlightActions';
import { NearestPhoto } from './NearestPhoto';
import { useRanking } from './RankedDay';
import { RankingRow } from './RankingRow';
import type { ComparisonModel } from './useComparisonModel';

const PHOTO_STRIP_HEIGHT = 164;

function RankingList({ model }: { model: ComparisonModel }) {
  const { ranking } = useRanking(model, model.metric);
  return (
    <List
      data={ranking}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={<ChartLegend model={model} />}
      renderItem={({ item, index }) => <RankingRow model={model} entry={item} rank={index + 1} />}
    />
  );
}

function PhotoStrip({ model }: { model: ComparisonModel }) {
  const { size, onLayout } = useMeasuredSize();
  const { ranking, cursorDay } = useRanking(model, model.metric);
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
    <ScrollContent>
      <Column style={styles.panelArea}>
        <Row gap="lg" style={styles.panels}>
          <Column style={styles.chart}>
            <ChartCard model={model} measurement={measurement} />
          </Column>
          <Card fills gap="sm" style={styles.ranking}>
            <CursorControls model={model} />
            <Divider />
            <RankingList model={model} />
            <HighlightActions model={model} />
          </Card>
        </Row>
      </Column>
      <PhotoStrip model={model} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // The panels are out of flow, so that a long ranking scrolls by itself and not the page.
  panelArea: { flexGrow: 1, minHeight: 380 },
  panels: { position: 'absolute', inset: 0, alignItems: 'stretch' },
  chart: { flex: 1.9 },
  ranking: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  strip: { height: PHOTO_STRIP_HEIGHT },
  stripSlot: { paddingRight: spacing.lg },
});
