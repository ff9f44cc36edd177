import { MAX_LABEL_LENGTH } from './fields';

/** "Lab bot" where that is free, else "Lab bot copy", "Lab bot copy 2" and so on. */
export function freeName(wanted: string, others: readonly { name: string }[]): string {
  const taken = new Set(others.map(({ name }) => name));
  let name = wanted;
  for (let count = 1; taken.has(name); count++) {
    const ending = count === 1 ? ' copy' : ` copy ${count}`;
    const start = wanted.slice(0, MAX_LABEL_LENGTH - ending.length).replace(/\p{Cs}$/u, '');
    name = start + ending;
  }
  return name;
}
