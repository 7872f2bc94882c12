import { getDisplayedConfidence, parseEstimationResult, parseEstimationUrl } from './estimates';

describe('parseEstimationResult', () => {
  it('accepts a result without confidence and model version', () => {
    expect(parseEstimationResult('biomass', { value: 5000, unit: 'g/m²' })).toEqual({
      value: 5000,
      unit: 'g/m²',
      confidence: null,
      modelVersion: null,
    });
  });

  it.each([
    ['yield', { value: 6, unit: 'g/m²' }],
    ['yield', { value: -0.1, unit: 't/ha' }],
    ['yield', { value: Infinity, unit: 't/ha' }],
    ['yield', { value: '6', unit: 't/ha' }],
    ['yield', { value: 25.1, unit: 't/ha' }],
    ['biomass', { value: 5001, unit: 'g/m²' }],
    ['yield', { value: 6, unit: 't/ha', confidence: 0.9 }],
    ['yield', null],
  ])('rejects the %s result %j', (kind, content) => {
    expect(() => parseEstimationResult(kind, content)).toThrow('INVALID_RESPONSE');
  });
});

describe('getDisplayedConfidence', () => {
  it.each([
    ['high', 10, 'high'],
    ['high', 11, 'medium'],
    ['medium', 11, 'low'],
    ['low', 11, 'low'],
    ['high', null, 'high'],
  ])('shows %s at a tilt of %s as %s', (confidence, tiltDeg, expectedConfidence) => {
    expect(getDisplayedConfidence(confidence, tiltDeg)).toBe(expectedConfidence);
  });
});

describe('parseEstimationUrl', () => {
  it('accepts an HTTPS URL', () => {
    expect(parseEstimationUrl('https://rice.example:8443/v1/estimate')).toBe(
      'https://rice.example:8443/v1/estimate',
    );
  });

  it.each([undefined, ''])('gives null for the unset value %j', (value) => {
    expect(parseEstimationUrl(value)).toBeNull();
  });

  it.each([
    'http://rice.example',
    'rice.example',
    'https://',
    'https://user:secret@rice.example',
    7,
  ])('rejects %j', (value) => {
    expect(() => parseEstimationUrl(value)).toThrow('estimationUrl must be an https:// URL');
  });
});
