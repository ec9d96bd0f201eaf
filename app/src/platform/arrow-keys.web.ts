import { useEffect } from 'react';
import type * as Phone from './arrow-keys';

const STEPS: Record<string, 1 | -1> = { ArrowRight: 1, ArrowLeft: -1 };

export const useArrowKeys: typeof Phone.useArrowKeys = (step) => {
  useEffect(() => {
    function onKeyDown(event: KeyboardEvent) {
      const by = STEPS[event.key];
      if (!by || event.altKey || event.metaKey) return;
      event.preventDefault();
      step(by);
    }
    addEventListener('keydown', onKeyDown);
    return () => removeEventListener('keydown', onKeyDown);
  }, [step]);
};
