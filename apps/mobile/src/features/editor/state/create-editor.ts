import { isSame, type Schedule } from '@meanwhile/core';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../../../i18n';
import type { Runtime } from '../../../runtime/create-runtime';
import type { Draft } from '../../../storage/records';
import { type Content, contentOf } from './content';
import type { OpenSheet } from './open-sheet';

const MOST_UNDOS = 100;

export type EditorState = {
  /** What a new schedule starts from, until it is first saved. */
  blank?: Schedule;
  /** The draft before each edit, or nothing where there was no draft yet. */
  history: (Draft | undefined)[];
  /** What stands in each track's "Add step" field, by the track's id. */
  typedSteps: Record<string, string>;
  /** The field of the latest edit, while more may be coming. */
  fieldInUse?: string;
  /** The track whose "Add step" field takes the keyboard, as soon as no sheet is open. */
  trackToFill?: string;
  sheet?: OpenSheet;
  isReordering: boolean;
  /** A new schedule's empty title is no error until a save has been refused. */
  wasRefused: boolean;
};

export type Change = (schedule: Schedule) => Schedule;

/** One visit to the Editor. Every edit goes straight into the stored draft. */
export type Editor = StoreApi<EditorState> & {
  content: () => Content | undefined;
  /** Edits in a row to one `field`, such as the letters of a name, are undone together. */
  edit: (change: Change, field?: string) => void;
  undo: () => void;
  /** Reports the latest edit in a toast that can undo it. */
  offerUndo: (message: string) => void;
  dropDraft: () => void;
  /** Ends a draft that is now in the Library. Edits made during the write carry on from it. */
  markSaved: (draft: Draft) => void;
  openSheet: (sheet: OpenSheet) => void;
  closeSheet: () => void;
};

/** Once edited it doesn't come back, or it would stand in for a draft that a sign-out has hidden. */
export function untouchedBlank({ blank, history }: EditorState): Schedule | undefined {
  return history.length === 0 ? blank : undefined;
}

export function createEditor({ local, overlays }: Runtime, id: string, blank?: Schedule): Editor {
  const store = createStore<EditorState>(() => ({
    blank,
    history: [],
    typedSteps: {},
    isReordering: false,
    wasRefused: false,
  }));

  const content: Editor['content'] = () =>
    contentOf({
      draft: local.drafts.get(id),
      saved: local.schedules.get(id),
      blank: untouchedBlank(store.getState()),
    });

  function setDraft(draft: Draft | undefined, field?: string): void {
    store.setState({ fieldInUse: field });
    // Its Undo would now take back some other edit.
    overlays.hideToast();
    void (draft ? local.drafts.put(id, draft) : local.drafts.remove(id));
  }

  const edit: Editor['edit'] = (change, field) => {
    const before = content();
    if (!before?.canEdit) return;
    const schedule = change(before.schedule);
    if (schedule === before.schedule) return;

    const { draft, saved } = before;
    if (field === undefined || field !== store.getState().fieldInUse) {
      store.setState(({ history }) => ({ history: [...history, draft].slice(-MOST_UNDOS) }));
    }
    const next = draft ? { ...draft, schedule } : { schedule, base: saved?.schedule };
    setDraft(isSame(schedule, next.base) ? undefined : next, field);
  };

  function undo(): void {
    const { history } = store.getState();
    // An Undo tapped during a sign-out mustn't hand the draft to whoever comes next.
    if (history.length === 0 || !content()) return;
    store.setState({ history: history.slice(0, -1) });
    setDraft(history.at(-1));
  }

  function startOver(draft?: Draft): void {
    store.setState({ history: [], typedSteps: {} });
    setDraft(draft);
  }

  return {
    ...store,
    content,
    edit,
    undo,
    offerUndo: (message) =>
      overlays.showToast({ message, action: { label: t('common.undo'), onPress: undo } }),
    dropDraft: () => startOver(),
    markSaved(draft) {
      store.setState({ blank: undefined });
      const latest = local.drafts.get(id) ?? draft;
      startOver(latest === draft ? undefined : { schedule: latest.schedule, base: draft.schedule });
    },
    openSheet(sheet) {
      Keyboard.dismiss();
      overlays.hideToast();
      store.setState({ sheet, isReordering: false });
    },
    closeSheet: () => store.setState({ sheet: undefined, fieldInUse: undefined }),
  };
}
