import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatElapsed } from '@/lib/base/text';
import { isLooping } from '@/lib/mission/plan';
import type { LiveRun } from '@/lib/mission/runner/runner';
import { useRunProgress } from '@/store/run';
import { useNow } from '@/store/useNow';
import { useBreakpoints } from '@/theme';

import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { LineText } from '../LineText';

function Elapsed({ since }: { since: number }): ReactNode {
  return formatElapsed(useNow(250) - since);
}

export function RunHeadline({ run }: { run: LiveRun }): ReactNode {
  const { isNarrow } = useBreakpoints();
  const { line, fraction } = useRunProgress(run);
  const { status, lap, totals } = run.state;
  return (
    <>
      <LineText
        line={line}
        variant="title"
        figuresVariant={isNarrow ? 'section' : 'title'}
        testID="run-line"
      />
      <Row>
        <View style={styles.bar}>
          <ProgressBar
            fraction={fraction}
            label="This run"
            tone={status === 'paused' ? 'warning' : 'primary'}
          />
        </View>
        {totals.waypointsMissed > 0 && (
          <Text
            variant="label"
            tone="warning"
            testID="run-missed"
          >{`${totals.waypointsMissed} missed`}</Text>
        )}
        <Text variant="label" tone="second" isTabular testID="run-elapsed">
          {isLooping(run.plan) && `Lap ${lap} · `}
          <Elapsed since={run.plan.startedAt} />
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
