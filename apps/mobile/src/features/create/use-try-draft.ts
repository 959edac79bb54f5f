import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/use-runtime';
import type { Draft } from '../../storage/records';
import { useOpenDraft } from '../editor/use-open-draft';

type Trial = { tryDraft: (draft: Draft) => void; isKept: boolean };

/**
 * Opens a draft over the screen that made it, so that discarding it leads back to try again.
 * Once the draft is saved that screen has done its job, and Back leads to the Library.
 */
export function useTryDraft(): Trial {
  const openDraft = useOpenDraft();
  const navigation = useNavigation();
  const [draftId, setDraftId] = useState('');
  const isKept = useStore(useRuntime().local.schedules, ({ items }) => items.has(draftId));

  useEffect(() => {
    const stack = navigation.getState();
    if (!isKept || !stack) return;
    // With a target, a pop starts at this screen. It spares those above it, and the first.
    navigation.dispatch({ ...StackActions.pop(stack.routes.length), target: stack.key });
  }, [isKept, navigation]);

  function tryDraft(draft: Draft): void {
    setDraftId(draft.schedule.id);
    openDraft(draft);
  }

  return { tryDraft, isKept };
}
