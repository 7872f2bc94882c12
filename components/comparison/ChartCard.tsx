import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Caption, Heading } from '@/components/ui/Text';
import { spacing } from '@/constants/tokens';
import type { Measurement } from '@/domain/comparison/choices';
import type { Metric } from '@/domain/comparison/ranking';
import { useComparisonOptions } from '@/hooks/useComparison';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { GrowthChart } from './chart/GrowthChart';
import { getMeasurementTitle } from './comparisonText';
import type { ComparisonModel } from './useComparisonModel';

const METRIC_OPTIONS = (['value', 'rate'] as const).map((value) => ({
  value,
  label: t(`comparison.metric.${value}`),
}));

export function MetricControl({
  model,
  onChange,
}: {
  model: ComparisonModel;
  onChange: (metric: Metric) => void;
}) {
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

function getLegendKey({ comparison, metric }: ComparisonModel) {
  if (comparison.isOneTime) return 'oneTime';
  if (metric === 'rate') return 'rate';
  return comparison.series[0]?.field === null ? 'folder' : 'field';
}

/** Explains the marks of the chart and the ranking. */
export function ChartLegend({ model }: { model: ComparisonModel }) {
  return <Caption style={styles.legend}>{t(`comparison.legend.${getLegendKey(model)}`)}</Caption>;
}

interface MeasurementHeadingProps {
  model: ComparisonModel;
  measurement: Measurement;
  metric: Metric;
}

export function MeasurementHeading({ model, measurement, metric }: MeasurementHeadingProps) {
  return (
    <Column fills>
      <Heading>{getMeasurementTitle(measurement, metric)}</Heading>
      <Caption>{model.text.axisTitle}</Caption>
      {measurement.source === 'estimate' && (
        <Caption color="warning">{t('estimates.warning')}</Caption>
      )}
    </Column>
  );
}

interface ChartCardProps {
  model: ComparisonModel;
  measurement: Measurement;
  /** Omit it to fill the parent. */
  chartHeight?: number;
  children?: ReactNode;
}

export function ChartCard({ model, measurement, chartHeight, children }: ChartCardProps) {
  const { isCompact } = useLayout();
  const { updateOptions } = useComparisonOptions();
  return (
    <Card gap="xs" fills={chartHeight === undefined} style={styles.card}>
      <Row alignsTop>
        <MeasurementHeading model={model} measurement={measurement} metric={model.metric} />
        {!isCompact && (
          <MetricControl model={model} onChange={(metric) => updateOptions({ metric })} />
        )}
      </Row>
      <GrowthChart
        model={model}
        title={getMeasurementTitle(measurement, model.metric)}
        style={chartHeight === undefined ? styles.fill : { height: chartHeight }}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  fill: { flex: 1 },
  legend: { padding: spacing.sm },
});
