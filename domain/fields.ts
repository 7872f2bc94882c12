import sortBy from 'lodash/sortBy';

import { calculateDistanceM } from './geography';
import { compareNames, createNameKey } from './text';
import type { Coordinates, Field, FieldSummary, FolderSummary } from './types';

const MAX_SUGGESTION_COUNT = 6;

export function compareFields(left: Field, right: Field): number {
  return compareNames(left.folderName, right.folderName) || compareNames(left.label, right.label);
}

export function findFieldByLabel<Candidate extends Field>(
  fields: Candidate[],
  label: string,
): Candidate | undefined {
  const labelKey = createNameKey(label);
  return fields.find((field) => createNameKey(field.label ?? '') === labelKey);
}

export interface LabelSuggestion {
  label: string;
  labelKey: string;
  distanceM: number | null;
}

/** The labeled fields, nearest to `position` first. Fields without a distance keep their order. */
export function rankLabelsByDistance(
  fields: FieldSummary[],
  position: Coordinates | null,
): LabelSuggestion[] {
  const suggestions = fields.flatMap(({ label, coordinates }) => {
    if (label === null) return [];
    const distanceM = position && coordinates ? calculateDistanceM(position, coordinates) : null;
    return [{ label, labelKey: createNameKey(label), distanceM }];
  });
  return sortBy(suggestions, ({ distanceM }) => distanceM ?? Infinity);
}

/** Narrows by `typedText`, unless that is a whole label: the next field must stay one tap away. */
export function filterLabelSuggestions(
  suggestions: LabelSuggestion[],
  typedText: string,
): LabelSuggestion[] {
  const typedKey = createNameKey(typedText);
  const matches = suggestions.filter(({ labelKey }) => labelKey.includes(typedKey));
  const isWholeLabel = matches.some(({ labelKey }) => labelKey === typedKey);
  return (isWholeLabel ? suggestions : matches).slice(0, MAX_SUGGESTION_COUNT);
}

export type FolderOrder = 'date' | 'name';

/** By name, or by newest record with empty folders last. */
export function sortFolders(folders: FolderSummary[], order: FolderOrder): FolderSummary[] {
  const foldersByName = [...folders].sort((left, right) => compareNames(left.name, right.name));
  if (order === 'name') return foldersByName;
  return sortBy(foldersByName, ({ lastCapturedAt }) =>
    lastCapturedAt === null ? Infinity : -Date.parse(lastCapturedAt),
  );
}
