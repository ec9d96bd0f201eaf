import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { STAR, STARS, type Stars } from '@rental/domain';
import { adjustable } from '../platform/accessibility';
import { Row, Stack } from './layout';
import { ScorePill } from './score';
import { Text } from './text';
import { useColors } from './theme';
import { SPACE, TOUCH_SIZE } from './tokens';
import { Touch } from './touch';

const BOX = 24;

// A zoomed browser is narrower than five whole targets, and every star must stay within reach.
const styles = StyleSheet.create({
  fits: { maxWidth: '100%' },
  star: { width: TOUCH_SIZE, minWidth: 0, flexShrink: 1 },
  largeStar: { width: TOUCH_SIZE + SPACE.s, alignItems: 'center' },
});

/** One star for each of `lit`, in one drawing. */
export function StarShapes({ lit, size }: { lit: boolean[]; size: number }) {
  const { lamp, lampEdge, border } = useColors();
  return (
    <Svg
      aria-hidden
      width={size * lit.length}
      height={size}
      style={styles.fits}
      viewBox={`0 0 ${BOX * lit.length} ${BOX}`}
    >
      {lit.map((on, index) => (
        <Path
          key={index}
          d={STAR}
          transform={`translate(${index * BOX} 0)`}
          fill={on ? lamp : 'none'}
          stroke={on ? lampEdge : border}
          strokeWidth={size > BOX ? 1.1 : 1.5}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

export function StarRow({ label, value }: { label: string; value: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={`${label}: ${t('common.outOfFive', { score: value })}`}>
      <StarShapes lit={STARS.map((star) => star <= value)} size={18} />
    </View>
  );
}

interface Props {
  label: string;
  hint?: string;
  /** The main rating of a form: larger, and in the middle. */
  large?: boolean;
  value: number | null;
  onChange: (value: number) => void;
}

/** Five stars to tap. To a keyboard or screen reader they are one control that steps up and down. */
export function StarInput({ label, hint, large, value, onChange }: Props) {
  const { t } = useTranslation();
  const given = (value ?? 0) as Stars | 0;
  const word = t(`common.stars.of${given}`);
  const line = large ? ({ flexDirection: 'column', flexWrap: 'nowrap' } as const) : undefined;
  return (
    <Stack gap="xs">
      <Row wrap spread style={[line, { rowGap: 0 }]}>
        <Text variant="cardTitle">{label}</Text>
        {hint !== undefined && (
          <Text variant="detail" color="muted">
            {hint}
          </Text>
        )}
      </Row>
      <Row wrap spread gap="xs" style={line}>
        <Row
          gap="none"
          style={styles.fits}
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
              style={[styles.star, large && styles.largeStar]}
            >
              <StarShapes lit={[star <= given]} size={large ? 46 : 34} />
            </Touch>
          ))}
        </Row>
        {given ? (
          <ScorePill score={given}>{word}</ScorePill>
        ) : (
          <Text variant="caption" color="muted" style={{ paddingVertical: 5 }}>
            {word}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
