/* The archive's CSV: a row for each photo, and one for each waypoint that has none. */
import dayjs from 'dayjs';
import Papa from 'papaparse';

import { isStray, VERDICT_WORDS } from './photoWords';
import { OUTCOME_WORDS, type ReportEntry } from './runReport';
import { toDegrees } from '../base/text';
import { photoMarks } from '../capture/photoMarks';
import type { CapturedImage } from '../model/photo';

export interface TableRow {
  entry?: ReportEntry;
  photo?: CapturedImage;
}

type Cell = string | number | null | undefined;

/** What a spreadsheet would work out. A reading such as -3.5 is a number, and stays one. */
const FORMULA = /^(?!-\d*[.,]?\d+$)(\s*[=+\-@]|[\t\r])/;

/** Excel reads a CSV as UTF-8 only where it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

const centimetres = (metres: number): number => Math.round(metres * 100) / 100 + 0;

function cellsOf({ entry, photo }: TableRow, path: string | undefined): Record<string, Cell> {
  const at = photo?.takenAt ?? entry?.endedAt ?? null;
  const { pose, offset, verdict } = photo ?? {};
  const marks = photo ? photoMarks(photo).map(({ words }) => words) : [];
  const isElsewhere = photo !== undefined && isStray(photo);
  return {
    Lap: entry?.lap ?? photo?.lap,
    Number: entry?.number ?? photo?.waypoint?.number,
    Waypoint: entry?.title ?? photo?.waypoint?.label,
    Result: entry && OUTCOME_WORDS[entry.outcome],
    Problem: entry?.problems.join('; '),
    Time: at === null ? null : dayjs(at).format('YYYY-MM-DD HH:mm:ss'),
    Photo: isElsewhere ? null : path,
    Review: verdict && VERDICT_WORDS[verdict],
    Note: photo?.note,
    Marks: [...(photo && path === undefined ? ['File missing'] : []), ...marks].join('; '),
    'Taken elsewhere': isElsewhere ? path : null,
    'X (m)': pose && centimetres(pose.x),
    'Y (m)': pose && centimetres(pose.y),
    'Heading (deg)': pose && toDegrees(pose.theta),
    'Offset (m)': offset && centimetres(offset.distanceM),
    'Offset (deg)': offset && toDegrees(offset.turnRad),
    Topic: photo?.topic,
  };
}

/** `paths` holds each photo's place in the archive by its id. One without a place has no file. */
export function writeTable(rows: readonly TableRow[], paths: ReadonlyMap<string, string>): string {
  const fields = Object.keys(cellsOf({}, undefined));
  const data = rows.map((row) => Object.values(cellsOf(row, row.photo && paths.get(row.photo.id))));
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA });
}
