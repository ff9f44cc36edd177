import { keepPreviousData, useQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import { listRuns } from '@/lib/db/runs';
import { type RunHeading, SCOPE_WORDS, tallyWords } from '@/lib/mission/history/heading';
import { formatDateTime, formatDuration } from '@/lib/text/format';
import { useSession } from '@/store/session';
import { storage } from '@/store/stored';

import { RunStatusTag } from './RunStatusTag';
import { openRun } from './openRun';
import { Screen } from '../shell/Screen';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Card } from '../ui/Surfaces';

const PAGE = 50;

function RunRow({ run, showsName }: { run: RunHeading; showsName: boolean }): ReactNode {
  const title = [
    showsName && run.missionName,
    formatDateTime(run.startedAt),
    SCOPE_WORDS[run.scope],
  ];
  const detail = [
    tallyWords(run),
    run.lap > 1 && `${run.lap} laps`,
    run.endedAt !== null && formatDuration(run.endedAt - run.startedAt),
  ];
  return (
    <ListRow
      testID="run-row"
      title={title.filter(Boolean).join(' · ')}
      detail={detail.filter(Boolean).join(' · ')}
      onPress={() => openRun(run.id)}
    >
      <RunStatusTag status={run.status} totals={run} />
    </ListRow>
  );
}

/** One mission's runs, or without a mission all of this robot's. */
export function RunsScreen({ missionId }: { missionId?: string }): ReactNode {
  const profileId = useSession().profile.id;
  const [limit, setLimit] = useState(PAGE);
  const of = missionId === undefined ? { profileId } : { missionId };
  const query = useQuery({
    queryKey: [['runs'], 'runList', of, limit],
    queryFn: () => listRuns(storage().db, of, limit),
    placeholderData: keepPreviousData,
  });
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
                onEndReached={() => runs.length === limit && setLimit(limit + PAGE)}
                renderItem={({ item }) => <RunRow run={item} showsName={missionId === undefined} />}
              />
            )
          }
        </Loaded>
      </Card>
    </Screen>
  );
}
