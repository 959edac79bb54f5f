import { type Review, reviewDraft, type Schedule } from '@meanwhile/core';
import { useEffect, useState } from 'react';
import { useEditorState } from './use-editor';

export const TYPING_PAUSE_MS = 350;

/**
 * The schedule's problems and plan. They follow a tap on the next turn, and typing once it pauses,
 * so that the control in use answers first. `useDeferredValue` won't do: FlashList crashes after a
 * render that React abandons.
 */
export function useReview(schedule: Schedule): Review {
  const [review, setReview] = useState(() => reviewDraft(schedule));
  const delayMs = useEditorState(({ fieldInUse }) => (fieldInUse ? TYPING_PAUSE_MS : 0));
  const isCurrent = review.schedule === schedule;

  useEffect(() => {
    if (isCurrent) return undefined;
    const timer = setTimeout(() => setReview(reviewDraft(schedule)), delayMs);
    return () => clearTimeout(timer);
  }, [schedule, isCurrent, delayMs]);

  return review;
}
