import { z } from 'zod';

import { parseTypedHost, parseTypedPath } from './address';
import { frameField, labelField, numberField, optionalRosNameField, rosNameField } from './fields';

const portField = numberField({ min: 1, max: 65_535, isWhole: true });

const hostField = z.string().transform((typed, context) => {
  const address = parseTypedHost(typed);
  if (address === null) {
    context.addIssue("Enter the robot's address, such as 192.168.1.20 or robot.local");
    return z.NEVER;
  }
  if (address.port !== undefined && !portField.safeParse(address.port).success) {
    context.addIssue('The port in this address must be from 1 to 65535');
  }
  return address;
});

const pathField = z.string().transform((typed, context) => {
  const path = parseTypedPath(typed);
  if (path === null) context.addIssue('Enter a path such as /ws, or leave it empty');
  return path ?? z.NEVER;
});

const optionalFrameField = z.string().transform((typed, context) => {
  const frame = typed.trim() && frameField.safeParse(typed).data;
  if (frame === undefined)
    context.addIssue('Enter a frame name without spaces, such as base_link, or leave it empty');
  return frame ?? z.NEVER;
});

/** What the user sets for a robot. A scheme, port or path typed in the host wins over its own field. */
export const profileSettingsSchema = z
  .object({
    name: labelField('a name'),
    host: hostField,
    port: portField,
    secure: z.boolean(),
    path: pathField.default(''),
    namespace: optionalRosNameField,
    cmdVelTopic: rosNameField,
    velocityType: z.enum(['auto', 'twist', 'twistStamped']),
    /** `auto` drives through Nav2's velocity smoother where that is active. */
    velocityRoute: z.enum(['auto', 'direct']).default('auto'),
    mapTopic: rosNameField,
    poseTopic: rosNameField,
    pathTopic: rosNameField,
    scanTopic: rosNameField,
    imageTopic: rosNameField,
    batteryTopic: rosNameField,
    navActionName: rosNameField,
    initialPoseTopic: rosNameField,
    mapFrame: frameField,
    /** Empty for `base_footprint` or `base_link`, whichever the robot has. */
    baseFrame: optionalFrameField.default(''),
    maxLinear: numberField({ min: 0.01, max: 5, unit: 'm/s' }),
    maxAngular: numberField({ min: 0.01, max: 10, unit: 'rad/s' }),
    /** The base can drive sideways, so the stick offers to strafe. */
    isHolonomic: z.boolean().default(false),
    footprintRadius: numberField({ min: 0.01, max: 5, unit: 'm' }),
    /** How far from a goal the robot may stand, and still have reached it. */
    arrivalToleranceM: numberField({ min: 0.05, max: 100, unit: 'm' }).default(1),
    /** Below the first, a run goes Home. It leaves the dock again at the second. */
    lowBatteryPercent: numberField({ min: 0, max: 90, unit: '%', isWhole: true }).default(25),
    chargedPercent: numberField({ min: 10, max: 100, unit: '%', isWhole: true }).default(80),
  })
  .refine(({ lowBatteryPercent, chargedPercent }) => chargedPercent >= lowBatteryPercent + 10, {
    path: ['chargedPercent'],
    message: 'Enter a level at least 10 above the low one',
  })
  .transform(({ host: typedAddress, ...settings }) => ({ ...settings, ...typedAddress }));

export type ProfileSettings = z.output<typeof profileSettingsSchema>;

export interface RobotProfile extends ProfileSettings {
  id: string;
  /** The demo talks to a simulator inside the app, and dials nothing. */
  isDemo: boolean;
  lastUsedAt: number | null;
}

export const STOCK_NAV2_SETTINGS: ProfileSettings = {
  name: '',
  host: '',
  port: 9090,
  secure: false,
  path: '',
  namespace: '',
  cmdVelTopic: '/cmd_vel',
  velocityType: 'auto',
  velocityRoute: 'auto',
  mapTopic: '/map',
  poseTopic: '/amcl_pose',
  pathTopic: '/plan',
  scanTopic: '/scan',
  imageTopic: '/camera/image_raw/compressed',
  batteryTopic: '/battery_state',
  navActionName: '/navigate_to_pose',
  initialPoseTopic: '/initialpose',
  mapFrame: 'map',
  baseFrame: '',
  maxLinear: 0.2,
  maxAngular: 0.8,
  isHolonomic: false,
  footprintRadius: 0.22,
  arrivalToleranceM: 1,
  lowBatteryPercent: 25,
  chargedPercent: 80,
};

/** The name as the robot knows it. One that already starts with the namespace, or with `//`, is not put under it. */
export function inNamespace(
  { namespace }: Pick<ProfileSettings, 'namespace'>,
  name: string,
): string {
  if (name.startsWith('//')) return name.slice(1);
  return name.startsWith(`${namespace}/`) ? name : `${namespace}${name}`;
}
