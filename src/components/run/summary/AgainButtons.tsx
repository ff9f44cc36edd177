import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import type { RunPlan } from '@/lib/model/run';
import { readRunAgain } from '@/lib/session/runAgain';
import { useIsConnected, useSession } from '@/store/session';
import { useBreakpoints } from '@/theme';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { startRun } from '../startRun';

interface Props {
  plan: RunPlan;
  onRedo?(): unknown;
}

export function AgainButtons({ plan, onRedo }: Props): ReactNode {
  const session = useSession();
  const { isNarrow } = useBreakpoints();
  const isConnected = useIsConnected();
  const isTest = plan.scope.kind === 'oneStep';
  const again = isTest ? 'Test again' : 'Run again';

  return (
    <Row>
      {onRedo && (
        <Button
          label={isNarrow ? 'Redo' : 'Redo missing'}
          aria-label="Redo what is missing"
          icon={isNarrow ? undefined : RotateCcw}
          variant="primary"
          testID="run-missed-again"
          disabled={!isConnected}
          onPress={onRedo}
        />
      )}
      <Button
        label={isConnected ? again : 'Connect to run again'}
        icon={Play}
        hidesLabel={onRedo || !isConnected ? 'always' : 'whenNarrow'}
        testID="run-again"
        disabled={!isConnected}
        onPress={() =>
          startRun(session, () =>
            readRunAgain(session.storage, plan, isTest ? plan.scope : { kind: 'whole' }),
          )
        }
      />
    </Row>
  );
}
