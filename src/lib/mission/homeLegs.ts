/* The way to and from Home. Its legs are no part of the mission, so their indexes are negative. */
import type { Home } from '../model/home';
import { type MissionStep, STEP_DEFAULTS } from '../model/mission';
import { DOCK_ACTIONS, dockGoal } from '../robot/docking/dockActions';

export const HOME_LEGS = { undock: -1, drive: -2, dock: -3 } as const;

export type HomeLeg = MissionStep & { homeLeg: keyof typeof HOME_LEGS };

/** `maybe`: by its dock or nowhere known, and not heard to be plugged in. */
export type DockSign = 'on' | 'maybe' | 'off';

/** A TurtleBot 4 docks only from within sight. Nav2's docking drives there by itself. */
const STAGING_M = 0.6;
const TIMEOUTS_SEC = { undock: 60, dock: 900 };
const RETRIES = 2;

export function isHomeLeg(index: number): boolean {
  return index < 0;
}

export function legsHome({ dock }: Home): number[] {
  return [dock === 'none' ? HOME_LEGS.drive : HOME_LEGS.dock];
}

/** For lengths and times: the drive is a leg of its own, also where Nav2's docking does it. */
export function wayHome(home: Home): HomeLeg[] {
  const legs = home.dock === 'none' ? [HOME_LEGS.drive] : [HOME_LEGS.drive, HOME_LEGS.dock];
  return legs.map((leg) => homeLegAt(home, leg));
}

export function homeLegAt(home: Home, index: number): HomeLeg {
  const { dock, label, pose } = home;
  const shared = { id: `home${index}`, retries: RETRIES, onFailure: 'stop' } as const;
  if (dock === 'none' || index === HOME_LEGS.drive) {
    const backM = dock === 'none' ? 0 : STAGING_M;
    const [x, y] = [pose.x - backM * Math.cos(pose.theta), pose.y - backM * Math.sin(pose.theta)];
    return {
      ...shared,
      homeLeg: 'drive',
      type: 'waypoint',
      label: `Go home to ${label}`,
      pose: { ...pose, x, y },
      bookmarkId: null,
      facesSubject: false,
      timeoutSec: STEP_DEFAULTS.waypointTimeoutSec * 3,
    };
  }
  const homeLeg = index === HOME_LEGS.dock ? 'dock' : 'undock';
  return {
    ...shared,
    ...DOCK_ACTIONS[dock][homeLeg],
    homeLeg,
    retries: 0,
    type: 'action',
    label: homeLeg === 'dock' ? 'Go home and dock' : 'Leave the dock',
    payload: JSON.stringify(homeLeg === 'dock' ? dockGoal(home) : {}),
    timeoutSec: TIMEOUTS_SEC[homeLeg],
  };
}
