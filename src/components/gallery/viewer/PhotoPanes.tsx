import Focus from 'lucide-react-native/icons/focus';
import Fullscreen from 'lucide-react-native/icons/fullscreen';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Observation } from '@/lib/readings/observations';
import { SchemeContext, space } from '@/theme';

import { PhotoPane } from './PhotoPane';
import { usePhotoGestures } from './usePhotoGestures';
import { Button } from '../../ui/Button';
import { useDragSurface } from '../../ui/useDragSurface';
import { useSize } from '../../ui/useSize';

export interface Zoomable {
  zoomBy(factor: number): void;
}

interface Props {
  shown: Observation;
  /** To compare it with, at its left. */
  other?: Observation | null;
  /** Until the user chooses. A photo whose subject was not found is always whole. */
  prefersCrop: boolean;
  showsNeedle?: boolean;
  onSwipe(direction: 'previous' | 'next'): void;
  ref?: Ref<Zoomable>;
  style?: StyleProp<ViewStyle>;
}

/** One photo or two, which zoom together, as their steady crops or whole. */
export function PhotoPanes(props: Props): ReactNode {
  const { shown, other, prefersCrop, showsNeedle, onSwipe, ref, style } = props;
  const { photo } = shown;
  const [area, onLayout] = useSize();
  const surface = useDragSurface();
  const subjectId = `${photo.stepId ?? photo.id}/${prefersCrop}`;
  const [flippedId, setFlippedId] = useState<string | null>(null);
  const isFlipped = flippedId === subjectId;
  const hasCrop = [shown, other].some((each) => each?.photo.subjectBox);
  const isWhole = !hasCrop || prefersCrop === isFlipped;
  const pane = { width: area.width / (other ? 2 : 1), height: area.height };
  const { gesture, zoom, zoomBy } = usePhotoGestures({
    frame: { pane, photo: isWhole ? photo : pane },
    // Stepping through one gauge's history stays zoomed in on its needle.
    subjectId: `${subjectId}/${isWhole}/${pane.width}`,
    onSwipe,
  });
  useImperativeHandle(ref, () => ({ zoomBy }));

  const look = { isWhole, zoom, showsNeedle };
  return (
    <View style={[styles.fill, style]}>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          testID="photo-stage"
          collapsable={false}
          style={styles.panes}
          onLayout={onLayout}
        >
          {other && <PhotoPane {...look} observation={other} beside={photo} testID="photo-other" />}
          <PhotoPane {...look} observation={shown} beside={other?.photo} testID="photo-picture" />
        </View>
      </GestureDetector>
      {hasCrop && (
        <SchemeContext value="dark">
          <Button
            label={isWhole ? 'Show the subject' : 'Show the whole photo'}
            icon={isWhole ? Focus : Fullscreen}
            hidesLabel="always"
            variant="floating"
            canRepeat
            testID="photo-whole"
            onPress={() => setFlippedId(isFlipped ? null : subjectId)}
            style={styles.flip}
          />
        </SchemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row', gap: space.xxs },
  flip: { position: 'absolute', right: space.xs, bottom: space.xs },
});
