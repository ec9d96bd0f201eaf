import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { checkForm, type ReviewForm } from '../../data/drafts/review-form';
import type { SectionProps } from './form-control';

/** The whole form's verdict, a moment behind the typing so as never to slow it. */
export function useChecked(control: SectionProps['control']) {
  const form = useDeferredValue(useWatch({ control }) as ReviewForm);
  return useMemo(() => checkForm(form), [form]);
}
