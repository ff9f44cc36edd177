import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isCounting } from '@/lib/model/photo';
import { assess, type Observation } from '@/lib/readings/observations';
import { isStray } from '@/lib/report/photoWords';
import { changeReview } from '@/store/photoReviews';
import { space } from '@/theme';

import { MarkSubjectButton } from '../../photos/markSubject';
import { NoteField } from '../../review/NoteField';
import { SaveAgainButton } from '../../review/SaveAgainButton';
import { VerdictButtons } from '../../review/VerdictButtons';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';

/** A reading is entered in Review alone, which has the keypad for it. */
export function ReviewFields({ observation }: { observation: Observation }): ReactNode {
  const { photo } = observation;
  const { id: photoId, runId, lap, stepId } = photo;
  const { words, alert } = assess(observation);
  const canEnter = isCounting(photo) && runId !== null;
  return (
    <>
      {(canEnter || words !== '') && (
        <Button
          label={words || 'Enter a reading'}
          icon={Pencil}
          testID="photo-reading"
          disabled={!canEnter}
          onPress={() => router.push({ pathname: '/review', params: { runId, lap, photoId } })}
        />
      )}
      {alert && (
        <Text variant="secondary" tone="warning" testID="photo-alert">
          {alert.words}
        </Text>
      )}
      <Row style={styles.verdicts}>
        <VerdictButtons
          photo={photo}
          onChoose={(verdict) => changeReview(photoId, { ...photo, verdict })}
        />
      </Row>
      <NoteField photo={photo} />
      <SaveAgainButton />
      {stepId !== null && !isStray(photo) && <MarkSubjectButton stepId={stepId} />}
    </>
  );
}

const styles = StyleSheet.create({ verdicts: { gap: space.xs } });
