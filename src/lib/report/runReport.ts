/* A run as its reader wants it: one entry for each visit to a waypoint, with its photos. */
import { fileStamp, isStray } from './photoWords';
import { safeFileName } from '../base/files';
import { groupBy } from '../base/groupBy';
import { createPacer } from '../base/time/slices';
import { listPhotosById } from '../db/galleryPhotos';
import { listRunPhotoIds } from '../db/photos';
import { findProfile } from '../db/profiles';
import { readRun, type RunRecord } from '../db/runRecords';
import type { Storage } from '../db/storage';
import { wordsAtWaypoint } from '../mission/findings/findingWords';
import { findingsOf } from '../mission/findings/findingsOf';
import { storedHomeSteps } from '../mission/history/homeSteps';
import { endWords, resultWords, STEP_STATE_WORDS } from '../mission/history/stepWords';
import { type StepInLap, type Visit, visitsOfLap } from '../mission/history/visits';
import type { Finding } from '../model/finding';
import type { CapturedImage } from '../model/photo';
import type { LapResults } from '../model/run';
import type { RunSummary } from '../model/runSummary';
import { stepTitle } from '../model/stepTitle';
import { type Review, reviewOf } from '../readings/lapReview';
import { type Observation, observe } from '../readings/observations';

const PHOTOS_PER_READ = 40;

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
  /** Of the waypoint and its steps. */
  findings: Finding[];
  /** What the robot logged on its way to a waypoint that it missed. */
  logged: string[];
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
  findings: Finding[];
  entries: ReportEntry[];
  homeLegs: ReportHomeLeg[];
  /** Of all its laps. */
  review: Review;
}

const loggedWords = ({ warnings }: StepInLap['result']): string[] =>
  warnings.map((warning) => `Logged by ${warning}`);

function entryOf(
  { lap, waypoint, number, result, verdict, steps }: Visit,
  observations: readonly Observation[],
  findings: Finding[],
  isOver: boolean,
): ReportEntry {
  return {
    lap,
    number: waypoint && number,
    title: waypoint ? stepTitle(waypoint) : 'At the start',
    outcome: !result ? 'none' : verdict === 'notTried' && !isOver ? 'ahead' : verdict,
    endedAt: result?.endedAt ?? null,
    findings,
    logged: steps.flatMap((step) => loggedWords(step.result)),
    photos: observations.filter(({ photo }) => !isStray(photo)),
    strays: observations.filter(({ photo }) => isStray(photo)),
  };
}

/** The rest of a loop's last lap was never owed. */
function isWorthListing({ outcome, lap, photos, strays, findings }: ReportEntry): boolean {
  const isOwed = outcome !== 'none' && (outcome !== 'notTried' || lap === 1);
  return isOwed || photos.length + strays.length + findings.length > 0;
}

function entriesOf(
  { plan, summary }: RunRecord,
  lap: number,
  results: LapResults,
  observations: readonly Observation[],
  findings: readonly Finding[],
): ReportEntry[] {
  const photosAt = groupBy(observations, ({ photo }) => photo.waypoint?.id);
  const findingsAt = groupBy(findings, ({ place }) => place?.waypoint?.number ?? 0);
  return visitsOfLap(plan, results, lap)
    .map((visit) =>
      entryOf(
        visit,
        photosAt.get(visit.waypoint?.id) ?? [],
        findingsAt.get(visit.number) ?? [],
        summary.endedAt !== null,
      ),
    )
    .filter(isWorthListing);
}

function homeLegsOf(record: RunRecord): ReportHomeLeg[] {
  const laps = record.timeline.flatMap((entry) =>
    entry.kind === 'attempt' && entry.homeLeg ? entry.lap : [],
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

/** A long run is read in pieces, with pauses between them. */
export async function readRunReport({ db, clock }: Storage, runId: string): Promise<RunReport> {
  const record = await readRun(db, runId);
  if (!record) throw new Error('This run has been deleted, or is damaged.');
  const profile = await findProfile(db, record.plan.profileId);
  const pace = createPacer(clock);
  const ids = await listRunPhotoIds(db, runId);
  const photos: CapturedImage[] = [];
  for (let start = 0; start < ids.length; start += PHOTOS_PER_READ) {
    await pace();
    photos.push(...(await listPhotosById(db, ids.slice(start, start + PHOTOS_PER_READ))));
  }
  const observations = await observe(db, photos, pace);
  const findings = findingsOf(record, photos);
  const photosIn = groupBy(observations, ({ photo }) => photo.lap);
  const findingsIn = groupBy(findings, ({ place }) => place?.lap);
  const entries: ReportEntry[] = [];
  for (const [index, results] of record.laps.entries()) {
    await pace();
    const lap = index + 1;
    entries.push(
      ...entriesOf(record, lap, results, photosIn.get(lap) ?? [], findingsIn.get(lap) ?? []),
    );
  }
  return {
    heading: record.summary,
    robotName: profile?.name ?? '',
    endMessage: endWords(record.summary),
    findings,
    entries,
    homeLegs: homeLegsOf(record),
    review: reviewOf(record, observations),
  };
}

/** What went wrong with the waypoint and its steps. A photo's own problem stands beside that photo. */
export function stepProblemsOf({ findings, logged }: ReportEntry): string[] {
  return [...findings.filter((finding) => !('flags' in finding)).map(wordsAtWaypoint), ...logged];
}

export function reportFileName({ heading }: RunReport, extension: string): string {
  return `${safeFileName(heading.missionName)} ${fileStamp(heading.startedAt)}.${extension}`;
}
