import type { Pose2D } from '@/lib/base/geometry/pose';
import type { Bookmark } from '@/lib/model/bookmark';
import type { Mission, MissionStep, StepOf, StepType } from '@/lib/model/mission';
import { type RobotProfile, STOCK_NAV2_SETTINGS } from '@/lib/model/profile';

export const aPose = (x = 0, y = 0, theta = 0): Pose2D => ({ x, y, theta, frame: 'map' });

export const aProfile = (changes: Partial<RobotProfile> = {}): RobotProfile => ({
  ...STOCK_NAV2_SETTINGS,
  id: 'profile',
  name: 'Lab bot',
  host: '127.0.0.1',
  isDemo: false,
  lastUsedAt: null,
  ...changes,
});

export const aBookmark = (changes: Partial<Bookmark> = {}): Bookmark => ({
  id: 'bookmark',
  profileId: 'profile',
  label: 'Dock',
  icon: 'charger',
  pose: aPose(1, 2),
  home: null,
  createdAt: 0,
  ...changes,
});

const OWN_FIELDS = {
  waypoint: { bookmarkId: null, pose: aPose(1, 0), facesSubject: false, timeoutSec: 300 },
  service: { target: '/trigger_ok', msgType: 'std_srvs/srv/Trigger', payload: '{}' },
  publish: { target: '/chatter', msgType: 'std_msgs/msg/String', payload: '{"data":"hello"}' },
  action: { target: '/spin', msgType: 'nav2_msgs/action/Spin', payload: '{"target_yaw":1}' },
  wait: { until: 'time', durationSec: 2, prompt: '', topic: '', field: 'data', value: '' },
  capture: { target: '', settleSec: 1, unit: '', low: null, high: null, expected: '', choices: [] },
};

let stepCount = 0;

export const aStep = <Type extends StepType>(type: Type, changes: Partial<StepOf<Type>> = {}) =>
  ({
    id: `step-${++stepCount}`,
    type,
    label: '',
    timeoutSec: 30,
    retries: 0,
    onFailure: 'stop',
    ...OWN_FIELDS[type],
    ...changes,
  }) as MissionStep as StepOf<Type>;

/** On the x axis. */
export const aWaypoint = (label: string, x: number, changes: Partial<StepOf<'waypoint'>> = {}) =>
  aStep('waypoint', { label, pose: aPose(x, 0), ...changes });

export const aMission = (steps: MissionStep[], changes: Partial<Mission> = {}): Mission => ({
  id: 'mission',
  profileId: 'profile',
  name: 'Patrol',
  loop: false,
  carryOnAfterLinkLoss: false,
  usesHome: true,
  updatedAt: 0,
  steps,
  ...changes,
});
