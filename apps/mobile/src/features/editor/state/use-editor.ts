import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Content } from './content';
import type { Editor, EditorState } from './create-editor';

export const EditorContext = createContext<Editor | undefined>(undefined);
export const ContentContext = createContext<Content | undefined>(undefined);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('This belongs inside the EditorScreen');
  return editor;
}

export function useEditorState<Value>(select: (state: EditorState) => Value): Value {
  return useStore(useEditor(), select);
}

/** It redraws its component on every keystroke, so keep that one small. */
export function useContent(): Content {
  const content = use(ContentContext);
  if (!content) throw new Error('This belongs inside the EditorScreen');
  return content;
}
