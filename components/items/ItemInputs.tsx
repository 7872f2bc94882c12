import range from 'lodash/range';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateInput } from '@/components/ui/DateInput';
import { FormTextInput } from '@/components/ui/FormTextInput';
import { LabeledControl } from '@/components/ui/InputFrame';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/TextInput';
import type { ItemFormValues } from '@/domain/itemForm';
import { MAX_DECIMALS } from '@/domain/numbers';
import type { MeasurementItemDefinition } from '@/domain/types';
import { t } from '@/locales';

const TYPE_OPTIONS = (['number', 'date'] as const).map((value) => ({
  value,
  label: t(`items.types.${value}`),
}));
const DECIMALS_OPTIONS = range(MAX_DECIMALS + 1).map((value) => ({ value, label: String(value) }));

interface ItemInputsProps {
  form: UseFormReturn<ItemFormValues, unknown, MeasurementItemDefinition>;
  initialUnit: string | null;
  valueCount: number;
}

function NumberInputs({ form: { control, setValue }, initialUnit, valueCount }: ItemInputsProps) {
  const [unit, decimals] = useWatch({ control, name: ['unit', 'decimals'] });
  const numberProps = {
    control,
    placeholder: t('items.optional'),
    keyboardType: SIGNED_NUMBER_KEYBOARD,
  } as const;
  return (
    <>
      <FormTextInput
        control={control}
        name="unit"
        label={t('items.unit')}
        placeholder={t('items.optional')}
        autoCapitalize="none"
      />
      {valueCount > 0 && unit.trim() !== (initialUnit ?? '') && (
        <Notice tone="warning" message={t('items.unitChanged')} />
      )}
      <LabeledControl label={t('items.decimals')}>
        <SegmentedControl
          label={t('items.decimals')}
          options={DECIMALS_OPTIONS}
          value={decimals}
          onChange={(value) => setValue('decimals', value, { shouldDirty: true })}
        />
      </LabeledControl>
      <Row alignsTop>
        <Column fills>
          <FormTextInput
            {...numberProps}
            name="min"
            dependents={['defaultNumber']}
            label={t('items.min')}
          />
        </Column>
        <Column fills>
          <FormTextInput
            {...numberProps}
            name="max"
            dependents={['min', 'defaultNumber']}
            label={t('items.max')}
          />
        </Column>
      </Row>
      <FormTextInput
        {...numberProps}
        name="defaultNumber"
        label={t('items.defaultValue')}
        hint={t('items.defaultHint')}
      />
    </>
  );
}

export function ItemInputs(props: ItemInputsProps) {
  const { control, setValue } = props.form;
  const [type, defaultDate] = useWatch({ control, name: ['type', 'defaultDate'] });
  const isTypeLocked = props.valueCount > 0;

  return (
    <Card gap="lg">
      <FormTextInput control={control} name="name" label={t('items.name')} />
      <LabeledControl
        label={t('items.type')}
        hint={isTypeLocked ? t('items.typeLocked', { count: props.valueCount }) : undefined}
      >
        <SegmentedControl
          label={t('items.type')}
          options={TYPE_OPTIONS}
          value={type}
          isDisabled={isTypeLocked}
          onChange={(value) => setValue('type', value, { shouldDirty: true })}
        />
      </LabeledControl>
      {type === 'number' ? (
        <NumberInputs {...props} />
      ) : (
        <DateInput
          label={t('items.defaultValue')}
          hint={t('items.defaultHint')}
          value={defaultDate}
          isClearable
          onChange={(date) => setValue('defaultDate', date, { shouldDirty: true })}
        />
      )}
    </Card>
  );
}
