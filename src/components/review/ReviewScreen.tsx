import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { numberedTitle } from '@/lib/model/photoTitle';
import type { Observation } from '@/lib/readings/observations';
import { useReviewDrafts, withDraft } from '@/store/photoReviews';
import { useLapReview } from '@/store/readings';
import { radius, space, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { History } from './History';
import { editNote } from './NoteField';
import { ProgressList, ProgressStrip } from './Progress';
import { ReadingEntry } from './ReadingEntry';
import { SaveAgainButton } from './SaveAgainButton';
import { VerdictButtons } from './VerdictButtons';
import { useReviewing } from './useReviewing';
import { SideCard } from '../gallery/SideCard';
import { PhotoPanes } from '../gallery/viewer/PhotoPanes';
import { Screen } from '../shell/Screen';
import { goBack } from '../shell/navigation';
import { Button, IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Card, Columns, Island, Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { ToolButton } from '../ui/ToolButton';

interface Props {
  runId: string;
  lap: number;
  /** To mend one photo's reading, and go back. */
  onlyPhotoId?: string;
}

function Desk(
  props: Pick<Props, 'onlyPhotoId'> & { observations: [Observation, ...Observation[]] },
): ReactNode {
  const { observations, onlyPhotoId } = props;
  const { isShort, isNarrow, isStacked } = useBreakpoints();
  const isCompact = isShort || isStacked;
  const reviewing = useReviewing(observations, onlyPhotoId);
  const { index, stored, shown, goTo, goOn } = reviewing;
  const { photo } = stored;
  const title = numberedTitle(photo);
  const step = (by: number): void => observations[index + by] && goTo(index + by);
  const width = isShort
    ? gallerySize[isNarrow ? 'narrowKeypad' : 'keypad']
    : gallerySize.tabletKeypad;
  const stepper = (
    <Island>
      <IconButton
        canRepeat
        label="Previous photo"
        icon={ChevronLeft}
        testID="review-previous"
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <Text variant="strong" isTabular testID="review-position">
        {`${index + 1} of ${observations.length}`}
      </Text>
      <IconButton
        canRepeat
        label="Next photo"
        icon={ChevronRight}
        testID="review-next"
        disabled={index === observations.length - 1}
        onPress={() => step(1)}
      />
    </Island>
  );
  return (
    <Screen title={title} parent="missions" actions={stepper}>
      <Columns>
        <Card style={styles.photoCard}>
          <ProgressStrip observations={observations} index={index} />
          <View style={[styles.middle, isCompact && styles.beside]}>
            <PhotoPanes
              shown={stored}
              prefersCrop
              onSwipe={(direction) => step(direction === 'next' ? 1 : -1)}
              style={styles.photo}
            />
            <History observation={shown} isBeside={isCompact} />
          </View>
          <Row style={styles.verdicts}>
            <VerdictButtons
              photo={photo}
              onChoose={(verdict) => (verdict ? goOn({ verdict }) : goTo(index, { verdict }))}
            />
            <ToolButton
              label="Note"
              icon={photo.note === '' ? MessageSquare : MessageSquareText}
              tone={photo.note === '' ? 'plain' : 'primary'}
              testID="review-note"
              onPress={() => editNote(photo, title)}
              style={styles.fill}
            />
          </Row>
          <SaveAgainButton />
        </Card>
        <SideCard width={width}>
          {!isCompact && <ProgressList observations={observations} index={index} onPick={goTo} />}
          <ReadingEntry reviewing={reviewing} />
        </SideCard>
      </Columns>
    </Screen>
  );
}

export function ReviewScreen({ runId, lap, onlyPhotoId }: Props): ReactNode {
  const query = useLapReview(runId, lap);
  const drafts = useReviewDrafts();
  const [first, ...rest] = (query.data?.observations ?? []).map((each) => withDraft(each, drafts));
  if (first) return <Desk observations={[first, ...rest]} onlyPhotoId={onlyPhotoId} />;
  return (
    <Screen title="Review" parent="missions">
      <Loaded query={query}>
        {() => (
          <Card>
            <EmptyState icon={ImageOff} title="This run has no photos to review">
              <Button label="Go back" variant="primary" onPress={() => goBack('missions')} />
            </EmptyState>
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photoCard: { gap: space.sm, padding: space.sm },
  middle: { flex: 1, gap: space.xs },
  beside: { flexDirection: 'row' },
  photo: { overflow: 'hidden', borderRadius: radius.button },
  verdicts: { gap: space.xs },
});
