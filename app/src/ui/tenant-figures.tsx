import { Path, Svg } from 'react-native-svg';
import { Bar } from './score';
import { useColors } from './theme';
import type { Color } from './tokens';

const MOST_FIGURES = 20;
const PITCH = 25;
const HEIGHT = 20;

const figure = (index: number) =>
  `M${index * PITCH + 1} 19a7 7 0 0 1 14 0zm3.5-14a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0z`;

const figures = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, index) => figure(from + index)).join('');

interface Props {
  count: number;
  total: number;
  color?: Color;
}

/** One figure for each tenant who answered, `count` of them filled. A crowd becomes a bar. */
export function TenantFigures({ count, total, color = 'problem' }: Props) {
  const colors = useColors();
  if (total > MOST_FIGURES) return <Bar share={count / total} color={color} />;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${total * PITCH} ${HEIGHT}`}
      preserveAspectRatio="xMinYMid meet"
      strokeWidth={1.2}
      strokeLinejoin="round"
    >
      <Path d={figures(0, count)} fill={colors[color]} stroke={colors[color]} />
      <Path d={figures(count, total)} fill="none" stroke={colors.border} />
    </Svg>
  );
}
