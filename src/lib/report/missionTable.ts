/* One CSV of a mission's readings across its runs, oldest first: a row for each capture, read or not. */
import { strToU8 } from 'fflate';

import {
  type Cells,
  csvHeading,
  csvRows,
  findingCells,
  readingCells,
  reviewCells,
  timeCell,
} from './csv';
import { fileStamp } from './photoWords';
import { type OutgoingFile, safeFileName } from '../base/files';
import { createPacer } from '../base/time/slices';
import { photoMarks } from '../capture/photoMarks';
import { photoProblem } from '../capture/photoProblem';
import { createRunCaptureReader } from '../db/captures';
import type { SqlReader } from '../db/database';
import { findMission } from '../db/missions';
import { listRunPhotos } from '../db/photos';
import { readRunPhotos, type TabledPhoto } from '../db/readings';
import { readRun } from '../db/runRecords';
import { listRuns } from '../db/runs';
import type { Storage } from '../db/storage';
import { findingsOf } from '../mission/findings/findingsOf';
import { type Capture, capturesOf } from '../model/capture';
import type { Finding } from '../model/finding';
import { type Reading, readingOf } from '../model/reading';
import { type RunSummary, SCOPE_WORDS } from '../model/runSummary';
import { EARLIER_COUNT, type Observation } from '../readings/observations';

/** As SQLite takes it. */
const NO_LIMIT = -1;

interface Row {
  lap: number | null;
  /** As it was last named, so that one filter finds all of a gauge that was renamed. */
  capture: Capture | null;
  observation?: Observation<TabledPhoto>;
  /** Why it has no photo. */
  finding?: Finding;
}

type TabledRun = Pick<RunSummary, 'scope'> & { time: string | null };

function cellsOf(run: TabledRun | undefined, { lap, capture, observation, finding }: Row): Cells {
  const photo = observation?.photo;
  const { waypoint, stepLabel } = capture ?? photo ?? {};
  const marks = photo ? photoMarks({ ...photo, kind: 'step' }, capture?.waypoint) : [];
  return {
    Run: run?.time,
    Lap: lap,
    Number: waypoint?.number,
    Waypoint: waypoint?.label,
    Capture: stepLabel,
    Time: timeCell(photo?.takenAt ?? finding?.at),
    ...readingCells(observation),
    ...reviewCells(photo),
    Marks: marks.map(({ words }) => words).join('; '),
    'Kind of run': run && SCOPE_WORDS[run.scope],
    ...findingCells(photo, photo ? photoProblem(photo) : finding),
  };
}

const keyOf = (lap: number | null | undefined, id: unknown): string => `${lap}/${id}`;

/** The captures that the run owed and has no photo of, each with the finding that says why. */
async function readUnread(
  sql: SqlReader,
  runId: string,
  captures: readonly Capture[],
  taken: ReadonlySet<string>,
): Promise<{ lap: number; capture: Capture; finding: Finding }[]> {
  const record = await readRun(sql, runId);
  if (!record) return [];
  const findings = findingsOf(record, await listRunPhotos(sql, runId));
  const { steps } = record.plan.mission;
  const byStep = new Map(
    findings.map((each) => [keyOf(each.place?.lap, steps[each.place?.index ?? -1]?.id), each]),
  );
  const ofRun = findings.find(({ code }) => code === 'notStarted' || code === 'unfinished');
  return record.laps.flatMap((results, index) => {
    const lap = index + 1;
    return captures.flatMap((capture) => {
      const { stepId, waypoint } = capture;
      const isInScope = results[capture.index] || ofRun?.code === 'notStarted';
      if (!isInScope || taken.has(keyOf(lap, stepId))) return [];
      const own = byStep.get(keyOf(lap, stepId)) ?? byStep.get(keyOf(lap, waypoint?.id));
      const finding = own ?? (lap === 1 ? ofRun : undefined);
      return finding ? { lap, capture, finding } : [];
    });
  });
}

/** It holds a page of photos at a time. */
export async function missionTable(
  { db, clock }: Storage,
  missionId: string,
): Promise<OutgoingFile> {
  const runs = (await listRuns(db, { missionId }, NO_LIMIT)).reverse();
  const newest = runs.at(-1);
  if (!newest) throw new Error('This mission has no runs yet.');
  return {
    name: `${safeFileName(newest.missionName)} readings ${fileStamp(clock.now())}.csv`,
    mimeType: 'text/csv',
    async writeTo(append, onProgress) {
      await append(strToU8(csvHeading(cellsOf(undefined, { lap: null, capture: null }))));
      const [pace, readCaptures] = [createPacer(clock), createRunCaptureReader(db)];
      const planned: Capture[][] = [];
      for (const { id } of runs) {
        planned.push(await readCaptures(id));
        await pace();
      }
      const saved = await findMission(db, missionId).catch(() => null);
      const versions = [...new Set(planned), saved ? capturesOf(saved) : []].flat();
      const latest = new Map<string | null, Capture>(versions.map((each) => [each.stepId, each]));
      const histories = new Map<string | null, Reading[]>();

      function rowOf(photo: TabledPhoto): Row {
        const { lap, stepId } = photo;
        const [earlier, reading] = [histories.get(stepId) ?? [], readingOf(photo)];
        if (reading) histories.set(stepId, [...earlier, reading].slice(-EARLIER_COUNT));
        const capture = latest.get(stepId) ?? null;
        return { lap, capture, observation: { photo, capture, earlier } };
      }

      for (const [at, run] of runs.entries()) {
        await onProgress?.(at / runs.length);
        const captures = planned[at] ?? [];
        const taken = new Set<string>();
        const tabled = { scope: run.scope, time: timeCell(run.startedAt) };
        await readRunPhotos(db, run.id, async (photos, isLast) => {
          for (const { lap, stepId } of photos) taken.add(keyOf(lap, stepId));
          const rows = photos.map(rowOf);
          if (isLast && taken.size < captures.length * run.lap) {
            for (const unread of await readUnread(db, run.id, captures, taken))
              rows.push({ ...unread, capture: latest.get(unread.capture.stepId) ?? null });
          }
          await append(strToU8(csvRows(rows.map((row) => cellsOf(tabled, row)))));
          await pace();
        });
      }
    },
  };
}
