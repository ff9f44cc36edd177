import type { ReturnChoice } from '@/lib/mission/events';
import type { Runner } from '@/lib/mission/runner/runner';
import { showOverlay } from '@/store/overlays';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Dialog } from '../../ui/overlays/Dialog';

/** Resumes, after asking about a robot that has been driven off its waypoint. */
export async function resumeRun(runner: Runner): Promise<void> {
  const waypoint = runner.waypointLeft();
  if (!waypoint) return runner.resume();
  const choice = await showOverlay<ReturnChoice>((close) => (
    <Dialog
      title={`The robot has left ${waypoint.label}`}
      isWide
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close()} />
          <Button label="Go on from here" testID="resume-here" onPress={() => close('stay')} />
          <Button
            label="Return first"
            variant="primary"
            testID="dialog-confirm"
            onPress={() => close('return')}
          />
        </>
      }
    >
      <Text tone="second">
        Some of this waypoint’s steps are still to do. Photos taken anywhere else are marked “Not at
        waypoint”.
      </Text>
    </Dialog>
  ));
  if (choice) runner.resume(choice);
}
