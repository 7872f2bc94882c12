import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { CALENDAR_ALIGNMENT } from '@/domain/comparison/choices';
import { useComparisonOptions } from '@/hooks/useComparison';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { ChartDashboard } from './ChartDashboard';
import { ChartPage } from './ChartPage';
import { getMeasurementName, toInlineName } from './comparisonText';
import { PhotoGrid } from './PhotoGrid';
import { RankedDayProvider } from './RankedDay';
import { SeriesTable } from './SeriesTable';
import type { ComparisonModel } from './useComparisonModel';

const MIN_DASHBOARD_HEIGHT = 720;

interface ComparisonContentProps {
  model: ComparisonModel;
  onChooseMeasurement: () => void;
}

/** The chosen view, or why it has nothing to show. */
export function ComparisonContent({ model, onChooseMeasurement }: ComparisonContentProps) {
  const navigation = useNavigation();
  const { isWide, height } = useLayout();
  const { options, updateOptions } = useComparisonOptions();
  const { fieldSeries, alignment, measurement, pointDays } = model.comparison;
  const photosButton = (
    <Button
      label={t('comparison.empty.showPhotos')}
      onPress={() => updateOptions({ view: 'photos' })}
    />
  );

  if (fieldSeries.length === 0 && alignment.kind === 'dateItem') {
    return (
      <EmptyState
        icon="calendar-question"
        title={t('comparison.empty.unalignedTitle')}
        message={t('comparison.empty.unalignedMessage', { name: toInlineName(alignment.name) })}
      >
        <Button
          variant="primary"
          label={t('comparison.empty.useCalendar')}
          onPress={() => updateOptions({ alignmentId: CALENDAR_ALIGNMENT.id })}
        />
      </EmptyState>
    );
  }
  if (options.view === 'photos') return <PhotoGrid model={model} />;
  if (!measurement) {
    return (
      <EmptyState
        icon="ruler"
        title={t('comparison.empty.noItemsTitle')}
        message={t('comparison.empty.noItemsMessage')}
      >
        <Button
          variant="primary"
          label={t('comparison.empty.addItem')}
          onPress={() => navigation.navigate('MeasurementItems')}
        />
        {photosButton}
      </EmptyState>
    );
  }
  if (pointDays.length === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('comparison.empty.noValuesTitle')}
        message={t('comparison.empty.noValuesMessage', { name: getMeasurementName(measurement) })}
      >
        <Button
          variant="primary"
          label={t('comparison.chooseMeasurement')}
          onPress={onChooseMeasurement}
        />
        {photosButton}
      </EmptyState>
    );
  }

  const ChartView = isWide && height >= MIN_DASHBOARD_HEIGHT ? ChartDashboard : ChartPage;
  const View = options.view === 'table' ? SeriesTable : ChartView;
  return (
    <RankedDayProvider model={model}>
      <View model={model} measurement={measurement} />
    </RankedDayProvider>
  );
}
