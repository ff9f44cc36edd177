import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';

import type { Editor } from '@/lib/mission/editing/editor';
import { hasChanges } from '@/lib/mission/editing/missionDraft';
import {
  blockAt,
  copiesOf,
  type Direction,
  shiftedStart,
  type Span,
} from '@/lib/mission/editing/stepList';
import type { RunRequest } from '@/lib/mission/plan';
import { storage } from '@/store/stored';

import type { MenuItem } from '../../ui/overlays/Menu';
import { addSteps, saveMission } from '../editor/editorActions';

interface RowActions {
  open(): void;
  /** Null while the robot is not connected. */
  startRun: ((read: () => Promise<RunRequest>) => void) | null;
}

/** The run goes into the mission's history, so it is of the mission as saved. */
function runFrom(editor: Editor, stepId: string, startRun: RowActions['startRun']): MenuItem {
  const { draft, base } = editor.state.getState();
  const run = async (): Promise<void> => {
    if (!(await saveMission(editor))) return;
    const mission = editor.state.getState().base;
    const scope = { kind: 'fromStep', stepId } as const;
    startRun?.(async () => ({ missionId: editor.key.id, mission, scope }));
  };
  const label = hasChanges(draft, base) ? 'Save and run from here' : 'Run from here';
  return {
    label: startRun ? label : 'Run from here (offline)',
    icon: Play,
    testID: 'action-run-from-here',
    disabled: !startRun,
    onPress: run,
  };
}

/** A waypoint's menu acts on it with its steps. */
export function stepMenu(
  editor: Editor,
  index: number,
  { open, startRun }: RowActions,
): MenuItem[] {
  const { steps } = editor.state.getState().draft;
  const step = steps[index]!;
  const block = blockAt(steps, index);
  const ownCount = block.end - block.start - 1;
  const withOwn = ['', ' with its step'][ownCount] ?? ` with its ${ownCount} steps`;

  const move = (direction: Direction): MenuItem => {
    const to = shiftedStart(steps, index, direction);
    return {
      label: `Move ${direction}${withOwn}`,
      icon: direction === 'up' ? ArrowUp : ArrowDown,
      testID: `action-move-${direction}`,
      disabled: to === null,
      onPress: () => to !== null && editor.move(block, to),
    };
  };
  const remove = (span: Span, suffix: string, testID: string): MenuItem => ({
    label: `Delete${suffix}`,
    icon: Trash,
    testID,
    isDestructive: true,
    onPress: () => editor.remove(span),
  });
  const duplicate = (): boolean =>
    addSteps(editor, copiesOf(steps.slice(block.start, block.end), storage().newId), index);

  return [
    { label: 'Edit', icon: Pencil, testID: 'action-edit', onPress: open },
    runFrom(editor, step.id, startRun),
    move('up'),
    move('down'),
    { label: `Duplicate${withOwn}`, icon: Copy, testID: 'action-duplicate', onPress: duplicate },
    ...(ownCount > 0 ? [remove(block, withOwn, 'action-delete-with-steps')] : []),
    remove(
      { start: index, end: index + 1 },
      ownCount > 0 ? ' the waypoint alone' : '',
      'action-delete',
    ),
  ];
}
