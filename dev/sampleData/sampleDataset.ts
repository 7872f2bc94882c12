import range from 'lodash/range';
import { addDays, createTimestamp, MINUTE_MS } from '@/domain/dates';
import { BLANK_ITEM } from '@/domain/itemForm';
import { roundToDecimals } from '@/domain/numbers';
import type { CalendarDate, Coordinates } from '@/domain/types';

import { createRandom, getGrowthStage, simulateRicePlant } from './growthModel';
import type { Dataset, SampleRecord, Vigor } from './types';

interface SampleField {
  label: string;
  nitrogenRate: number;
  potential: number;
  skippedVisitIndex?: number;
}

interface Region extends Coordinates {
  name: string;
  offsetMinutes: number;
  daysSinceLastVisit: number;
  /** The crop age at each visit. */
  visitDays: number[];
  replicateCount: number;
  fields: SampleField[];
}

const REGIONS: Region[] = [
  {
    name: 'Central Java terraces',
    latitude: -7.6142,
    longitude: 110.4218,
    offsetMinutes: 420,
    daysSinceLastVisit: 9,
    visitDays: [12, 26, 40, 54, 68],
    replicateCount: 1,
    fields: [
      { label: 'Upper terrace', nitrogenRate: 40, potential: 0.74 },
      { label: 'Middle terrace', nitrogenRate: 60, potential: 0.86 },
      { label: 'Valley floor', nitrogenRate: 90, potential: 0.97 },
    ],
  },
  {
    name: 'Mekong Delta survey',
    latitude: 10.1213,
    longitude: 105.5786,
    offsetMinutes: 420,
    daysSinceLastVisit: 4,
    visitDays: [6, 18, 33, 47, 62, 76, 88],
    replicateCount: 2,
    fields: [
      { label: 'Canal side', nitrogenRate: 100, potential: 1.04 },
      { label: 'East paddy', nitrogenRate: 80, potential: 0.82 },
      { label: 'Saline strip', nitrogenRate: 80, potential: 0.6, skippedVisitIndex: 3 },
    ],
  },
  {
    name: 'Los Baños nitrogen trial',
    latitude: 14.1676,
    longitude: 121.2541,
    offsetMinutes: 480,
    daysSinceLastVisit: 1,
    visitDays: [9, 20, 31, 44, 55, 69, 83, 97],
    replicateCount: 3,
    fields: [
      { label: 'N0', nitrogenRate: 0, potential: 0.68 },
      { label: 'N60', nitrogenRate: 60, potential: 0.87, skippedVisitIndex: 2 },
      { label: 'N120', nitrogenRate: 120, potential: 1 },
      { label: 'N180', nitrogenRate: 180, potential: 1.1 },
    ],
  },
];

const NOTES_BY_STAGE: Record<number, string> = {
  6: 'First panicles out. Water 4 cm.',
  8: 'Drained last week. No lodging.',
};

export function getVigor(potential: number): Vigor {
  if (potential < 0.78) return 'low';
  return potential < 0.95 ? 'medium' : 'high';
}

function createRegionRecords(
  region: Region,
  today: CalendarDate,
  random: () => number,
): SampleRecord[] {
  const lastVisitDay = Math.max(...region.visitDays);
  const transplantingDate = addDays(today, -region.daysSinceLastVisit - lastVisitDay);
  const addJitter = (degrees: number) => roundToDecimals(degrees + (random() - 0.5) * 0.00008, 6);

  const createRecord = (
    cropAge: number,
    field: SampleField,
    fieldIndex: number,
    replicate: number,
  ): SampleRecord => {
    const plant = simulateRicePlant(cropAge, field.potential, random);
    const stage = getGrowthStage(cropAge);
    const localMinutes = 8 * 60 + 20 + fieldIndex * 17 + replicate * 3;
    const epochMs =
      Date.parse(addDays(transplantingDate, cropAge)) +
      (localMinutes - region.offsetMinutes) * MINUTE_MS;
    const isLastReplicate = replicate === region.replicateCount - 1;
    const location = {
      latitude: addJitter(region.latitude + fieldIndex * 0.00045),
      longitude: addJitter(region.longitude + fieldIndex * 0.0003 - (fieldIndex % 2) * 0.0006),
      accuracyM: 3 + Math.round(random() * 5),
    };
    return {
      folderName: region.name,
      fieldLabel: field.label,
      capturedAt: createTimestamp(epochMs, region.offsetMinutes),
      location: cropAge === lastVisitDay && fieldIndex === 1 && replicate === 0 ? null : location,
      tiltDeg: 1 + Math.round(random() * 6),
      notes: isLastReplicate ? NOTES_BY_STAGE[stage] : undefined,
      values: {
        'Plant height': plant.heightCm,
        Tillers: plant.tillerCount,
        SPAD: plant.spad,
        'N rate': field.nitrogenRate,
        'Transplanting date': transplantingDate,
      },
      estimates: {
        ...(isLastReplicate && stage >= 4 && stage <= 6 && { biomass: plant.biomassGPerM2 }),
        ...(isLastReplicate &&
          stage >= 7 &&
          cropAge === lastVisitDay && { yield: plant.yieldTPerHa }),
      },
      image: { vigor: getVigor(field.potential), stage },
    };
  };

  return region.visitDays.flatMap((cropAge, visitIndex) =>
    region.fields.flatMap((field, fieldIndex) =>
      field.skippedVisitIndex === visitIndex
        ? []
        : range(region.replicateCount).map((replicate) =>
            createRecord(cropAge, field, fieldIndex, replicate),
          ),
    ),
  );
}

/** Three regions with different transplanting dates and visit days. All values are synthetic. */
export function createSampleDataset(today: CalendarDate): Dataset {
  const random = createRandom(7);
  return {
    items: [
      { ...BLANK_ITEM, name: 'Plant height', unit: 'cm', min: 0, max: 300 },
      { ...BLANK_ITEM, name: 'Tillers', unit: 'per hill', decimals: 0, min: 0, max: 300 },
      { ...BLANK_ITEM, name: 'SPAD', min: 0, max: 100 },
      { ...BLANK_ITEM, name: 'N rate', unit: 'kg/ha', decimals: 0, min: 0, defaultValue: 60 },
      { ...BLANK_ITEM, name: 'Transplanting date', type: 'date', decimals: 0 },
    ],
    records: REGIONS.flatMap((region) => createRegionRecords(region, today, random)),
  };
}
