import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { parse } from 'papaparse';
import { fromBuffer } from 'yauzl';

/** Reads a CSV with Papa Parse, which shares no code with the app's writer. */
export function parseCsvRows(content) {
  return parse(content.toString(), { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);
}

export function parseCsvRecords(content) {
  const [header, ...rows] = parseCsvRows(content);
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

/** Reads a ZIP with yauzl, which shares no code with fflate. Returns its files by name. */
export async function readZipEntries(bytes) {
  const zip = await promisify(fromBuffer)(Buffer.from(bytes), {});
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );

  const files = {};
  for (const entry of entries)
    files[entry.fileName] = await buffer(await promisify(zip.openReadStream.bind(zip))(entry));
  return files;
}
