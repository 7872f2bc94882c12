import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Heading, Text } from '@/components/ui/Text';
import { sizes } from '@/constants/tokens';
import type { Measurement } from '@/domain/comparison/choices';
import { findShownVisit } from '@/domain/comparison/ranking';
import type { GrowthSeries } from '@/domain/comparison/types';
import { useComparisonOptions, useCursorDay } from '@/hooks/useComparison';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';
import { highlightSeries, useCursorStore } from '@/store/cursorStore';

import { GrowthChart } from './chart/GrowthChart';
import { getMeasurementTitle } from './comparisonText';
import { SeriesMarker } from './SeriesMarker';
import { useOpenSeriesRecords, type ComparisonModel } from './useComparisonModel';

const METRIC_OPTIONS = (['value', 'rate'] as const).map((value) => ({
  value,
  label: t(`comparison.metric.${value}`),
}));

function HighlightActions({ model, series }: { model: ComparisonModel; series: GrowthSeries }) {
  const { isCompact } = useLayout();
  const { updateOptions } = useComparisonOptions();
  const openSeriesRecords = useOpenSeriesRecords(model);
  const day = findShownVisit(series, useCursorDay(model.comparison))?.dayOffset;
  const isReference = series.key === model.referenceKey;

  return (
    <Row wraps gap="sm">
      <Row gap="sm" style={isCompact ? styles.fullRow : styles.name}>
        <SeriesMarker styleIndex={model.styleIndexes.get(series.key)} />
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {model.text.getUniqueName(series)}
        </Text>
        <IconButton
          icon="close"
          variant="plain"
          label={t('comparison.clearHighlight')}
          onPress={() => highlightSeries(null)}
        />
      </Row>
      <Chip
        label={t('comparison.useAsReference')}
        isSelected={isReference}
        onPress={() => updateOptions({ referenceKey: isReference ? null : series.key })}
      />
      {day !== undefined && (
        <Chip
          label={t('comparison.openRecords')}
          onPress={() => openSeriesRecords(series, { firstDay: day, lastDay: day })}
        />
      )}
    </Row>
  );
}

function getLegendKey({ comparison, metric }: ComparisonModel) {
  if (comparison.isOneTime) return 'oneTime';
  if (metric === 'rate') return 'rate';
  return comparison.series[0]?.field === null ? 'folder' : 'field';
}

function ChartFooter({ model }: { model: ComparisonModel }) {
  const highlightedKey = useCursorStore((state) => state.highlightedKey);
  const series = model.comparison.series.find(({ key }) => key === highlightedKey);
  return (
    <Column style={styles.footer}>
      {series ? (
        <HighlightActions model={model} series={series} />
      ) : (
        <Caption>{t(`comparison.legend.${getLegendKey(model)}`)}</Caption>
      )}
    </Column>
  );
}

interface ChartCardProps {
  model: ComparisonModel;
  measurement: Measurement;
  /** Omit it to fill the parent. */
  chartHeight?: number;
}

export function ChartCard({ model, measurement, chartHeight }: ChartCardProps) {
  const { isCompact } = useLayout();
  const { updateOptions } = useComparisonOptions();
  const title = getMeasurementTitle(measurement, model.metric);

  return (
    <Card gap="xs" fills={chartHeight === undefined}>
      <Row alignsTop>
        <Column fills>
          <Heading numberOfLines={2}>{title}</Heading>
          <Caption>{model.text.axisTitle}</Caption>
          {measurement.source === 'estimate' && (
            <Caption color="warning">{t('estimates.warning')}</Caption>
          )}
        </Column>
        {!isCompact && (
          <MetricControl model={model} onChange={(metric) => updateOptions({ metric })} />
        )}
      </Row>
      <GrowthChart
        model={model}
        title={title}
        style={chartHeight === undefined ? styles.fill : { height: chartHeight }}
      />
      <ChartFooter model={model} />
    </Card>
  );
}

interface MetricControlProps {
  model: ComparisonModel;
  onChange: (metric: ComparisonModel['metric']) => void;
}

export function MetricControl({ model, onChange }: MetricControlProps) {
  if (model.comparison.isOneTime) return null;
  return (
    <SegmentedControl
      label={t('comparison.metric.label')}
      options={METRIC_OPTIONS}
      value={model.metric}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  name: { flex: 1 },
  fullRow: { width: '100%' },
});
