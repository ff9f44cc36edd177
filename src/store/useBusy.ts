import { useState } from 'react';

import { attempt } from './toasts';

type Perform = (what: string, work: () => Promise<unknown>) => Promise<boolean>;

/** `attempt`, for work that takes a while. The first value is the `what` that is under way. */
export function useBusy(): [string | null, Perform] {
  const [busyWith, setBusyWith] = useState<string | null>(null);
  const perform: Perform = async (what, work) => {
    setBusyWith(what);
    const isDone = await attempt(what, work);
    setBusyWith(null);
    return isDone;
  };
  return [busyWith, perform];
}
