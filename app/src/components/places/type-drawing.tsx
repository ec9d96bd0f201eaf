import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { PlaceType } from '@rental/domain';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

const DRAWINGS: Record<PlaceType, { walls: string; lit: string; lines: string }> = {
  home: {
    walls: 'M19 58V30l17-14 17 14v28z',
    lit: 'M39 35h8v8h-8z',
    lines: 'M14 34l22-18 22 18M25 58V43h9v15M45 23v-6h5v10M10 58h52',
  },
  business: {
    walls: 'M17 58V20h38v38z',
    lit: 'M13 31l4-11h38l4 11q-5.75 7-11.5 0-5.75 7-11.5 0-5.75 7-11.5 0-5.75 7-11.5 0z',
    lines: 'M22 41h14v10H22zM42 58V41h8v17M24.5 31l2-11M36 31V20M47.5 31l-2-11M10 58h52',
  },
  office: {
    walls: 'M18 58V14h25v44zM43 58V31h12v27z',
    lit: 'M27 58v-9h7v9z',
    lines: 'M24 22h4m5 0h4M24 31h4m5 0h4M24 40h4m5 0h4M48 39h2M48 47h2M10 58h52',
  },
};

/** Stands in for a photo. */
export function TypeDrawing({ type, size }: { type: PlaceType; size: number }) {
  const colors = useColors();
  const { walls, lit, lines } = DRAWINGS[type];
  return (
    <View aria-hidden style={{ borderRadius: RADIUS.field, backgroundColor: colors.softAccent }}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 72 72"
        stroke={colors.accent}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={walls} fill={colors.surface} />
        <Path d={lit} fill={colors.softWarning} />
        <Path d={lines} fill="none" />
      </Svg>
    </View>
  );
}
