/* What a lap is missing, and the pass that makes up for it. */
import { callsForRedo, lapFindings } from './findings/findingsOf';
import type { RunRequest } from './plan';
import { kindOf } from './steps/kinds';
import type { RunRecord } from '../db/runRecords';
import type { MissionContent, MissionStep } from '../model/mission';
import type { CapturedImage } from '../model/photo';
import { PENDING, reason, standingOf, type StepResult } from '../model/run';
import { groupSteps } from '../model/stepGroups';
import { stepTitle } from '../model/stepTitle';

export interface RedoSource {
  record: RunRecord;
  lap: number;
  /** That lap's. */
  photos: readonly CapturedImage[];
  /** The mission as it is now, since a waypoint may have been mended. Null where it is gone. */
  saved: MissionContent | null;
}

export interface RedoPlan {
  /** Null where nothing is left to do. */
  request: RunRequest | null;
  /** The commands among its steps that have been sent before. */
  repeats: string[];
}

/** One step of the lap. `step` is that step in the mission as it is now. */
interface Candidate {
  index: number;
  asItWas: MissionStep;
  step: MissionStep | undefined;
  isOwed: boolean;
  isRepeat: boolean;
  mayRun: boolean;
}

/** Each step by its waypoint's id and its own, so that one moved to another waypoint is not found. */
function placesOf({ steps }: MissionContent): string[] {
  return groupSteps(steps).flatMap(({ waypoint, start, end }) =>
    steps.slice(start, end).map(({ id, type }) => `${waypoint?.id}/${id}/${type}`),
  );
}

/**
 * A waypoint with anything missing is driven to and gone through again, but for its good photos: a
 * capture may need the lamp that the step before it switches on.
 */
export function planRedo(source: RedoSource, repeatsCommands: boolean): RedoPlan {
  const { record, lap, photos, saved } = source;
  const { id: runId, missionId, mission, scope } = record.plan;
  const earlier = record.laps[lap - 1];
  if (!earlier || scope.kind === 'oneStep') return { request: null, repeats: [] };
  const current = saved ?? mission;
  const savedSteps = new Map(placesOf(current).map((place, at) => [place, current.steps[at]]));
  const stepsNow = placesOf(mission).map((place) => savedSteps.get(place));
  const findings = lapFindings({
    plan: record.plan,
    lap,
    results: earlier,
    photos,
    hasAllPhotos: true,
  });
  const owedIndexes = new Set(findings.filter(callsForRedo).map(({ place }) => place?.index));

  // A step's result is its best pass's, and may say nothing of a later one that was cut short.
  const sentIndexes = new Set(
    record.timeline.flatMap((entry) =>
      entry.kind === 'attempt' && entry.lap === lap && !entry.homeLeg ? entry.index : [],
    ),
  );

  function isToDo(result: StepResult, index: number): boolean {
    const standing = standingOf(result);
    // A loop always ends part-way through a lap, and the rest of that lap was never owed.
    return standing === 'open' ? lap === 1 : standing !== 'done' || owedIndexes.has(index);
  }

  function candidateAt(asItWas: MissionStep, index: number): Candidate {
    const [result, step] = [earlier![index], stepsNow[index]];
    const wasSent = result?.startedAt !== null || sentIndexes.has(index);
    const isRepeat = wasSent && !kindOf(asItWas).isRepeatable;
    const mayRun = step !== undefined && (repeatsCommands || !isRepeat);
    return { index, asItWas, step, isRepeat, mayRun, isOwed: !!result && isToDo(result, index) };
  }

  const steps = [...mission.steps];
  const results = steps.map((): StepResult | null => null);
  const deleted: string[] = [];
  const repeats: string[] = [];

  function leaveOut({ index, asItWas, step }: Candidate, start: number): void {
    results[index] = { ...PENDING, ...reason(step ? 'notRepeated' : 'deleted'), state: 'skipped' };
    // A deleted waypoint is named for its steps too.
    if (!step && (index === start || stepsNow[start])) deleted.push(stepTitle(asItWas));
  }

  function takeIn({ index, step, isRepeat }: Candidate): void {
    steps[index] = step!;
    results[index] = PENDING;
    if (isRepeat) repeats.push(stepTitle(step!));
  }

  for (const { start, end } of groupSteps(mission.steps)) {
    const group = mission.steps
      .slice(start, end)
      .map((step, offset) => candidateAt(step, start + offset))
      .filter(({ index, asItWas }) => earlier[index] || asItWas.type === 'waypoint');
    const owed = group.filter(({ isOwed }) => isOwed);
    owed.filter(({ mayRun }) => !mayRun).forEach((candidate) => leaveOut(candidate, start));
    if (!owed.some(({ mayRun }) => mayRun)) continue;
    group
      .filter(({ mayRun, isOwed, asItWas }) => mayRun && (isOwed || asItWas.type !== 'capture'))
      .forEach(takeIn);
  }
  const redo = { runId, lap, results, deleted };
  const { usesHome } = current;
  const request = { missionId, mission: { ...mission, usesHome, steps }, scope, redo };
  return { request: results.includes(PENDING) ? request : null, repeats };
}
