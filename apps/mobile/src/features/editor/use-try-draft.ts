import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/use-runtime';
import type { Draft } from '../../storage/records';
import { useDiscardGuard } from './use-discard-guard';
import { useOpenDraft } from './use-open-draft';

/**
 * Opens a draft over the screen that made it, so that discarding it leads back to try again.
 * Once the draft is saved that screen has done its job, and Back leads to the Library.
 * Until then, a screen that holds typed text gives the question to ask before it is left.
 */
export function useTryDraft(discardQuestion?: string): (draft: Draft) => void {
  const openDraft = useOpenDraft();
  const navigation = useNavigation();
  const [draftId, setDraftId] = useState('');
  const isSaved = useStore(useRuntime().local.schedules, ({ items }) => items.has(draftId));
  useDiscardGuard(isSaved ? undefined : discardQuestion);

  useEffect(() => {
    const stack = navigation.getState();
    if (!isSaved || !stack) return;
    // With a target, a pop starts at this screen. It spares those above it, and the first.
    navigation.dispatch({ ...StackActions.pop(stack.routes.length), target: stack.key });
  }, [isSaved, navigation]);

  return (draft) => {
    setDraftId(draft.schedule.id);
    openDraft(draft);
  };
}
