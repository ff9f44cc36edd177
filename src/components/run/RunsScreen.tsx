import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { formatDateTime, formatDuration } from '@/lib/base/text';
import { extentWords, type RunSummary, tallyWords } from '@/lib/model/runSummary';
import { useRunList } from '@/store/runRecords';
import { attempt } from '@/store/toasts';

import { RunStatusTag } from './RunStatusTag';
import { openRun } from './openRun';
import { askToDeleteRuns } from '../gallery/photoActions';
import { Screen } from '../shell/Screen';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Card } from '../ui/Surfaces';
import { RowMenu } from '../ui/overlays/Menu';

function RunRow({ run, showsName }: { run: RunSummary; showsName: boolean }): ReactNode {
  const title = [showsName && run.missionName, formatDateTime(run.startedAt), ...extentWords(run)];
  const detail =
    run.endCode === 'notStarted'
      ? [run.endMessage]
      : [tallyWords(run), run.endedAt !== null && formatDuration(run.durationMs)];
  const deletion = {
    label: 'Delete',
    icon: Trash,
    testID: 'action-delete',
    isDestructive: true,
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

/** One mission's runs, or without a mission all of this robot's. */
export function RunsScreen({ missionId }: { missionId?: string }): ReactNode {
  const { query, showMore } = useRunList(missionId);
  const missionName = missionId === undefined ? undefined : query.data?.[0]?.missionName;
  return (
    <Screen title={missionName ? `Runs of ${missionName}` : 'Past runs'} parent="missions">
      <Card>
        <Loaded query={query}>
          {(runs) =>
            runs.length === 0 ? (
              <EmptyState
                icon={History}
                title="No runs yet"
                hint="Run a mission, and its result is kept here."
              />
            ) : (
              <FlatList
                data={runs}
                keyExtractor={({ id }) => id}
                onEndReached={showMore}
                renderItem={({ item }) => <RunRow run={item} showsName={missionId === undefined} />}
              />
            )
          }
        </Loaded>
      </Card>
    </Screen>
  );
}
