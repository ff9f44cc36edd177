import type { ReactNode } from 'react';

import { useLastRun } from '@/store/runRecords';

import { RunStatusTag } from './RunStatusTag';
import { Row } from '../ui/Surfaces';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

/** How a mission's latest run stands or ended, for its row in a list. */
export function LastRunResult({ missionId }: { missionId: string }): ReactNode {
  const { data: run } = useLastRun(missionId);
  if (run === undefined) return null;
  if (run === null) return <Tag label="Never run" tone="faint" />;
  return (
    <Row>
      {run.waypointsMissed > 0 && run.status !== 'succeeded' && (
        <Text variant="label" tone="warning">{`${run.waypointsMissed} missed`}</Text>
      )}
      <RunStatusTag summary={run} />
    </Row>
  );
}
