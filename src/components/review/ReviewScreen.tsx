import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isCounting } from '@/lib/model/photo';
import { numberedTitle } from '@/lib/model/photoTitle';
import type { ToReview } from '@/lib/readings/lapReview';
import { assess, type Observation } from '@/lib/readings/observations';
import { useReviewDrafts, withDraft } from '@/store/photoReviews';
import { useToReview } from '@/store/readings';
import { radius, space, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { History } from './History';
import { editNote } from './NoteField';
import { ProgressList, ProgressStrip } from './Progress';
import { ReadingEntry } from './ReadingEntry';
import { SaveAgainButton } from './SaveAgainButton';
import { StateEntry } from './StateEntry';
import { SureSheet } from './SureSheet';
import { VerdictButtons } from './VerdictButtons';
import { type ReviewRoute, useReviewRoute } from './useReviewRoute';
import { type Reviewing, useReviewing } from './useReviewing';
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

function Stepper(props: { index: number; count: number; onStep(by: number): void }): ReactNode {
  const { index, count, onStep } = props;
  return (
    <Island>
      <IconButton
        canRepeat
        label="Previous photo"
        icon={ChevronLeft}
        testID="review-previous"
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Text variant="strong" isTabular testID="review-position">
        {`${index + 1} of ${count}`}
      </Text>
      <IconButton
        canRepeat
        label="Next photo"
        icon={ChevronRight}
        testID="review-next"
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </Island>
  );
}

/** A second tap takes back a Flag or a Retake, unless it comes with a corrected reading. */
function Verdicts({ reviewing }: { reviewing: Reviewing }): ReactNode {
  const { shown, isUntouched, save, goOn } = reviewing;
  const { photo } = shown;
  return (
    <Row style={styles.verdicts}>
      <VerdictButtons
        photo={photo}
        onChoose={(verdict) =>
          verdict === photo.verdict && verdict !== 'ok' && isUntouched
            ? save({ verdict: null })
            : goOn({ verdict })
        }
      />
      <ToolButton
        label="Note"
        icon={photo.note === '' ? MessageSquare : MessageSquareText}
        tone={photo.note === '' ? 'plain' : 'primary'}
        testID="review-note"
        onPress={() => save() && editNote(photo, numberedTitle(photo))}
        style={styles.fill}
      />
    </Row>
  );
}

/** A reading stays the kind that it was, whatever its capture has become since. */
function Entry({ reviewing }: { reviewing: Reviewing }): ReactNode {
  const value = assess(reviewing.shown).reading?.value;
  const states = new Set(typeof value === 'number' ? [] : reviewing.shown.capture?.choices);
  if (typeof value === 'string') states.add(value);
  if (states.size === 0) return <ReadingEntry reviewing={reviewing} />;
  return <StateEntry reviewing={reviewing} states={[...states]} />;
}

function Desk({ route, stored }: { route: ReviewRoute; stored: Observation }): ReactNode {
  const { isShort, isNarrow, isStacked } = useBreakpoints();
  const isCompact = isShort || isStacked;
  const reviewing = useReviewing(stored, route);
  const { ordered } = route;
  const { photo } = stored;
  const index = ordered.indexOf(stored);
  const pick = (at: number): void =>
    ordered[at] && reviewing.goTo({ photoId: ordered[at].photo.id });
  const openTrend = (): unknown =>
    reviewing.save() && router.push({ pathname: '/gallery', params: { stepId: photo.stepId } });
  const phoneWidth = gallerySize[isNarrow ? 'narrowKeypad' : 'keypad'];
  const isMany = ordered.length > 1;
  const stepper = (
    <Stepper index={index} count={ordered.length} onStep={(by) => pick(index + by)} />
  );
  return (
    <Screen title={numberedTitle(photo)} parent="missions" actions={isMany && stepper}>
      <Columns>
        <Card style={styles.photoCard}>
          {isMany && <ProgressStrip observations={ordered} index={index} />}
          <View style={[styles.middle, isCompact && styles.beside]}>
            <PhotoPanes
              shown={stored}
              prefersCrop
              showsNeedle
              onSwipe={(direction) => pick(index + (direction === 'next' ? 1 : -1))}
              style={styles.photo}
            />
            {isCounting(photo) && (
              <History observation={reviewing.shown} isBeside={isCompact} onOpenTrend={openTrend} />
            )}
          </View>
          <Verdicts reviewing={reviewing} />
          <SaveAgainButton />
        </Card>
        {isCounting(photo) && (
          <SideCard width={isShort ? phoneWidth : gallerySize.tabletKeypad}>
            {!isCompact && <ProgressList observations={ordered} index={index} onPick={pick} />}
            <Entry reviewing={reviewing} />
          </SideCard>
        )}
      </Columns>
    </Screen>
  );
}

function Pages({ observations }: { observations: [Observation, ...Observation[]] }): ReactNode {
  const route = useReviewRoute(observations);
  const { page } = route;
  if (page === 'sheet') return <SureSheet route={route} />;
  const stored = observations.find(({ photo }) => photo.id === page.photoId) ?? observations[0];
  return <Desk route={route} stored={stored} />;
}

export function ReviewScreen({ of }: { of: ToReview }): ReactNode {
  const query = useToReview(of);
  const drafts = useReviewDrafts();
  const [first, ...rest] = (query.data ?? []).map((each) => withDraft(each, drafts));
  if (first) return <Pages observations={[first, ...rest]} />;
  return (
    <Screen title="Review" parent="missions">
      <Loaded query={query}>
        {() => (
          <Card>
            <EmptyState icon={ImageOff} title="There is no photo to review">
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
