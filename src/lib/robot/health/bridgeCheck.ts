import type { HealthFacts, Verdict } from './health';
import { isWhollyUnheard } from './lookElsewhere';
import { bridgeUrl } from '../../model/address';
import { presetHasTimeout } from '../../model/presets';

const LAUNCH_BRIDGE = 'ros2 launch rosbridge_server rosbridge_websocket_launch.xml';
const DEFAULT_PORT = 9090;
export const SAFE_RELEASES =
  'Releases before 2.8.0 (Jazzy) or 2.0.9 (Humble) can hang when a console leaves.';

function whileDown({ profile, status, linkFault }: HealthFacts): Verdict {
  const url = bridgeUrl(profile);
  const command = LAUNCH_BRIDGE + (profile.port === DEFAULT_PORT ? '' : ` port:=${profile.port}`);
  switch (linkFault) {
    case 'unresponsive':
      return {
        state: 'fault',
        finding: `${url} takes connections but has stopped answering.`,
        advice: `Restart rosbridge on the robot. ${SAFE_RELEASES}`,
        command,
        remedy: 'bridgeChanged',
      };
    case 'lost':
      return {
        state: 'fault',
        finding: `The link to ${url} was lost.`,
        advice:
          'Move closer to the Wi-Fi, and check that the robot is on and rosbridge is running.',
      };
    case 'unreachable':
      return {
        state: 'fault',
        finding: `Nothing answers at ${url}.`,
        advice: [
          'Join the robot’s Wi-Fi, and check the address: hostname -I on the robot prints it.',
          'On Android, turn mobile data off: it is used in place of a Wi-Fi without internet.',
          'On an iPhone or iPad, allow this app in Settings > Privacy & Security > Local Network.',
          ...(profile.secure
            ? ['Turn Secure off unless the bridge has a trusted certificate.']
            : []),
          'On the robot, start rosbridge:',
        ].join(' '),
        command,
      };
    case null:
      return {
        state: 'unknown',
        finding: status === 'connecting' ? `Connecting to ${url}.` : `Not connected to ${url}.`,
      };
  }
}

export function checkBridge(facts: HealthFacts): Verdict {
  const { profile, status, roundTripMs, catalog } = facts;
  if (status !== 'connected') return whileDown(facts);
  const place = profile.isDemo ? 'The demo robot, inside this app' : bridgeUrl(profile);
  if (roundTripMs === null && isWhollyUnheard(facts)) {
    const advice = `If the robot’s names are right, restart rosbridge. ${SAFE_RELEASES}`;
    return { state: 'unknown', finding: `${place} has opened, and sent nothing yet.`, advice };
  }
  const notes = [
    catalog.topics === null && 'rosapi does not answer, so the robot’s topics cannot be listed.',
    !profile.isDemo && 'Use rosbridge 2.8.0 (Jazzy), 2.0.9 (Humble) or later.',
  ];
  return {
    state: 'fine',
    finding: roundTripMs === null ? place : `${place} · ${Math.round(roundTripMs)} ms`,
    advice: notes.filter(Boolean).join(' ') || undefined,
  };
}

/**
 * Services that together mark a base that stops half a second after its last command: ros2_control's,
 * and the Create 3's. One name is too little, as many home-made nodes are `diff_drive_controller`.
 */
const STOPS_BY_ITSELF = [
  [/\/controller_manager\//, /\/(diff_?drive\w*|platform_velocity)_controller\//],
  [/\/robot_power$/, /\/motion_control\//],
];
const TURTLEBOT_3 = /\/turtlebot3_(node|diff_drive)\//;

export function timeoutWarning({ profile, catalog }: HealthFacts): string | null {
  const has = (mark: RegExp): boolean => catalog.services?.some((name) => mark.test(name)) ?? false;
  if (profile.isDemo || STOPS_BY_ITSELF.some((marks) => marks.every(has))) return null;
  if (has(TURTLEBOT_3)) return 'A stock TurtleBot 3 has no command timeout';
  return presetHasTimeout(profile) ? null : 'This robot may lack a command timeout';
}
