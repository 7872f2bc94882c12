import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormTextInput } from '@/components/ui/FormTextInput';
import { spacing } from '@/constants/tokens';
import { filterLabelSuggestions, rankLabelsByDistance } from '@/domain/fields';
import { readCoordinates } from '@/domain/recordForm';
import { createNameKey, truncateMiddle } from '@/domain/text';
import { joinDetails } from '@/hooks/formatter';
import { useFieldSummaries } from '@/hooks/useFolders';
import type { RecordForm } from '@/hooks/useRecordForm';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

const MAX_CHIP_LABEL_LENGTH = 24;

export function FieldLabelCard({ form, folderId }: { form: RecordForm; folderId: string }) {
  const { control } = form;
  const { formatDistance } = useFormatter();
  const fields = useFieldSummaries(folderId).data;
  const [typedLabel, latitude, longitude] = useWatch({
    control,
    name: ['fieldLabel', 'latitude', 'longitude'],
  });
  const rankedLabels = useMemo(
    () => rankLabelsByDistance(fields ?? [], readCoordinates({ latitude, longitude })),
    [fields, latitude, longitude],
  );
  const suggestions = filterLabelSuggestions(rankedLabels, typedLabel);

  return (
    <Card>
      <FormTextInput
        control={control}
        name="fieldLabel"
        label={t('recordForm.fieldLabel')}
        placeholder={t('recordForm.fieldLabelPlaceholder')}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(({ label, labelKey, distanceM }, index) => (
            <Chip
              key={label}
              icon={index === 0 && distanceM !== null ? 'map-marker-outline' : undefined}
              label={joinDetails([
                truncateMiddle(label, MAX_CHIP_LABEL_LENGTH),
                distanceM !== null && formatDistance(distanceM),
              ])}
              isSelected={labelKey === createNameKey(typedLabel)}
              onPress={() => form.setValue('fieldLabel', label, { shouldValidate: true })}
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm, paddingVertical: 2 },
});
