import { calculateDistanceM, isAccuracyPoor, normalizeLocation } from './geography';
import { createMapSketch } from './mapSketch';

describe('geography', () => {
  it('shortens a degree of longitude towards the pole', () => {
    expect(
      calculateDistanceM({ latitude: 60, longitude: 10 }, { latitude: 60, longitude: 10.001 }),
    ).toBeCloseTo(55.6, 1);
  });

  it('measures across the antimeridian', () => {
    expect(
      calculateDistanceM(
        { latitude: 0, longitude: 179.9995 },
        { latitude: 0, longitude: -179.9995 },
      ),
    ).toBeCloseTo(111.2, 1);
  });

  it.each([0, -1, null])('treats the accuracy %s as unknown', (accuracyM) => {
    expect(normalizeLocation({ latitude: 1, longitude: 2, accuracyM }).accuracyM).toBeNull();
  });

  it('calls an accuracy poor only above 50 m', () => {
    expect([50, 50.1].map(isAccuracyPoor)).toEqual([false, true]);
  });
});

describe('createMapSketch', () => {
  const location = { latitude: 0, longitude: 0, accuracyM: 5 };
  const size = { width: 300, height: 200 };

  it('draws a field to the north above the pin, to scale', () => {
    const { neighbors, pixelsPerMeter } = createMapSketch(
      location,
      [{ latitude: 0.001, longitude: 0 }],
      size,
    );
    expect(neighbors).toEqual([{ x: 0, y: expect.closeTo(-111.2 * pixelsPerMeter, 1) }]);
  });

  it('leaves out a field of a distant site', () => {
    expect(createMapSketch(location, [{ latitude: 1, longitude: 0 }], size).neighbors).toEqual([]);
  });
});
