import { MAX_LABEL_LENGTH } from './fields';

export const asItReads = (name: string): string =>
  name.normalize().replace(/\s+/g, ' ').toLowerCase();

function firstFree(
  wanted: string,
  names: readonly string[],
  endingFor: (count: number) => string,
): string {
  const taken = new Set(names.map(asItReads));
  let name = wanted;
  for (let count = 1; taken.has(asItReads(name)); count++) {
    const ending = endingFor(count);
    name = wanted.slice(0, MAX_LABEL_LENGTH - ending.length).replace(/\p{Cs}$/u, '') + ending;
  }
  return name;
}

/** "Dock" where that is free, else "Dock 2", "Dock 3" and so on. */
export function freeName(wanted: string, taken: readonly string[]): string {
  return firstFree(wanted, taken, (count) => ` ${count + 1}`);
}

interface Named {
  id: string;
  name: string;
}

/** A record does not take its own name from itself. */
export function freeNameAmong(records: readonly Named[], { id, name }: Named): string {
  return freeName(
    name,
    records.filter((other) => other.id !== id).map((other) => other.name),
  );
}

/** "Lab bot" where that is free, else "Lab bot copy", "Lab bot copy 2" and so on. */
export function copyName(original: string, taken: readonly string[]): string {
  return firstFree(original, taken, (count) => (count === 1 ? ' copy' : ` copy ${count}`));
}

/** A name, and the ending by which it is told from its twins. */
export function splitEnding(name: string): [start: string, ending: string] {
  const at = name.search(/( copy)?( \d+)?$/);
  return [name.slice(0, at), name.slice(at)];
}
