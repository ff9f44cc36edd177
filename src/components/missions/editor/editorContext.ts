import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { errorWords } from '@/lib/base/text';
import type { Editor, EditorState } from '@/lib/mission/editing/editor';
import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import { showToast } from '@/store/toasts';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('No mission is being edited');
  return editor;
}

export function useEditorState<Value>(pick: (state: EditorState) => Value): Value {
  return useStore(useEditor().state, pick);
}

/** False where the mission is full, which it says. */
export function addSteps(
  editor: Editor,
  steps: readonly StepDraft[],
  afterIndex?: number,
): boolean {
  try {
    editor.add(steps, afterIndex);
    return true;
  } catch (error) {
    showToast({ text: errorWords(error), tone: 'danger' });
    return false;
  }
}
