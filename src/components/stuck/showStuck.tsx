import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clearCostmaps } from '@/lib/session/clearCostmaps';
import { showOverlay, useOverlay } from '@/store/overlays';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import { showToast } from '@/store/toasts';
import { useBusy } from '@/store/useBusy';
import { space } from '@/theme';

import { StuckMap } from './StuckMap';
import { Button } from '../ui/Button';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Dialog } from '../ui/overlays/Dialog';

interface Props {
  /** Those kept with a failure. Without them, the robot's latest are shown as they come. */
  warnings?: readonly string[];
  /** Left out while Nav2 is still trying by itself. */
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

function StuckDialog({ warnings, retry, close }: Props & { close(): void }): ReactNode {
  const session = useSession();
  const isConnected = useIsConnected();
  const latest = useRobotValue((robot) => robot.trouble.warnings);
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
        <StuckMap />
        <View style={styles.column}>
          <Warnings warnings={warnings ?? latest} />
        </View>
      </Row>
    </Dialog>
  );
}

export function showStuck(props: Props = {}): void {
  void showOverlay((close) => <StuckDialog {...props} close={() => close()} />);
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', gap: space.md },
  column: { flex: 1 },
  warnings: { gap: space.xs },
});
