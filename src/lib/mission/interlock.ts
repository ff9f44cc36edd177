/*
 * Whether the robot may set off. It is asked before a run starts, before a paused run goes on, and
 * just before every goal of a run, Home's included. What the robot cannot tell us passes.
 *
 * A run sets off for one of these causes, and only where this file then has no objection:
 * - A tap on Run, Test, Redo or Resume, or the `run` command.
 * - A start of an armed schedule, after a countdown.
 * - The end of the step before, a low battery or the run's end, while the run is not paused.
 * - A pause that resumePolicy.ts lets the run end by itself, after a countdown: the link is back, it
 *   has charged, or a minute has passed with nobody attending. A person's pause is never one of those.
 *
 * Stop ends the run, and calls off any start or countdown that is under way.
 */
import type { HomeLeg } from './homeLegs';
import type { Observation } from './observation';
import type { Consent, WarningCode } from '../model/consent';
import type { MissionStep } from '../model/mission';
import { stepTitle } from '../model/stepTitle';

export interface Departure {
  /** What is about to be sent: one step of a run, or at its start all of them. */
  steps: readonly (MissionStep | HomeLeg)[];
  /** A start or a resume that no tap has just caused. */
  isByItself: boolean;
  consent: Consent;
}

export type Objection =
  | { code: 'linkLost' | 'leftScreen' | 'lostLocalizer' }
  | { code: 'otherDriver' | 'notAtRest' | 'cable' | 'homeOnOtherMap' }
  | { code: 'otherMap'; names: readonly string[] };

/** These are the robot's state at one moment. Only a person who is there can overrule them. */
export const ONLY_BY_TAP: readonly WarningCode[] = ['otherDriver', 'notAtRest', 'cable'];

const VELOCITY_TYPE = /\/Twist(Stamped)?$/;
const DOCKING_TYPE = /\/(Dock|Undock)(Robot)?$/;

/** A mission's own docking is left out, since it is meant for a robot that is plugged in. */
export function movesBase(step: MissionStep): boolean {
  if (step.type === 'publish') return VELOCITY_TYPE.test(step.msgType);
  return step.type === 'waypoint' || (step.type === 'action' && !DOCKING_TYPE.test(step.msgType));
}

/** Consent is to a kind of warning, on one map. */
export function acceptedCodes(
  consent: Consent,
  { map }: Pick<Observation, 'map'>,
): readonly WarningCode[] {
  return map.isOther(consent.mapId) ? [] : consent.codes;
}

function driverObjection({ steps, isByItself }: Departure, seen: Observation): Objection | false {
  const { driver, isNotSeenToStop } = seen;
  if (driver === 'externalGoal') return { code: 'otherDriver' };
  if (isByItself) return (driver !== null || isNotSeenToStop) && { code: 'notAtRest' };
  // An operator who sends a run on gives up their own goal for its next waypoint.
  const keepsOwnGoal = driver === 'operator' && steps[0]?.type !== 'waypoint';
  return (driver === 'unknown' || keepsOwnGoal) && { code: 'notAtRest' };
}

/** All that speaks against a departure and has no consent. Undocking needs neither a pose nor a map. */
export function interlock(departure: Departure, seen: Observation): Objection[] {
  const { steps, consent } = departure;
  const waysHome = steps.flatMap((step) => ('homePose' in step ? step.homePose : []));
  const waypoints = steps
    .filter((step) => !('homeLeg' in step))
    .filter((step) => step.type === 'waypoint');
  const strays = waypoints.filter(({ pose }) => seen.map.isOther(pose.mapId));
  const navigates = waypoints.length + waysHome.length > 0;
  const objections: (Objection | false)[] = [
    !seen.isConnected && { code: 'linkLost' },
    !seen.isOnScreen && { code: 'leftScreen' },
    navigates && seen.isLocalizerLost && { code: 'lostLocalizer' },
    driverObjection(departure, seen),
    (navigates || steps.some(movesBase)) && seen.contact === 'cable' && { code: 'cable' },
    strays.length > 0 && { code: 'otherMap', names: strays.map(stepTitle) },
    waysHome.some(({ mapId }) => seen.map.isOther(mapId)) && { code: 'homeOnOtherMap' },
  ];
  const accepted: readonly string[] = acceptedCodes(consent, seen);
  return objections.filter((one) => one !== false).filter(({ code }) => !accepted.includes(code));
}
