import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findingTally } from '@/lib/mission/findings/findingWords';
import { useFindings } from '@/store/findings';
import { useLastRun } from '@/store/runRecords';
import { size, space } from '@/theme';

import { RunStatusTag } from './RunStatusTag';
import { openRun } from './openRun';
import { Row } from '../ui/Surfaces';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** When a mission last ran and what that run found, for its row in a list. A tap opens the run. */
export function LastRunResult({ missionId }: { missionId: string }): ReactNode {
  const { data: run } = useLastRun(missionId);
  // A run under way changes with every step, and a long one takes long to read.
  const { data: findings } = useFindings(run?.endedAt === null ? undefined : run?.id);
  if (run === undefined) return null;
  if (run === null) return <Tag label="Never run" tone="faint" />;
  const tally = run.endCode === 'notStarted' ? '' : findingTally(findings ?? []);
  return (
    <Touchable testID="last-run" onPress={() => openRun(run.id)} style={styles.result}>
      <Row>
        <Text variant="label" tone="second" numberOfLines={1}>
          {dayjs(run.startedAt).format('D MMM, HH:mm')}
        </Text>
        <RunStatusTag summary={run} findings={findings} />
      </Row>
      {tally !== '' && (
        <Text variant="label" tone="warning" numberOfLines={1} style={styles.tally}>
          {tally}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  result: {
    maxWidth: '50%',
    minHeight: size.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.xs,
  },
  tally: { maxWidth: '100%' },
});
