import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SqlReader } from '@/lib/db/database';
import { readEarlierTimes, readRunHistory } from '@/lib/db/runLogs';
import type { RunHistory } from '@/lib/mission/history/history';
import type { StepTimes } from '@/lib/mission/progress/stepTimes';
import { isUnfinished } from '@/lib/mission/state';
import { useUnfinishedRun } from '@/store/run';
import { useSession } from '@/store/session';
import { useStored } from '@/store/stored';

import { LiveRunScreen } from './live/LiveRunScreen';
import { SummaryScreen } from './summary/SummaryScreen';
import { Screen } from '../shell/Screen';
import { EmptyState } from '../ui/EmptyState';
import { Loaded, Spinner } from '../ui/Loaded';
import { Card } from '../ui/Surfaces';

type PastRun = { history: RunHistory; earlierTimes: StepTimes } | null;

async function readPastRun(sql: SqlReader, id: string): Promise<PastRun> {
  const history = await readRunHistory(sql, id);
  return history && { history, earlierTimes: await readEarlierTimes(sql, history.plan) };
}

function EndedRunScreen({ id }: { id: string }): ReactNode {
  const { runner, profile } = useSession();
  const latest = useStore(runner.run, (run) => (run?.plan.id === id ? run : null));
  const query = useStored(['runs'], ['pastRun', id], (db) => readPastRun(db, id));
  const stored = query.data?.history.plan.profileId === profile.id ? query.data : null;
  if (stored && !isUnfinished(stored.history.state.status)) return <SummaryScreen {...stored} />;
  // Its end may not be stored yet, and on a full disk it may never be.
  if (latest && query.data !== null) {
    const history = { timeline: [], ...stored?.history, ...latest, laps: [] };
    return <SummaryScreen history={history} earlierTimes={latest.earlierTimes} />;
  }
  return (
    <Screen title="Run" parent="missions">
      <Card>
        <Loaded query={query}>
          {() =>
            stored ? (
              <Spinner />
            ) : (
              <EmptyState
                icon={History}
                title="This run is not here"
                hint="It has been deleted, or it belongs to another robot."
              />
            )
          }
        </Loaded>
      </Card>
    </Screen>
  );
}

/** A run as it goes, and its summary once it has ended. */
export function RunScreen({ id }: { id: string }): ReactNode {
  const live = useUnfinishedRun();
  return live?.plan.id === id ? (
    <LiveRunScreen key={id} run={live} />
  ) : (
    <EndedRunScreen key={id} id={id} />
  );
}
