import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { formatDateTime } from '@/lib/base/text';
import type { RunSummary } from '@/lib/model/runSummary';
import { useIsRunOnRobot, useUnfinishedRun } from '@/store/run';
import { usePastRun } from '@/store/runRecords';

import { LiveRunScreen } from './live/LiveRunScreen';
import { SummaryScreen } from './summary/SummaryScreen';
import { Screen } from '../shell/Screen';
import { EmptyState } from '../ui/EmptyState';
import { Loaded, Spinner } from '../ui/Loaded';
import { Card } from '../ui/Surfaces';

function MissedStart({ missionName, startedAt, endMessage }: RunSummary): ReactNode {
  return (
    <Screen title={missionName} parent="missions">
      <Card>
        <EmptyState
          icon={AlarmClockOff}
          title={`Not started on ${formatDateTime(startedAt)}`}
          hint={endMessage}
        />
      </Card>
    </Screen>
  );
}

function EndedRunScreen({ id }: { id: string }): ReactNode {
  const { query, run } = usePastRun(id);
  // The end of a run on the robot is seen a moment before its record comes.
  const isAwaited = useIsRunOnRobot(id) && (!run || run.record.summary.endCode === 'underWay');
  if (run?.record.summary.endCode === 'notStarted') return <MissedStart {...run.record.summary} />;
  if (!isAwaited && run && run.record.summary.endedAt !== null) return <SummaryScreen {...run} />;
  return (
    <Screen title="Run" parent="missions">
      <Card>
        <Loaded query={query}>
          {() =>
            run || isAwaited ? (
              <Spinner />
            ) : (
              <EmptyState
                icon={History}
                title="This run is not here"
                hint="It has been deleted, cannot be read, or belongs to another robot."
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
