import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { statusWords, tallyWords } from '@/lib/model/runSummary';
import { alertOperator } from '@/platform/alerts';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

import { openRun } from './openRun';

/** Calls the operator when a run ends or needs them, whichever screen is open. */
export function RunAlerts(): null {
  const { runs } = useSession();
  const isOnRunScreen = usePathname() === '/run';
  useEffect(
    () =>
      runs.view.subscribe((view, before) => {
        if (!view?.alert || view.alert.serial === before?.alert?.serial) return;
        const { kind, attention, words: text } = view.alert;
        const { summary } = view.outline;
        void alertOperator(attention);
        if (text) showToast({ text, tone: 'warning' });
        if (isOnRunScreen || kind !== 'ended') return;
        const words = [summary.missionName, tallyWords(summary), statusWords(summary)];
        showToast({
          text: words.filter(Boolean).join(' · '),
          tone: attention === 'done' ? 'success' : 'warning',
          link: { label: 'Summary', onPress: () => openRun(summary.id) },
        });
      }),
    [runs, isOnRunScreen],
  );
  return null;
}
