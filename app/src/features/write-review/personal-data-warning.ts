import { findPersonalData } from '@rental/domain';
import type { ReviewForm } from '../../data/drafts/review-form';
import { i18n } from '../../i18n';
import { confirm } from '../../ui/confirm';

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
