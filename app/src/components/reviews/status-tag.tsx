import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import type { ReviewStatus } from '@rental/domain';
import type { Glyph } from '../../ui/icon';
import { Tag, type Tone } from '../../ui/notice';

type Status = ReviewStatus | 'superseded';

const LOOKS: Record<Status, { icon: Glyph; tone: Tone }> = {
  pending: { icon: Clock, tone: 'neutral' },
  published: { icon: CircleCheck, tone: 'accent' },
  hidden: { icon: EyeOff, tone: 'warning' },
  appealed: { icon: Scale, tone: 'warning' },
  removed: { icon: Ban, tone: 'danger' },
  superseded: { icon: EyeOff, tone: 'neutral' },
};

export function StatusTag({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Tag {...LOOKS[status]}>{t(`profile.statuses.${status}`)}</Tag>;
}
