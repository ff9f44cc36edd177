import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { RunOrder } from '@/lib/mission/view/runSource';
import type { RunOutline } from '@/lib/mission/view/runView';
import { space, themedStyles } from '@/theme';

import { useOrders } from './useOrders';
import { Button } from '../../ui/Button';
import { cardFace, Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/form/Toggle';

function DoubtChoices({ run, canRetry }: { run: RunOutline; canRetry: boolean }): ReactNode {
  const styles = useStyles();
  const send = useOrders(run);
  const choose = (order: RunOrder) => async (): Promise<void> => {
    if ((await send(order)) && canRetry) await send({ type: 'resume', choice: null });
  };
  return (
    <Row style={styles.choices}>
      <Button
        label="Retry"
        testID="run-retry"
        disabled={!canRetry}
        style={styles.choice}
        onPress={choose({ type: 'settleDoubt', choice: 'retry' })}
      />
      <Button
        label="Mark done"
        testID="run-mark-done"
        style={styles.choice}
        onPress={choose({ type: 'settleDoubt', choice: 'markDone' })}
      />
      <Button
        label="Skip"
        testID="run-skip"
        style={styles.choice}
        onPress={choose({ type: 'skip' })}
      />
    </Row>
  );
}

/** Why the run waits, and the choices that go with that reason. */
export function PausePanel({
  run,
  fillsColumn,
}: {
  run: RunOutline;
  fillsColumn: boolean;
}): ReactNode {
  const styles = useStyles();
  const send = useOrders(run);
  if (!run.pause) return null;
  const { title, hint, choice } = run.pause;
  return (
    <ScrollView
      style={[styles.panel, fillsColumn && styles.filling]}
      contentContainerStyle={styles.content}
    >
      <View role="alert" testID="run-pause-reason">
        <Text variant={fillsColumn ? 'section' : 'strong'} tone="warning" numberOfLines={2}>
          {title}
        </Text>
        <Text variant={fillsColumn ? 'body' : 'secondary'} tone="second">
          {hint}
        </Text>
      </View>
      {choice?.kind === 'doubt' && <DoubtChoices run={run} canRetry={choice.canRetry} />}
      {choice?.kind === 'carryOn' && (
        <Toggle
          label="Carry on after link loss"
          hint="For this run"
          testID="run-carry-on"
          isOn={choice.isOn}
          onChange={(isOn) => void send({ type: 'setCarryOn', isOn })}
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
