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

type PowerSeen = Pick<Observation, 'charge' | 'contact'>;
type IdleCall = 'batteryLow' | 'notCharging';

function isRunningDown({ charge, contact }: PowerSeen, lowPercent: number): boolean {
  return contact !== 'charging' && contact !== 'cable' && isLow(charge, lowPercent);
}

/** For a robot that no run looks after. */
function idleCall(seen: PowerSeen, lowPercent: number): IdleCall | null {
  if (isRunningDown(seen, lowPercent)) return 'batteryLow';
  return seen.contact === 'notCharging' ? seen.contact : null;
}

function powerCall(run: Run, seen: PowerSeen, lowPercent: number): AlertKind | null {
  const { status, phase, isLowAccepted } = run.state;
  if (phase.kind === 'ended') return idleCall(seen, lowPercent);
  const isLeftAlone = status !== 'running' && resumerOf(run) === 'person';
  const isUncaredFor =
    isLeftAlone || isLowAccepted || !goesHome(run) || seen.contact === 'notCharging';
  if (isUncaredFor && isRunningDown(seen, lowPercent)) return 'batteryLow';
  return seen.charge.kind === 'lost' && goesHome(run) ? 'batteryUnknown' : null;
}

function attentionOf(kind: AlertKind, run: Run): Attention {
  const isSuccess = kind === 'ended' && run.state.status === 'succeeded' && !run.state.notHome;
  return isSuccess && !hasGaps(summaryOf(run)) ? 'done' : 'trouble';
}

/** A call is told once, and again where its `turn` has changed. */
function createTeller(): <Kind>(kind: Kind | null, turn: unknown[]) => Kind | null {
  let told = '';
  return (kind, turn) => {
    const before = told;
    told = [kind, ...turn].join();
    return told === before ? null : kind;
  };
}

function createPowerTeller(): <Kind>(
  kind: Kind | null,
  seen: PowerSeen,
  of: string,
) => Kind | null {
  const tell = createTeller();
  return (kind, { charge, contact }, of) => {
    // An outage makes the power unknown, which is no news.
    if (charge.kind === 'unknown' && contact !== 'notCharging') return null;
    const band = Math.floor(Number(percentOf(charge)) / REPEAT_EVERY_PERCENT);
    return tell(kind, [of, kind === 'batteryLow' && band]);
  };
}

const passOf = ({ plan, state }: Run): string => `${plan.id} ${state.pass}`;

const alertFor = (run: Run, kind: AlertKind | null): RunAlert | null =>
  kind && { kind, attention: attentionOf(kind, run), run };

export function createAlertWatch(lowPercent: number): AlertWatch {
  const [tellOfRun, tellOfPower] = [createTeller(), createPowerTeller()];
  return {
    ofRun(run) {
      const kind = runCall(run);
      const turn = [passOf(run), kind === 'awaitsPerson' && run.state.attemptCount];
      return alertFor(run, tellOfRun(kind, turn));
    },
    ofPower: (run, seen) =>
      alertFor(run, tellOfPower(powerCall(run, seen, lowPercent), seen, passOf(run))),
  };
}

/** Gives what has not been told yet of a robot that has had no run. */
export function createIdleWatch(lowPercent: number): (seen: PowerSeen) => IdleCall | null {
  const tell = createPowerTeller();
  return (seen) => tell(idleCall(seen, lowPercent), seen, '');
}
