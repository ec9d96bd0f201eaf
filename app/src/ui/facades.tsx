import { Path, Svg } from 'react-native-svg';
import { drawFacades, FACADES_HEIGHT, type Scene } from '@rental/domain';
import { useColors } from './theme';

/** Houses at dusk, for the teal header. A lit window is a tenant who has spoken. */
export function Facades({ scene, height = FACADES_HEIGHT }: { scene: Scene; height?: number }) {
  const { paths, width } = drawFacades(scene, useColors());
  return (
    <Svg
      aria-hidden
      width={(width * height) / FACADES_HEIGHT}
      height={height}
      viewBox={`0 0 ${width} ${FACADES_HEIGHT}`}
    >
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
