import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';

import { countOf } from '@/lib/base/text';
import type { TeachSession } from '@/lib/capture/teach';
import { placedWaypoints } from '@/lib/mission/editing/stepList';
import { useCameraChoices } from '@/store/camera';
import { useMission } from '@/store/missions';
import { showToast } from '@/store/toasts';

import { useEndTeachSession } from './startTeaching';
import { MarkSubjectButton } from '../../photos/markSubject';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';

function OpenTeachSession({
  teachSession: { mission, waypoint },
}: {
  teachSession: TeachSession;
}): ReactNode {
  const steps = useMission(mission.id).data?.steps ?? [];
  const count = placedWaypoints(steps).length;
  const lastStep = steps.at(-1);
  const endTeachSession = useEndTeachSession();

  function finish(): void {
    const hasGoneBack = endTeachSession();
    if (hasGoneBack || waypoint || count === 0) return;
    const onPress = (): void => router.push({ pathname: '/mission', params: { id: mission.id } });
    const text = `“${mission.name}” has ${countOf(count, 'waypoint')}`;
    showToast({ text, tone: 'success', link: { label: 'Open', onPress } });
  }

  return (
    <Chip
      icon={Footprints}
      title={waypoint ? 'Re-teaching' : 'Teaching'}
      detail={waypoint ? waypoint.label : `${mission.name} · ${countOf(count, 'waypoint')}`}
      testID="teachSession"
    >
      {!waypoint && lastStep?.type === 'capture' && (
        <MarkSubjectButton stepId={lastStep.id} variant="bare" hidesLabel="whenNarrow" />
      )}
      <Button
        label={waypoint ? 'Cancel' : 'Done'}
        variant="bare"
        testID="teachSession-done"
        onPress={finish}
      />
    </Chip>
  );
}

/** Says where the next waypoint goes, for as long as a mission is being taught. */
export function TeachSessionChip(): ReactNode {
  const teachSession = useCameraChoices((choices) => choices.teachSession);
  return teachSession && <OpenTeachSession teachSession={teachSession} />;
}
