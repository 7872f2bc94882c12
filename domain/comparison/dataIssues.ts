import type { CalendarDate, Field } from '../types';
import type { ComparisonData } from './comparison';
import { listRecordIds } from './growthSeries';

/** Why a selected field is absent from the chart, or appears in it more than once. */
export interface DataIssue {
  kind: 'noOrigin' | 'severalOrigins' | 'noValues';
  field: Field;
  originDate: CalendarDate | null;
  /** The records that a fix applies to. */
  recordIds: string[];
}

export function listDataIssues({
  unalignedFields,
  fieldSeries,
}: Pick<ComparisonData, 'unalignedFields' | 'fieldSeries'>): DataIssue[] {
  // When no field has a value, the empty chart says so.
  const hasAnyValue = fieldSeries.some(({ points }) => points.length > 0);
  return [
    ...unalignedFields.map((unaligned): DataIssue => ({
      kind: 'noOrigin',
      originDate: null,
      ...unaligned,
    })),
    ...fieldSeries.flatMap(({ field, originDate, isSplit, points, visits }): DataIssue[] => {
      const lacksValues = hasAnyValue && points.length === 0;
      if (!field || !(isSplit || lacksValues)) return [];
      return [
        {
          kind: isSplit ? 'severalOrigins' : 'noValues',
          field,
          originDate,
          recordIds: listRecordIds(visits),
        },
      ];
    }),
  ];
}
