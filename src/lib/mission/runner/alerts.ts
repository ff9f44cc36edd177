/* When a person is called: for a run's end or pause, and for a battery that no run will see to. */
import { hasGaps } from '../../model/runSummary';
import { isLow, percentOf } from '../../robot/power/powerState';
import { summaryOf } from '../history/totals';
import type { Observation } from '../observation';
import { RESUME_POLICIES, resumerOf } from '../resumePolicy';
import { goesHome, presentStep, type Run } from '../state';

/** A falling battery is told again each time that it has lost this much more. */
const REPEAT_EVERY_PERCENT = 5;

/** `done` is a run with nothing missed. `trouble` is any other end, or a run that needs help. */
export type Attention = 'done' | 'trouble';

type AlertKind =
  'ended' | 'paused' | 'awaitsPerson' | 'batteryLow' | 'batteryUnknown' | 'notCharging';

export interface RunAlert {
  kind: AlertKind;
  attention: Attention;
  /** The latest run, as it stands. Its state has the reason for a pause or an end. */
  run: Run;
}

/** Each gives what has not been told yet, or null. */
export interface AlertWatch {
  ofRun(run: Run): RunAlert | null;
  ofPower(run: Run, seen: Observation): RunAlert | null;
}

/** Empty where the run's own screen says it. */
export const ALERT_WORDS: Record<AlertKind, string> = {
  ended: '',
  paused: '',
  awaitsPerson: '',
  batteryLow: 'The robot’s battery is low, and it will not go and charge by itself.',
  batteryUnknown: 'The battery no longer reports, so the run cannot tell when to charge.',
  notCharging: 'The robot is not charging on its dock.',
};

/** An abort is a person's own doing, unless the run was given up with nobody there. */
function runCall(run: Run): AlertKind | null {
  const { status, phase, endCode, pause, attempt } = run.state;
  if (phase.kind === 'ended')
    return status === 'aborted' && endCode !== 'nobodyToAsk' ? null : 'ended';
  if (pause?.reason === 'notCharging') return pause.reason;
  if (pause && RESUME_POLICIES[pause.reason].alerts && resumerOf(run) !== 'link') return 'paused';
  const step = attempt && presentStep(run);
  return step?.type === 'wait' && step.until === 'person' ? 'awaitsPerson' : null;
}

function powerCall(
  run: Run,
  { charge, contact }: Observation,
  lowPercent: number,
): AlertKind | null {
  const { status, phase, isLowAccepted } = run.state;
  const isLeftAlone = status !== 'running' && resumerOf(run) === 'person';
  const isUnplugged = contact !== 'charging' && contact !== 'cable';
  const isUncaredFor = isLeftAlone || isLowAccepted || !goesHome(run) || contact === 'notCharging';
  if (isUncaredFor && isUnplugged && isLow(charge, lowPercent)) return 'batteryLow';
  if (phase.kind === 'ended') return contact === 'notCharging' ? contact : null;
  return charge.kind === 'lost' && goesHome(run) ? 'batteryUnknown' : null;
}

function attentionOf(kind: AlertKind, run: Run): Attention {
  const isSuccess = kind === 'ended' && run.state.status === 'succeeded' && !run.state.notHome;
  return isSuccess && !hasGaps(summaryOf(run)) ? 'done' : 'trouble';
}

/** A call is told once, and again where its `turn` has changed. */
function createTeller(): (run: Run, kind: AlertKind | null, turn: unknown) => RunAlert | null {
  let told = '';
  return (run, kind, turn) => {
    const before = told;
    told = [run.plan.id, run.state.pass, kind, turn].join();
    return kind && told !== before ? { kind, attention: attentionOf(kind, run), run } : null;
  };
}

export function createAlertWatch(lowPercent: number): AlertWatch {
  const [tellOfRun, tellOfPower] = [createTeller(), createTeller()];
  return {
    ofRun(run) {
      const kind = runCall(run);
      return tellOfRun(run, kind, kind === 'awaitsPerson' && run.state.attemptCount);
    },
    ofPower(run, seen) {
      // An outage makes the power unknown, which is no news.
      if (seen.charge.kind === 'unknown' && seen.contact !== 'notCharging') return null;
      const kind = powerCall(run, seen, lowPercent);
      const band = Math.floor(Number(percentOf(seen.charge)) / REPEAT_EVERY_PERCENT);
      return tellOfPower(run, kind, kind === 'batteryLow' && band);
    },
  };
}
