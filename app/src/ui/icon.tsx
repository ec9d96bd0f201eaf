import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { Color } from './tokens';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: Color;
  filled?: boolean;
}

export function Icon({ glyph: Drawing, size = 20, color = 'muted', filled }: Props) {
  const tint = useColors()[color];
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
