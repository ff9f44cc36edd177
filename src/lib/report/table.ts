/* The archive's CSV: a row for each photo, and one for each waypoint that has none. */
import {
  type Cells,
  csvHeading,
  csvRows,
  findingCells,
  readingCells,
  reviewCells,
  timeCell,
} from './csv';
import { isStray } from './photoWords';
import { OUTCOME_WORDS, type ReportEntry, stepProblemsOf } from './runReport';
import { toDegrees } from '../base/text';
import { photoMarks } from '../capture/photoMarks';
import { photoProblem } from '../capture/photoProblem';
import { isCounting } from '../model/photo';
import type { Observation } from '../readings/observations';

export interface TableRow {
  entry?: ReportEntry;
  observation?: Observation;
}

const centimetres = (metres: number): number => Math.round(metres * 100) / 100 + 0;

/** Columns are only ever added at the end, since a spreadsheet may go by their place. */
function cellsOf({ entry, observation }: TableRow, paths: ReadonlyMap<string, string>): Cells {
  const photo = observation?.photo;
  const path = photo && paths.get(photo.id);
  const { pose, offset } = photo ?? {};
  const marks = photo ? photoMarks(photo).map(({ words }) => words) : [];
  const isElsewhere = photo !== undefined && isStray(photo);
  return {
    Lap: entry?.lap ?? photo?.lap,
    Number: entry?.number ?? photo?.waypoint?.number,
    Waypoint: entry?.title ?? photo?.waypoint?.label,
    Result: entry && OUTCOME_WORDS[entry.outcome],
    Problem: entry && stepProblemsOf(entry).join('; '),
    Time: timeCell(photo?.takenAt ?? entry?.endedAt),
    Photo: isElsewhere ? null : path,
    ...reviewCells(photo),
    Marks: [...(photo && path === undefined ? ['File missing'] : []), ...marks].join('; '),
    'Taken elsewhere': isElsewhere ? path : null,
    'X (m)': pose && centimetres(pose.x),
    'Y (m)': pose && centimetres(pose.y),
    'Heading (deg)': pose && toDegrees(pose.theta),
    'Offset (m)': offset && centimetres(offset.distanceM),
    'Offset (deg)': offset && toDegrees(offset.turnRad),
    Topic: photo?.topic,
    Capture: photo?.stepLabel,
    ...readingCells(observation),
    ...findingCells(photo, photo && isCounting(photo) ? photoProblem(photo) : entry?.findings[0]),
  };
}

/** `paths` holds each photo's place in the archive by its id. One without a place has no file. */
export function writeTable(rows: readonly TableRow[], paths: ReadonlyMap<string, string>): string {
  return csvHeading(cellsOf({}, paths)) + csvRows(rows.map((row) => cellsOf(row, paths)));
}
