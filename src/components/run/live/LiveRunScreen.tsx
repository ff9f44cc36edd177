import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { summaryOf } from '@/lib/mission/history/totals';
import { shownResults } from '@/lib/mission/history/visits';
import { stepAt } from '@/lib/mission/plan';
import type { LiveRun } from '@/lib/mission/runner/runner';
import { togglePip } from '@/store/camera';
import { useSession } from '@/store/session';
import { size, useBreakpoints } from '@/theme';

import { PausePanel } from './PausePanel';
import { RunControls } from './RunControls';
import { RunHeadline } from './RunHeadline';
import { CameraPip } from '../../camera/CameraPip';
import { Screen } from '../../shell/Screen';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Surfaces';
import { RunLayout } from '../RunLayout';
import { RunMap } from '../RunMap';
import { RunStatusTag } from '../RunStatusTag';
import { StepList } from '../steps/StepList';
import { showStep } from '../steps/showStep';

/** As low as it may go, clear of the line, the active step and every control. */
const OVER_LATER_STEPS = { x: size.joystick + size.pip / 2, y: Infinity };

export function LiveRunScreen({ run }: { run: LiveRun }): ReactNode {
  const { runner } = useSession();
  const { plan, state, earlierTimes } = run;
  const results = shownResults(state);
  const { isShort } = useBreakpoints();
  // A phone has no room for the map beside a pause that offers choices.
  const showsMap = !isShort || !(state.isInDoubt || state.pause?.reason === 'linkLost');
  const openStep = (index: number): void => {
    const result = runner.run.getState()?.state.results[index];
    if (result) showStep({ step: stepAt(plan, index), result });
  };
  return (
    <>
      <Screen
        title={plan.mission.name}
        parent="missions"
        actions={
          <>
            <RunStatusTag summary={summaryOf(run)} testID="run-state" />
            <Button
              label="Camera view"
              icon={Video}
              hidesLabel="always"
              variant="floating"
              testID="run-camera"
              onPress={togglePip}
            />
          </>
        }
      >
        <RunLayout
          headline={<RunHeadline run={run} />}
          left={
            <Card>
              <StepList
                plan={plan}
                lap={state.lap}
                results={results}
                earlierTimes={earlierTimes}
                focusIndex={state.attempt?.index ?? state.index}
                onOpen={openStep}
              />
            </Card>
          }
          right={
            <>
              {showsMap && (
                <Card>
                  <RunMap
                    plan={plan}
                    lap={state.lap}
                    results={results}
                    outagePoints={state.outagePoints}
                    isLive
                  />
                </Card>
              )}
              <PausePanel run={run} fillsColumn={!showsMap} />
              <RunControls state={state} />
            </>
          }
        />
      </Screen>
      <CameraPip firstCorner={OVER_LATER_STEPS} />
    </>
  );
}
