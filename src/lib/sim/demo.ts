import type { Pose2D } from '../base/geometry/pose';
import type { Clock } from '../base/time/clock';
import type { Sliced } from '../base/time/slices';
import type { Bookmark, BookmarkIcon } from '../model/bookmark';
import type { Dial } from '../model/dial';
import { type Mission, type MissionStep, STEP_DEFAULTS } from '../model/mission';
import { type RobotProfile, STOCK_NAV2_SETTINGS } from '../model/profile';
import { BRIDGES } from './bridge/kinds';
import { tapsOn } from './picture/dial';
import { createGaugeCamera, type GaugePhoto } from './picture/gaugePhoto';
import { createSimulator, type Simulator } from './simulator';
import { createWarehouse, WAREHOUSE_PLACES } from './world/warehouse';

export interface DemoContent {
  profile: RobotProfile;
  bookmarks: Bookmark[];
  mission: Mission;
  /** One of the mission's gauges on an earlier night, and how a person would teach it there. Both count from 0. */
  sample(gauge: number, night: number): Sliced<GaugePhoto & { reading: number; dial: Dial }>;
}

/** From its first undocking on, so that the battery rule shows within one round. */
const SHORT_LIFE = { charge: 0.3, rates: { drainPerHour: 14, chargePerHour: 100 } };

const CAMERA_WIDTH = 480;
const DIAL_BAR = 10;
/** The green part of each dial. */
const SCALE = { unit: 'bar', low: 3, high: 7, expected: '', choices: [] };

/** Where the robot stopped, and what each gauge read. The boiler drifts on to today's 7.8. */
const NIGHTS = [
  { offM: 0, offRad: 0, readings: [4.2, 6, 6] },
  { offM: 0.1, offRad: 0.06, readings: [4.3, 5.9, 6.4] },
  { offM: -0.08, offRad: -0.07, readings: [4.1, 6.1, 6.8] },
  { offM: 0.05, offRad: 0.03, readings: [4.2, 6, 7.3] },
];
export const SAMPLE_NIGHTS = NIGHTS.length;

function createSampler(poses: readonly Pose2D[]): DemoContent['sample'] {
  const world = createWarehouse();
  const photograph = createGaugeCamera(world, CAMERA_WIDTH);
  return function* sample(index, night) {
    const { offM, offRad, readings } = NIGHTS[night]!;
    const [taught, reading] = [poses[index]!, readings[index]!];
    const pose = {
      ...taught,
      x: taught.x + offM,
      y: taught.y + offM,
      theta: taught.theta + offRad,
    };
    const photo = yield* photograph(
      { ...world.gauges![index]!, reading: reading / DIAL_BAR },
      pose,
    );
    return { ...photo, reading, dial: { ...tapsOn(photo.subjectBox), value: reading } };
  };
}

/** It runs on the thread that draws the app, so its sensors are slow and small. */
export function createDemoRobot(clock: Clock): Pick<Simulator, 'dial' | 'close'> {
  const simulator = createSimulator({
    clock,
    world: createWarehouse(),
    // With no network to spare, packing the map as a picture is only work.
    bridge: { ...BRIDGES.jazzy, png: 'json' },
    speedMps: 1.2,
    turnRadps: 2.2,
    legVariation: 0.05,
    seed: clock.now(),
    commandTimeoutMs: 500,
    planSpacingM: 0.25,
    scanBeams: 180,
    cameraWidth: CAMERA_WIDTH,
    needleWander: 0,
    rates: { tfHz: 10, odomHz: 10, scanHz: 5, cameraHz: 4, feedbackHz: 4 },
  });
  const stopWatching = clock.every(1000, () => {
    if (!simulator.log.goals.some(({ action }) => action === '/undock_robot')) return;
    stopWatching();
    simulator.setBattery({ charge: SHORT_LIFE.charge });
    Object.assign(simulator.settings, SHORT_LIFE.rates);
  });
  return { dial: simulator.dial, close: () => (stopWatching(), simulator.close()) };
}

export function demoContent(newId: () => string, now: number): DemoContent {
  const profile: RobotProfile = {
    ...STOCK_NAV2_SETTINGS,
    id: newId(),
    name: 'Demo robot',
    host: 'demo.invalid',
    maxLinear: 1,
    maxAngular: 1.5,
    isDemo: true,
    lastUsedAt: null,
  };
  const place = (
    label: string,
    icon: BookmarkIcon,
    name: keyof typeof WAREHOUSE_PLACES,
  ): Bookmark => ({
    id: newId(),
    profileId: profile.id,
    label,
    icon,
    pose: WAREHOUSE_PLACES[name],
    home: null,
    createdAt: now,
  });
  const gauges = [
    place('Pump', 'gauge', 'pump'),
    place('Compressor', 'gauge', 'compressor'),
    place('Boiler', 'gauge', 'boiler'),
  ];

  const { waypointTimeoutSec, timeoutSec, retries, settleSec } = STEP_DEFAULTS;
  const steps = gauges.flatMap(({ id: bookmarkId, label, pose }): MissionStep[] => [
    {
      id: newId(),
      type: 'waypoint',
      label,
      bookmarkId,
      pose,
      facesSubject: true,
      timeoutSec: waypointTimeoutSec,
      retries,
      onFailure: 'skipWithSteps',
    },
    {
      id: newId(),
      type: 'capture',
      label: '',
      target: '',
      settleSec,
      ...SCALE,
      timeoutSec,
      retries,
      onFailure: 'skip',
    },
  ]);

  return {
    profile,
    sample: createSampler(gauges.map(({ pose }) => pose)),
    bookmarks: [place('Dock', 'charger', 'dock'), ...gauges, place('Aisle B', 'box', 'aisle')],
    mission: {
      id: newId(),
      profileId: profile.id,
      name: 'Gauge round',
      loop: false,
      carryOnAfterLinkLoss: false,
      usesHome: true,
      steps,
      updatedAt: now,
    },
  };
}
