/* When a person is called: for a run's end or pause, and for a battery that no run will see to. */
import { isLow, percentOf } from '../../robot/power/powerState';
import type { Observation } from '../observation';
import { type Attention, attentionFor } from '../progress/attention';
import { resumerOf } from '../resumePolicy';
import { goesHome, type Run } from '../state';

/** A falling battery is told again each time that it has lost this much more. */
const REPEAT_EVERY_PERCENT = 5;

export interface RunAlert {
  kind: 'ended' | 'paused' | 'awaitsPerson' | 'batteryLow' | 'batteryUnknown' | 'notCharging';
  attention: Attention;
  /** The latest run, as it stands. Its state has the reason for a pause or an end. */
  run: Run;
}

export function alertForChange(before: Run | null, run: Run): RunAlert | null {
  const attention = attentionFor(before, run);
  const { status, pause } = run.state;
  const kinds = { running: 'awaitsPerson', paused: 'paused' } as Partial<
    Record<string, RunAlert['kind']>
  >;
  const kind = pause?.reason === 'notCharging' ? 'notCharging' : (kinds[status] ?? 'ended');
  return attention && { kind, attention, run };
}

function powerTrouble(
  run: Run,
  { charge, contact }: Observation,
  lowPercent: number,
): RunAlert['kind'] | null {
  const { status, phase } = run.state;
  const isLeftAlone = status !== 'running' && resumerOf(run) === 'person';
  const isUnplugged = contact !== 'charging' && contact !== 'cable';
  const isUncaredFor = isLeftAlone || !goesHome(run) || contact === 'notCharging';
  if (isUncaredFor && isUnplugged && isLow(charge, lowPercent)) return 'batteryLow';
  if (phase.kind === 'ended') return contact === 'notCharging' ? 'notCharging' : null;
  return charge.kind === 'lost' && goesHome(run) ? 'batteryUnknown' : null;
}

/** Gives a function that tells each trouble with the power once. */
export function createPowerWatch(
  lowPercent: number,
): (run: Run, seen: Observation) => RunAlert | null {
  let told = '';
  return (run, seen) => {
    // An outage makes the power unknown, which is no news.
    if (seen.charge.kind === 'unknown' && seen.contact !== 'notCharging') return null;
    const kind = powerTrouble(run, seen, lowPercent);
    const percent = kind === 'batteryLow' ? percentOf(seen.charge) : null;
    const key = `${kind} ${Math.floor((percent ?? 0) / REPEAT_EVERY_PERCENT)}`;
    const isNews = key !== told;
    told = key;
    return kind && isNews ? { kind, attention: 'trouble', run } : null;
  };
}

/** Empty where the run's own screen says it. */
export function alertWords({ kind, run }: RunAlert): string {
  const words: Partial<Record<RunAlert['kind'], string>> = {
    batteryLow: 'The robot’s battery is low, and it will not go and charge by itself.',
    batteryUnknown: `The battery no longer reports, so ${run.plan.mission.name} cannot tell when to charge.`,
    notCharging: 'The robot is not charging on its dock.',
  };
  return words[kind] ?? '';
}
