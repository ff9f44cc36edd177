import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { canSkip } from '@/lib/mission/rules/choices';
import { canResume } from '@/lib/mission/rules/holds';
import type { RunState } from '@/lib/mission/state';
import { useSession } from '@/store/session';
import { useBreakpoints } from '@/theme';

import { resumeRun } from './resumeRun';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';

/** Where Resume is off, the pause panel above says why. */
export function RunControls({ state }: { state: RunState }): ReactNode {
  const { runner } = useSession();
  const { isNarrow } = useBreakpoints();
  return (
    <Row>
      {state.status === 'running' ? (
        <Button
          label="Pause"
          icon={Pause}
          variant="primary"
          testID="run-pause"
          style={styles.main}
          onPress={runner.pause}
        />
      ) : (
        <Button
          label="Resume"
          icon={Play}
          variant="primary"
          testID="run-resume"
          disabled={!canResume(state)}
          style={styles.main}
          onPress={() => resumeRun(runner)}
        />
      )}
      {!state.isInDoubt && (
        <Button
          label={state.attempt?.isReturn ? 'Skip return' : 'Skip'}
          icon={isNarrow || state.attempt?.isReturn ? undefined : SkipForward}
          testID="run-skip"
          disabled={!canSkip(state)}
          onPress={runner.skip}
        />
      )}
      <Button
        label="Abort"
        icon={isNarrow ? undefined : X}
        variant="danger"
        testID="run-abort"
        onPress={runner.abort}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
