/* One CSV of a mission's readings across all its runs, oldest first: a row for each photo. */
import { strToU8 } from 'fflate';

import { type Cells, csvHeading, csvRows, readingCells, reviewCells, timeCell } from './csv';
import { fileStamp } from './photoWords';
import { type OutgoingFile, safeFileName } from '../base/files';
import { photoMarks } from '../capture/photoMarks';
import { createCaptureFinder } from '../db/captures';
import { readMissionPhotos, type TabledPhoto } from '../db/readings';
import { listRuns } from '../db/runs';
import type { Storage } from '../db/storage';
import { type Reading, readingOf } from '../model/reading';
import { type RunSummary, SCOPE_WORDS } from '../model/runSummary';
import { EARLIER_COUNT, type Observation } from '../readings/observations';

/** As SQLite takes it. */
const NO_LIMIT = -1;

type TabledRun = Pick<RunSummary, 'scope'> & { time: string | null };

/** Under its present name, so that one filter finds all of a gauge that was renamed. */
function cellsOf(run?: TabledRun, observation?: Observation<TabledPhoto>): Cells {
  const { photo, capture } = observation ?? {};
  const { waypoint, stepLabel } = capture ?? photo ?? {};
  const marks = photo ? photoMarks({ ...photo, kind: 'step' }, capture?.waypoint) : [];
  return {
    Run: run?.time,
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

/** It holds a page of photos at a time. */
export async function missionTable(
  { db, clock }: Storage,
  missionId: string,
): Promise<OutgoingFile> {
  const runs = await listRuns(db, { missionId }, NO_LIMIT);
  const [newest] = runs;
  if (!newest) throw new Error('This mission has no runs yet.');
  return {
    name: `${safeFileName(newest.missionName)} readings ${fileStamp(clock.now())}.csv`,
    mimeType: 'text/csv',
    async writeTo(append, onProgress) {
      await append(strToU8(csvHeading(cellsOf())));
      const runsById = new Map<string | null, TabledRun>(
        runs.map(({ id, scope, startedAt }) => [id, { scope, time: timeCell(startedAt) }]),
      );
      const findCapture = createCaptureFinder(db);
      const histories = new Map<string | null, Reading[]>();
      const begunRunIds = new Set<string | null>();
      await readMissionPhotos(db, { profileId: newest.profileId, missionId }, async (photos) => {
        await onProgress?.(begunRunIds.size / runs.length);
        const rows: Cells[] = [];
        for (const photo of photos) {
          const { runId, stepId } = photo;
          const capture = await findCapture({ missionId, runId, stepId });
          const earlier = histories.get(stepId) ?? [];
          rows.push(cellsOf(runsById.get(runId), { photo, capture, earlier }));
          begunRunIds.add(runId);
          const reading = readingOf(photo);
          if (reading) histories.set(stepId, [...earlier, reading].slice(-EARLIER_COUNT));
        }
        await append(strToU8(csvRows(rows)));
      });
    },
  };
}
