/* What the keys of Review's keypad do to the text of a reading. */
export const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', 'point'],
] as const;

export type Key = (typeof KEY_ROWS)[number][number] | 'erase';

export interface Typing {
  text: string;
  /** What the next digit is added to. A stored reading gives way to it. */
  stem: string;
}

export const typingOver = (stored: string): Typing => ({ text: stored, stem: '' });
export const typingOn = (text: string): Typing => ({ text, stem: text });

const negated = (text: string): string => (text.startsWith('-') ? text.slice(1) : `-${text}`);

/** Minus turns a stored 18 into -18, and also starts a new negative number over it. */
export function pressKey({ text, stem }: Typing, key: Key): Typing {
  if (key === 'erase') return typingOn(text.slice(0, -1));
  if (key === 'sign') return { text: negated(text), stem: negated(stem) };
  if (key !== 'point') return typingOn(stem + key);
  return typingOn(/[.,]/.test(stem) ? stem : `${stem}.`);
}
