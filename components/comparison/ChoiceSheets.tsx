import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Comparison, ComparisonData } from '@/domain/comparison/comparison';
import { useComparisonOptions } from '@/hooks/useComparison';
import { t } from '@/locales';

import type { ChoiceName } from './ChoiceButtons';
import { getAlignmentName, getMeasurementTitle } from './comparisonText';
import { FieldPicker } from './FieldPicker';

interface MeasurementSheetProps extends Pick<ComparisonData, 'measurements' | 'measurement'> {
  onChange: (measurementId: string | null) => void;
  onClose: () => void;
}

export function MeasurementSheet({
  measurements,
  measurement,
  ...handlers
}: MeasurementSheetProps) {
  return (
    <OptionSheet
      title={t('comparison.measurement')}
      options={measurements.map((option) => ({
        value: option.id,
        label: getMeasurementTitle(option),
        description: option.source === 'estimate' ? t('estimates.warning') : undefined,
      }))}
      value={measurement?.id ?? null}
      {...handlers}
    />
  );
}

interface ChoiceSheetProps {
  choice: ChoiceName;
  comparison: Comparison;
  onClose: () => void;
}

export function ChoiceSheet({ choice, comparison, onClose }: ChoiceSheetProps) {
  const { updateOptions } = useComparisonOptions();
  switch (choice) {
    case 'fields':
      return <FieldPicker selectedFields={comparison.fields} onClose={onClose} />;
    case 'measurement':
      return (
        <MeasurementSheet
          measurements={comparison.measurements}
          measurement={comparison.measurement}
          onChange={(measurementId) => updateOptions({ measurementId })}
          onClose={onClose}
        />
      );
    case 'alignment':
      return (
        <OptionSheet
          title={t('comparison.alignment.label')}
          options={comparison.alignments.map((option) => ({
            value: option.id,
            label: getAlignmentName(option),
            description:
              option.kind === 'firstRecord' ? t('comparison.alignment.notCropAge') : undefined,
          }))}
          value={comparison.alignment.id}
          onChange={(alignmentId) => updateOptions({ alignmentId })}
          onClose={onClose}
        />
      );
  }
}
