import {
  type Contact,
  isLow,
  isPluggedIn,
  type PowerState,
  percentOf,
  type Supply,
} from './powerState';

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

const STATE_WORDS = {
  charging: ', charging',
  notCharging: ', not charging',
  silent: ' when last heard',
  low: ', low',
  fine: '',
};

interface BatteryWords {
  state: keyof typeof STATE_WORDS;
  /** "80%", or else the voltage. */
  level: string;
  /** The whole of it, such as "Battery 80%, charging". */
  label: string;
}

function stateOf(
  { charge, supply }: PowerState,
  contact: Contact,
  lowPercent: number,
): BatteryWords['state'] {
  if (contact === 'notCharging' || supply === 'losing') return 'notCharging';
  if (isPluggedIn(supply)) return 'charging';
  if (charge.kind === 'lost') return 'silent';
  return isLow(charge, lowPercent) ? 'low' : 'fine';
}

function levelOf({ charge, volts }: PowerState): string | null {
  if (charge.kind === 'known') return `${charge.percent}%`;
  if (volts !== null) return `${volts.toFixed(1)} V`;
  return charge.kind === 'lost' ? `${charge.lastPercent}%?` : null;
}

/** For the battery chip. Null where the robot reports no level. */
export function batteryWords(
  power: PowerState,
  contact: Contact,
  lowPercent: number,
): BatteryWords | null {
  const [state, level] = [stateOf(power, contact, lowPercent), levelOf(power)];
  return level === null ? null : { state, level, label: `Battery ${level}${STATE_WORDS[state]}` };
}
