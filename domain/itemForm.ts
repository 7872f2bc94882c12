import { isColumnNameTaken } from './export/recordColumns';
import {
  formatStoredDecimal,
  MAX_DECIMALS,
  parseConstrainedNumber,
  type DecimalSeparator,
} from './numbers';
import {
  createNameKey,
  MAX_ITEM_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  parseOptionalName,
  parseRequiredName,
} from './text';
import type { MeasurementItem, MeasurementItemDefinition } from './types';
import { FormValidator, type FormResult } from './validation';

export interface ItemFormValues {
  name: string;
  type: MeasurementItem['type'];
  unit: string;
  decimals: number;
  min: string;
  max: string;
  defaultNumber: string;
  defaultDate: string;
}

export const BLANK_ITEM: MeasurementItemDefinition = {
  name: '',
  type: 'number',
  unit: null,
  decimals: 1,
  min: null,
  max: null,
  defaultValue: null,
};

export function createItemFormValues(
  item: MeasurementItemDefinition,
  decimalSeparator: DecimalSeparator,
): ItemFormValues {
  const formatNumber = (value: unknown) =>
    typeof value === 'number' ? formatStoredDecimal(value, 0, decimalSeparator) : '';
  return {
    name: item.name,
    type: item.type,
    unit: item.unit ?? '',
    decimals: item.decimals,
    min: formatNumber(item.min),
    max: formatNumber(item.max),
    defaultNumber: formatNumber(item.defaultValue),
    defaultDate: typeof item.defaultValue === 'string' ? item.defaultValue : '',
  };
}

function readNumberRules(
  form: ItemFormValues,
  validator: FormValidator,
  decimalSeparator: DecimalSeparator,
) {
  const readLimit = (inputPath: 'min' | 'max') =>
    validator.readValue(
      inputPath,
      parseConstrainedNumber(
        form[inputPath],
        { decimals: MAX_DECIMALS, min: null, max: null },
        decimalSeparator,
      ),
    );
  const constraints = { decimals: form.decimals, min: readLimit('min'), max: readLimit('max') };
  if (constraints.min !== null && constraints.max !== null && constraints.min > constraints.max) {
    validator.addIssue('min', { code: 'minimumAboveMaximum' });
  }
  return {
    ...constraints,
    unit: validator.readValue('unit', parseOptionalName(form.unit, MAX_UNIT_LENGTH)),
    defaultValue: validator.readValue(
      'defaultNumber',
      parseConstrainedNumber(form.defaultNumber, constraints, decimalSeparator),
    ),
  };
}

export function parseItemForm(
  form: ItemFormValues,
  otherItems: MeasurementItem[],
  decimalSeparator: DecimalSeparator,
): FormResult<MeasurementItemDefinition> {
  const validator = new FormValidator();
  const name = validator.readValue('name', parseRequiredName(form.name, MAX_ITEM_NAME_LENGTH));
  const rules =
    form.type === 'number'
      ? readNumberRules(form, validator, decimalSeparator)
      : { unit: null, decimals: 0, min: null, max: null, defaultValue: form.defaultDate || null };
  const item = { ...rules, name: name ?? '', type: form.type };

  if (otherItems.some((other) => createNameKey(other.name) === createNameKey(item.name))) {
    validator.addIssue('name', { code: 'duplicateItemName' });
  }
  if (isColumnNameTaken(item, otherItems)) validator.addIssue('name', { code: 'duplicateColumn' });
  return validator.toResult(item);
}
