import type { ReactNode } from 'react';
import { Path, Svg, type PathProps } from 'react-native-svg';
import { HOUSE, houseHeight, LIGHT, STAR, STAR_ON_HOUSE } from '@rental/domain';

/** A house that is also a speech bubble. `children` are drawn on it, in a box of 48 by 52. */
export function House({
  width,
  children,
  ...paint
}: PathProps & { width: number; children?: ReactNode }) {
  return (
    <Svg aria-hidden width={width} height={houseHeight(width)} viewBox="0 0 48 52">
      <Path d={HOUSE} strokeLinejoin="round" {...paint} />
      {children}
    </Svg>
  );
}

/** For the teal header, where it is the same in both themes. */
export function Logo({ width = 26 }: { width?: number }) {
  return (
    <House width={width} fill={LIGHT.onHeader}>
      <Path d={STAR} transform={STAR_ON_HOUSE} fill={LIGHT.lampEdge} />
    </House>
  );
}
