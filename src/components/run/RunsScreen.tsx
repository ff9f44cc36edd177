import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { useRunList } from '@/store/runRecords';

import { RunRow } from './RunRow';
import { Screen } from '../shell/Screen';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Card } from '../ui/Surfaces';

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
