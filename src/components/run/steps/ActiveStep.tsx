/* The parts of the active step's row that change from moment to moment. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatElapsed } from '@/lib/base/text';
import { attemptWords, reasonWords, usualWords } from '@/lib/mission/history/stepWords';
import type { StepInLap } from '@/lib/mission/history/visits';
import { fractionOf, phaseWords } from '@/lib/mission/progress/activity';
import { stepTitle } from '@/lib/model/stepTitle';
import { useAttemptActivity, useRunNow, useRunProgress, useUnfinishedRun } from '@/store/run';
import { radius, size, space, themedStyles } from '@/theme';

import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

const TICK_MS = 250;
const WORRYING_PHASES = ['recovering', 'stalled', 'unheard'];

interface WordsProps extends Pick<StepInLap, 'step' | 'result'> {
  /** For a step that is folded into another's row. */
  isNamed: boolean;
  usualMs: number | null;
}

/** What the step is doing, or with no attempt, why it is not. */
function usePhase(result: StepInLap['result'], now: number): { text: string; isWorrying: boolean } {
  const attempt = useUnfinishedRun()?.attempt;
  const activity = useAttemptActivity();
  // Control's goal chip, which would say this, is hidden during a run.
  const goalNote = useRunProgress()?.goalNote ?? '';
  const phase = activity ? phaseWords(activity, now) : attempt ? 'Starting' : reasonWords(result);
  const isWorrying = !attempt || goalNote !== '' || WORRYING_PHASES.includes(activity?.phase ?? '');
  return { text: (attempt && goalNote) || phase, isWorrying };
}

export function ActiveStepWords({ step, result, isNamed, usualMs }: WordsProps): ReactNode {
  const attempt = useUnfinishedRun()?.attempt;
  const now = useRunNow(TICK_MS);
  const phase = usePhase(result, now);
  const runningMs = attempt ? Math.max(0, now - attempt.startedAt) : 0;
  const words = [
    result.isAway && 'Not at waypoint',
    attempt?.isReturn && 'Returning',
    isNamed && stepTitle(step),
    phase.text,
    attemptWords(step, result),
    !isNamed && `${formatElapsed(result.durationMs + runningMs)}${usualWords(usualMs)}`,
  ];
  return (
    <Text
      variant="secondary"
      tone={phase.isWorrying ? 'warning' : 'primary'}
      isTabular
      numberOfLines={1}
      testID="step-phase"
    >
      {words.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function ActiveStepBar(): ReactNode {
  const styles = useStyles();
  const isPaused = useUnfinishedRun()?.summary.status === 'paused';
  const fraction = fractionOf(useAttemptActivity(), useRunNow(TICK_MS));
  return (
    <View style={styles.room}>
      {fraction !== null && (
        <View style={styles.rim}>
          <ProgressBar
            fraction={fraction}
            label="This step"
            tone={isPaused ? 'warning' : 'primary'}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { height: space.md, paddingHorizontal: space.md },
  // The bar's own track is lost on the active row's fill.
  rim: { padding: size.border, borderRadius: radius.full, backgroundColor: colors.card },
}));
