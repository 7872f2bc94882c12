import { z } from 'zod';

export const DATE_FORMATS = [
  'd MMM yyyy',
  'MMM d, yyyy',
  'yyyy-MM-dd',
  'dd/MM/yyyy',
  'MM/dd/yyyy',
] as const;

export type DateFormat = (typeof DATE_FORMATS)[number];

/** The choices on the Compare screen. Null means that the default applies. */
const comparisonOptionsSchema = z.object({
  /** A folder in `folderIds` is selected whole, with the fields that it gains later. */
  selection: z
    .object({ folderIds: z.array(z.string()), fieldIds: z.array(z.number()) })
    .nullable()
    .default(null),
  grouping: z.enum(['field', 'folder']).default('field'),
  measurementId: z.string().nullable().default(null),
  alignmentId: z.string().nullable().default(null),
  referenceKey: z.string().nullable().default(null),
  metric: z.enum(['value', 'rate']).default('value'),
  view: z.enum(['chart', 'photos', 'table']).default('chart'),
});

export type ComparisonOptions = z.infer<typeof comparisonOptionsSchema>;
export type FieldSelection = NonNullable<ComparisonOptions['selection']>;

export const DEFAULT_COMPARISON_OPTIONS = comparisonOptionsSchema.parse({});

/** Every key has a default, so a release can add a setting without a migration. */
export const settingsSchema = z.object({
  dateFormat: z.enum(DATE_FORMATS).default('d MMM yyyy'),
  networkEstimationAllowed: z.boolean().default(false),
  lastExportAt: z.string().nullable().default(null),
  folderOrder: z.enum(['date', 'name']).default('date'),
  isRiceModeOn: z.boolean().default(false),
  comparison: comparisonOptionsSchema.default(DEFAULT_COMPARISON_OPTIONS),
});

export type Settings = z.infer<typeof settingsSchema>;
