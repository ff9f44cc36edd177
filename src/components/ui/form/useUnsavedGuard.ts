import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';

import { confirm } from '../overlays/confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

/**
 * Asks before a screen with unsaved changes is left.
 * Returns `leave`, which navigates without asking, for after a save.
 */
export function useUnsavedGuard(
  hasChanges: boolean,
  mayLeave = confirmDiscard,
): (navigate: () => void) => void {
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);
  const leave = (navigate: () => void): void => setExit({ navigate });
  usePreventRemove(hasChanges && exit === null, ({ repeat }) => {
    void mayLeave().then((isAgreed) => isAgreed && leave(repeat));
  });
  useEffect(() => exit?.navigate(), [exit]);
  return leave;
}
