import { loadAsync } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { logError } from '@/lib/base/diagnostics';
import { errorWords } from '@/lib/base/text';
import { systemClock } from '@/lib/base/time/clock';
import { becomeSoleInstance } from '@/platform/soleInstance';
import { startUp } from '@/store/startUp';
import { FONT_FILES } from '@/theme';

import { Trouble } from './Trouble';

type Start =
  { stage: 'idle' | 'starting' | 'openElsewhere' | 'ready' } | { stage: 'failed'; reason: string };

const OTHER_TAB_GRACE_MS = 1500;

const useStart = create<Start>(() => ({ stage: 'idle' }));

async function start(): Promise<void> {
  useStart.setState({ stage: 'starting' });
  void preventAutoHideAsync();
  // The system face serves where the font does not load.
  const fontsLoaded = loadAsync(FONT_FILES).catch((error: unknown) =>
    logError('app', 'load the font', error),
  );
  try {
    const cancelNotice = systemClock.after(OTHER_TAB_GRACE_MS, () =>
      useStart.setState({ stage: 'openElsewhere' }),
    );
    await becomeSoleInstance().finally(cancelNotice);
    await Promise.all([startUp(), fontsLoaded]);
    useStart.setState({ stage: 'ready' });
  } catch (error) {
    useStart.setState({ stage: 'failed', reason: errorWords(error) });
  }
  await hideAsync();
}

/** Shows its children once the stored data is open. */
export function StartUpGate({ children }: { children: ReactNode }): ReactNode {
  const state = useStart();
  useEffect(() => {
    if (useStart.getState().stage === 'idle') void start();
  }, []);
  switch (state.stage) {
    case 'ready':
      return children;
    case 'failed':
      return <Trouble title="Your data cannot be opened" hint={state.reason} />;
    case 'openElsewhere':
      return (
        <Trouble
          title="The console is open in another tab"
          hint="Only one tab can drive and save. Close the other, and this one takes over."
        />
      );
    default:
      return null;
  }
}
