import { acceptValue, rejectValue, type ParseResult } from './validation';

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_FIELD_LABEL_LENGTH = 40;
export const MAX_ITEM_NAME_LENGTH = 40;
export const MAX_UNIT_LENGTH = 10;
export const MAX_NOTES_LENGTH = 1000;

/** Counts code points, so that a character outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Names with equal keys are duplicates. SQLite's NOCASE cannot do this: it folds only ASCII. */
export function createNameKey(name: string): string {
  return normalizeName(name).normalize('NFKC').toLowerCase();
}

export function parseBoundedText(text: string, maxLength: number): ParseResult<string> {
  return countCharacters(text) > maxLength
    ? rejectValue({ code: 'tooLong', limit: maxLength })
    : acceptValue(text);
}

export function parseOptionalName(text: string, maxLength: number): ParseResult<string | null> {
  const name = normalizeName(text);
  return name === '' ? acceptValue(null) : parseBoundedText(name, maxLength);
}

export function parseRequiredName(text: string, maxLength: number): ParseResult<string> {
  const name = normalizeName(text);
  return name === '' ? rejectValue({ code: 'required' }) : parseBoundedText(name, maxLength);
}

export function matchesSearch(name: string, searchText: string): boolean {
  return createNameKey(name).includes(createNameKey(searchText));
}

const naturalCollator = new Intl.Collator('en', { numeric: true });

/** Natural order (F2 before F10), with null last. */
export function compareNames(left: string | null, right: string | null): number {
  if (left === right) return 0;
  if (left === null) return 1;
  if (right === null) return -1;
  return naturalCollator.compare(left, right);
}

/** Shortens in the middle, since labels of one trial often differ only at their end. */
export function truncateMiddle(text: string, maxLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const headLength = Math.floor((maxLength - 1) / 2);
  const tailStart = characters.length - (maxLength - 1 - headLength);
  return `${characters.slice(0, headLength).join('')}…${characters.slice(tailStart).join('')}`;
}
