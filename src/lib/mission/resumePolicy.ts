/* What each pause means: who may send the run on, whether it may go home, and when it is given up. */
import type { Run } from './state';
import type { PauseReason } from '../model/run';

/**
 * - `person`: only a person moves the robot, whatever happens during the pause.
 * - `retry`: an unattended run tries again after a minute, three times. Any other waits for a person.
 * - `link`: a run that carries on goes on once the link is back. Any other is as for `retry`.
 * - `charge`: any run goes on once it has charged on its dock.
 */
export type Resumer = 'person' | 'retry' | 'link' | 'charge';

interface ResumePolicy {
  resumer: Resumer;
  /** For an unattended run that cannot go on. The way home still has to pass the interlock. */
  mayGoHome: boolean;
  /** An unattended run that has been held this long, with the link up, is given up. */
  expiresAfterMs: number;
  /** False where the operator has caused it, has only just opened the app, or is not needed. */
  alerts: boolean;
}

const MINUTE_MS = 60_000;
const BY_PERSON = { resumer: 'person', mayGoHome: false, expiresAfterMs: Infinity } as const;
const RETRY = { resumer: 'retry', mayGoHome: true, expiresAfterMs: 4 * MINUTE_MS } as const;
const ON_DOCK = { resumer: 'charge', mayGoHome: false, expiresAfterMs: 720 * MINUTE_MS } as const;

export const RESUME_POLICIES: Record<PauseReason, ResumePolicy> = {
  operator: { ...BY_PERSON, alerts: false },
  stick: { ...BY_PERSON, alerts: false },
  goal: { ...BY_PERSON, alerts: false },
  robotClosed: { ...BY_PERSON, alerts: false },
  goalCanceled: { ...BY_PERSON, alerts: true },
  // Off a dock, someone has to plug the robot in, and to take the cable off again.
  batteryLow: { ...BY_PERSON, alerts: true },
  charging: { ...ON_DOCK, alerts: false },
  notCharging: { ...ON_DOCK, alerts: true },
  linkLost: { ...RETRY, resumer: 'link', alerts: true },
  leftScreen: { ...RETRY, alerts: false },
  restarted: { ...RETRY, alerts: false },
  storage: { ...RETRY, alerts: true },
  photoStorage: { ...RETRY, alerts: true },
  notSent: { ...RETRY, alerts: true },
  outcomeUnknown: { ...RETRY, alerts: true },
  goalReplaced: { ...RETRY, alerts: true },
  otherDriver: { ...RETRY, alerts: true },
  returnFailed: { ...RETRY, alerts: true },
  leftWaypoint: { ...RETRY, alerts: true },
  navigatorInactive: { ...RETRY, alerts: true },
  goalsRejected: { ...RETRY, alerts: true },
  waypointsMissed: { ...RETRY, alerts: true },
  emptyLap: { ...RETRY, alerts: true },
  otherMap: { ...RETRY, alerts: true },
  lostLocalizer: { ...RETRY, alerts: true },
  cable: { ...RETRY, mayGoHome: false, alerts: true },
  homeOnOtherMap: { ...RETRY, mayGoHome: false, alerts: true },
  homeFailed: { ...RETRY, mayGoHome: false, alerts: true },
};

export const POLICY_LIMITS = {
  retryAfterMs: MINUTE_MS,
  tries: 3,
  /** From the last tap on Run or Resume. A schedule's consent lasts while it is armed. */
  consentByHandMs: 720 * MINUTE_MS,
  /** Other consoles repeat a Stop for this long, so after a longer outage one may have been missed. */
  noLinkMs: 30 * MINUTE_MS,
  programNoLinkMs: 3 * MINUTE_MS,
  /** With the app closed or off the screen. A round is never taken up long after its time. */
  appAwayMs: 5 * MINUTE_MS,
};

export function isPersonsPause(pause: { reason: PauseReason } | null): boolean {
  return pause !== null && RESUME_POLICIES[pause.reason].resumer === 'person';
}

export function hasConsentLapsed({ consentEndsAt }: Run['state'], now: number): boolean {
  return now >= (consentEndsAt ?? Infinity);
}

/** Who sends this run on. Without consent, that is always a person. */
export function resumerOf({ plan, state }: Run, now = state.lastEventAt): Resumer {
  if (!state.pause || hasConsentLapsed(state, now)) return 'person';
  const { resumer } = RESUME_POLICIES[state.pause.reason];
  if (resumer === 'person' || resumer === 'charge') return resumer;
  if (resumer === 'link' && state.carriesOn && state.doubt !== 'mayHaveRun') return 'link';
  return plan.isUnattended ? 'retry' : 'person';
}
