import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { clearCostmaps } from '@/lib/session/clearCostmaps';
import { showOverlay, useOverlay } from '@/store/overlays';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import { showToast } from '@/store/toasts';
import { useBusy } from '@/store/useBusy';
import { space } from '@/theme';

import { StuckMap } from './StuckMap';
import { sendGoal } from '../control/sendGoal';
import { Button } from '../ui/Button';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Dialog } from '../ui/overlays/Dialog';

interface Failure {
  goal: Pose2D | null;
  /** Empty while Nav2 is still trying by itself. */
  reason: string;
  warnings: readonly string[];
  retry?(): unknown;
}

export function Warnings({ warnings }: { warnings: readonly string[] }): ReactNode {
  return (
    <View testID="robot-warnings" style={styles.warnings}>
      <Text variant="label" tone="second">
        {warnings.length > 0 ? 'The robot’s last warnings' : 'No warning has come from the robot'}
      </Text>
      {[...warnings].reverse().map((warning) => (
        <Text key={warning} variant="mono" selectable>
          {warning}
        </Text>
      ))}
    </View>
  );
}

/** The robot's latest goal, which may be given up on while the dialog is open. */
function useLatestFailure(): Failure {
  const session = useSession();
  const latest = useRobotValue((robot) => robot.motion.goal);
  const warnings = useRobotValue((robot) => robot.trouble.warnings);
  if (latest?.state !== 'aborted') return { goal: latest?.pose ?? null, reason: '', warnings };
  const { owner, pose, label, message } = latest;
  const retry = owner === 'operator' && pose ? () => sendGoal(session, pose, label) : undefined;
  return { goal: pose, reason: message, warnings, retry };
}

function StuckDialog({ failure, close }: { failure?: Failure; close(): void }): ReactNode {
  const session = useSession();
  const isConnected = useIsConnected();
  const latest = useLatestFailure();
  const { goal, reason, warnings, retry } = failure ?? latest;
  const [busyWith, perform] = useBusy();
  async function clear(): Promise<void> {
    const { overlay } = useOverlay.getState();
    const fault = await clearCostmaps(session);
    if (fault) return showToast({ text: fault, tone: 'warning' });
    const isStillOpen = useOverlay.getState().overlay === overlay;
    if (!retry || !isStillOpen) return showToast({ text: 'The costmaps were cleared' });
    close();
    await retry();
  }
  return (
    <Dialog
      title="Why is it stuck?"
      isWide
      actions={
        <>
          <Button label="Close" testID="dialog-cancel" onPress={close} />
          <Button
            label={retry ? 'Clear costmaps and retry' : 'Clear costmaps'}
            variant="primary"
            testID="clear-costmaps"
            disabled={!isConnected || busyWith !== null}
            onPress={() => perform('clear the costmaps', clear)}
          />
        </>
      }
    >
      <Row style={styles.columns}>
        <StuckMap goal={goal} />
        <View style={styles.column}>
          {reason !== '' && (
            <Text tone="danger" testID="stuck-reason">
              {reason}
            </Text>
          )}
          <Warnings warnings={warnings} />
        </View>
      </Row>
    </Dialog>
  );
}

/** For a failure that a run has kept, or else for the latest goal, as it goes on. */
export function showStuck(failure?: Failure): void {
  void showOverlay((close) => <StuckDialog failure={failure} close={() => close()} />);
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', gap: space.md },
  column: { flex: 1, gap: space.sm },
  warnings: { gap: space.xs },
});
