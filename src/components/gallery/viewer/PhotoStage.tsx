import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Viewing } from '@/store/viewing';
import { space } from '@/theme';

import { CompareButton, type Comparison } from './CompareButton';
import { PicturePane } from './PicturePane';
import { usePictureGestures } from './usePictureGestures';
import { Button } from '../../ui/Button';
import type { Glyph } from '../../ui/Icon';
import { Card, Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { useDragSurface } from '../../ui/useDragSurface';

const ZOOM_STEP = 2;

interface Props {
  viewing: Viewing;
  onShow(photoId: string): void;
  showsDetails: boolean;
  onShowDetails(showsDetails: boolean): void;
}

function tool(name: string, label: string, icon: Glyph, onPress: (() => void) | null): ReactNode {
  const look = { variant: 'bare', hidesLabel: 'always', canRepeat: true } as const;
  const action = onPress ? { onPress } : { disabled: true };
  return <Button {...look} {...action} testID={`photo-${name}`} label={label} icon={icon} />;
}

/** The photo, with what it is compared with at its left, over the row of controls. */
export function PhotoStage({ viewing, onShow, showsDetails, onShowDetails }: Props): ReactNode {
  const { photo, place, others } = viewing;
  const [comparison, setComparison] = useState<Comparison>(null);
  const [area, setArea] = useState({ width: 0, height: 0 });
  const surface = useDragSurface();
  const other = comparison && others[comparison];
  const stepTo = (id: string | null): (() => void) | null =>
    id === null ? null : () => onShow(id);
  const steps = { previous: stepTo(place.previousId), next: stepTo(place.nextId) };
  const { gesture, zoom, zoomBy } = usePictureGestures({
    frame: { pane: { width: area.width / (other ? 2 : 1), height: area.height }, picture: photo },
    // Stepping through one gauge's history stays zoomed in on its needle.
    subjectId: `${photo.waypoint?.id ?? photo.id}/${comparison}/${area.width}`,
    onSwipe: (direction) => steps[direction]?.(),
  });

  return (
    <Card>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          testID="photo-stage"
          collapsable={false}
          style={styles.panes}
          onLayout={({ nativeEvent: { layout } }) => setArea(layout)}
        >
          {other && (
            <PicturePane
              photo={other}
              shownAs={photo.waypoint}
              zoom={zoom}
              isCompared
              testID="photo-other"
            />
          )}
          <PicturePane photo={photo} zoom={zoom} isCompared={!!other} testID="photo-picture" />
        </View>
      </GestureDetector>
      <Row style={styles.tools}>
        {tool('previous', 'Previous photo', ChevronLeft, steps.previous)}
        <Text variant="secondary" tone="second" isTabular testID="photo-position">
          {`${place.position} of ${place.count}`}
        </Text>
        {tool('next', 'Next photo', ChevronRight, steps.next)}
        <View style={styles.middle}>
          {photo.waypoint && (
            <CompareButton
              waypointId={photo.waypoint.id}
              others={others}
              chosen={comparison}
              onChoose={setComparison}
            />
          )}
        </View>
        {tool('zoom-out', 'Zoom out', ZoomOut, () => zoomBy(1 / ZOOM_STEP))}
        {tool('zoom-in', 'Zoom in', ZoomIn, () => zoomBy(ZOOM_STEP))}
        {showsDetails
          ? tool('details', 'Hide the details', Maximize, () => onShowDetails(false))
          : tool('details', 'Show the details', Minimize, () => onShowDetails(true))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.xxs },
  tools: { gap: 0, paddingHorizontal: space.xs },
  middle: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
