/* Which of a robot's topics and actions could fill each name of a profile. */
import type { Catalog } from './catalog';
import { inNamespace, type ProfileSettings } from '../../model/profile';
import { POSE_TYPES, POSE_WITH_COVARIANCE_TYPE } from '../../ros/poseMessages';
import { BATTERY_TYPE, PATH_TYPE, SCAN_TYPE } from '../../ros/sensorMessages';
import { VELOCITY_TYPES } from '../../ros/velocity';
import { cameraTopics } from '../camera/cameraMessages';

const ofType =
  (types: readonly string[], isApt: (name: string) => boolean = () => true) =>
  ({ topics }: Catalog): string[] =>
    [...(topics ?? [])]
      .filter(([name, type]) => types.includes(type) && isApt(name))
      .map(([name]) => name);

const FINDERS = {
  // Other Twist topics report speeds, or lie inside Nav2's own chain.
  cmdVelTopic: ofType(
    Object.values(VELOCITY_TYPES),
    (name) => name.includes('cmd') && !/_(nav|smoothed|teleop)$/.test(name),
  ),
  mapTopic: ofType(['nav_msgs/msg/OccupancyGrid'], (name) => !name.includes('costmap')),
  poseTopic: ofType(
    POSE_TYPES,
    (name) => !/(initial_?pose|goal_pose|goal_update|odom)$/.test(name),
  ),
  pathTopic: ofType([PATH_TYPE]),
  scanTopic: ofType([SCAN_TYPE]),
  imageTopic: cameraTopics,
  batteryTopic: ofType([BATTERY_TYPE]),
  initialPoseTopic: ofType([POSE_WITH_COVARIANCE_TYPE], (name) => name.includes('initial')),
  navActionName: ({ actions }: Catalog) =>
    (actions ?? []).filter((name) => name.endsWith('to_pose') && !name.includes('compute_path')),
};

export type NameSetting = keyof typeof FINDERS;

const NAME_SETTINGS = Object.keys(FINDERS) as NameSetting[];

/** Full names, in any namespace. */
export function namesFor(setting: NameSetting, catalog: Catalog): string[] {
  return FINDERS[setting](catalog);
}

/** As a profile with this namespace would write them: its own first, then those outside it. */
export function offersFor(setting: NameSetting, catalog: Catalog, namespace: string): string[] {
  const names = namesFor(setting, catalog);
  const isInside = (name: string): boolean => name === inNamespace({ namespace }, name);
  return [
    ...names.filter(isInside).map((name) => name.slice(namespace.length)),
    ...names.filter((name) => !isInside(name)).map((name) => `/${name}`),
  ];
}

/** The profile's own name for it, without the namespace. */
export function bareName(profile: ProfileSettings, setting: NameSetting): string {
  const name = profile[setting];
  return name.startsWith('//') ? name : inNamespace(profile, name).slice(profile.namespace.length);
}

/** Namespaces that hold several of the profile's names, the fullest first. One may be empty. */
export function namespacesIn(catalog: Catalog, profile: ProfileSettings): string[] {
  const counts = new Map<string, number>();
  for (const setting of NAME_SETTINGS) {
    const bare = bareName(profile, setting);
    for (const name of namesFor(setting, catalog).filter((full) => full.endsWith(bare))) {
      const namespace = name.slice(0, -bare.length);
      counts.set(namespace, (counts.get(namespace) ?? 0) + 1);
    }
  }
  return [...counts]
    .filter(([, count]) => count > 1)
    .sort(([, one], [, other]) => other - one)
    .map(([namespace]) => namespace);
}
