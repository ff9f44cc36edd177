import { checkBridge, timeoutWarning } from './bridgeCheck';
import type { HealthFacts, HealthItem, HealthReport, Verdict } from './health';
import { namespaceFixes } from './lookElsewhere';
import { checkNavigation, checkVelocity } from './motionChecks';
import {
  checkBattery,
  checkCamera,
  checkLaser,
  checkLocalization,
  checkMap,
} from './sensingChecks';

const CHECKS: readonly [HealthItem, string, (facts: HealthFacts) => Verdict][] = [
  ['bridge', 'Bridge', checkBridge],
  ['map', 'Map', checkMap],
  ['localization', 'Localization', checkLocalization],
  ['laser', 'Laser', checkLaser],
  ['camera', 'Camera', checkCamera],
  ['navigation', 'Navigation', checkNavigation],
  ['velocity', 'Velocity topic', checkVelocity],
  ['battery', 'Battery', checkBattery],
];

const UNCHECKED: Verdict = { state: 'unknown', finding: 'Checked once connected.' };

export function checkHealth(facts: HealthFacts): HealthReport {
  const isConnected = facts.status === 'connected';
  return {
    lines: CHECKS.map(([item, title, check]) => ({
      item,
      title,
      ...(isConnected || item === 'bridge' ? check(facts) : UNCHECKED),
    })),
    namespaceFixes: isConnected ? namespaceFixes(facts) : [],
    timeoutWarning: isConnected ? timeoutWarning(facts) : null,
  };
}
