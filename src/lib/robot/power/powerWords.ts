import { type PowerState, percentOf, type Supply } from './powerState';

const SUPPLY_WORDS: Record<Supply, string | null> = {
  charging: 'charging',
  full: 'full',
  losing: 'plugged in, but not charging',
  draining: null,
  unknown: null,
};

/** Such as "80%", "24.1 V", "charging". Empty where the robot reports nothing. */
export function powerWords({ charge, volts, supply }: PowerState): string[] {
  const percent = percentOf(charge);
  return [
    percent === null ? null : `${percent}%`,
    charge.kind === 'lost' ? `no level since ${charge.lastPercent}%` : null,
    volts === null ? null : `${volts.toFixed(1)} V`,
    SUPPLY_WORDS[supply],
  ].filter((words) => words !== null);
}
