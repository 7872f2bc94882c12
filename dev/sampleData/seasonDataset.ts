import range from 'lodash/range';
import { addDays } from '@/domain/dates';
import { BLANK_ITEM } from '@/domain/itemForm';
import { roundToDecimals } from '@/domain/numbers';

import { createRandom, getGrowthStage, simulateRicePlant } from './growthModel';
import { getVigor } from './sampleDataset';
import type { Dataset, SampleRecord } from './types';

const VISIT_COUNT = 25;
const VISIT_INTERVAL_DAYS = 4;

export interface SeasonSize {
  fieldCount: number;
  folderCount: number;
  /** Ten items have values. The rest only lengthen the form. */
  itemCount: number;
}

/** 25 records for each field, in the order of entry: visit by visit. */
export function createSeasonDataset({ fieldCount, folderCount, itemCount }: SeasonSize): Dataset {
  const random = createRandom(11);
  const traitNames = range(itemCount - 4).map((index) => `Trait ${index + 1}`);
  const fields = range(fieldCount).map((index) => ({
    folderName: `Trial ${Math.floor((index * folderCount) / fieldCount) + 1}`,
    fieldLabel: `Plot ${index + 1}`,
    potential: 0.6 + random() * 0.55,
    transplantingDate: addDays('2026-05-01', index % 9),
    location: {
      latitude: 37.9 + (index % 50) / 1e4,
      longitude: 139 + Math.floor(index / 50) / 1e4,
      accuracyM: 4,
    },
  }));

  const records = range(VISIT_COUNT).flatMap((visitIndex) =>
    fields.map(({ potential, transplantingDate, ...field }, fieldIndex): SampleRecord => {
      const cropAge = 4 + visitIndex * VISIT_INTERVAL_DAYS + (fieldIndex % 3);
      const plant = simulateRicePlant(cropAge, potential, random);
      const traits = traitNames
        .slice(0, 6)
        .map((name) => [name, roundToDecimals(random() * 100, 1)] as const);
      const time = new Date((6 * 3600 + fieldIndex * 20) * 1000).toISOString().slice(11, 19);
      return {
        ...field,
        capturedAt: `${addDays(transplantingDate, cropAge)}T${time}+09:00`,
        notes: fieldIndex % 10 === 0 ? 'Some lodging, "bird damage" at the edge' : '',
        values: {
          'Plant height': plant.heightCm,
          Tillers: plant.tillerCount,
          SPAD: plant.spad,
          'Transplanting date': transplantingDate,
          ...Object.fromEntries(traits),
        },
        image: { vigor: getVigor(potential), stage: getGrowthStage(cropAge) },
      };
    }),
  );

  return {
    items: [
      { ...BLANK_ITEM, name: 'Plant height', unit: 'cm' },
      { ...BLANK_ITEM, name: 'Tillers', decimals: 0 },
      { ...BLANK_ITEM, name: 'SPAD' },
      { ...BLANK_ITEM, name: 'Transplanting date', type: 'date', decimals: 0 },
      ...traitNames.map((name) => ({ ...BLANK_ITEM, name })),
    ],
    records,
  };
}
