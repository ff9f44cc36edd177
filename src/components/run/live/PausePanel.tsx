import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { pauseWords } from '@/lib/mission/progress/pauseWords';
import type { Run } from '@/lib/mission/state';
import { useSession } from '@/store/session';
import { space, themedStyles } from '@/theme';

import { resumeRun } from './resumeRun';
import { Button } from '../../ui/Button';
import { cardFace, Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/form/Toggle';

function DoubtChoices({ isLinkUp }: { isLinkUp: boolean }): ReactNode {
  const styles = useStyles();
  const { runner } = useSession();
  const choose = (settle: () => void) => (): void => {
    settle();
    if (isLinkUp) void resumeRun(runner);
  };
  return (
    <Row style={styles.choices}>
      <Button
        label="Retry"
        testID="run-retry"
        disabled={!isLinkUp}
        style={styles.choice}
        onPress={choose(() => runner.settleDoubt('retry'))}
      />
      <Button
        label="Mark done"
        testID="run-mark-done"
        style={styles.choice}
        onPress={choose(() => runner.settleDoubt('markDone'))}
      />
      <Button label="Skip" testID="run-skip" style={styles.choice} onPress={choose(runner.skip)} />
    </Row>
  );
}

/** Why the run waits, and the choices that go with that reason. */
export function PausePanel({ run, fillsColumn }: { run: Run; fillsColumn: boolean }): ReactNode {
  const styles = useStyles();
  const { runner } = useSession();
  const words = pauseWords(run);
  if (!words) return null;
  const { pause, isInDoubt, isLinkUp, carriesOn } = run.state;
  return (
    <ScrollView
      style={[styles.panel, fillsColumn && styles.filling]}
      contentContainerStyle={styles.content}
    >
      <View role="alert" testID="run-pause-reason">
        <Text variant={fillsColumn ? 'section' : 'strong'} tone="warning" numberOfLines={2}>
          {words.title}
        </Text>
        <Text variant={fillsColumn ? 'body' : 'secondary'} tone="second">
          {words.hint}
        </Text>
      </View>
      {isInDoubt && <DoubtChoices isLinkUp={isLinkUp} />}
      {!isInDoubt && pause?.reason === 'linkLost' && !run.plan.isUnattended && (
        <Toggle
          label="Carry on after link loss"
          hint="For this run"
          testID="run-carry-on"
          isOn={carriesOn}
          onChange={runner.setCarryOn}
        />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { ...cardFace(colors), flexGrow: 0, borderColor: colors.warning },
  filling: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  choices: { gap: space.xs },
  choice: { flexGrow: 1 },
}));
