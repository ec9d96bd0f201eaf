import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@rental/domain';
import { Notice, Tag } from '../../ui/notice';
import { Text } from '../../ui/text';
import { labelledReason } from '../reviews/reason-text';

const LOOKS = {
  submitted: { icon: FileClock, tone: 'neutral' },
  rejected: { icon: FileX, tone: 'danger' },
  expired: { icon: FileX, tone: 'warning' },
} as const;

/** What became of the last proof, if there was one. */
export function ProofOutcome({ review: { verified, proof, status } }: { review: OwnReview }) {
  const { t } = useTranslation();
  if (verified)
    return (
      <Tag tone="accent" icon={BadgeCheck}>
        {t('place.verified')}
      </Tag>
    );
  // An accepted proof whose badge has been cleared counts for nothing.
  if (!proof || proof.status === 'accepted') return null;
  const held = status === 'pending' && proof.status === 'submitted';
  return (
    <>
      <Tag {...LOOKS[proof.status]}>{t(`proof.${held ? 'held' : proof.status}`)}</Tag>
      {proof.reason !== null && <Text variant="detail">{labelledReason(proof.reason)}</Text>}
    </>
  );
}

/** What to know before choosing a proof. */
export function ProofAdvice() {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="detail" color="muted">
        {t('proof.hint')}
      </Text>
      <Notice tone="neutral" icon={ShieldCheck}>
        {t('proof.advice')}
      </Notice>
    </>
  );
}

/** For a review that waits for its month, whose proof may be deleted before a moderator sees it. */
export function EarlyProofWarning() {
  const { t } = useTranslation();
  return <Notice tone="warning">{t('proof.afterPublishing')}</Notice>;
}
