import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextInput } from '@/components/ui/FormTextInput';
import { GridRow } from '@/components/ui/GridRow';
import { Caption, Heading, Text } from '@/components/ui/Text';
import type { EditableDraft } from '@/domain/drafts';
import { getInitialText, type RecordFormContext } from '@/domain/recordForm';
import { countCharacters, MAX_NOTES_LENGTH } from '@/domain/text';
import type { PreviousValue } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';
import type { RecordForm } from '@/hooks/useRecordForm';
import { t } from '@/locales';

import { MeasurementInput } from './MeasurementInput';

function NotesInput({ form: { control } }: { form: RecordForm }) {
  const notes = useWatch({ control, name: 'notes' });
  return (
    <FormTextInput
      control={control}
      name="notes"
      label={t('records.notes')}
      multiline
      hint={<Caption align="right">{`${countCharacters(notes)} / ${MAX_NOTES_LENGTH}`}</Caption>}
    />
  );
}

interface MeasurementsCardProps {
  form: RecordForm;
  draft: EditableDraft;
  context: RecordFormContext;
  previousValues: Record<string, PreviousValue> | undefined;
}

export function MeasurementsCard({ form, draft, context, previousValues }: MeasurementsCardProps) {
  const navigation = useNavigation();
  const columnCount = useLayout().isCompact ? 1 : 2;
  const activeItems = context.items.filter(({ isActive }) => isActive);
  const numberItems = activeItems.filter(({ type }) => type === 'number');

  // With the label already set, the next thing to type is the first missing number.
  const [focusedItemId] = useState(() => {
    if (!draft.isNew || draft.form.fieldLabel === '') return undefined;
    const values = form.getValues('values');
    return numberItems.find((item) => (values[item.id] ?? getInitialText(item, context)) === '')
      ?.id;
  });

  return (
    <Card>
      <Heading>{t('records.measurements')}</Heading>
      {activeItems.length === 0 && (
        <>
          <Text color="textSecondary">{t('recordForm.noItems')}</Text>
          <Button
            icon="ruler"
            label={t('recordForm.addItems')}
            onPress={() => navigation.navigate('MeasurementItems')}
          />
        </>
      )}
      {chunk(activeItems, columnCount).map((rowItems) => (
        <GridRow
          key={rowItems[0]?.id}
          items={rowItems}
          columnCount={columnCount}
          renderItem={(item) => (
            <MeasurementInput
              key={item.id}
              form={form}
              context={context}
              item={item}
              previous={previousValues?.[item.id]}
              hasInitialFocus={item.id === focusedItemId}
              nextItem={numberItems[numberItems.indexOf(item) + 1]}
            />
          )}
        />
      ))}
      <NotesInput form={form} />
    </Card>
  );
}
