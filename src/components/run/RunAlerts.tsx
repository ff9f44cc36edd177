import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { summaryOf } from '@/lib/mission/history/totals';
import { attentionFor } from '@/lib/mission/progress/attention';
import { statusWords, tallyWords } from '@/lib/model/runSummary';
import { alertOperator } from '@/platform/alerts';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

import { openRun } from './openRun';

/** Calls the operator when a run ends or needs them, whichever screen is open. */
export function RunAlerts(): null {
  const { runner } = useSession();
  const isOnRunScreen = usePathname() === '/run';
  useEffect(
    () =>
      runner.run.subscribe((run, before) => {
        const attention = attentionFor(before, run);
        if (!run || !attention) return;
        void alertOperator(attention);
        if (isOnRunScreen || run.state.endedAt === null) return;
        const summary = summaryOf(run);
        const words = [summary.missionName, tallyWords(summary), statusWords(summary)];
        showToast({
          text: words.filter(Boolean).join(' · '),
          tone: attention === 'done' ? 'success' : 'warning',
          link: { label: 'Summary', onPress: () => openRun(run.plan.id) },
        });
      }),
    [runner, isOnRunScreen],
  );
  return null;
}
