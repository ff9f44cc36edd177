import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Editor, EditorState } from '@/lib/mission/editing/editor';
import { hasChanges } from '@/lib/mission/editing/missionDraft';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('No mission is being edited');
  return editor;
}

export function useEditorState<Value>(pick: (state: EditorState) => Value): Value {
  return useStore(useEditor().state, pick);
}

export function useHasChanges(): boolean {
  return useEditorState(({ draft, base }) => hasChanges(draft, base));
}
