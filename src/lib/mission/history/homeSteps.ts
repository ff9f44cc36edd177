/* The legs to and from Home, as steps among the mission's own. */
import type { StepInLap } from './visits';
import {
  PENDING,
  reason,
  type RunPlan,
  type StepResult,
  type TimelineEntry,
} from '../../model/run';
import { legsHome } from '../homeLegs';
import { stepAt } from '../plan';
import { goesHome, tripPlace } from '../rules/trips';
import { goesRound, type Run } from '../state';

export interface HomeStep extends StepInLap {
  /** The mission's step that it goes before. Past the last, it goes at the end. */
  beforeIndex: number;
}

const STATES = { succeeded: 'succeeded', failed: 'failed', interrupted: 'skipped' } as const;

/** A further try at a leg takes the place of the one before. */
function add(
  steps: HomeStep[],
  plan: RunPlan,
  index: number,
  beforeIndex: number,
  result: StepResult,
): void {
  const last = steps.at(-1);
  if (
    last?.index === index &&
    last.beforeIndex === beforeIndex &&
    last.result.state !== 'succeeded'
  )
    steps.pop();
  steps.push({
    index,
    beforeIndex,
    step: { ...stepAt(plan, index), id: `home ${steps.length}` },
    result,
  });
}

export function storedHomeSteps(
  { plan, timeline }: { plan: RunPlan; timeline: readonly TimelineEntry[] },
  lap: number,
): HomeStep[] {
  const steps: HomeStep[] = [];
  for (const entry of timeline) {
    if (entry.kind !== 'attempt' || entry.lap !== lap || entry.beforeIndex === undefined) continue;
    const { code, message, errorCode, warnings, attemptNumber, startedAt, endedAt } = entry;
    add(steps, plan, entry.index, entry.beforeIndex, {
      ...PENDING,
      ...reason(code, { message, errorCode, warnings }),
      state: STATES[entry.ending],
      attemptNumber,
      startedAt,
      endedAt,
      durationMs: (endedAt ?? startedAt) - startedAt,
    });
  }
  return steps;
}

export function liveHomeSteps(run: Run): HomeStep[] {
  const { plan, state } = run;
  const { trip, lap, homeAttempts, results } = state;
  const steps = storedHomeSteps({ plan, timeline: homeAttempts }, lap);
  const active: StepResult = {
    ...PENDING,
    state: 'active',
    attemptNumber: trip?.attemptNumber ?? 1,
  };
  trip?.legs.forEach((leg, turn) =>
    add(steps, plan, leg, tripPlace(run), turn === 0 ? active : PENDING),
  );
  if (plan.home && goesHome(run) && !goesRound(run) && !trip?.ending) {
    for (const leg of legsHome(plan.home)) add(steps, plan, leg, results.length, PENDING);
  }
  return steps;
}
