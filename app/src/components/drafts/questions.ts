import { findPersonalData, placeTitle, tidyAddress, withoutUnit } from '@rental/domain';
import type { Draft } from '../../data/drafts/draft';
import { discardDraft } from '../../data/drafts/drafts';
import { stillAhead, type ReviewForm } from '../../data/drafts/review-form';
import { i18n } from '../../i18n';
import type { drafts } from '../../i18n/drafts';
import { choose, confirm } from '../../ui/confirm';

export const ask = (question: keyof typeof drafts.en.ask): Promise<boolean> =>
  confirm({
    ...i18n.t(`drafts.ask.${question}`, { returnObjects: true }),
    risky: question !== 'repost',
  });

export async function askToDiscard(draft: Draft) {
  if (await ask('discard')) await discardDraft(draft);
}

/** True if the text holds no personal data, or its author chooses to post it all the same. */
export async function mayPost({ title, body }: ReviewForm): Promise<boolean> {
  const found = findPersonalData(`${title}\n${body}`).map(
    ({ kind, text }) => `${i18n.t(`write.personalData.${kind}`)} (${text})`,
  );
  if (found.length === 0) return true;
  return confirm({
    title: i18n.t('write.personalData.title'),
    body: i18n.t('write.personalData.body', { found: found.join(', ') }),
    yes: i18n.t('write.personalData.post'),
    no: i18n.t('write.personalData.edit'),
    risky: true,
  });
}

/** A flat number and "still renting" together tell everyone where the author lives. */
export const wouldTellHome = ({ place, payload, reviewId, shows }: Draft): boolean =>
  // A draft from version 0.1.0 may have the flat in its address.
  tidyAddress(place).unit !== null &&
  payload.tenancyEnd === null &&
  stillAhead(payload.publishMonth) === null &&
  reviewId === null &&
  shows === undefined;

export const askWhatToShow = ({ place }: Draft) =>
  choose({
    title: i18n.t('write.flat.title'),
    body: i18n.t('write.flat.body', {
      unit: placeTitle(place),
      building: placeTitle(withoutUnit(place)),
    }),
    answers: (['building', 'later', 'unit'] as const).map((value) => ({
      value,
      label: i18n.t(`write.flat.${value}`),
      kind: value === 'building' ? 'primary' : 'secondary',
    })),
  });
