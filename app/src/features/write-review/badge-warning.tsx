import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@rental/domain';
import { clearsBadge } from '../../data/drafts/send-text';
import { Notice } from '../../ui/notice';
import type { SectionProps } from './form-control';

export function BadgeWarning({ control, review }: SectionProps & { review?: OwnReview }) {
  const { t } = useTranslation();
  const tenancyStart = useWatch({ control, name: 'tenancyStart' });
  if (!clearsBadge(review, tenancyStart)) return null;
  return <Notice tone="warning">{t('drafts.ask.loseBadge.body')}</Notice>;
}
