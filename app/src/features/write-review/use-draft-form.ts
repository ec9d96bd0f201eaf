import { compareStructural, reaction } from 'mobx';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { resolverOf } from '../../components/forms/form';
import type { Draft } from '../../data/drafts/draft';
import { changeDraft, latest, savedVersionOf } from '../../data/drafts/drafts';
import { checkForm } from '../../data/drafts/review-form';

/** A form that saves every change to its draft, and shows those made in another tab. */
export function useDraftForm(draft: Draft) {
  const form = useForm({
    defaultValues: draft.payload,
    resolver: resolverOf(checkForm),
    mode: 'onTouched',
  });
  const { getValues, reset, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          // A copy, because the form changes its values in place.
          if (!compareStructural(values, latest(draft).payload))
            void changeDraft(draft, () => ({ payload: structuredClone(values) }));
        },
      }),
    [subscribe, draft],
  );

  useEffect(
    () =>
      reaction(
        () => savedVersionOf(draft)?.payload,
        (payload) => payload && !compareStructural(payload, getValues()) && reset(payload),
        { fireImmediately: true },
      ),
    [draft, getValues, reset],
  );

  return form;
}
