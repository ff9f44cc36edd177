/* A run as its reader wants it: one entry for each visit to a waypoint, with its photos. */
import { fileStamp, isStray } from './photoWords';
import { safeFileName } from '../base/files';
import type { SqlReader } from '../db/database';
import { listRunPhotos } from '../db/photos';
import { findProfile } from '../db/profiles';
import { readRun, type RunRecord } from '../db/runRecords';
import { storedHomeSteps } from '../mission/history/homeSteps';
import {
  endedOffTarget,
  endWords,
  resultWords,
  STEP_STATE_WORDS,
} from '../mission/history/stepWords';
import { type StepInLap, type Visit, visitsOfLap } from '../mission/history/visits';
import type { CapturedImage } from '../model/photo';
import { ALERT_LABELS } from '../model/reading';
import type { RunSummary } from '../model/runSummary';
import { stepTitle } from '../model/stepTitle';
import { type Review, reviewOf } from '../readings/lapReview';
import { assess, isFlagged, marksOf, type Observation, observe } from '../readings/observations';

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
  photos: Observation[];
  strays: Observation[];
}

/** Leaving the dock, or going Home. */
export interface ReportHomeLeg {
  lap: number;
  title: string;
  endedAt: number | null;
  /** How it ended and why, in words. */
  outcome: string[];
}

export interface RunReport {
  heading: RunSummary;
  robotName: string;
  /** Why the run failed or was aborted. */
  endMessage: string;
  entries: ReportEntry[];
  homeLegs: ReportHomeLeg[];
  /** Of all its laps. */
  review: Review;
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

const loggedWords = ({ warnings }: StepInLap['result']): string[] =>
  warnings.map((warning) => `Logged by ${warning}`);

function entryOf(visit: Visit, observations: readonly Observation[], isOver: boolean): ReportEntry {
  const photos = observations.map(({ photo }) => photo);
  const { lap, waypoint, number, result, verdict, steps } = visit;
  return {
    lap,
    number: waypoint && number,
    title: waypoint ? stepTitle(waypoint) : 'At the start',
    outcome: !result ? 'none' : verdict === 'notTried' && !isOver ? 'ahead' : verdict,
    endedAt: result?.endedAt ?? null,
    problems: steps.flatMap((step) =>
      [stepProblem(step, visit, photos, isOver) ?? [], loggedWords(step.result)].flat(),
    ),
    photos: observations.filter(({ photo }) => !isStray(photo)),
    strays: observations.filter(({ photo }) => isStray(photo)),
  };
}

function entriesOf(
  { plan, laps, summary }: RunRecord,
  observations: readonly Observation[],
): ReportEntry[] {
  const keyOf = (lap: number | null, waypoint: { id: string } | null): string =>
    `${lap}/${waypoint?.id ?? ''}`;
  const photosByVisit = new Map<string, Observation[]>();
  for (const observation of observations) {
    const key = keyOf(observation.photo.lap, observation.photo.waypoint);
    photosByVisit.set(key, [...(photosByVisit.get(key) ?? []), observation]);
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

function homeLegsOf(record: RunRecord): ReportHomeLeg[] {
  const laps = record.timeline.flatMap((entry) =>
    entry.kind === 'attempt' && entry.beforeIndex !== undefined ? entry.lap : [],
  );
  return [...new Set(laps)].flatMap((lap) =>
    storedHomeSteps(record, lap).map(({ step, result }) => ({
      lap,
      title: stepTitle(step),
      endedAt: result.endedAt,
      outcome: [
        [STEP_STATE_WORDS[result.state], resultWords(step, result)].filter(Boolean).join(': '),
        ...loggedWords(result),
      ],
    })),
  );
}

export async function readRunReport(sql: SqlReader, runId: string): Promise<RunReport> {
  const record = await readRun(sql, runId);
  if (!record) throw new Error('This run has been deleted, or is damaged.');
  const profile = await findProfile(sql, record.plan.profileId);
  const observations = await observe(sql, await listRunPhotos(sql, runId));
  return {
    heading: record.summary,
    robotName: profile?.name ?? '',
    endMessage: endWords(record.summary),
    entries: entriesOf(record, observations),
    homeLegs: homeLegsOf(record),
    review: reviewOf(record, observations),
  };
}

/** "Rear dial: Flagged · Above its limit of 6 bar: leaking". Null where nothing speaks against it. */
function doubtOf(observation: Observation): string | null {
  const { stepLabel, verdict, note, isReplaced } = observation.photo;
  if (isReplaced || !isFlagged(observation)) return null;
  const { words: reading, alert } = assess(observation);
  const warnings = marksOf(observation)
    .filter(({ isWarning }) => isWarning)
    .map(({ words }) =>
      alert && words === ALERT_LABELS[alert.kind] ? `${reading}. ${alert.words}` : words,
    );
  return [stepLabel, warnings.join(' · '), verdict !== 'ok' && verdict && note]
    .filter(Boolean)
    .join(': ');
}

/** All that the reader should know of an entry before trusting it. Empty where all is well. */
export function findingsOf({ outcome, problems, photos, strays }: ReportEntry): string[] {
  const isElsewhere = strays.some(({ photo }) => photo.kind === 'notAtWaypoint');
  return [
    ...(outcome === 'notTried' ? ['The run ended before it got here'] : []),
    ...problems,
    ...photos.flatMap((observation) => doubtOf(observation) ?? []),
    ...(isElsewhere && photos.length === 0 ? ['Photo taken elsewhere'] : []),
  ];
}

export function reportFileName({ heading }: RunReport, extension: string): string {
  return `${safeFileName(heading.missionName)} ${fileStamp(heading.startedAt)}.${extension}`;
}
