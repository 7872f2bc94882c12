import { getLocalDate, getLocalTime } from '../dates';
import type { Timestamp } from '../types';

/** Reserved on Windows or in URIs; Android's file API also throws on brackets. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}<>:"/\\|?*[\]{}^`#%]/gu;

/** Leaves room in a 255-byte file name for the time, a part number and the extension. */
const MAX_TITLE_BYTES = 200;

/** `<title>_<yyyyMMdd-HHmm>`, valid on iOS, Android and Windows. */
export function createFileStem(title: string, exportedAt: Timestamp): string {
  // A leading dot would hide the file.
  const characters = Array.from(title.replace(UNSAFE_CHARACTER_PATTERN, '_').replace(/^\./, '_'));
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_TITLE_BYTES) characters.pop();

  const date = getLocalDate(exportedAt).replaceAll('-', '');
  const time = getLocalTime(exportedAt).replace(':', '');
  return `${characters.join('')}_${date}-${time}`;
}
