import type { HealthFacts, ProfileFix, Verdict } from './health';
import { inNamespace } from '../../model/profile';
import { bareName, namesFor, type NameSetting, namespacesIn, offersFor } from '../discovery/offers';

export const MAX_FIXES = 3;

function otherNamespaces({ catalog, profile }: HealthFacts): string[] {
  return namespacesIn(catalog, profile).filter((namespace) => namespace !== profile.namespace);
}

/** None while this namespace shows life: the others are then other robots. */
function likelyNamespaces(facts: HealthFacts): string[] {
  const isAlive = facts.estimate.kind !== 'notLocalized' || facts.isLaserHeard;
  return isAlive ? [] : otherNamespaces(facts).slice(0, MAX_FIXES);
}

export function namespaceFixes(facts: HealthFacts): ProfileFix[] {
  return likelyNamespaces(facts).map((namespace) => ({
    label: namespace === '' ? 'Use no namespace' : `Use namespace ${namespace}`,
    changes: { namespace },
  }));
}

/** With no rosapi to name the robot's topics, a robot that sends nothing at all has other names. */
export function isWhollyUnheard(facts: HealthFacts): boolean {
  const { catalog, estimate, isLaserHeard, isOdometryHeard } = facts;
  const isHeard = estimate.kind !== 'notLocalized' || isLaserHeard || isOdometryHeard;
  return catalog.topics === null && !isHeard && !facts.grid;
}

function namespaceHint({ profile }: HealthFacts, { state, finding }: Verdict): Verdict {
  const which = profile.namespace ? `another namespace than ${profile.namespace}` : 'a namespace';
  const cause = `Nothing is heard from the robot, so its topics may be under ${which}.`;
  return {
    state,
    finding: state === 'fault' ? `Not localized. ${cause}` : finding,
    advice: 'See the robot’s topics with ros2 topic list, and set the namespace under Edit.',
  };
}

/** The verdict on a name that brings nothing, with what the robot has in its place. */
export function lookElsewhere(facts: HealthFacts, setting: NameSetting, lack: Verdict): Verdict {
  const { catalog, profile } = facts;
  if (isWhollyUnheard(facts)) return namespaceHint(facts, lack);
  const bare = bareName(profile, setting);
  const instead = (names: readonly string[], fixes: ProfileFix[] = []): Verdict => ({
    state: 'fault',
    finding: lack.finding,
    advice: `The robot has ${names.join(', ')}.`,
    fixes,
  });

  const all = namesFor(setting, catalog);
  const namesakes = likelyNamespaces(facts)
    .map((namespace) => namespace + bare)
    .filter((name) => all.includes(name));
  if (namesakes.length > 0) return instead(namesakes);

  const others = otherNamespaces(facts).filter(
    (other) => !`${profile.namespace}/`.startsWith(`${other}/`),
  );
  const isAnotherRobots = (name: string): boolean =>
    others.some((namespace) => inNamespace(profile, name).startsWith(`${namespace}/`));
  const offers = offersFor(setting, catalog, profile.namespace)
    .filter((name) => name !== bare && !isAnotherRobots(name))
    // Robots share a map. Any other name outside the namespace may well be another robot's.
    .filter((name) => setting === 'mapTopic' || !name.startsWith('//'))
    .slice(0, MAX_FIXES);
  if (offers.length === 0) return lack;
  return instead(
    offers.map((name) => inNamespace(profile, name)),
    offers.map((name) => ({
      label: `Use ${name.replace('//', '/')}`,
      changes: { [setting]: name },
    })),
  );
}
