/* A lap as a list shows it: a row for each waypoint, with its steps folded into marks. */
import type { HomeStep } from './homeSteps';
import { resultWords, usualWords } from './stepWords';
import { type StepInLap, visitsOfLap } from './visits';
import { countOf, formatDuration } from '../../base/text';
import type { Finding } from '../../model/finding';
import { type CapturedImage } from '../../model/photo';
import { readingOf, readingWords } from '../../model/reading';
import type { LapResults, RunPlan } from '../../model/run';
import { wordsAtWaypoint } from '../findings/findingWords';
import { mostUrgentFirst } from '../findings/findingsOf';

export interface StepRow {
  /** The step that has the row's words. */
  lead: StepInLap;
  /** Set where the lead is a waypoint. */
  waypointNumber: number | null;
  /** The lead is one of a waypoint's steps. */
  isNested: boolean;
  folded: StepInLap[];
}

const hasFailed = ({ result }: StepInLap): boolean => ['failed', 'skipped'].includes(result.state);
const wentWithWaypoint = ({ result }: StepInLap): boolean => result.code === 'skippedWithWaypoint';

const hasOwnReason = (entry: StepInLap): boolean =>
  entry.result.isAway || (hasFailed(entry) && !wentWithWaypoint(entry));

/** A step leads a row of its own where it has a reason to give, or the row before is full. */
export function stepRows(
  plan: RunPlan,
  results: LapResults,
  mostMarks: number,
  findings: readonly Finding[] = [],
): StepRow[] {
  const findingsByStep = new Map(findings.map((finding) => [finding.place?.index, finding]));
  const rows: StepRow[] = [];
  for (const visit of visitsOfLap(plan, results, 1)) {
    for (const step of visit.steps) {
      const entry = { ...step, finding: findingsByStep.get(step.index) };
      const isWaypoint = entry.step === visit.waypoint;
      const isNested = !isWaypoint && visit.result !== null;
      const hasReason = hasOwnReason(entry);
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
  return (entry) =>
    byId.get(entry.result.photoId ?? '') ??
    (hasFailed(entry) ? failureViews.get(entry.step.id) : undefined);
}

/** The most urgent among the row's steps. */
export function rowFinding({ lead, folded }: StepRow): Finding | undefined {
  return mostUrgentFirst([lead, ...folded].flatMap(({ finding }) => finding ?? []))[0];
}

/** Why it went wrong, or else what was read there and how long it took. */
export function rowWords(
  row: StepRow,
  usualMs: number | null,
  photoOf?: (entry: StepInLap) => CapturedImage | undefined,
): string {
  const { lead, folded } = row;
  const { step, result } = lead;
  const words = resultWords(step, result);
  const finding = rowFinding(row);
  if (hasFailed(lead) || result.isAway) {
    const skippedCount = folded.filter(wentWithWaypoint).length;
    const skipped = skippedCount > 0 && `${countOf(skippedCount, 'step')} skipped with it`;
    return [words, skipped].filter(Boolean).join(' · ');
  }
  if (finding) return finding.code === 'offTarget' ? words : wordsAtWaypoint(finding);
  const readings = [lead, ...folded].map((entry) => {
    const photo = photoOf?.(entry);
    const reading = photo && readingOf(photo);
    return reading && readingWords(reading);
  });
  const time =
    result.durationMs > 0 && `${formatDuration(result.durationMs)}${usualWords(usualMs)}`;
  return [...readings, time, words].filter(Boolean).join(' · ');
}
