/* A lap as a list shows it: a row for each waypoint, with its steps folded into marks. */
import type { HomeStep } from './homeSteps';
import { needsALook, resultWords, usualWords } from './stepWords';
import { type StepInLap, visitsOfLap } from './visits';
import { countOf, formatDuration } from '../../base/text';
import type { CapturedImage } from '../../model/photo';
import type { LapResults, RunPlan } from '../../model/run';

export interface StepRow {
  /** The step that has the row's words. */
  lead: StepInLap;
  /** Set where the lead is a waypoint. */
  waypointNumber: number | null;
  /** The lead is one of a waypoint's steps. */
  isNested: boolean;
  folded: StepInLap[];
}

const wentWithWaypoint = ({ result }: StepInLap): boolean => result.code === 'skippedWithWaypoint';

/** A step leads a row of its own where it has a reason to give, or the row before is full. */
export function stepRows(plan: RunPlan, results: LapResults, mostMarks: number): StepRow[] {
  const rows: StepRow[] = [];
  for (const visit of visitsOfLap(plan, results, 1)) {
    for (const entry of visit.steps) {
      const isWaypoint = entry.step === visit.waypoint;
      const isNested = !isWaypoint && visit.result !== null;
      const hasReason = needsALook(entry.result) && !wentWithWaypoint(entry);
      const last = rows.at(-1);
      if (last && isNested && !hasReason && last.folded.length < mostMarks) last.folded.push(entry);
      else
        rows.push({
          lead: entry,
          waypointNumber: isWaypoint ? visit.number : null,
          isNested,
          folded: [],
        });
    }
  }
  return rows;
}

export function withHomeRows(rows: readonly StepRow[], homeSteps: readonly HomeStep[]): StepRow[] {
  const homeRows = homeSteps.map((lead) => ({
    lead,
    waypointNumber: null,
    isNested: false,
    folded: [],
  }));
  const placeOf = ({ lead }: { lead: StepInLap | HomeStep }): number =>
    'beforeIndex' in lead ? lead.beforeIndex - 0.5 : lead.index;
  return [...rows, ...homeRows].sort((a, b) => placeOf(a) - placeOf(b));
}

export function activeStepOf({ lead, folded }: StepRow): StepInLap | undefined {
  return [lead, ...folded].find(({ result }) => result.state === 'active');
}

/** Finds among a lap's photos a capture's own, or what the camera saw where a step failed. */
export function photoFinder(
  photos: readonly CapturedImage[],
): (entry: StepInLap) => CapturedImage | undefined {
  const byId = new Map(photos.map((photo) => [photo.id, photo]));
  const failureViews = new Map(
    photos.filter(({ kind }) => kind === 'failure').map((photo) => [photo.stepId, photo]),
  );
  return ({ step, result }) =>
    byId.get(result.photoId ?? '') ??
    (['failed', 'skipped'].includes(result.state) ? failureViews.get(step.id) : undefined);
}

/** Why it went wrong, or else how long it took. */
export function rowWords(
  { lead: { step, result }, folded }: StepRow,
  usualMs: number | null,
): string {
  const skippedCount = folded.filter(wentWithWaypoint).length;
  const time =
    result.durationMs > 0 && `${formatDuration(result.durationMs)}${usualWords(usualMs)}`;
  const words = resultWords(step, result);
  const parts = needsALook(result)
    ? [words, skippedCount > 0 && `${countOf(skippedCount, 'step')} skipped with it`]
    : [time, words];
  return parts.filter(Boolean).join(' · ');
}
