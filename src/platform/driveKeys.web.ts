import type { Unsubscribe } from '@/lib/base/time/clock';

import type { DriveKeyHandlers } from './driveKeys';

const KEYS = {
  up: ['ArrowUp', 'KeyW'],
  down: ['ArrowDown', 'KeyS'],
  left: ['ArrowLeft', 'KeyA'],
  right: ['ArrowRight', 'KeyD'],
};
const DRIVE_KEYS = Object.values(KEYS).flat();

function isTyping({ target }: KeyboardEvent): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

export function watchDriveKeys({ onPress, onDirection, onRelease }: DriveKeyHandlers): Unsubscribe {
  const held = new Set<string>();
  const amount = (codes: string[]): number => Number(codes.some((code) => held.has(code)));
  const report = (): void =>
    onDirection(amount(KEYS.right) - amount(KEYS.left), amount(KEYS.down) - amount(KEYS.up));
  const releaseAll = (): void => {
    if (held.size > 0) onRelease();
    held.clear();
  };
  const onKeyDown = (event: KeyboardEvent): void => {
    // A shortcut can swallow the release of a held key.
    if (event.metaKey || event.ctrlKey || event.altKey) return releaseAll();
    if (!DRIVE_KEYS.includes(event.code) || isTyping(event)) return;
    event.preventDefault();
    // A key that repeats was pressed earlier, so it starts nothing.
    if (event.repeat) return;
    if (held.size === 0) onPress();
    held.add(event.code);
    report();
  };
  const onKeyUp = ({ code }: KeyboardEvent): void => {
    if (!held.delete(code)) return;
    if (held.size === 0) onRelease();
    else report();
  };

  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };
  window.addEventListener('keydown', onKeyDown, options);
  window.addEventListener('keyup', onKeyUp, options);
  window.addEventListener('contextmenu', releaseAll, options);
  window.addEventListener('blur', releaseAll, { signal: listening.signal });
  return () => {
    listening.abort();
    releaseAll();
  };
}

/** Space is Stop outside text fields, and never presses the focused button, which may be Go. */
export function watchStopKey(onStop: () => void): Unsubscribe {
  const onKey = (event: KeyboardEvent): void => {
    if (event.code !== 'Space' || isTyping(event)) return;
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown' && !event.repeat) onStop();
  };
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };
  window.addEventListener('keydown', onKey, options);
  window.addEventListener('keyup', onKey, options);
  return () => listening.abort();
}
