import { type Review, reviewDraft, type Schedule } from '@meanwhile/core';
import { useEffect, useState } from 'react';

/**
 * The schedule's problems and plan. They follow an edit one turn later, so that the field in use
 * answers first. Not `useDeferredValue`: FlashList crashes after a render that React abandons.
 */
export function useReview(schedule: Schedule): Review {
  const [review, setReview] = useState(() => reviewDraft(schedule));
  const isCurrent = review.schedule === schedule;

  useEffect(() => {
    if (isCurrent) return undefined;
    const timer = setTimeout(() => setReview(reviewDraft(schedule)));
    return () => clearTimeout(timer);
  }, [schedule, isCurrent]);

  return review;
}
