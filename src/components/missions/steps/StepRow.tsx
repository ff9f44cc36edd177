import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type RowDrag, rowTop } from '@/lib/mission/editing/rowDrag';
import { checkStep, standInName, type StepDraft } from '@/lib/mission/editing/stepDraft';
import { draftTitle, stepDetail } from '@/lib/mission/editing/stepWords';
import { useOffMap } from '@/store/places';
import { useSession } from '@/store/session';
import { radius, size, space, themedStyles } from '@/theme';

import { FoldedSteps } from './FoldedSteps';
import { StepHandle } from './StepHandle';
import { stepMenu } from './stepMenu';
import { StepFace } from '../../steps/StepFace';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { RowMenu } from '../../ui/overlays/Menu';
import { useEditor, useEditorState } from '../editor/editorContext';

interface Props {
  step: StepDraft;
  index: number;
  /** How many of the steps after it are folded into its row. */
  foldedCount: number;
  rowIndex: number;
  waypointNumber: number;
  endsGroup: boolean;
  height: number;
  drag: RowDrag;
}

interface DetailProps {
  step: StepDraft;
  folded: readonly StepDraft[];
  isOpen: boolean;
}

function StepDetail({ step, folded, isOpen }: DetailProps): ReactNode {
  const check = checkStep(step);
  const offMap = useOffMap();
  const elsewhere = check.step?.type === 'waypoint' ? offMap(check.step.pose) : null;
  const detail = check.step ? (elsewhere ?? stepDetail(check.step, folded)) : 'Not finished';
  if (detail === '') return null;
  return (
    <Text
      variant="secondary"
      tone={check.faults && !isOpen ? 'danger' : elsewhere ? 'warning' : 'second'}
      numberOfLines={1}
    >
      {detail}
    </Text>
  );
}

/** Typing in one step re-renders that row alone. */
export const StepRow = memo(function StepRow(props: Props): ReactNode {
  const { step, index, foldedCount, rowIndex, waypointNumber, endsGroup, height, drag } = props;
  const styles = useStyles();
  const editor = useEditor();
  const isOpen = useEditorState(({ openId }) => openId === step.id);
  const folded = useEditorState(
    useShallow(({ draft }) => draft.steps.slice(index + 1, index + 1 + foldedCount)),
  );
  const isWaypoint = step.type === 'waypoint';
  const top = useStore(drag.lifted, (lifted) => rowTop(rowIndex, lifted, height));
  const isLifted = useStore(
    drag.lifted,
    (lifted) => lifted !== null && rowIndex >= lifted.start && rowIndex < lifted.end,
  );
  const title = isWaypoint ? step.label.trim() || standInName(waypointNumber) : draftTitle(step);
  const session = useSession();
  const open = (): void => {
    editor.open(step.id);
    void editor.checkOpenStep();
  };
  return (
    <View
      testID="step-row"
      // Else lifting it gives its handle a new native parent, which cancels the drag.
      collapsable={false}
      style={[
        styles.row,
        endsGroup && styles.lastOfGroup,
        isOpen && styles.open,
        isLifted && styles.lifted,
        { top, height },
      ]}
    >
      <StepHandle index={index} rowIndex={rowIndex} title={title} drag={drag} />
      <Touchable style={styles.main} aria-expanded={isOpen} onPress={open}>
        <StepFace
          type={step.type}
          number={isWaypoint ? waypointNumber : null}
          title={title}
          isNested={!isWaypoint && waypointNumber > 0}
        >
          <StepDetail step={step} folded={folded} isOpen={isOpen} />
        </StepFace>
        <FoldedSteps steps={folded} />
      </Touchable>
      <RowMenu
        subject={title}
        items={() => stepMenu(session, editor, index, open)}
        menuWidth={size.popover + size.target}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  lastOfGroup: { borderBottomWidth: size.border, borderBottomColor: colors.divider },
  open: { backgroundColor: colors.selectedFill },
  lifted: {
    zIndex: 1,
    backgroundColor: colors.selectedFill,
    borderRadius: radius.chip,
    outlineWidth: size.border,
    outlineOffset: -size.border,
    outlineStyle: 'solid',
    outlineColor: colors.activeIcon,
  },
  main: { flex: 1, height: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
