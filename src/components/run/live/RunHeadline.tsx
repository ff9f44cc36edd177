import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatElapsed } from '@/lib/base/text';
import type { RunOutline } from '@/lib/mission/view/runView';
import { useRunNow, useRunProgress } from '@/store/run';
import { useBreakpoints } from '@/theme';

import { BatteryReading } from '../../control/BatteryReading';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { LineText } from '../LineText';

function Elapsed({ since }: { since: number }): ReactNode {
  return formatElapsed(useRunNow(250) - since);
}

export function RunHeadline({ run }: { run: RunOutline }): ReactNode {
  const { isNarrow } = useBreakpoints();
  const progress = useRunProgress();
  if (!progress) return null;
  const { line, fraction } = progress;
  const { summary, pause, lap, isLooping, passStartedAt } = run;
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
          <ProgressBar fraction={fraction} label="This run" tone={pause ? 'warning' : 'primary'} />
        </View>
        {summary.waypointsMissed > 0 && (
          <Text
            variant="label"
            tone="warning"
            testID="run-missed"
          >{`${summary.waypointsMissed} missed`}</Text>
        )}
        <Text variant="label" tone="second" isTabular testID="run-elapsed">
          {run.place.kind !== 'here' && 'On the robot · '}
          {summary.passes > 1 && 'Redo · '}
          {isLooping && `Lap ${lap} · `}
          <Elapsed since={passStartedAt} />
        </Text>
        <BatteryReading isBare />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
