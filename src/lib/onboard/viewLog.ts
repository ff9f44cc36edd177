/* The runner's record of when each piece of its RunView last changed. */
import type { ViewPatch } from './runnerState';
import { type Slots, slotsOf } from './viewSlots';
import type { RunView } from '../mission/view/runView';

/** A state shares its socket with the robot's pose. What does not fit is fetched. */
const MOST_CHARACTERS = 16 * 1024;

export interface ViewLog {
  note(view: RunView): void;
  since(serial: number): ViewPatch;
  /** For the next state: what has changed since the one before the last, since one can be lost. */
  recent(): ViewPatch;
}

export function createViewLog(): ViewLog {
  const slots = new Map<string, { value: unknown; text: string; serial: number }>();
  let serial = 0;
  let sent = { last: 0, beforeLast: 0 };

  const changedSince = (since: number): [string, { value: unknown; text: string }][] =>
    [...slots].filter(([, slot]) => slot.serial > since);

  function patch(since: number): ViewPatch {
    const changed: Slots = {};
    for (const [name, { value }] of changedSince(since)) changed[name] = value;
    return { since, serial, slots: changed };
  }

  const fits = (since: number): boolean =>
    changedSince(since).reduce((sum, [, { text }]) => sum + text.length, 0) <= MOST_CHARACTERS;

  return {
    note(view) {
      serial += 1;
      const next = slotsOf(view);
      for (const name of slots.keys()) if (!(name in next)) slots.delete(name);
      for (const [name, value] of Object.entries(next)) {
        const known = slots.get(name);
        if (known && known.value === value) continue;
        const text = JSON.stringify(value);
        slots.set(name, { value, text, serial: text === known?.text ? known.serial : serial });
      }
    },
    since: patch,
    recent() {
      const since = [sent.beforeLast, sent.last].find(fits) ?? serial;
      sent = { last: serial, beforeLast: sent.last };
      return patch(since);
    },
  };
}
