import MapIcon from 'lucide-react-native/icons/map';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import type { RunOutline } from '@/lib/mission/view/runView';
import { togglePip, useCameraChoices } from '@/store/camera';
import { useBreakpoints } from '@/theme';

import { CameraPane } from './CameraPane';
import { PausePanel } from './PausePanel';
import { RunControls } from './RunControls';
import { RunHeadline } from './RunHeadline';
import { StepPanel } from './StepPanel';
import { Screen } from '../../shell/Screen';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Surfaces';
import { LiveStatusTag } from '../LiveStatusTag';
import { RunLayout } from '../RunLayout';
import { RunMap } from '../RunMap';
import { StepList } from '../steps/StepList';
import { showStep } from '../steps/showStep';

export function LiveRunScreen({ run }: { run: RunOutline }): ReactNode {
  const { plan, summary, lap, results, pause } = run;
  const { isShort } = useBreakpoints();
  // A phone has no room for the map beside a pause that offers choices.
  const showsMap = !isShort || !pause?.choice;
  const isCameraOn = useCameraChoices(({ isPipShown }) => isPipShown);
  // A phone has one pane, for the map or the camera.
  const cameraHidesMap = isShort && isCameraOn;
  return (
    <Screen
      title={plan.mission.name}
      parent="missions"
      actions={
        <>
          <LiveStatusTag run={run} testID="run-state" />
          <Button
            label={cameraHidesMap ? 'Map view' : 'Camera view'}
            icon={cameraHidesMap ? MapIcon : Video}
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
              lap={lap}
              results={results}
              homeSteps={run.homeSteps}
              usualTimes={run.usualTimes}
              focusIndex={summary.currentStep}
              onOpen={showStep}
            />
          </Card>
        }
        right={
          <>
            <StepPanel run={run}>
              {showsMap && isCameraOn && <CameraPane />}
              {showsMap && !cameraHidesMap && (
                <Card>
                  <RunMap
                    plan={plan}
                    lap={lap}
                    results={results}
                    outagePoints={run.outagePoints}
                    isLive
                  />
                </Card>
              )}
            </StepPanel>
            <PausePanel run={run} fillsColumn={!showsMap} />
            <RunControls run={run} />
          </>
        }
      />
    </Screen>
  );
}
