/* What the keys of Review's keypad do to the text of a reading. */
export const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', 'point'],
] as const;

export type Key = (typeof KEY_ROWS)[number][number] | 'erase';

/** Any key but Erase replaces a stored reading that is on show. */
export function pressKey(text: string, key: Key, isStored: boolean): string {
  if (key === 'erase') return text.slice(0, -1);
  const before = isStored ? '' : text;
  if (key === 'sign') return before.startsWith('-') ? before.slice(1) : `-${before}`;
  if (key !== 'point') return before + key;
  return /[.,]/.test(before) ? before : `${before}.`;
}
