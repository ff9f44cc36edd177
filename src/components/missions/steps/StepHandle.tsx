import Grip from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { RowDrag } from '@/lib/mission/editing/rowDrag';
import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import { blockAt, foldedRows, rowDragOf, shiftedStart } from '@/lib/mission/editing/stepList';
import { size } from '@/theme';

import { Icon } from '../../ui/Icon';
import { useDragSurface } from '../../ui/useDragSurface';
import { useEditor } from '../editor/editorContext';

interface Props {
  index: number;
  rowIndex: number;
  title: string;
  drag: RowDrag;
}

const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** A waypoint moves with its steps. */
export function StepHandle({ index, rowIndex, title, drag }: Props): ReactNode {
  const editor = useEditor();
  const handle = useDragSurface();
  const steps = (): readonly StepDraft[] => editor.state.getState().draft.steps;
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ absoluteY }) => {
      const rows = foldedRows(steps(), editor.state.getState().openId);
      const { lifted, places } = rowDragOf(steps(), rows, rowIndex);
      drag.lift(lifted, places, absoluteY);
    },
    onActivate: ({ absoluteY }) => drag.move(absoluteY),
    onUpdate: ({ absoluteY }) => drag.move(absoluteY),
    onFinalize: ({ canceled }) => (canceled ? drag.cancel() : drag.drop()),
  });
  const step = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const to = shiftedStart(steps(), index, nativeEvent.actionName === 'moveUp' ? 'up' : 'down');
    if (to !== null) editor.move(blockAt(steps(), index), to);
  };
  return (
    <GestureDetector gesture={pan}>
      <View
        ref={handle}
        testID="step-handle"
        accessible
        role="application"
        aria-label={`Step ${index + 1}, ${title}: drag to reorder`}
        accessibilityActions={MOVES}
        onAccessibilityAction={step}
        collapsable={false}
        style={styles.handle}
      >
        <Icon glyph={Grip} tone="faint" size={size.iconSmall} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: size.target, height: '100%', alignItems: 'center', justifyContent: 'center' },
});
