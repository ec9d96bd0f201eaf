import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { STARS, type Stars } from '@rental/domain';
import { i18n } from '../i18n';
import { formatScore } from '../i18n/format';
import { House } from './house';
import { Row, Stack } from './layout';
import { Text } from './text';
import { themed, useColors, useHasLargeText } from './theme';
import { RADIUS, RATING_COLORS, SPACE, type Color } from './tokens';

export const BADGE_WIDTHS = { small: 38, medium: 44, large: 64 } as const;
const LARGEST_SCALE = 1.5;

const useStyles = themed((colors) => ({
  badge: { alignItems: 'center', justifyContent: 'center' },
  numeral: { position: 'absolute', paddingTop: 2, letterSpacing: -0.3 },
  pill: {
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.fact,
    borderWidth: 1,
  },
  track: { height: SPACE.s, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  steps: { flexGrow: 1, gap: 2 },
  step: { flex: 1 },
  name: { width: 78, flexShrink: 0 },
  wholeLine: { width: '100%' },
}));

const starsOf = (score: number) => Math.round(score) as Stars;

export const spokenScore = (score: number | null): string =>
  score === null
    ? i18n.t('common.unrated')
    : i18n.t('common.outOfFive', { score: formatScore(score) });

/** "Good", for 4.3. */
const scoreWord = (score: number): string => i18n.t(`common.stars.of${starsOf(score)}`);

interface BadgeProps {
  score: number | null;
  size?: keyof typeof BADGE_WIDTHS;
}

/** A score in the speaking house. */
export function ScoreBadge({ score, size = 'medium' }: BadgeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const width = BADGE_WIDTHS[size] * Math.min(useWindowDimensions().fontScale, LARGEST_SCALE);
  const { fill, edge, numeral } =
    score === null
      ? { fill: colors.sunken, edge: colors.border, numeral: colors.muted }
      : RATING_COLORS[starsOf(score)];
  const fontSize = Math.round(width * (score === null ? 0.3 : 0.41));
  return (
    <View role="img" aria-label={spokenScore(score)} style={[styles.badge, { width }]}>
      <House
        width={width}
        fill={fill}
        stroke={edge}
        strokeDasharray={score === null ? '3 2' : undefined}
      />
      <Text
        bold
        allowFontScaling={false}
        style={[styles.numeral, { color: numeral, fontSize, lineHeight: fontSize + SPACE.xs }]}
      >
        {score === null ? t('common.unrated') : formatScore(score)}
      </Text>
    </View>
  );
}

/** A score where a house has no room, or `children` in that score's colour. */
export function ScorePill({ score, children }: { score: number; children?: string }) {
  const { fill, edge, numeral } = RATING_COLORS[starsOf(score)];
  return (
    <View style={[useStyles().pill, { backgroundColor: fill, borderColor: edge }]}>
      <Text variant="label" bold style={{ color: numeral }}>
        {children ?? formatScore(score)}
      </Text>
    </View>
  );
}

/** A score with what it is of, and below that `detail` or else the word for it. */
export function NamedScore({
  label,
  detail,
  ...badge
}: BadgeProps & { label: string; detail?: string }) {
  return (
    <Row accessible>
      <ScoreBadge {...badge} />
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="muted">
          {detail ?? (badge.score !== null && scoreWord(badge.score))}
        </Text>
      </Stack>
    </Row>
  );
}

/** `share` runs from 0 to 1. */
export function Bar({ share, color = 'accent' }: { share: number; color?: Color }) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.track}>
      <View style={[styles.track, { backgroundColor, width: `${share * 100}%` }]} />
    </View>
  );
}

/** A score on one line, as five steps in its colour. */
export function ScoreBar({ label, score }: { label: string; score: number }) {
  const styles = useStyles();
  const largeText = useHasLargeText();
  const { fill, edge } = RATING_COLORS[starsOf(score)];
  const paint = { backgroundColor: fill, borderColor: edge, borderWidth: 1 };
  return (
    <Row wrap={largeText} accessible role="img" aria-label={`${label}: ${spokenScore(score)}`}>
      <Text variant="detail" style={largeText ? styles.wholeLine : styles.name}>
        {label}
      </Text>
      <Row style={styles.steps}>
        {STARS.map((step) => {
          const share = Math.min(score - step + 1, 1);
          return (
            <View key={step} style={[styles.track, styles.step]}>
              {share > 0 && <View style={[styles.track, paint, { width: `${share * 100}%` }]} />}
            </View>
          );
        })}
      </Row>
      <Text variant="label" bold>
        {formatScore(score)}
      </Text>
    </Row>
  );
}
