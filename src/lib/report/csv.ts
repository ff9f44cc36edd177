/* What the archive's CSV and a mission's have in common. */
import dayjs from 'dayjs';
import Papa from 'papaparse';

import { problemWords } from '../mission/findings/findingWords';
import type { Problem } from '../model/finding';
import { type PhotoReview, VERDICT_WORDS } from '../model/photo';
import { readerWords, type ReadPhoto } from '../model/reading';
import { assess, type Observation } from '../readings/observations';

export type Cells = Record<string, string | number | null | undefined>;

/** What a spreadsheet would work out. `-3.5` is a number, and `-18 °C` has nothing to work out. */
const FORMULA = /^(?!-\d*[.,]?\d+( *[\p{L}°%][^=+\-@*&^|!(\t\r]*)?$)[\s"]*[=+\-@]/u;

/** A spreadsheet that splits at `;` ignores the quotes, so it starts a cell there and at each line. */
function asText(cell: Cells[string]): Cells[string] {
  if (typeof cell !== 'string') return cell;
  if (/^[\t\r]/.test(cell)) return asText(`'${cell}`);
  return cell.replace(/[^;\t\r\n]+/g, (piece) => (FORMULA.test(piece) ? `'${piece}` : piece));
}

/** Excel reads a CSV as UTF-8 only where it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Whole lines. Rows have the keys of the heading's, in its order. */
export function csvRows(rows: readonly Cells[]): string {
  if (rows.length === 0) return '';
  return Papa.unparse(rows.map((row) => Object.values(row).map(asText))) + '\r\n';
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

/** These came later than the others, so they go last. */
export function findingCells(photo: ReadPhoto | undefined, problem?: Problem | null): Cells {
  const outcome = photo?.answer?.outcome;
  return {
    'Read by': photo && readerWords(photo),
    'App read': outcome?.kind === 'read' ? outcome.value : null,
    Finding: problem && problemWords(problem),
  };
}
