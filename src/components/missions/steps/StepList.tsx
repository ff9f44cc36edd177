import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewInstance } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRowDrag, type RowDrag, rowsToDraw } from '@/lib/mission/editing/rowDrag';
import { waypointNumbers } from '@/lib/mission/editing/stepList';
import { storage } from '@/store/stored';

import { StepRow } from './StepRow';
import { useRowHeight } from './rowMetrics';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { useEditor, useEditorState } from '../editor/editorContext';

/** A browser draws every row of an ordinary mission, so that the page can be searched. */
const MOST_ROWS_DRAWN_WHOLE = Platform.OS === 'web' ? 130 : 0;
const ROWS_PER_PAGE = 5;

function Rows({ drag, rowHeight }: { drag: RowDrag; rowHeight: number }): ReactNode {
  const steps = useEditorState(({ draft }) => draft.steps);
  const page = useStore(drag.view, ({ offset }) => Math.floor(offset / rowHeight / ROWS_PER_PAGE));
  const rowsInView = useStore(drag.view, ({ height }) => Math.ceil(height / rowHeight));
  const block = useStore(
    drag.lifted,
    useShallow((lifted) => lifted && { start: lifted.start, end: lifted.end }),
  );
  const isWhole = useDeferredValue(steps.length <= MOST_ROWS_DRAWN_WHOLE, false);
  const inView = isWhole
    ? { start: 0, end: steps.length }
    : { start: page * ROWS_PER_PAGE, end: (page + 1) * ROWS_PER_PAGE + rowsInView };
  const numbers = waypointNumbers(steps);
  return rowsToDraw(steps.length, inView, block).map((index) => (
    <StepRow
      key={steps[index]!.id}
      step={steps[index]!}
      index={index}
      waypointNumber={numbers[index]!}
      endsGroup={numbers[index + 1] !== numbers[index]}
      height={rowHeight}
      drag={drag}
    />
  ));
}

/** Not a FlatList, which would unmount a lifted row once its old place had scrolled away. */
function ScrollingSteps({ count }: { count: number }): ReactNode {
  const editor = useEditor();
  const rowHeight = useRowHeight();
  const scroller = useRef<ScrollViewInstance>(null);
  const drag = useMemo(
    () =>
      createRowDrag(storage().clock, {
        rowHeight,
        rowCount: () => editor.state.getState().draft.steps.length,
        onDrop: editor.move,
      }),
    [editor, rowHeight],
  );
  useEffect(() => drag.attach((y) => scroller.current?.scrollTo({ y, animated: false })), [drag]);

  const isDragging = useStore(drag.lifted, (lifted) => lifted !== null);
  const height = useStore(drag.view, (view) => view.height);
  const spotlight = useEditorState((state) => state.spotlight);
  useEffect(() => {
    const index = editor.state
      .getState()
      .draft.steps.findIndex(({ id }) => id === spotlight?.stepId);
    if (index >= 0) drag.reveal(index);
  }, [editor, drag, spotlight, height]);

  return (
    <ScrollView
      ref={scroller}
      testID="steps"
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!isDragging}
      scrollEventThrottle={16}
      contentContainerStyle={{ height: count * rowHeight }}
      onScroll={({ nativeEvent }) => drag.setView({ offset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => drag.setView({ height: nativeEvent.layout.height })}
    >
      <Rows drag={drag} rowHeight={rowHeight} />
    </ScrollView>
  );
}

export function StepList(): ReactNode {
  const count = useEditorState(({ draft }) => draft.steps.length);
  const wasBlocked = useEditorState(({ hasTriedSaving }) => hasTriedSaving);
  if (count > 0) return <ScrollingSteps count={count} />;
  return (
    <EmptyState
      icon={ListPlus}
      title="No steps yet"
      hint="Use Add step, or place, teach or import waypoints."
    >
      {wasBlocked && (
        <Text variant="strong" tone="danger" role="alert" testID="error-steps">
          Add at least one step
        </Text>
      )}
    </EmptyState>
  );
}
