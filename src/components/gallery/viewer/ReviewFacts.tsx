import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { isCounting, VERDICT_WORDS } from '@/lib/model/photo';
import { readerWords } from '@/lib/model/reading';
import { assess, type Observation } from '@/lib/readings/observations';
import { isStray } from '@/lib/report/photoWords';

import { MarkSubjectButton } from '../../photos/markSubject';
import { SaveAgainButton } from '../../review/SaveAgainButton';
import { VERDICT_LOOKS } from '../../review/VerdictButtons';
import { reviewPhoto } from '../../review/openReview';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

/** What was read and noted. All of it is changed in Review. */
export function ReviewFacts({ observation }: { observation: Observation }): ReactNode {
  const { photo } = observation;
  const { id, stepId, verdict, note } = photo;
  const { words, alert } = assess(observation);
  return (
    <>
      {words !== '' && (
        <>
          <Text variant="title" isTabular testID="photo-reading">
            {words}
          </Text>
          <Text variant="secondary" tone="second">{`Read by: ${readerWords(photo)}`}</Text>
        </>
      )}
      {alert && (
        <Text variant="secondary" tone="warning" testID="photo-alert">
          {alert.words}
        </Text>
      )}
      {verdict && (
        <Row>
          <Tag
            label={VERDICT_WORDS[verdict]}
            icon={VERDICT_LOOKS[verdict].glyph}
            tone={VERDICT_LOOKS[verdict].tone}
          />
        </Row>
      )}
      {note !== '' && (
        <Text selectable testID="photo-note">
          {note}
        </Text>
      )}
      <Button
        label={isCounting(photo) ? 'Read, flag or note' : 'Flag or note'}
        icon={Pencil}
        testID="photo-review"
        onPress={() => reviewPhoto(id)}
      />
      <SaveAgainButton />
      {stepId !== null && !isStray(photo) && <MarkSubjectButton stepId={stepId} />}
    </>
  );
}
