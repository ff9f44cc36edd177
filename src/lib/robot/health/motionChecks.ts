import type { HealthFacts, Verdict } from './health';
import { lookElsewhere } from './lookElsewhere';
import { inNamespace } from '../../model/profile';
import { VELOCITY_TYPES } from '../../ros/velocity';

const shortType = (type: string): string => type.slice(type.lastIndexOf('/') + 1);

export function checkNavigation(facts: HealthFacts): Verdict {
  const { profile, catalog, isNavigationActive } = facts;
  const action = inNamespace(profile, profile.navActionName);
  const isListed = catalog.actions?.includes(action);
  if (isNavigationActive === false) {
    return {
      state: 'fault',
      finding: 'Nav2 is running but not active, so it rejects goals.',
      advice: 'It waits for the robot’s pose: set the initial pose in Mapping, or restart Nav2.',
    };
  }
  if (isListed === false) {
    return lookElsewhere(facts, 'navActionName', {
      state: 'fault',
      finding: `The robot has no ${action} action.`,
      advice: 'Start Nav2:',
      command: 'ros2 launch nav2_bringup navigation_launch.py',
    });
  }
  if (isNavigationActive) return { state: 'fine', finding: `${action} · Nav2 is active` };
  if (isListed) return { state: 'fine', finding: `${action} is offered` };
  return { state: 'unknown', finding: `Send a goal to try ${action}.` };
}

export function checkVelocity(facts: HealthFacts): Verdict {
  const { profile, catalog, isVelocityHeard } = facts;
  const topic = inNamespace(profile, profile.cmdVelTopic);
  const type = catalog.topics?.get(topic);
  const fault = (finding: string, advice: string): Verdict =>
    lookElsewhere(facts, 'cmdVelTopic', { state: 'fault', finding, advice });
  // The app's own advertisement lists the topic, so being listed shows nothing.
  if (isVelocityHeard === false || (catalog.topics && type === undefined)) {
    return fault(`Nothing listens on ${topic}.`, 'Start the robot’s base driver.');
  }
  if (type && !Object.values<string>(VELOCITY_TYPES).includes(type)) {
    return fault(`${topic} carries ${type}.`, 'Choose a Twist or TwistStamped topic.');
  }
  if (type && profile.velocityType !== 'auto' && type !== VELOCITY_TYPES[profile.velocityType]) {
    const sent = shortType(VELOCITY_TYPES[profile.velocityType]);
    return {
      state: 'fault',
      finding: `${topic} takes ${shortType(type)}, and the profile sends ${sent}.`,
      fixes: [{ label: 'Detect the type', changes: { velocityType: 'auto' } }],
    };
  }
  if (isVelocityHeard) {
    return { state: 'fine', finding: type ? `${topic} · ${shortType(type)}` : topic };
  }
  return {
    state: 'unknown',
    finding: `Drive to try ${topic}.`,
    advice: 'If the robot stays still, change the velocity type in its profile.',
  };
}
