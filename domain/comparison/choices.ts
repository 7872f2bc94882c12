import orderBy from 'lodash/orderBy';

import { ESTIMATE_KINDS, ESTIMATE_QUANTITIES, type EstimateKind } from '../estimates';
import type { CalendarDate, MeasurementItem } from '../types';
import type { AlignmentKind } from './types';

/** A quantity that can be charted. `id` is the item's id or the estimate's kind. */
export type Measurement = { id: string; unit: string | null; decimals: number } & (
  { source: 'item'; name: string } | { source: 'estimate'; kind: EstimateKind }
);

/** `id` is the date item's id, or the kind. */
export type Alignment =
  | { id: string; kind: Exclude<AlignmentKind, 'dateItem'> }
  | { id: string; kind: 'dateItem'; name: string };

export const CALENDAR_ALIGNMENT: Alignment = { id: 'calendar', kind: 'calendar' };
const FIRST_RECORD_ALIGNMENT: Alignment = { id: 'firstRecord', kind: 'firstRecord' };

export function listMeasurements(items: MeasurementItem[]): Measurement[] {
  return [
    ...items
      .filter(({ type }) => type === 'number')
      .map(({ id, name, unit, decimals }): Measurement => ({
        source: 'item',
        id,
        name,
        unit,
        decimals,
      })),
    ...ESTIMATE_KINDS.map((kind): Measurement => {
      const { unit, decimals } = ESTIMATE_QUANTITIES[kind];
      return { source: 'estimate', id: kind, kind, unit, decimals };
    }),
  ];
}

export function listAlignments(items: MeasurementItem[]): Alignment[] {
  return [
    ...items
      .filter(({ type }) => type === 'date')
      .map(({ id, name }): Alignment => ({ kind: 'dateItem', id, name })),
    CALENDAR_ALIGNMENT,
    FIRST_RECORD_ALIGNMENT,
  ];
}

/** How much the selected fields use one measurement. */
export interface MeasurementUsage {
  measurementId: string;
  /** The number of fields whose daily mean differs between days. */
  changingFieldCount: number;
  valueCount: number;
}

/** How much the selected fields use one date item. */
export interface DateItemUsage {
  itemId: string;
  fieldCount: number;
  earliestDate: CalendarDate;
}

/** The one that changes over time in the most fields; ties: most values, then item order. */
export function chooseDefaultMeasurement(
  measurements: Measurement[],
  usages: MeasurementUsage[],
): Measurement | null {
  const candidates = measurements.flatMap((measurement) => {
    const usage = usages.find(({ measurementId }) => measurementId === measurement.id);
    return usage ? { ...usage, measurement } : [];
  });
  const [best] = orderBy(candidates, ['changingFieldCount', 'valueCount'], ['desc', 'desc']);
  return best?.measurement ?? measurements.find(({ source }) => source === 'item') ?? null;
}

/** The date item that the most fields have (ties: earliest dates), else the calendar. */
export function chooseDefaultAlignment(
  alignments: Alignment[],
  usages: DateItemUsage[],
): Alignment {
  const [best] = orderBy(usages, ['fieldCount', 'earliestDate'], ['desc', 'asc']);
  return alignments.find(({ id }) => id === best?.itemId) ?? CALENDAR_ALIGNMENT;
}
