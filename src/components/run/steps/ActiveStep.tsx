/* The parts of the active step's row that change from moment to moment. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatElapsed } from '@/lib/base/text';
import { attemptWords, reasonWords } from '@/lib/mission/history/stepWords';
import type { StepInLap } from '@/lib/mission/history/visits';
import { activityOfStep, fractionOf, phaseWords } from '@/lib/mission/progress/activity';
import { isUnderWay } from '@/lib/robot/isUnderWay';
import { useRunNow, useStepActivity, useUnfinishedRun } from '@/store/run';
import { useSession } from '@/store/session';
import { radius, space, themedStyles } from '@/theme';

import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

const TICK_MS = 250;
const WORRYING_PHASES = ['recovering', 'stalled', 'unheard'];

export function ActiveStepDetail({ step, result }: Pick<StepInLap, 'step' | 'result'>): ReactNode {
  const styles = useStyles();
  const run = useUnfinishedRun();
  const liveActivity = useStepActivity();
  const now = useRunNow(TICK_MS);
  // Control's goal chip, which would say this, is hidden during a run.
  const goalNote = useStore(useSession().robot.motion.goal, (goal) =>
    goal?.owner === 'mission' && isUnderWay(goal) ? goal.message : '',
  );
  if (!run) return null;
  const { attempt, status } = run.state;
  const activity = attempt?.isReturn ? liveActivity : activityOfStep(run, liveActivity);
  const fraction = fractionOf(activity, now);
  const shown = attempt && activity;
  const phase = shown ? phaseWords(shown, now) : attempt ? 'Starting' : reasonWords(result);
  const words = [
    result.isAway && 'Not at waypoint',
    attempt?.isReturn && 'Returning',
    (attempt && goalNote) || phase,
    attemptWords(step, result),
  ];
  const isWorrying = !attempt || goalNote !== '' || WORRYING_PHASES.includes(shown?.phase ?? '');
  return (
    <>
      <Text
        variant="secondary"
        tone={isWorrying ? 'warning' : 'primary'}
        isTabular
        numberOfLines={fraction === null ? 2 : 1}
        testID="step-phase"
      >
        {words.filter(Boolean).join(' · ')}
      </Text>
      {fraction !== null && (
        <View style={styles.bar}>
          <ProgressBar
            fraction={fraction}
            label="This step"
            tone={status === 'paused' ? 'warning' : 'primary'}
          />
        </View>
      )}
    </>
  );
}

export function ActiveStepTime({ result }: Pick<StepInLap, 'result'>): ReactNode {
  const attempt = useUnfinishedRun()?.state.attempt;
  const now = useRunNow(TICK_MS);
  const runningMs = attempt ? Math.max(0, now - attempt.startedAt) : 0;
  return formatElapsed(result.durationMs + runningMs);
}

const useStyles = themedStyles((colors) => ({
  // A rim, since the bar's own track is lost on the active row's fill.
  bar: {
    marginTop: space.xxs,
    padding: space.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
}));
