import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Viewing } from '@/store/viewing';
import { space } from '@/theme';

import { CompareButton, type Comparison } from './CompareButton';
import { PhotoPanes, type Zoomable } from './PhotoPanes';
import { IconButton } from '../../ui/Button';
import type { Glyph } from '../../ui/Icon';
import { Card, Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';

const ZOOM_STEP = 2;

interface Props {
  viewing: Viewing;
  onShow(photoId: string): void;
  showsDetails: boolean;
  onShowDetails(showsDetails: boolean): void;
}

interface ToolProps {
  name: string;
  label: string;
  icon: Glyph;
  onPress: (() => void) | null;
}

function Tool({ name, label, icon, onPress }: ToolProps): ReactNode {
  const action = onPress ? { onPress } : { disabled: true };
  return <IconButton canRepeat {...action} testID={`photo-${name}`} label={label} icon={icon} />;
}

/** The photo, with what it is compared with at its left, over the row of controls. */
export function PhotoStage({ viewing, onShow, showsDetails, onShowDetails }: Props): ReactNode {
  const { shown, place, others } = viewing;
  const { stepId } = shown.photo;
  const [comparison, setComparison] = useState<Comparison>(null);
  const panes = useRef<Zoomable>(null);
  const other = comparison && others[comparison];
  const stepTo = (id: string | null): (() => void) | null =>
    id === null ? null : () => onShow(id);
  const steps = { previous: stepTo(place.previousId), next: stepTo(place.nextId) };
  const zoomBy = (factor: number): void => panes.current?.zoomBy(factor);

  return (
    <Card>
      <PhotoPanes
        ref={panes}
        shown={shown}
        other={other}
        prefersCrop={comparison !== null}
        onSwipe={(direction) => steps[direction]?.()}
      />
      <Row style={styles.tools}>
        <Tool name="previous" label="Previous photo" icon={ChevronLeft} onPress={steps.previous} />
        <Text variant="secondary" tone="second" isTabular testID="photo-position">
          {`${place.position} of ${place.count}`}
        </Text>
        <Tool name="next" label="Next photo" icon={ChevronRight} onPress={steps.next} />
        <View style={styles.middle}>
          {stepId !== null && (
            <CompareButton
              stepId={stepId}
              others={others}
              chosen={comparison}
              onChoose={setComparison}
            />
          )}
        </View>
        <Tool
          name="zoom-out"
          label="Zoom out"
          icon={ZoomOut}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <Tool name="zoom-in" label="Zoom in" icon={ZoomIn} onPress={() => zoomBy(ZOOM_STEP)} />
        <Tool
          name="details"
          label={showsDetails ? 'Hide the details' : 'Show the details'}
          icon={showsDetails ? Maximize : Minimize}
          onPress={() => onShowDetails(!showsDetails)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { gap: 0, paddingHorizontal: space.xs },
  middle: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
});
