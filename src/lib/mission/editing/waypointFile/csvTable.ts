/* Waypoints in a spreadsheet's CSV. */
import Papa from 'papaparse';

import { type Entry, NAME_TITLES, plainTitle, TITLES, type WaypointTable } from './entry';
import type { Sliced } from '../../../base/time/slices';

/** A title and notes may stand above the header. */
const MOST_ROWS_ABOVE_HEADER = 50;
const ROWS_PER_SLICE = 50;

const isHeader = (row: readonly string[]): boolean =>
  [TITLES.x, TITLES.y].every((form) => row.some((cell) => form.test(plainTitle(cell))));

/** The delimiter is the one that shows the header, which a title above it does not disturb. */
export function csvDelimiterOf(text: string): string | undefined {
  const top = text.slice(0, 16_000);
  return [',', ';', '\t'].find((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, preview: MOST_ROWS_ABOVE_HEADER }).data.some(isHeader),
  );
}

function* rowsOf(text: string, delimiter: string): Sliced<string[][]> {
  const rows: string[][] = [];
  for (let start = 0; start < text.length;) {
    const options = { delimiter, newline: '\n', preview: ROWS_PER_SLICE, fastMode: false } as const;
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(start), options);
    if (errors[0])
      throw new Error(
        `Row ${rows.length + (errors[0].row ?? 0) + 1}: A quote (") is out of place.`,
      );
    rows.push(...data);
    start += meta.cursor;
    yield;
  }
  return rows;
}

/** Where no title says which column holds the names, it is the first that holds words. */
function withNameTitle(titles: string[], firstRow: readonly string[] = []): string[] {
  if (titles.some((title) => NAME_TITLES.some((form) => form.test(title)))) return titles;
  const isKnown = (title: string): boolean =>
    Object.values(TITLES).some((form) => form.test(title));
  const index = titles.findIndex(
    (title, at) => !isKnown(title) && /\p{L}/u.test(firstRow[at] ?? ''),
  );
  return titles.map((title, at) => (at === index ? 'name' : title));
}

const isBlank = (cells: readonly string[]): boolean => cells.join('').trim() === '';

export function* readCsvTable(text: string, delimiter: string): Sliced<WaypointTable> {
  const rows = yield* rowsOf(text, delimiter);
  const headerIndex = rows.findIndex(isHeader);
  const firstRow = rows.find((row, index) => index > headerIndex && !isBlank(row));
  const titles = withNameTitle(rows[headerIndex]!.map(plainTitle), firstRow);
  const twice = titles.find((title, at) => title !== '' && titles.indexOf(title) < at);
  if (twice) throw new Error(`Two columns are called “${twice}”. Remove one.`);

  const entries: Entry[] = [];
  for (const [index, row] of rows.entries()) {
    yield;
    if (index <= headerIndex || isBlank(row) || isHeader(row)) continue;
    const where = `Row ${index + 1}`;
    if (!isBlank(row.slice(titles.length)))
      throw new Error(`${where} has more cells than the header.`);
    if (row.some((cell) => /^\s*(total|sum)\s*$/i.test(cell)))
      throw new Error(`${where} looks like a total, not a place. Remove or rename it.`);
    // A spreadsheet parts cells with semicolons where the comma is its decimal mark.
    const cellAt = (at: number): string =>
      (delimiter === ';' ? row[at]?.replace(/^(\s*[-−]?\d+),(\d+)/, '$1.$2') : row[at]) ?? '';
    entries.push({ where, fields: new Map(titles.map((title, at) => [title, cellAt(at)])) });
  }
  return { entries, usualUnit: null };
}
