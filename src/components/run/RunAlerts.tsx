import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { summaryOf, RUN_STATUS_WORDS, tallyWords } from '@/lib/mission/history/summary';
import { attentionFor } from '@/lib/mission/progress/attention';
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
        const words = [
          run.plan.mission.name,
          tallyWords(summaryOf(run)),
          RUN_STATUS_WORDS[run.state.status],
        ];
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
