import uniq from 'lodash/uniq';
import { useState } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { spacing } from '@/constants/tokens';
import type { FieldSummary } from '@/domain/types';
import { formatFieldLabel } from '@/hooks/formatter';
import { t } from '@/locales';

const MAX_CHIP_COUNT = 12;

interface FieldFilterProps {
  fields: FieldSummary[];
  selectedField: FieldSummary | null;
  onChange: (fieldId: number | null) => void;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Chips for the first fields, and a search for the rest. */
export function FieldFilter({ fields, selectedField, onChange, contentStyle }: FieldFilterProps) {
  const [isSearching, setIsSearching] = useState(false);
  const firstFields = fields.slice(0, MAX_CHIP_COUNT);
  const chipFields =
    selectedField && !firstFields.includes(selectedField)
      ? uniq([selectedField, ...firstFields])
      : firstFields;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      <Chip
        label={t('folders.allFields')}
        isSelected={!selectedField}
        onPress={() => onChange(null)}
      />
      {fields.length > MAX_CHIP_COUNT && (
        <Chip icon="magnify" label={t('folders.findField')} onPress={() => setIsSearching(true)} />
      )}
      {chipFields.map((field) => (
        <Chip
          key={field.id}
          label={formatFieldLabel(field.label)}
          isSelected={field === selectedField}
          onPress={() => onChange(field.id)}
        />
      ))}
      {isSearching && (
        <OptionSheet
          title={t('folders.findField')}
          options={fields.map(({ id, label }) => ({ value: id, label: formatFieldLabel(label) }))}
          value={selectedField?.id ?? null}
          onChange={onChange}
          onClose={() => setIsSearching(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, paddingVertical: 2 },
});
