import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { houseHeight } from '@rental/domain';
import type { MapMarker } from '../../platform/map/types';
import { House } from '../../ui/house';
import { useColors } from '../../ui/theme';

export function PinHouse({ width }: { width: number }) {
  const { accent, surface } = useColors();
  return (
    <House width={width} fill={accent} stroke={surface}>
      <Circle cx={24} cy={26} r={7} fill={surface} />
    </House>
  );
}

const WIDTH = 36;
/** Puts the tip of the house's tail in the middle, which is what a marker is placed by. */
const AROUND_THE_TIP = { paddingLeft: 20, paddingBottom: houseHeight(WIDTH) };

export const PIN = {
  key: 'pin',
  standing: true,
  view: (
    <View style={AROUND_THE_TIP}>
      <PinHouse width={WIDTH} />
    </View>
  ),
} satisfies Partial<MapMarker>;
