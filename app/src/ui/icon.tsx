import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, useInk } from './theme';
import { RADIUS, type Color } from './tokens';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: Color;
  filled?: boolean;
}

export function Icon({ glyph: Drawing, size = 20, color = 'muted', filled }: Props) {
  const tint = useInk(color);
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        color={tint}
        fill={filled ? tint : 'none'}
        strokeWidth={size > 24 ? 1.5 : 2}
      />
    </View>
  );
}

const DISCS = {
  soft: { ink: 'accent', ground: 'softAccent' },
  white: { ink: 'accent', ground: 'surface' },
  lamp: { ink: 'onLamp', ground: 'lamp' },
} satisfies Record<string, { ink: Color; ground: Color }>;

export type DiscTone = keyof typeof DISCS;

/** An icon on a disc twice its size. */
export function IconDisc({
  glyph,
  size = 20,
  tone = 'soft',
}: Pick<Props, 'glyph' | 'size'> & { tone?: DiscTone }) {
  const { ink, ground } = DISCS[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View style={{ padding: size / 2, borderRadius: RADIUS.pill, backgroundColor }}>
      <Icon glyph={glyph} size={size} color={ink} />
    </View>
  );
}
