/* What the archive's CSV and a mission's have in common. */
import dayjs from 'dayjs';
import Papa from 'papaparse';

import type { PhotoReview } from '../model/photo';
import type { ReadPhoto } from '../model/reading';
import { assess, type Observation, VERDICT_WORDS } from '../readings/observations';

export type Cells = Record<string, string | number | null | undefined>;

/** What a spreadsheet would work out. `-3.5` is a number, and `-18 °C` has nothing to work out. */
const FORMULA = /^(?!-\d*[.,]?\d+( *[\p{L}°%][^=+\-@*&^|!(\t\r]*)?$)(\s*[=+\-@]|[\t\r])/u;

/** Excel reads a CSV as UTF-8 only where it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Whole lines. Rows have the keys of the heading's, in its order. */
export function csvRows(rows: readonly Cells[]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows.map(Object.values), { escapeFormulae: FORMULA }) + '\r\n';
}

export function csvHeading(anyRow: Cells): string {
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(anyRow)]) + '\r\n';
}

export function timeCell(at: number | null | undefined): string | null {
  return typeof at === 'number' ? dayjs(at).format('YYYY-MM-DD HH:mm:ss') : null;
}

export function readingCells(observation: Observation<ReadPhoto> | undefined): Cells {
  const { reading, scale, change, alert } = (observation && assess(observation)) ?? {};
  return {
    Reading: reading?.value,
    Unit: scale?.unit,
    Change: change,
    Low: scale?.low,
    High: scale?.high,
    Alert: alert?.words,
  };
}

export function reviewCells(photo: PhotoReview | undefined): Cells {
  return { Review: photo?.verdict && VERDICT_WORDS[photo.verdict], Note: photo?.note };
}
