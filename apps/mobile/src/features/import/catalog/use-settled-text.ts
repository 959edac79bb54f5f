import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 200;

/** The text as it stood at the last pause in typing. */
export function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
