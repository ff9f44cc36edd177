import dayjs from 'dayjs';

import type { Session } from './session';
import { logEvent } from '../base/diagnostics';
import { mapSaverOf } from '../robot/map/mapSaver';
import { NOT_CONNECTED, type Outcome } from '../robot/outcome';

/** The robot saves the map that it has now, so that must be the one shown. */
export function canSaveOnRobot({ profile, robot, map }: Session): boolean {
  const saver = mapSaverOf(profile, robot.discovery.catalog.getState());
  return saver !== undefined && map.getState().isLive;
}

/** slam_toolbox hands it to a shell. Both savers write over a file unasked, hence the time. */
function fileNameOnRobot(name: string, at: number): string {
  const words = name
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .match(/[A-Za-z0-9]+/g) ?? ['map'];
  return `${words.join('_').slice(0, 60)}_${dayjs(at).format('YYYYMMDD_HHmmss')}`;
}

export interface MapOnRobot {
  outcome: Outcome;
  /** Without its extension, in the folder that SLAM was launched from. */
  fileName: string;
  /** To be run in that folder. */
  launchLine: string;
}

export async function saveMapOnRobot(session: Session, name: string): Promise<MapOnRobot> {
  const { profile, robot, storage } = session;
  const fileName = fileNameOnRobot(name, storage.clock.now());
  const saver = mapSaverOf(profile, robot.discovery.catalog.getState());
  const outcome = saver ? await robot.map.saveOnRobot(saver, fileName) : NOT_CONNECTED;
  logEvent('storage', `Saving a map on the robot: ${outcome.kind}`);
  const namespace =
    profile.namespace && ` use_namespace:=True namespace:=${profile.namespace.slice(1)}`;
  const launchLine = `ros2 launch nav2_bringup bringup_launch.py map:="$PWD/${fileName}.yaml"${namespace}`;
  return { outcome, fileName, launchLine };
}
