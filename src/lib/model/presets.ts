import { type ProfileSettings, STOCK_NAV2_SETTINGS } from './profile';

type PresetSettings = Pick<
  ProfileSettings,
  'scanTopic' | 'imageTopic' | 'batteryTopic' | 'footprintRadius' | 'maxLinear' | 'maxAngular'
>;

export interface RobotPreset {
  id: string;
  name: string;
  /** Every preset starts at the stock speeds, which are below each robot's own top speed. */
  settings: PresetSettings;
  /** What the maker allows, and what is left for the user to set. */
  note: string;
  /** Its base is known to stop by itself once commands cease. */
  hasCommandTimeout?: boolean;
}

const { scanTopic, imageTopic, batteryTopic, footprintRadius, maxLinear, maxAngular } =
  STOCK_NAV2_SETTINGS;
const STOCK = { scanTopic, imageTopic, batteryTopic, footprintRadius, maxLinear, maxAngular };

const CLEARPATH = {
  ...STOCK,
  scanTopic: '/sensors/lidar2d_0/scan',
  imageTopic: '/sensors/camera_0/color/compressed',
  batteryTopic: '/platform/bms/state',
};

export const ROBOT_PRESETS: readonly RobotPreset[] = [
  {
    id: 'nav2',
    name: 'Stock Nav2',
    settings: STOCK,
    note: 'Nav2’s own names, as in its simulation.',
  },
  {
    id: 'burger',
    name: 'TurtleBot 3 Burger',
    settings: { ...STOCK, footprintRadius: 0.1 },
    note: 'Up to 0.22 m/s. No command timeout.',
  },
  {
    id: 'waffle',
    name: 'TurtleBot 3 Waffle',
    settings: STOCK,
    note: 'Up to 0.26 m/s. No command timeout.',
  },
  {
    id: 'turtlebot4',
    name: 'TurtleBot 4',
    settings: {
      ...STOCK,
      imageTopic: '/oakd/rgb/preview/image_raw/compressed',
      footprintRadius: 0.175,
    },
    note: 'Up to 0.306 m/s.',
    hasCommandTimeout: true,
  },
  {
    id: 'jackal',
    name: 'Clearpath Jackal',
    settings: { ...CLEARPATH, footprintRadius: 0.33 },
    note: 'Up to 2 m/s. Needs its namespace.',
  },
  {
    id: 'husky',
    name: 'Clearpath Husky A200',
    settings: { ...CLEARPATH, footprintRadius: 0.71 },
    note: 'Up to 1 m/s. Needs its namespace.',
  },
];

/** A robot keeps no record of its preset, which is told by its camera topic and its size. */
export function presetHasTimeout(robot: PresetSettings): boolean {
  return ROBOT_PRESETS.some(
    ({ settings, hasCommandTimeout }) =>
      hasCommandTimeout &&
      settings.imageTopic === robot.imageTopic &&
      settings.footprintRadius === robot.footprintRadius,
  );
}
