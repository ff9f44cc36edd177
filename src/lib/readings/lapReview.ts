/* Going through a run's photos, and how far that has got. */
import { isFlagged, type Observation, observe } from './observations';
import { isSure } from './reviewOrder';
import type { SqlReader } from '../db/database';
import { findPhoto, listLapPhotos } from '../db/photos';
import { findRunPlan, readLaps, type RunRecord } from '../db/runRecords';
import { findRunSummary } from '../db/runs';
import { capturesOf } from '../model/capture';
import { isCounting, isReviewed } from '../model/photo';
import { hasVerdict } from '../model/run';

export interface Review {
  /** One for each capture that has a photo, in the mission's order. */
  observations: Observation[];
  missingCount: number;
}

/** `laps` holds those that are asked about, from `firstLap` on. */
export function reviewOf(
  { plan, summary, laps }: Pick<RunRecord, 'plan' | 'summary' | 'laps'>,
  observations: readonly Observation[],
  firstLap = 1,
): Review {
  const counting = observations.filter(({ photo }) => isCounting(photo));
  const taken = new Map(counting.map((each) => [`${each.photo.lap}/${each.photo.stepId}`, each]));
  const captures = capturesOf(plan.mission);
  const review: Review = { observations: [], missingCount: 0 };
  laps.forEach((results, offset) => {
    const lap = firstLap + offset;
    // A loop always ends part-way through a lap, and the rest of that lap was never owed.
    const owesTheRest = lap === 1 && summary.endedAt !== null;
    for (const { stepId, index } of captures) {
      const [observation, result] = [taken.get(`${lap}/${stepId}`), results[index]];
      if (observation) review.observations.push(observation);
      else if (result && (owesTheRest || hasVerdict(result))) review.missingCount += 1;
    }
  });
  return review;
}

/** Null where the run has been deleted. */
export async function readLapReview(
  sql: SqlReader,
  runId: string,
  lap: number,
): Promise<Review | null> {
  const summary = await findRunSummary(sql, runId);
  const plan = await findRunPlan(sql, runId);
  if (!summary || !plan) return null;
  const laps = await readLaps(sql, plan, { first: lap, last: lap });
  const observations = await observe(sql, await listLapPhotos(sql, runId, lap));
  return reviewOf({ plan, summary, laps }, observations, lap);
}

export type ToReview = { runId: string; lap: number } | { photoId: string };

/** Empty where it has been deleted. */
export async function listToReview(sql: SqlReader, of: ToReview): Promise<Observation[]> {
  if ('runId' in of) return (await readLapReview(sql, of.runId, of.lap))?.observations ?? [];
  const photo = await findPhoto(sql, of.photoId);
  return photo ? observe(sql, [photo]) : [];
}

/** "38 reviewed, 1 flagged, 1 missing". A flagged photo is also among those reviewed, or those to review. */
export function reviewWords({ observations, missingCount }: Review): string {
  const kept = observations.filter(({ photo }) => photo.verdict !== 'retake');
  const reviewedCount = kept.filter(({ photo }) => isReviewed(photo)).length;
  const sureCount = kept.filter(({ photo }) => isSure(photo)).length;
  const counts = {
    reviewed: reviewedCount,
    'to review': kept.length - reviewedCount - sureCount,
    'read by the app': sureCount,
    flagged: kept.filter(isFlagged).length,
    'to retake': observations.length - kept.length,
    missing: missingCount,
  };
  return Object.entries(counts)
    .flatMap(([words, count]) => (count > 0 ? `${count} ${words}` : []))
    .join(', ');
}
