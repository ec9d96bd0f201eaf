import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { AnswerStatus, ProofStatus } from '@rental/domain';
import { Tag } from '../../ui/notice';
import { Text } from '../../ui/text';
import { labelledReason } from '../reviews/reason-text';

const WAITS = { icon: Clock, tone: 'warning' } as const;
const STANDS = { icon: CircleCheck, tone: 'accent' } as const;
const FAILED = { icon: Ban, tone: 'danger' } as const;

const LOOKS = {
  submitted: WAITS,
  waiting: WAITS,
  accepted: STANDS,
  published: STANDS,
  rejected: FAILED,
  expired: FAILED,
};

/** How a claim or an answer stands with the moderators. */
export function DecisionStatus({
  status,
  reason,
}: {
  status: AnswerStatus | ProofStatus;
  reason: string | null;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Tag {...LOOKS[status]}>{t(`owners.statuses.${status}`)}</Tag>
      {reason !== null && <Text variant="detail">{labelledReason(reason)}</Text>}
    </>
  );
}
