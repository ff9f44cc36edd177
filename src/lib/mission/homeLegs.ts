/* The steps that a run adds by itself, to leave Home and to get back there. */
import type { Home } from '../model/home';
import { type MissionStep, STEP_DEFAULTS, type StepOf } from '../model/mission';
import type { HomeLegName } from '../model/run';
import { DOCK_ACTIONS } from '../robot/docking/dockActions';

/** `homePose` is set on those that navigate. */
export type HomeLeg = MissionStep &
  ({ homeLeg: 'undock' } | { homeLeg: 'drive' | 'dock'; homePose: Home['pose'] });

const TIMEOUTS_SEC = { undock: 60, dock: 900, drive: STEP_DEFAULTS.waypointTimeoutSec * 3 };
const DRIVE_RETRIES = 2;

export const legHome = ({ dock }: Home): HomeLegName => (dock === 'none' ? 'drive' : 'dock');

function driveHome({ label, pose }: Home): HomeLeg & StepOf<'waypoint'> {
  return {
    id: 'home drive',
    homeLeg: 'drive',
    homePose: pose,
    type: 'waypoint',
    label: `Go home to ${label}`,
    pose,
    bookmarkId: null,
    facesSubject: false,
    timeoutSec: TIMEOUTS_SEC.drive,
    retries: DRIVE_RETRIES,
    onFailure: 'stop',
  };
}

/** Docking and undocking make their own tries. */
export function homeLegStep(home: Home, leg: HomeLegName): HomeLeg {
  if (home.dock === 'none' || leg === 'drive') return driveHome(home);
  const action = {
    ...DOCK_ACTIONS[home.dock][leg],
    id: `home ${leg}`,
    type: 'action',
    payload: '{}',
    timeoutSec: TIMEOUTS_SEC[leg],
    retries: 0,
    onFailure: 'stop',
  } as const;
  return leg === 'undock'
    ? { ...action, homeLeg: leg, label: 'Leave the dock' }
    : { ...action, homeLeg: leg, homePose: home.pose, label: 'Go home and dock' };
}

/** For lengths and times: the drive counts as a leg of its own, also where docking includes it. */
export function wayHome(home: Home): HomeLeg[] {
  return home.dock === 'none' ? [driveHome(home)] : [driveHome(home), homeLegStep(home, 'dock')];
}
