import type { ReactNode } from 'react';

import { countOf, formatTimeOfDay } from '@/lib/base/text';
import { joinRunner } from '@/lib/session/onboard/join';
import { useUnfinishedRunId } from '@/store/run';
import { useIsRunnerMissed, useRunnerStanding, useSyncStatus } from '@/store/runner';
import { useSession } from '@/store/session';
import { attempt, showToast } from '@/store/toasts';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function JoinButton({ testID }: { testID: string }): ReactNode {
  const session = useSession();
  async function join(): Promise<void> {
    const leftOff = await joinRunner(session);
    if (leftOff === 0) return showToast({ text: 'Missions now run on the robot', tone: 'success' });
    const text = `Joined. ${countOf(leftOff, 'schedule')} could not move to the robot: set again`;
    showToast({ text, tone: 'warning' });
  }
  return (
    <Button label="Join" variant="primary" testID={testID} onPress={() => attempt('join', join)} />
  );
}

export function silentWords(lastHeardAt: number | null): string {
  const since = lastHeardAt === null ? '' : `. Last heard ${formatTimeOfDay(lastHeardAt)}`;
  return `The robot’s runner is silent${since}`;
}

/** A photo or two of a run that is being watched need no word. */
const TOLD_FROM_FILES = 4;

function SyncNotice(): ReactNode {
  const status = useSyncStatus();
  if (status.kind === 'failed')
    return (
      <Notice
        tone="warning"
        testID="sync-notice"
        text={`Not in step with the robot. ${status.message}`}
      />
    );
  if (status.kind === 'records')
    return <Notice testID="sync-notice" text="Fetching the robot’s runs" />;
  if (status.kind !== 'files' || status.count < TOLD_FROM_FILES) return null;
  return (
    <Notice testID="sync-notice" text={`Fetching photos: ${status.done} of ${status.count}`} />
  );
}

/** Offers a runner that is heard, and says when the one that was joined is not. */
export function RunnerNotice(): ReactNode {
  const { runnerLink } = useSession();
  const standing = useRunnerStanding();
  // A run's banner says it.
  const hasRun = useUnfinishedRunId() !== null;
  const isMissed = useIsRunnerMissed();
  if (standing.kind === 'silent' && isMissed && !hasRun)
    return (
      <Notice tone="warning" testID="onboard-silent" text={silentWords(standing.lastHeardAt)} />
    );
  if (standing.kind === 'joined') return <SyncNotice />;
  if (standing.kind !== 'offered') return null;
  return (
    <Notice text="This robot can run missions by itself, with the app closed">
      <JoinButton testID="onboard-join" />
      <Button
        label="Not now"
        variant="bare"
        testID="onboard-decline"
        onPress={() => attempt('remember that', runnerLink.decline)}
      />
    </Notice>
  );
}
