import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { findingTally } from '@/lib/mission/findings/findingWords';
import type { Attention } from '@/lib/mission/runner/alerts';
import type { RunOutline } from '@/lib/mission/view/runView';
import { statusWords, tallyWords } from '@/lib/model/runSummary';
import { alertOperator } from '@/platform/alerts';
import { instrumentFindingsOf } from '@/store/findings';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

import { openRun } from './openRun';

/** A round that drove well is no good news where a gauge is out of its limits. */
async function announceEnd(
  outline: RunOutline,
  ofSteps: Attention,
  isOnRunScreen: boolean,
): Promise<void> {
  const { summary } = outline;
  const findings = await instrumentFindingsOf(outline);
  const attention = findings.length > 0 ? 'trouble' : ofSteps;
  void alertOperator(attention);
  if (isOnRunScreen) return;
  const words = [
    summary.missionName,
    findingTally(findings),
    tallyWords(summary),
    statusWords(summary),
  ];
  showToast({
    text: words.filter(Boolean).join(' · '),
    tone: attention === 'done' ? 'success' : 'warning',
    link: { label: 'Summary', onPress: () => openRun(summary.id) },
  });
}

/** Calls the operator when a run ends or needs them, whichever screen is open. */
export function RunAlerts(): null {
  const { runs } = useSession();
  const isOnRunScreen = usePathname() === '/run';
  useEffect(
    () =>
      runs.view.subscribe((view, before) => {
        if (!view?.alert || view.alert.serial === before?.alert?.serial) return;
        const { kind, attention, words: text } = view.alert;
        if (kind === 'ended') void announceEnd(view.outline, attention, isOnRunScreen);
        else void alertOperator(attention);
        if (text) showToast({ text, tone: 'warning' });
      }),
    [runs, isOnRunScreen],
  );
  return null;
}
