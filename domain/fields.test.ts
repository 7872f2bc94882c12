import { filterLabelSuggestions, rankLabelsByDistance } from './fields';

describe('label suggestions', () => {
  const suggestions = rankLabelsByDistance(
    ['F1', 'F10', 'North'].map((label) => ({ label })),
    null,
  );
  const listLabels = (entries) => entries.map(({ label }) => label);

  it('puts fields without a position after those with one, and omits the unlabeled field', () => {
    const fields = [
      { label: 'A', coordinates: null },
      { label: 'B', coordinates: { latitude: 1, longitude: 1 } },
      { label: null, coordinates: { latitude: 0, longitude: 0 } },
    ];
    expect(listLabels(rankLabelsByDistance(fields, { latitude: 0, longitude: 0 }))).toEqual([
      'B',
      'A',
    ]);
  });

  it('narrows to the typed text', () => {
    expect(listLabels(filterLabelSuggestions(suggestions, 'nor'))).toEqual(['North']);
  });

  it('keeps the other fields when a whole label is set', () => {
    expect(listLabels(filterLabelSuggestions(suggestions, 'North'))).toEqual([
      'F1',
      'F10',
      'North',
    ]);
  });
});
