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
import type { Problem } from '../model/finding';
import type { CapturedImage } from '../model/photo';
import type { Observation } from '../readings/observations';

export interface TableRow {
  entry?: ReportEntry;
  observation?: Observation;
}

const centimetres = (metres: number): number => Math.round(metres * 100) / 100 + 0;

function visitCells({ entry, observation }: TableRow): Cells {
  const photo = observation?.photo;
  const { lap, number, title } = entry ?? {
    ...photo?.waypoint,
    lap: photo?.lap,
    title: photo?.waypoint?.label,
  };
  return {
    Lap: lap,
    Number: number,
    Waypoint: title,
    Result: entry && OUTCOME_WORDS[entry.outcome],
    Problem: entry && stepProblemsOf(entry).join('; '),
    Time: timeCell(photo ? photo.takenAt : entry?.endedAt),
  };
}

function fileCells(photo: CapturedImage | undefined, paths: ReadonlyMap<string, string>): Cells {
  const path = photo && paths.get(photo.id);
  const marks = photo ? photoMarks(photo).map(({ words }) => words) : [];
  const isElsewhere = photo !== undefined && isStray(photo);
  return {
    Photo: isElsewhere ? null : path,
    ...reviewCells(photo),
    Marks: [...(photo && path === undefined ? ['File missing'] : []), ...marks].join('; '),
    'Taken elsewhere': isElsewhere ? path : null,
  };
}

function poseCells({ pose, offset }: Partial<CapturedImage> = {}): Cells {
  return {
    'X (m)': pose && centimetres(pose.x),
    'Y (m)': pose && centimetres(pose.y),
    'Heading (deg)': pose && toDegrees(pose.theta),
    'Offset (m)': offset && centimetres(offset.distanceM),
    'Offset (deg)': offset && toDegrees(offset.turnRad),
  };
}

/** A photo that has been retaken since has no finding, and one taken elsewhere has its waypoint's. */
function problemOf({ entry, observation }: TableRow): Problem | null | undefined {
  const photo = observation?.photo;
  if (!photo || isStray(photo)) return entry?.findings[0];
  return photo.isReplaced ? null : photoProblem(photo);
}

/** Columns are only ever added at the end, since a spreadsheet may go by their place. */
function cellsOf(row: TableRow, paths: ReadonlyMap<string, string>): Cells {
  const photo = row.observation?.photo;
  return {
    ...visitCells(row),
    ...fileCells(photo, paths),
    ...poseCells(photo),
    Topic: photo?.topic,
    Capture: photo?.stepLabel,
    ...readingCells(row.observation),
    ...findingCells(photo, problemOf(row)),
  };
}

/** `paths` holds each photo's place in the archive by its id. One without a place has no file. */
export function writeTable(rows: readonly TableRow[], paths: ReadonlyMap<string, string>): string {
  return csvHeading(cellsOf({}, paths)) + csvRows(rows.map((row) => cellsOf(row, paths)));
}
