import { addDays } from '@/domain/dates';
import { BLANK_ITEM } from '@/domain/itemForm';
import type { CalendarDate } from '@/domain/types';

import { getGrowthStage } from './growthModel';
import type { Dataset, SampleRecord } from './types';

const FOLDER_NAME = 'Alternate wetting and drying trial, northern lowland block 7';
const LONG_LABEL = 'Replicate 12 beside the irrigation canal';
const LONG_ITEM_NAME = 'Canopy temperature depression, at midday';
const VISIT_DAYS = [14, 35, 56, 77];

/** The longest allowed texts, a missing photo, and each fault that a comparison reports. */
export function createEdgeCaseDataset(today: CalendarDate): Dataset {
  const sowingDate = addDays(today, -80);
  const createField = (
    fieldLabel: string | null,
    getOverrides: (cropAge: number) => Partial<SampleRecord>,
  ): SampleRecord[] =>
    VISIT_DAYS.map((cropAge) => ({
      folderName: FOLDER_NAME,
      fieldLabel,
      capturedAt: `${addDays(sowingDate, cropAge)}T09:30:00+09:00`,
      location: null,
      values: {},
      image: { vigor: 'medium', stage: getGrowthStage(cropAge) },
      ...getOverrides(cropAge),
    }));
  const createValues = (value: number, date = sowingDate) => ({
    [LONG_ITEM_NAME]: value,
    'Water depth': 5,
    'Sowing date': date,
  });

  return {
    emptyFolderNames: ['Plot A'],
    items: [
      { ...BLANK_ITEM, name: LONG_ITEM_NAME, unit: '°C per kPa', decimals: 4, min: -20, max: 20 },
      { ...BLANK_ITEM, name: 'Water depth', unit: 'cm' },
      { ...BLANK_ITEM, name: 'Lodging score', decimals: 0 },
      { ...BLANK_ITEM, name: 'Sowing date', type: 'date', decimals: 0 },
      { ...BLANK_ITEM, name: 'Heading date', type: 'date', decimals: 0 },
    ],
    records: [
      ...createField(null, (cropAge) => ({ values: { [LONG_ITEM_NAME]: cropAge / 40 } })),
      ...createField('Fallow', () => ({ values: { 'Sowing date': sowingDate }, image: null })),
      ...createField('水田 北', (cropAge) => ({
        values: createValues(cropAge / 20 - 3, cropAge > 50 ? addDays(sowingDate, 10) : sowingDate),
      })),
      ...createField(LONG_LABEL, (cropAge) => ({
        values: createValues(1.2345 - cropAge / 25),
        location: { latitude: -33.868812, longitude: -151.209312, accuracyM: 120 },
        notes: 'Bund repaired after the storm; the western corner still drains early. '
          .repeat(14)
          .trim(),
        tiltDeg: 18,
        estimates: cropAge === 77 ? { yield: 5.4, biomass: 1180 } : {},
      })),
    ],
  };
}
