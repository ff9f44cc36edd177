import type { HealthFacts, Verdict } from './health';
import { lookElsewhere } from './lookElsewhere';
import { inNamespace } from '../../model/profile';
import { VELOCITY_TYPES } from '../../ros/velocity';

const shortType = (type: string): string => type.slice(type.lastIndexOf('/') + 1);

export function checkNavigation(facts: HealthFacts): Verdict {
  const { profile, catalog, navigatorState, estimate, mappingMode } = facts;
  const action = inNamespace(profile, profile.navActionName);
  const isListed = catalog.actions?.includes(action);
  if (navigatorState === 'inactive') {
    const lack = {
      state: 'fault',
      finding: 'Nav2 is running but not active, so it rejects goals.',
    } as const;
    if (estimate.kind !== 'notLocalized') {
      const advice = 'The robot has its pose, but Nav2 gives up its start after 60 s without one.';
      return { ...lack, advice, remedy: 'restartNav2' };
    }
    return {
      ...lack,
      advice: `It waits for the robot’s pose${mappingMode === 'mapping' ? ' from SLAM' : ''}.`,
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
  if (navigatorState === 'active') return { state: 'fine', finding: `${action} · Nav2 is active` };
  // A client's own subscriptions are enough to list an action, and an inactive one is listed too.
  return { state: 'unknown', finding: `Send a goal to try ${action}.` };
}

export function isVelocityGuessed({ profile, catalog }: HealthFacts): boolean {
  const topic = inNamespace(profile, profile.cmdVelTopic);
  return profile.velocityType === 'auto' && !catalog.topics?.has(topic);
}

function otherTypeOffer(facts: HealthFacts): Pick<Verdict, 'advice' | 'fixes'> {
  const velocityType = facts.velocityKind === 'twist' ? 'twistStamped' : 'twist';
  const sent = shortType(VELOCITY_TYPES[facts.velocityKind]);
  const basis = isVelocityGuessed(facts) ? 'a guess' : 'as set';
  return {
    advice: `The robot has not named its type, so ${sent} is ${basis}. If it stays still, try the other.`,
    fixes: [
      { label: `Send ${shortType(VELOCITY_TYPES[velocityType])}`, changes: { velocityType } },
    ],
  };
}

export function checkVelocity(facts: HealthFacts): Verdict {
  const { profile, catalog, isVelocityHeard, stickRoute } = facts;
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
      finding: `${topic} takes ${shortType(type)}, and the app is set to send ${sent}.`,
      fixes: [{ label: 'Detect the type', changes: { velocityType: 'auto' } }],
    };
  }
  if (isVelocityHeard) {
    const route = stickRoute === 'smoother' && 'through Nav2’s smoother';
    const finding = [topic, type && shortType(type), route].filter(Boolean).join(' · ');
    return { state: 'fine', finding };
  }
  const untried = { state: 'unknown', finding: `Drive to try ${topic}.` } as const;
  return type ? untried : { ...untried, ...otherTypeOffer(facts) };
}
