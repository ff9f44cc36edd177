import type { ReactNode } from 'react';

import { formatDateTime, formatDuration } from '@/lib/base/text';
import { extentWords, type RunSummary, statusWords, tallyWords } from '@/lib/model/runSummary';
import { attempt } from '@/store/toasts';

import { RunStatusTag } from './RunStatusTag';
import { openRun } from './openRun';
import { askToDeleteRuns } from '../gallery/photoActions';
import { ListRow } from '../ui/ListRow';
import { DELETE, RowMenu } from '../ui/overlays/Menu';

export function RunRow({ run, showsName }: { run: RunSummary; showsName: boolean }): ReactNode {
  const extent = extentWords(run).filter((words) => words !== statusWords(run));
  const title = [showsName && run.missionName, formatDateTime(run.startedAt), ...extent];
  const detail =
    run.endCode === 'notStarted'
      ? [run.endMessage]
      : [tallyWords(run), run.endedAt !== null && formatDuration(run.durationMs)];
  const deletion = {
    ...DELETE,
    disabled: run.endedAt === null,
    onPress: () => attempt('delete the run', () => askToDeleteRuns([run.id])),
  };
  return (
    <ListRow
      testID="run-row"
      title={title.filter(Boolean).join(' · ')}
      detail={detail.filter(Boolean).join(' · ')}
      onPress={() => openRun(run.id)}
    >
      <RunStatusTag summary={run} />
      <RowMenu subject={`the run of ${formatDateTime(run.startedAt)}`} items={[deletion]} />
    </ListRow>
  );
}
