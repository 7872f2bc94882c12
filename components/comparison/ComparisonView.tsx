import { useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { spacing } from '@/constants/tokens';
import type { ComparisonData } from '@/domain/comparison/comparison';
import { useComparisonOptions } from '@/hooks/useComparison';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { MetricControl } from './ChartCard';
import { ChoiceButtons, type ChoiceName } from './ChoiceButtons';
import { ChoiceSheet } from './ChoiceSheets';
import { ComparisonContent } from './ComparisonContent';
import { ComparisonNotices } from './ComparisonNotices';
import { describeSelection } from './comparisonText';
import { ShareSheet } from './ShareSheet';
import { useComparisonModel } from './useComparisonModel';

const VIEW_OPTIONS = (['chart', 'photos', 'table'] as const).map((value) => ({
  value,
  label: t(`comparison.view.${value}`),
}));

const MIN_HEIGHT_FOR_CHOICE_ROW = 600;

export function ComparisonView({ data }: { data: ComparisonData }) {
  const { isCompact, height, pagePadding } = useLayout();
  const { options, updateOptions } = useComparisonOptions();
  const model = useComparisonModel(data, options);
  const { comparison } = model;
  const [openSheet, setOpenSheet] = useState<ChoiceName | 'options' | 'share' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const showsChoiceRow = !isCompact && height >= MIN_HEIGHT_FOR_CHOICE_ROW;

  const viewControl = (
    <SegmentedControl
      label={t('comparison.view.label')}
      options={VIEW_OPTIONS}
      value={options.view}
      onChange={(view) => updateOptions({ view })}
    />
  );

  return (
    <Screen
      isTab
      title={t('comparison.title')}
      subtitle={showsChoiceRow ? t('comparison.subtitle') : describeSelection(comparison.fields)}
      actions={
        <>
          {!isCompact && viewControl}
          {!showsChoiceRow && (
            <IconButton
              icon="tune-variant"
              label={t('comparison.options')}
              onPress={() => setOpenSheet('options')}
            />
          )}
          <IconButton
            icon="share-variant-outline"
            label={t('comparison.share.title')}
            isDisabled={comparison.pointDays.length === 0}
            onPress={() => setOpenSheet('share')}
          />
        </>
      }
    >
      <Column gap="sm" style={{ paddingHorizontal: pagePadding, paddingBottom: spacing.md }}>
        {isCompact && viewControl}
        {showsChoiceRow && (
          <ChoiceButtons comparison={comparison} isHorizontal onOpen={setOpenSheet} />
        )}
        <ComparisonNotices comparison={comparison} onChooseFields={() => setOpenSheet('fields')} />
      </Column>
      <ComparisonContent model={model} onChooseMeasurement={() => setOpenSheet('measurement')} />

      {openSheet === 'options' ? (
        <Dialog title={t('comparison.options')} placement="sheet" onClose={closeSheet}>
          <ChoiceButtons comparison={comparison} isHorizontal={false} onOpen={setOpenSheet} />
          <MetricControl
            model={model}
            onChange={(metric) => {
              updateOptions({ metric });
              closeSheet();
            }}
          />
        </Dialog>
      ) : openSheet === 'share' ? (
        comparison.measurement && (
          <ShareSheet model={model} measurement={comparison.measurement} onClose={closeSheet} />
        )
      ) : (
        openSheet && <ChoiceSheet choice={openSheet} comparison={comparison} onClose={closeSheet} />
      )}
    </Screen>
  );
}
