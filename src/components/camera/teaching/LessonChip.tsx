import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';

import type { Lesson } from '@/lib/capture/teach';
import { countOf } from '@/lib/text/format';
import { useCameraChoices } from '@/store/camera';
import { showToast } from '@/store/toasts';

import { useEndLesson } from './startTeaching';
import { useTaughtWaypoints } from './useTaughtWaypoints';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';

function OpenLesson({ lesson: { mission, waypoint } }: { lesson: Lesson }): ReactNode {
  const count = useTaughtWaypoints(mission.id).length;
  const endLesson = useEndLesson();

  function finish(): void {
    const hasGoneBack = endLesson();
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
      testID="lesson"
    >
      <Button
        label={waypoint ? 'Cancel' : 'Done'}
        variant="bare"
        testID="lesson-done"
        onPress={finish}
      />
    </Chip>
  );
}

/** Says where the next waypoint goes, for as long as a mission is being taught. */
export function LessonChip(): ReactNode {
  const lesson = useCameraChoices((choices) => choices.lesson);
  return lesson && <OpenLesson lesson={lesson} />;
}
