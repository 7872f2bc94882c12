import { createItem, HEIGHT_ITEM } from '@/tests/support/fixtures';

import { BLANK_ITEM, createItemFormValues, parseItemForm } from './itemForm';

function parseForm(values) {
  const form = { ...createItemFormValues(BLANK_ITEM, '.'), name: 'Tillers', ...values };
  return parseItemForm(form, [createItem(HEIGHT_ITEM)], '.');
}

describe('parseItemForm', () => {
  it.each([
    [{ name: '' }, 'name', 'required'],
    [{ name: 'a'.repeat(41) }, 'name', 'tooLong'],
    [{ name: ' height ' }, 'name', 'duplicateItemName'],
    [{ name: 'latitude' }, 'name', 'duplicateColumn'],
    [{ name: 'Height [cm]' }, 'name', 'duplicateColumn'],
    [{ unit: 'a'.repeat(11) }, 'unit', 'tooLong'],
    [{ min: '10', max: '5' }, 'min', 'minimumAboveMaximum'],
    [{ max: '300', defaultNumber: '500' }, 'defaultNumber', 'aboveMaximum'],
  ])('refuses %j at %s with %s', (values, inputPath, code) => {
    expect(parseForm(values).issues).toEqual({ [inputPath]: expect.objectContaining({ code }) });
  });

  it('accepts the name of a fixed column when its unit makes the header differ', () => {
    expect(parseForm({ name: 'notes', unit: 'count' }).ok).toBe(true);
  });

  it('keeps a default of 0', () => {
    expect(parseForm({ defaultNumber: '0' }).value.defaultValue).toBe(0);
  });

  it('drops the number rules of a date item', () => {
    expect(
      parseForm({ type: 'date', unit: 'cm', min: 'x', defaultDate: '2026-05-01' }).value,
    ).toMatchObject({
      unit: null,
      min: null,
      defaultValue: '2026-05-01',
    });
  });
});
