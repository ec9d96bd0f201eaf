import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors, useHasLargeText } from './theme';
import { RADIUS, SPACE, type Color } from './tokens';

const TONES = {
  neutral: { ink: 'muted', ground: 'sunken' },
  accent: { ink: 'accent', ground: 'softAccent' },
  warning: { ink: 'warning', ground: 'softWarning' },
  danger: { ink: 'danger', ground: 'softProblem' },
  problem: { ink: 'problem', ground: 'softProblem' },
  praise: { ink: 'praise', ground: 'softPraise' },
} satisfies Record<string, { ink: Color; ground: Color }>;

export type Tone = keyof typeof TONES;

interface Props {
  children: string;
  tone?: Tone;
  icon?: Glyph;
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m, borderRadius: RADIUS.field },
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.fact,
  },
});

/** A sentence that must not be missed. */
export function Notice({ children, tone = 'accent', icon }: Props) {
  const { ink, ground } = TONES[tone];
  const backgroundColor = useColors()[ground];
  return (
    <Row top wrap={useHasLargeText()} style={[styles.notice, { backgroundColor }]}>
      <Icon
        glyph={icon ?? (tone === 'warning' || tone === 'danger' ? TriangleAlert : Info)}
        color={ink}
      />
      <Text variant="detail" color={ink}>
        {children}
      </Text>
    </Row>
  );
}

/** A state in a word or two. */
export function Tag({ children, tone = 'neutral', icon }: Props) {
  const { ink, ground } = TONES[tone];
  const backgroundColor = useColors()[ground];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon glyph={icon} size={14} color={ink} />}
      <Text variant="fact" color={ink}>
        {children}
      </Text>
    </Row>
  );
}

/** Good or bad news, told by its icon and words before its colour. */
export function FactChip({ problem, children }: { problem: boolean; children: string }) {
  return (
    <Tag tone={problem ? 'problem' : 'praise'} icon={problem ? CircleAlert : Check}>
      {children}
    </Tag>
  );
}
