import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RunOutline } from '@/lib/mission/view/runView';
import { useBreakpoints } from '@/theme';

import { useOrders } from './useOrders';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';

/** Where Resume is off, the pause panel above says why. */
export function RunControls({ run }: { run: RunOutline }): ReactNode {
  const { pause, attempt, canSkip } = run;
  const send = useOrders(run);
  const [isPausing, setIsPausing] = useState(false);
  const askForPause = (): void => {
    setIsPausing(true);
    void send({ type: 'pause' }).then(() => setIsPausing(false));
  };
  const { isNarrow } = useBreakpoints();
  return (
    <Row>
      {!pause ? (
        <Button
          label={isPausing ? 'Pausing' : 'Pause'}
          icon={Pause}
          variant="primary"
          testID="run-pause"
          style={styles.main}
          onPress={askForPause}
        />
      ) : (
        <Button
          label="Resume"
          icon={Play}
          variant="primary"
          testID="run-resume"
          disabled={!pause.canResume}
          style={styles.main}
          onPress={() => send({ type: 'resume', choice: null })}
        />
      )}
      {pause?.choice?.kind !== 'doubt' && (
        <Button
          label={attempt?.isReturn ? 'Skip return' : 'Skip'}
          icon={isNarrow || attempt?.isReturn ? undefined : SkipForward}
          testID="run-skip"
          disabled={!canSkip}
          onPress={() => send({ type: 'skip' })}
        />
      )}
      <Button
        label="Abort"
        icon={isNarrow ? undefined : X}
        variant="danger"
        testID="run-abort"
        onPress={() => send({ type: 'abort' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
