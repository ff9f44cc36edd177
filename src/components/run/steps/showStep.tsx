import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDateTime, formatDuration } from '@/lib/base/text';
import { problemWords } from '@/lib/mission/findings/findingWords';
import { resultWords, STEP_STATE_WORDS } from '@/lib/mission/history/stepWords';
import type { Finding } from '@/lib/model/finding';
import type { MissionStep } from '@/lib/model/mission';
import type { StepResult } from '@/lib/model/run';
import { STEP_TYPE_NAMES, stepTitle } from '@/lib/model/stepTitle';
import { showOverlay } from '@/store/overlays';
import { useIsConnected } from '@/store/session';
import { radius, space, themedStyles } from '@/theme';

import { lookOf } from '../../steps/stepLooks';
import { showStuck, Warnings } from '../../stuck/showStuck';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Dialog } from '../../ui/overlays/Dialog';

interface Props {
  step: MissionStep;
  result: StepResult;
  finding?: Finding;
  /** Offered once the run is over. */
  onRunFromHere?(): unknown;
  onRedo?(): unknown;
}

function StepDialog({
  step,
  result,
  finding,
  onRunFromHere,
  onRedo,
  close,
}: Props & { close(): void }): ReactNode {
  const styles = useStyles();
  const isConnected = useIsConnected();
  const { state, startedAt, durationMs, reply, photoId } = result;
  const { glyph, tone } = lookOf(result, finding);
  const words = resultWords(step, result);
  const isMissed = step.type === 'waypoint' && ['aborted', 'timeout'].includes(result.code ?? '');
  const facts = [
    STEP_TYPE_NAMES[step.type],
    startedAt !== null && formatDateTime(startedAt),
    durationMs > 0 && formatDuration(durationMs),
  ];
  const closeAnd = (action: () => unknown) => (): void => {
    close();
    action();
  };
  return (
    <Dialog
      title={stepTitle(step)}
      isWide
      actions={
        <>
          {photoId !== null && (
            <Button
              label="Open photo"
              onPress={closeAnd(() => router.push({ pathname: '/photo', params: { id: photoId } }))}
            />
          )}
          {isMissed && isConnected && (
            <Button
              label="Why?"
              aria-label="Why is it stuck?"
              testID="why-stuck"
              onPress={() =>
                showStuck({
                  goal: step.pose,
                  reason: words,
                  warnings: result.warnings,
                  retry: onRedo,
                })
              }
            />
          )}
          {onRunFromHere && (
            <Button
              label={isConnected ? 'Run from here' : 'Connect to run from here'}
              testID="run-from-here"
              disabled={!isConnected}
              onPress={closeAnd(onRunFromHere)}
            />
          )}
          <Button label="Close" variant="primary" testID="dialog-confirm" onPress={close} />
        </>
      }
    >
      <Row>
        <Tag label={STEP_STATE_WORDS[state]} icon={glyph} tone={tone} />
        <Text variant="secondary" tone="second" style={styles.facts}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {words !== '' && <Text selectable>{words}</Text>}
      {finding && !('result' in finding) && <Text tone="warning">{problemWords(finding)}</Text>}
      {result.warnings.length > 0 && <Warnings warnings={result.warnings} />}
      {reply !== null && (
        <View style={styles.reply}>
          <Text variant="label" tone="second">
            The robot’s reply
          </Text>
          <Text variant="mono" selectable testID="step-reply">
            {reply}
          </Text>
        </View>
      )}
    </Dialog>
  );
}

/** A step's whole story, with the robot's own reply. */
export function showStep(props: Props): void {
  void showOverlay((close) => <StepDialog {...props} close={close} />);
}

const useStyles = themedStyles((colors) => ({
  facts: { flex: 1 },
  reply: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.well,
  },
}));
