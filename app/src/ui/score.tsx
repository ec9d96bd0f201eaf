import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Stars } from '@rental/domain';
import { i18n } from '../i18n';
import { formatScore } from '../i18n/format';
import { Row, Stack } from './layout';
import { Text } from './text';
import { themed, useColors } from './theme';
import { RADIUS, RATING_COLORS, SPACE, TOUCH_SIZE } from './tokens';

const NUMERALS = { small: 'label', medium: 'heading', large: 'score' } as const;

const useStyles = themed((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
  },
  small: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  medium: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  large: { padding: SPACE.l, borderRadius: RADIUS.card },
  track: { height: SPACE.s, borderRadius: RADIUS.pill, backgroundColor: colors.sunken },
  filled: { backgroundColor: colors.accent },
}));

export const spokenScore = (score: number | null): string =>
  score === null
    ? i18n.t('common.unrated')
    : i18n.t('common.outOfFive', { score: formatScore(score) });

export function ScoreBadge({
  score,
  size = 'medium',
}: {
  score: number | null;
  size?: keyof typeof NUMERALS;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { fill, numeral } =
    score === null
      ? { fill: colors.sunken, numeral: colors.muted }
      : RATING_COLORS[Math.round(score) as Stars];
  return (
    <View
      role="img"
      aria-label={spokenScore(score)}
      style={[styles.badge, styles[size], { backgroundColor: fill }]}
    >
      <Text variant={score === null ? 'label' : NUMERALS[size]} style={{ color: numeral }}>
        {score === null ? t('common.unrated') : formatScore(score)}
      </Text>
    </View>
  );
}

/** `share` runs from 0 to 1. */
export function Bar({ share }: { share: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.track, styles.filled, { width: `${share * 100}%` }]} />
    </View>
  );
}

export function ScoreBar({ label, score }: { label: string; score: number }) {
  return (
    <Stack gap="xs" accessible role="img" aria-label={`${label}: ${spokenScore(score)}`}>
      <Row spread>
        <Text variant="detail">{label}</Text>
        <Text variant="label" style={{ flexShrink: 0 }}>
          {formatScore(score)}
        </Text>
      </Row>
      <Bar share={score / 5} />
    </Stack>
  );
}
