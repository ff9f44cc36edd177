import type { Clock } from '../base/time/clock';
import type { Bookmark, BookmarkIcon } from '../model/bookmark';
import { type Mission, type MissionStep, STEP_DEFAULTS } from '../model/mission';
import { type RobotProfile, STOCK_NAV2_SETTINGS } from '../model/profile';
import { BRIDGES } from './bridge/kinds';
import { createSimulator, type Simulator } from './simulator';
import { createWarehouse, WAREHOUSE_PLACES } from './world/warehouse';

export interface DemoContent {
  profile: RobotProfile;
  bookmarks: Bookmark[];
  mission: Mission;
}

/** It runs on the thread that draws the app, so its sensors are slow and small. */
export function createDemoRobot(clock: Clock): Pick<Simulator, 'dial' | 'close'> {
  return createSimulator({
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
    cameraWidth: 480,
    rates: { tfHz: 10, odomHz: 10, scanHz: 5, cameraHz: 4, feedbackHz: 4 },
  });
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
      unit: '',
      low: null,
      high: null,
      timeoutSec,
      retries,
      onFailure: 'skip',
    },
  ]);

  return {
    profile,
    bookmarks: [place('Dock', 'charger', 'dock'), ...gauges, place('Aisle B', 'box', 'aisle')],
    mission: {
      id: newId(),
      profileId: profile.id,
      name: 'Gauge round',
      loop: false,
      carryOnAfterLinkLoss: false,
      steps,
      updatedAt: now,
    },
  };
}
