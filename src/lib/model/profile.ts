import { z } from 'zod';

import { parseTypedHost } from './address';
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

/** What the user sets for a robot. A port or scheme typed in the host wins over its own field. */
export const profileSettingsSchema = z
  .object({
    name: labelField('a name'),
    host: hostField,
    port: portField,
    secure: z.boolean(),
    namespace: optionalRosNameField,
    cmdVelTopic: rosNameField,
    velocityType: z.enum(['auto', 'twist', 'twistStamped']),
    mapTopic: rosNameField,
    poseTopic: rosNameField,
    pathTopic: rosNameField,
    scanTopic: rosNameField,
    imageTopic: rosNameField,
    batteryTopic: rosNameField,
    navActionName: rosNameField,
    initialPoseTopic: rosNameField,
    mapFrame: frameField,
    maxLinear: numberField({ min: 0.01, max: 5, unit: 'm/s' }),
    maxAngular: numberField({ min: 0.01, max: 10, unit: 'rad/s' }),
    footprintRadius: numberField({ min: 0.01, max: 5, unit: 'm' }),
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
  namespace: '',
  cmdVelTopic: '/cmd_vel',
  velocityType: 'auto',
  mapTopic: '/map',
  poseTopic: '/amcl_pose',
  pathTopic: '/plan',
  scanTopic: '/scan',
  imageTopic: '/camera/image_raw/compressed',
  batteryTopic: '/battery_state',
  navActionName: '/navigate_to_pose',
  initialPoseTopic: '/initialpose',
  mapFrame: 'map',
  maxLinear: 0.2,
  maxAngular: 0.8,
  footprintRadius: 0.22,
};

/** The name as the robot knows it. One that already starts with the namespace is left alone. */
export function inNamespace(
  { namespace }: Pick<ProfileSettings, 'namespace'>,
  name: string,
): string {
  return name.startsWith(`${namespace}/`) ? name : `${namespace}${name}`;
}
