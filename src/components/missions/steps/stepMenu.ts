import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Play from 'lucide-react-native/icons/play';

import { copyReferences } from '@/lib/capture/copyReferences';
import type { Editor } from '@/lib/mission/editing/editor';
import { hasChanges } from '@/lib/mission/editing/missionDraft';
import { blockAt, copiesOf, type Direction, shiftedStart } from '@/lib/mission/editing/stepList';
import type { Session } from '@/store/session';
import { attempt } from '@/store/toasts';

import { startRun } from '../../run/startRun';
import { DELETE, DUPLICATE, EDIT, type MenuItem } from '../../ui/overlays/Menu';
import { addSteps, saveMission } from '../editor/editorActions';

/** The run goes into the mission's history, so it is of the mission as saved. */
function runFrom(session: Session, editor: Editor, stepId: string): MenuItem {
  const isConnected = session.robot.connection.status.getState() === 'connected';
  const { draft, base } = editor.state.getState();
  const run = async (): Promise<void> => {
    if (!(await saveMission(editor))) return;
    const mission = editor.state.getState().base;
    const scope = { kind: 'fromStep', stepId } as const;
    await startRun(session, async () => ({ missionId: editor.key.id, mission, scope }));
  };
  const label = hasChanges(draft, base) ? 'Save and run from here' : 'Run from here';
  return {
    label: isConnected ? label : 'Run from here (offline)',
    icon: Play,
    testID: 'action-run-from-here',
    disabled: !isConnected,
    onPress: run,
  };
}

/** A waypoint's menu acts on it with its steps. */
export function stepMenu(
  session: Session,
  editor: Editor,
  index: number,
  open: () => void,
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
  const duplicate = (): void => {
    const { storage } = session;
    const original = { ...editor.key, steps: steps.slice(block.start, block.end) };
    const copy = { ...editor.key, steps: copiesOf(original.steps, storage.newId) };
    if (addSteps(editor, copy.steps, index))
      void attempt('copy the reference photo', () => copyReferences(storage, original, copy));
  };
  const withItsSteps = {
    ...DELETE,
    label: `Delete${withOwn}`,
    testID: 'action-delete-with-steps',
    onPress: () => editor.remove(block),
  };

  return [
    { ...EDIT, onPress: open },
    runFrom(session, editor, step.id),
    move('up'),
    move('down'),
    { ...DUPLICATE, label: `Duplicate${withOwn}`, onPress: duplicate },
    ...(ownCount > 0 ? [withItsSteps] : []),
    {
      ...DELETE,
      label: ownCount > 0 ? 'Delete the waypoint alone' : 'Delete',
      onPress: () => editor.remove({ start: index, end: index + 1 }),
    },
  ];
}
