import type { ReactNode } from 'react';

import { formatDateTime, formatDuration } from '@/lib/base/text';
import { findingTally } from '@/lib/mission/findings/findingWords';
import { extentWords, type RunSummary, statusWords, tallyWords } from '@/lib/model/runSummary';
import { useFindings } from '@/store/findings';
import { attempt } from '@/store/toasts';

import { RunStatusTag } from './RunStatusTag';
import { openRun } from './openRun';
import { askToDeleteRuns } from '../gallery/photoActions';
import { ListRow } from '../ui/ListRow';
import { DELETE, RowMenu } from '../ui/overlays/Menu';

export function RunRow({ run, showsName }: { run: RunSummary; showsName: boolean }): ReactNode {
  const findings = useFindings(run.id).data;
  // The tally of waypoints has the misses.
  const others = findings?.filter((finding) => finding.place && !('result' in finding)) ?? [];
  const extent = extentWords(run).filter((words) => words !== statusWords(run));
  const title = [showsName && run.missionName, formatDateTime(run.startedAt), ...extent];
  const detail =
    run.endCode === 'notStarted'
      ? [run.endMessage]
      : [
          findingTally(others),
          tallyWords(run),
          run.endedAt !== null && formatDuration(run.durationMs),
        ];
  const deletion = {
    ...DELETE,
    disabled: run.endedAt === null || run.endCode === 'underWay',
    onPress: () => attempt('delete the run', () => askToDeleteRuns([run.id])),
  };
  return (
    <ListRow
      testID="run-row"
      title={title.filter(Boolean).join(' · ')}
      detail={detail.filter(Boolean).join(' · ')}
      onPress={() => openRun(run.id)}
    >
      <RunStatusTag summary={run} findings={findings} />
      <RowMenu subject={`the run of ${formatDateTime(run.startedAt)}`} items={[deletion]} />
    </ListRow>
  );
}
