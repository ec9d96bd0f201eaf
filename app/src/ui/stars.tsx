import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { STARS, type Stars } from '@rental/domain';
import { adjustable } from '../platform/accessibility';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touch } from './touch';

function StarIcon({ lit, size }: { lit: boolean; size: number }) {
  return <Icon glyph={Star} size={size} color={lit ? 'star' : 'border'} filled={lit} />;
}

export function StarRow({ label, value }: { label: string; value: number }) {
  const { t } = useTranslation();
  return (
    <Row
      gap="none"
      accessible
      role="img"
      aria-label={`${label}: ${t('common.outOfFive', { score: value })}`}
    >
      {STARS.map((star) => (
        <StarIcon key={star} lit={star <= value} size={18} />
      ))}
    </Row>
  );
}

interface Props {
  label: string;
  hint: string;
  value: number | null;
  onChange: (value: number) => void;
}

/** Five stars to tap. To a keyboard or screen reader they are one control that steps up and down. */
export function StarInput({ label, hint, value, onChange }: Props) {
  const { t } = useTranslation();
  const given = (value ?? 0) as Stars | 0;
  const word = t(`common.stars.of${given}`);
  return (
    <Stack gap="none">
      <Row spread>
        <Text variant="cardTitle">{label}</Text>
        <Text variant={given ? 'label' : 'detail'} color={given ? 'accent' : 'muted'}>
          {word}
        </Text>
      </Row>
      <Text variant="detail" color="muted">
        {hint}
      </Text>
      <Row
        gap="none"
        style={{ alignSelf: 'flex-start' }}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={STARS.length}
        aria-valuenow={given}
        aria-valuetext={word}
        {...adjustable((by) => onChange(Math.min(STARS.length, Math.max(1, given + by))))}
      >
        {STARS.map((star) => (
          <Touch
            key={star}
            role="img"
            tabIndex={-1}
            aria-hidden
            label={`${label} ${star}`}
            onPress={() => onChange(star)}
            style={{ alignItems: 'center' }}
          >
            <StarIcon lit={star <= given} size={32} />
          </Touch>
        ))}
      </Row>
    </Stack>
  );
}
