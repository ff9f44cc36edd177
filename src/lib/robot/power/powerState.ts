/* What is known of the robot's power, and what that says of its dock. Pure. */
import { distanceM, type Pose2D } from '../../base/geometry/pose';
import type { Home } from '../../model/home';

/** Within this of the dock's pose, the robot stands on the contacts. */
export const ON_CONTACTS_M = 0.1;
/** How far off the localizer may place a robot that is on its dock. */
const BY_THE_DOCK_M = 0.5;
/** What a battery may have lost since it fell silent. */
const SILENCE_MARGIN_PERCENT = 10;

/** Percentages go from 0 to 100, and are steady: one wild reading changes nothing. */
export type Charge =
  | { kind: 'known'; percent: number }
  /** The link is up, but the topic has fallen silent or has stopped giving a percentage. */
  | { kind: 'lost'; lastPercent: number }
  | { kind: 'unknown' };

/** `losing`: the battery says that it is plugged in, and it drains all the same. */
export type Supply = 'charging' | 'full' | 'losing' | 'draining' | 'unknown';

export interface PowerState {
  charge: Charge;
  supply: Supply;
  volts: number | null;
  /** The base's own `is_docked`, where it has one. */
  isDocked: boolean | null;
  /** Our own docking has succeeded, and the robot has not moved since. */
  isDockedByUs: boolean;
}

export const UNKNOWN_POWER: PowerState = {
  charge: { kind: 'unknown' },
  supply: 'unknown',
  volts: null,
  isDocked: null,
  isDockedByUs: false,
};

/**
 * - `charging`: on Home's dock, and charging or full.
 * - `docked`: on it, and nothing shows whether power flows.
 * - `notCharging`: on it, or put there by us, with evidence of discharge.
 * - `cable`: plugged into something that the app cannot undock from.
 * - `unknown`: by the dock or nowhere known, so it may be on it.
 */
export type Contact = 'charging' | 'docked' | 'notCharging' | 'cable' | 'away' | 'unknown';

export type DockPlace = Pick<Home, 'dock' | 'pose'>;

const ON_DOCK: Record<Supply, Contact> = {
  charging: 'charging',
  full: 'charging',
  losing: 'notCharging',
  draining: 'notCharging',
  unknown: 'docked',
};

export const percentOf = (charge: Charge): number | null =>
  charge.kind === 'known' ? charge.percent : null;

export function isLow(charge: Charge, lowPercent: number): boolean {
  if (charge.kind === 'lost') return charge.lastPercent < lowPercent + SILENCE_MARGIN_PERCENT;
  return charge.kind === 'known' && charge.percent < lowPercent;
}

export const isPluggedIn = (supply: Supply): boolean =>
  supply === 'charging' || supply === 'full' || supply === 'losing';

export const isOnDock = (contact: Contact): boolean =>
  contact === 'charging' || contact === 'docked' || contact === 'notCharging';

export function contactOf(power: PowerState, pose: Pose2D | null, home: DockPlace | null): Contact {
  const { supply, isDocked, isDockedByUs } = power;
  const offDock = isPluggedIn(supply) ? 'cable' : 'away';
  if (!home || home.dock === 'none') return offDock;
  if (isDocked === false) return isDockedByUs ? 'notCharging' : offDock;
  if (isDocked || isDockedByUs) return ON_DOCK[supply];
  const awayM = pose && distanceM(pose, home.pose);
  if (awayM !== null && awayM > BY_THE_DOCK_M) return offDock;
  const isOnContacts = isPluggedIn(supply) || (awayM !== null && awayM <= ON_CONTACTS_M);
  return isOnContacts ? ON_DOCK[supply] : 'unknown';
}
