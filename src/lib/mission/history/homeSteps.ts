/* The legs to and from Home, as steps among the mission's own. */
import type { StepInLap } from './visits';
import {
  type HomeLegName,
  PENDING,
  reason,
  type RunPlan,
  type StepResult,
  type TimelineEntry,
} from '../../model/run';
import { homeLegStep, legHome } from '../homeLegs';
import { presentResult } from '../rules/draft';
import { goesHome, goesRound, presentHomeLeg, presentIndex, type Run } from '../state';

export interface HomeStep extends StepInLap {
  leg: HomeLegName;
  /** The mission's step that it goes before. Past the last, it goes at the end. */
  beforeIndex: number;
}

const STATES = { succeeded: 'succeeded', failed: 'failed', interrupted: 'skipped' } as const;

/** A further try at a leg takes the place of the one before. */
function add(
  steps: HomeStep[],
  { home }: RunPlan,
  leg: HomeLegName,
  index: number,
  result: StepResult,
): void {
  const last = steps.at(-1);
  if (last?.leg === leg && last.index === index && last.result.state !== 'succeeded') steps.pop();
  const step = { ...homeLegStep(home!, leg), id: `home ${steps.length}` };
  steps.push({ leg, index, beforeIndex: index, step, result });
}

export function storedHomeSteps(
  { plan, timeline }: { plan: RunPlan; timeline: readonly TimelineEntry[] },
  lap: number,
): HomeStep[] {
  const steps: HomeStep[] = [];
  for (const entry of timeline) {
    if (entry.kind !== 'attempt' || entry.lap !== lap || !entry.homeLeg) continue;
    const { code, message, errorCode, warnings, attemptNumber, startedAt, endedAt } = entry;
    add(steps, plan, entry.homeLeg, entry.index, {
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
  const steps = storedHomeSteps({ plan, timeline: state.homeAttempts }, state.lap);
  const leg = presentHomeLeg(run);
  if (leg) add(steps, plan, leg, presentIndex(run), { ...presentResult(state), state: 'active' });
  if (goesHome(run) && !goesRound(run) && !['toEnd', 'ended'].includes(state.phase.kind))
    add(steps, plan, legHome(plan.home!), state.results.length, PENDING);
  return steps;
}
