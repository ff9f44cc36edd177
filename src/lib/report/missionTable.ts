/* One CSV of a mission's readings across all its runs, oldest first: a row for each photo. */
import { strToU8 } from 'fflate';

import { type Cells, csvHeading, csvRows, readingCells, reviewCells, timeCell } from './csv';
import { fileStamp } from './photoWords';
import { type OutgoingFile, safeFileName } from '../base/files';
import type { OnProgress } from '../base/time/progress';
import { photoMarks } from '../capture/photoMarks';
import { listCountingPhotos } from '../db/readings';
import { listRuns } from '../db/runs';
import type { Storage } from '../db/storage';
import { type RunSummary, SCOPE_WORDS } from '../model/runSummary';
import { createHistoryObserver, type Observation } from '../readings/observations';

/** As SQLite takes it. */
const NO_LIMIT = -1;

/** Under its present name, so that one filter finds all of a gauge that was renamed. */
function cellsOf(run?: RunSummary, observation?: Observation): Cells {
  const { photo, capture } = observation ?? {};
  const { waypoint, stepLabel } = capture ?? photo ?? {};
  const marks = photo ? photoMarks(photo, capture?.waypoint) : [];
  return {
    Run: timeCell(run?.startedAt),
    Lap: photo?.lap,
    Number: waypoint?.number,
    Waypoint: waypoint?.label,
    Capture: stepLabel,
    Time: timeCell(photo?.takenAt),
    ...readingCells(observation),
    ...reviewCells(photo),
    Marks: marks.map(({ words }) => words).join('; '),
    'Kind of run': run && SCOPE_WORDS[run.scope],
  };
}

interface MissionTable extends OutgoingFile {
  writeTo(append: (bytes: Uint8Array) => Promise<void>, onProgress?: OnProgress): Promise<void>;
}

/** It holds the readings in memory, and one run's photos at a time. */
export async function missionTable(
  { db, clock }: Storage,
  missionId: string,
): Promise<MissionTable> {
  const runs = (await listRuns(db, { missionId }, NO_LIMIT)).reverse();
  const name = runs.at(-1)?.missionName;
  if (name === undefined) throw new Error('This mission has no runs yet.');
  return {
    name: `${safeFileName(name)} readings ${fileStamp(clock.now())}.csv`,
    mimeType: 'text/csv',
    async writeTo(append, onProgress) {
      await append(strToU8(csvHeading(cellsOf())));
      const observe = createHistoryObserver(db);
      for (const [doneCount, run] of runs.entries()) {
        await onProgress?.(doneCount / runs.length);
        const observations = await observe(await listCountingPhotos(db, run.id));
        await append(strToU8(csvRows(observations.map((each) => cellsOf(run, each)))));
      }
    },
  };
}
