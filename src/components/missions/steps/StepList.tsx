import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewInstance, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { clamp } from '@/lib/base/geometry/pose';
import type { EditorState } from '@/lib/mission/editing/editor';
import { createRowDrag, type RowDrag, rowsToDraw } from '@/lib/mission/editing/rowDrag';
import { foldedRows, rowDragOf, type Span, waypointNumbers } from '@/lib/mission/editing/stepList';
import { storage } from '@/store/stored';
import { MAX_FONT_SCALE, size, space } from '@/theme';

import { StepRow } from './StepRow';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { useEditor, useEditorState } from '../editor/editorContext';

/** A browser draws every row of an ordinary mission, so that the page can be searched. */
const MOST_ROWS_DRAWN_WHOLE = Platform.OS === 'web' ? 130 : 0;
const ROWS_PER_PAGE = 5;

const rowsOf = ({ draft, openId }: EditorState): Span[] => foldedRows(draft.steps, openId);

/** All rows are one height, so that any row's place is known without laying the others out. */
function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round((size.target + space.xs) * clamp(fontScale, 1, MAX_FONT_SCALE));
}

function Rows({ drag, rowHeight }: { drag: RowDrag; rowHeight: number }): ReactNode {
  const steps = useEditorState(({ draft }) => draft.steps);
  const rows = foldedRows(
    steps,
    useEditorState(({ openId }) => openId),
  );
  const page = useStore(drag.view, ({ offset }) => Math.floor(offset / rowHeight / ROWS_PER_PAGE));
  const rowsInView = useStore(drag.view, ({ height }) => Math.ceil(height / rowHeight));
  const block = useStore(
    drag.lifted,
    useShallow((lifted) => lifted && { start: lifted.start, end: lifted.end }),
  );
  const isWhole = useDeferredValue(rows.length <= MOST_ROWS_DRAWN_WHOLE, false);
  const inView = isWhole
    ? { start: 0, end: rows.length }
    : { start: page * ROWS_PER_PAGE, end: (page + 1) * ROWS_PER_PAGE + rowsInView };
  const numbers = waypointNumbers(steps);
  return rowsToDraw(rows.length, inView, block).map((rowIndex) => {
    const { start, end } = rows[rowIndex]!;
    return (
      <StepRow
        key={steps[start]!.id}
        step={steps[start]!}
        index={start}
        foldedCount={end - start - 1}
        rowIndex={rowIndex}
        waypointNumber={numbers[start]!}
        endsGroup={numbers[end] !== numbers[start]}
        height={rowHeight}
        drag={drag}
      />
    );
  });
}

/** Not a FlatList, which would unmount a lifted row once its old place had scrolled away. */
function ScrollingSteps(): ReactNode {
  const editor = useEditor();
  const count = useEditorState((state) => rowsOf(state).length);
  const rowHeight = useRowHeight();
  const scroller = useRef<ScrollViewInstance>(null);
  const drag = useMemo(
    () =>
      createRowDrag(storage().clock, {
        rowHeight,
        rowCount: () => rowsOf(editor.state.getState()).length,
        onDrop({ start }, place) {
          const state = editor.state.getState();
          const { block, starts } = rowDragOf(state.draft.steps, rowsOf(state), start);
          editor.move(block, starts[place]!);
        },
      }),
    [editor, rowHeight],
  );
  useEffect(() => drag.attach((y) => scroller.current?.scrollTo({ y, animated: false })), [drag]);

  const isDragging = useStore(drag.lifted, (lifted) => lifted !== null);
  const height = useStore(drag.view, (view) => view.height);
  const spotlight = useEditorState((state) => state.spotlight);
  useEffect(() => {
    const state = editor.state.getState();
    const index = state.draft.steps.findIndex(({ id }) => id === spotlight?.stepId);
    if (index >= 0) drag.reveal(rowsOf(state).findIndex(({ end }) => index < end));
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
  if (count > 0) return <ScrollingSteps />;
  return (
    <EmptyState
      icon={ListPlus}
      title="No steps yet"
      hint="Use Add step. Or place waypoints on the map, drive to them, or import them."
    >
      {wasBlocked && (
        <Text variant="strong" tone="danger" role="alert" testID="error-steps">
          Add at least one step
        </Text>
      )}
    </EmptyState>
  );
}
