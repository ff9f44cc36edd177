/* A run as its reader wants it: one entry for each visit to a waypoint, with its photos. */
import { fileStamp, isStray, reviewedMarks } from './photoWords';
import { safeFileName } from '../base/files';
import type { SqlReader } from '../db/database';
import { listRunPhotos } from '../db/photos';
import { findProfile } from '../db/profiles';
import { readRun, type RunRecord } from '../db/runRecords';
import {
  endedOffTarget,
  endWords,
  resultWords,
  STEP_STATE_WORDS,
} from '../mission/history/stepWords';
import { type StepInLap, type Visit, visitsOfLap } from '../mission/history/visits';
import type { CapturedImage } from '../model/photo';
import type { RunSummary } from '../model/runSummary';
import { stepTitle } from '../model/stepTitle';

export const OUTCOME_WORDS = {
  reached: 'Reached',
  missed: 'Missed',
  active: 'On the way',
  notTried: 'Not done',
  /** The run has not ended. */
  ahead: 'Still to come',
  /** Steps that the run did without driving to a waypoint first. */
  none: '',
} as const;

export interface ReportEntry {
  lap: number;
  /** Null for the steps before the first waypoint. */
  number: number | null;
  title: string;
  outcome: keyof typeof OUTCOME_WORDS;
  endedAt: number | null;
  /** What went wrong with the waypoint and its steps, in words. */
  problems: string[];
  /** Only those taken at the waypoint. */
  photos: CapturedImage[];
  strays: CapturedImage[];
}

export interface RunReport {
  heading: RunSummary;
  robotName: string;
  /** Why the run failed or was aborted. */
  endMessage: string;
  entries: ReportEntry[];
}

function stepProblem(
  { step, result }: StepInLap,
  visit: Visit,
  photos: readonly CapturedImage[],
  isOver: boolean,
): string | null {
  const words = resultWords(step, result);
  if (step.type === 'waypoint') {
    const isToldByPhoto = photos.some(({ flags }) => flags.includes('offPose'));
    if (endedOffTarget(result) && !isToldByPhoto) return `Ended ${words}`;
    return visit.verdict === 'missed' ? words || STEP_STATE_WORDS[result.state] : null;
  }
  const isSkippedWithWaypoint = visit.verdict === 'missed' && result.startedAt === null;
  if (result.state === 'failed' || (result.state === 'skipped' && !isSkippedWithWaypoint)) {
    const title = `${stepTitle(step)} ${STEP_STATE_WORDS[result.state].toLowerCase()}`;
    return words ? `${title}: ${words}` : title;
  }
  if (step.type !== 'capture') {
    return result.isAway ? `${stepTitle(step)} was not done at the waypoint` : null;
  }
  if (result.photoId === null) {
    return isOver && visit.verdict === 'reached' ? 'No photo was taken' : null;
  }
  return photos.some(({ id }) => id === result.photoId) ? null : 'Its photo has been deleted';
}

function entryOf(visit: Visit, photos: readonly CapturedImage[], isOver: boolean): ReportEntry {
  const { lap, waypoint, number, result, verdict, steps } = visit;
  return {
    lap,
    number: waypoint && number,
    title: waypoint ? stepTitle(waypoint) : 'At the start',
    outcome: !result ? 'none' : verdict === 'notTried' && !isOver ? 'ahead' : verdict,
    endedAt: result?.endedAt ?? null,
    problems: steps.flatMap((step) => stepProblem(step, visit, photos, isOver) ?? []),
    photos: photos.filter((photo) => !isStray(photo)),
    strays: photos.filter(isStray),
  };
}

function entriesOf(
  { plan, laps, summary }: RunRecord,
  photos: readonly CapturedImage[],
): ReportEntry[] {
  const keyOf = (lap: number | null, waypoint: { id: string } | null): string =>
    `${lap}/${waypoint?.id ?? ''}`;
  const photosByVisit = new Map<string, CapturedImage[]>();
  for (const photo of photos) {
    const key = keyOf(photo.lap, photo.waypoint);
    photosByVisit.set(key, [...(photosByVisit.get(key) ?? []), photo]);
  }
  return laps
    .flatMap((results, index) => visitsOfLap(plan, results, index + 1))
    .map((visit) =>
      entryOf(
        visit,
        photosByVisit.get(keyOf(visit.lap, visit.waypoint)) ?? [],
        summary.endedAt !== null,
      ),
    )
    .filter((entry) => {
      // A loop always ends part-way through a lap, and the rest of that lap was never owed.
      const isOwed = entry.outcome !== 'none' && (entry.outcome !== 'notTried' || entry.lap === 1);
      const hasPhotos = entry.photos.length + entry.strays.length > 0;
      return isOwed || hasPhotos || (entry.outcome === 'none' && entry.problems.length > 0);
    });
}

export async function readRunReport(sql: SqlReader, runId: string): Promise<RunReport> {
  const record = await readRun(sql, runId);
  if (!record) throw new Error('This run has been deleted.');
  const profile = await findProfile(sql, record.plan.profileId);
  return {
    heading: record.summary,
    robotName: profile?.name ?? '',
    endMessage: endWords(record.summary),
    entries: entriesOf(record, await listRunPhotos(sql, runId)),
  };
}

/** All that the reader should know of an entry before trusting it. Empty where all is well. */
export function findingsOf({ outcome, problems, photos, strays }: ReportEntry): string[] {
  const doubts = photos.flatMap((photo) => {
    const warnings = reviewedMarks(photo).filter(({ isWarning }) => isWarning);
    const note = photo.verdict === 'flagged' && photo.note !== '' ? `: ${photo.note}` : '';
    return warnings.length > 0 ? warnings.map(({ words }) => words).join(' · ') + note : [];
  });
  return [
    ...(outcome === 'notTried' ? ['The run ended before it got here'] : []),
    ...problems,
    ...doubts,
    ...(strays.some(({ kind }) => kind === 'notAtWaypoint') ? ['Photo taken elsewhere'] : []),
  ];
}

export function reportPhotos({ entries }: RunReport): CapturedImage[] {
  return entries.flatMap(({ photos, strays }) => [...photos, ...strays]);
}

export function reportFileName({ heading }: RunReport, extension: string): string {
  return `${safeFileName(heading.missionName)} ${fileStamp(heading.startedAt)}.${extension}`;
}
