import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { unreachedWaypointIds } from '@/lib/mission/history/visits';
import type { Run } from '@/lib/mission/state';
import { useIsConnected } from '@/store/session';

import { useRunAgain } from './useRunAgain';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';

export function AgainButtons({ run }: { run: Run }): ReactNode {
  const runAgain = useRunAgain(run.plan);
  const isConnected = useIsConnected();
  const { scope } = run.plan;
  const isTest = scope.kind === 'oneStep';
  const waypointIds = isTest ? [] : unreachedWaypointIds(run);
  const again = isTest ? 'Test again' : 'Run again';
  return (
    <Row>
      {isConnected && waypointIds.length > 0 && (
        <Button
          label={`Re-run ${waypointIds.length} missed`}
          icon={RotateCcw}
          variant="primary"
          testID="run-missed-again"
          style={styles.button}
          onPress={() => runAgain({ kind: 'waypoints', waypointIds })}
        />
      )}
      <Button
        label={isConnected ? again : 'Connect to run again'}
        icon={Play}
        testID="run-again"
        disabled={!isConnected}
        style={styles.button}
        onPress={() => runAgain(isTest ? scope : { kind: 'whole' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
