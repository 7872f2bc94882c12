export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;
const QUOTED_CHARACTER_PATTERN = /[",\r\n]/;

function serializeText(text: string): string {
  // The apostrophe keeps a spreadsheet from evaluating the cell as a formula.
  const inertText = FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
  return QUOTED_CHARACTER_PATTERN.test(text) ? `"${inertText.replaceAll('"', '""')}"` : inertText;
}

/** One RFC 4180 row with its CRLF. `join` writes null as an empty cell and numbers in full. */
export function serializeCsvRow(cells: CsvCell[]): string {
  return `${cells.map((cell) => (typeof cell === 'string' ? serializeText(cell) : cell)).join(',')}\r\n`;
}

export function serializeCsvRows(rows: CsvCell[][]): string {
  return rows.map(serializeCsvRow).join('');
}

/** The start of a file. The byte order mark makes Excel read it as UTF-8. */
export function serializeCsvHeader(columnNames: string[]): string {
  return BYTE_ORDER_MARK + serializeCsvRow(columnNames);
}
