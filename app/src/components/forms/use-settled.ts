import { useEffect, useState } from 'react';
import { cleanLine } from '@rental/domain';

const TYPING_PAUSE = 200;

/** Typed text as it was at the last pause, so that not every letter costs a request. */
export function useSettled(typed: string): string {
  const text = cleanLine(typed);
  const [settled, setSettled] = useState(text);
  if (text === '' && settled !== '') setSettled('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
