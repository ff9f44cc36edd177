import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Lesson } from '@/lib/capture/teach';
import { findMission } from '@/lib/db/missions';
import { countOf } from '@/lib/text/format';
import { useCameraChoices } from '@/store/camera';
import { useStored } from '@/store/stored';
import { showToast } from '@/store/toasts';
import { size, space } from '@/theme';

import { useEndLesson } from './startTeaching';
import { Button } from '../../ui/Button';
import { Pod } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';

function Chip({ lesson: { mission, waypoint } }: { lesson: Lesson }): ReactNode {
  const { data: count = 0 } = useStored(['missions'], ['waypointCount', mission.id], async (db) => {
    const steps = (await findMission(db, mission.id))?.steps ?? [];
    return steps.filter(({ type }) => type === 'waypoint').length;
  });

  const endLesson = useEndLesson();

  function finish(): void {
    const hasGoneBack = endLesson();
    if (hasGoneBack || waypoint || count === 0) return;
    const onPress = (): void => router.push({ pathname: '/mission', params: { id: mission.id } });
    const text = `“${mission.name}” has ${countOf(count, 'waypoint')}`;
    showToast({ text, tone: 'success', link: { label: 'Open', onPress } });
  }

  return (
    <Pod style={styles.chip} testID="lesson">
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {waypoint ? `Re-teaching ${waypoint.label}` : `Teaching ${mission.name}`}
      </Text>
      {!waypoint && (
        <Text variant="secondary" tone="second" isTabular>
          {countOf(count, 'waypoint')}
        </Text>
      )}
      <Button
        label={waypoint ? 'Cancel' : 'Done'}
        variant="bare"
        testID="lesson-done"
        onPress={finish}
      />
    </Pod>
  );
}

/** Says where the next waypoint goes, for as long as a mission is being taught. */
export function LessonChip(): ReactNode {
  const lesson = useCameraChoices((choices) => choices.lesson);
  return lesson && <Chip lesson={lesson} />;
}

const styles = StyleSheet.create({
  chip: { maxWidth: size.dialog, gap: space.sm, paddingLeft: space.md },
  name: { flexShrink: 1 },
});
