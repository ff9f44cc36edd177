import { checkBridge, timeoutWarning } from './bridgeCheck';
import type { HealthFacts, HealthItem, HealthLine, HealthReport, Verdict } from './health';
import { namespaceFixes } from './lookElsewhere';
import { checkNavigation, checkVelocity, isVelocityGuessed } from './motionChecks';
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

const WAITING: Verdict = { state: 'unknown', finding: 'Waiting for the robot.' };

export function checkHealth(facts: HealthFacts): HealthReport {
  const isConnected = facts.status === 'connected';
  const isSettling = isConnected && facts.isSettling;
  return {
    isSettling,
    lines: CHECKS.map(([item, title, check]) => {
      const verdict = isConnected || item === 'bridge' ? check(facts) : UNCHECKED;
      return { item, title, ...(isSettling && verdict.state === 'fault' ? WAITING : verdict) };
    }),
    namespaceFixes: isConnected && !isSettling ? namespaceFixes(facts) : [],
    isVelocityGuessed: isVelocityGuessed(facts),
    timeoutWarning: isConnected ? timeoutWarning(facts) : null,
  };
}

export function faultsOf(report: HealthReport): HealthLine[] {
  return report.lines.filter(({ state }) => state === 'fault');
}
