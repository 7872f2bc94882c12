import { createItem, HEIGHT_ITEM, NITROGEN_ITEM } from '@/tests/support/fixtures';

import { createNewDraft } from './drafts';
import { parseRecordForm } from './recordForm';

const { form: blankForm } = createNewDraft({
  recordId: 'record',
  folderId: 'folder',
  fieldLabel: null,
  createdAt: '2026-05-01T10:00:00+09:00',
});

function parseForm(values, { items = [], savedValues = null } = {}) {
  return parseRecordForm(
    { ...blankForm, ...values },
    { items, savedValues, decimalSeparator: '.' },
  );
}

describe('parseRecordForm', () => {
  it.each([
    [{ latitude: '10' }, 'longitude', 'incompleteCoordinates'],
    [{ longitude: '10' }, 'latitude', 'incompleteCoordinates'],
    [{ latitude: '90.1', longitude: '0' }, 'latitude', 'aboveMaximum'],
    [{ latitude: '0', longitude: '-180.1' }, 'longitude', 'belowMinimum'],
    [{ fieldLabel: 'a'.repeat(41) }, 'fieldLabel', 'tooLong'],
    [{ notes: 'a'.repeat(1001) }, 'notes', 'tooLong'],
  ])('refuses case %#', (values, inputPath, code) => {
    expect(parseForm(values).issues).toEqual({ [inputPath]: expect.objectContaining({ code }) });
  });

  it('reads a comma in a coordinate as its decimal separator', () => {
    expect(parseForm({ latitude: '37,902', longitude: '139,024' }).value.location).toMatchObject({
      latitude: 37.902,
    });
  });

  it('stores 0 as a value', () => {
    expect(
      parseForm({ values: { Height: '0' } }, { items: [createItem(HEIGHT_ITEM)] }).value.values,
    ).toEqual({ Height: 0 });
  });

  it('stores nothing for a cleared default', () => {
    expect(
      parseForm({ values: { 'N rate': '' } }, { items: [createItem(NITROGEN_ITEM)] }).value.values,
    ).toEqual({});
  });

  it('applies no default of an inactive item', () => {
    expect(
      parseForm({}, { items: [createItem(NITROGEN_ITEM, { isActive: false })] }).value.values,
    ).toEqual({});
  });

  it('applies no default to a saved record', () => {
    expect(
      parseForm({}, { items: [createItem(NITROGEN_ITEM)], savedValues: {} }).value.values,
    ).toEqual({});
  });

  const narrowedItem = {
    items: [createItem(HEIGHT_ITEM, { decimals: 0, max: 10 })],
    savedValues: { Height: 20.25 },
  };

  it('neither rounds nor rejects an untouched saved value', () => {
    expect(parseForm({}, narrowedItem).value.values).toEqual({ Height: 20.25 });
  });

  it('applies the current rules to a changed value', () => {
    expect(parseForm({ values: { Height: '21' } }, narrowedItem).issues).toHaveProperty([
      'values.Height',
    ]);
  });
});
