import { compareStructural, observable, runInAction } from 'mobx';
import type { OwnReview } from '@rental/domain';
import { call } from '../call';
import { refresh } from '../change';
import { OUTDATES } from '../topics';
import { Failure } from '../failure';
import { keepOwnReview } from '../own-review';
import { baseOf, forReview, type Draft } from './draft';
import { changeDraft, discardDraft, draftKey, latest, savedVersionOf } from './drafts';
import { checkForm } from './review-form';
import { sendFiles, type FileOptions } from './send-files';
import { sendText, type Ask } from './send-text';

interface Sent {
  review: OwnReview;
  /** False if files failed. The draft then stays, with each failure in `transfers`. */
  complete: boolean;
}

/** The keys of the drafts on their way. A send goes on when its screen is left. */
export const beingSent = observable.set<string>();

async function send(draft: Draft, ask: Ask, options: FileOptions): Promise<Sent | undefined> {
  await changeDraft(draft, (unchanged) => unchanged);
  const { payload } = latest(draft);
  const { value, errors } = checkForm(payload);
  if (errors) throw new Failure('invalid_input', { errors });

  const review = await sendText(latest(draft), value, ask);
  if (!review) return;
  try {
    // Another tab may have finished first.
    if (!savedVersionOf(draft)) return { review, complete: true };
    await changeDraft(draft, (current) => ({
      ...forReview(current, review),
      base: baseOf(review),
    }));
    const complete = await sendFiles(latest(draft), review.id, options);
    if (!complete) return { review, complete };

    const noLongerWaits = review.status === 'pending' && value.publishMonth === null;
    const published =
      noLongerWaits &&
      (await ask('publishNow')) &&
      (await call('publishReview', { id: review.id }));
    // What was typed meanwhile has not been sent, and stays as a draft.
    if (compareStructural(latest(draft).payload, payload)) await discardDraft(draft);
    return { review: published || review, complete };
  } finally {
    // Once, for the text and all of its files.
    void refresh(OUTDATES.createReview);
    keepOwnReview(review.placeId);
  }
}

/**
 * Stores the draft before sending and drops it only after, so a failure at any step loses nothing.
 * Gives nothing if the author calls it off.
 */
export function sendDraft(draft: Draft, ask: Ask, options: FileOptions) {
  runInAction(() => beingSent.add(draftKey(draft)));
  return send(draft, ask, options).finally(() =>
    runInAction(() => beingSent.delete(draftKey(draft))),
  );
}
