import type { ReactElement } from 'react';
import type { Box, Point, Viewport } from '@rental/domain';

/** A middle and a zoom as in `Viewport`, or a box to show whole. */
export type Camera = (Point & { zoom: number }) | Box;

export interface MapMarker extends Point {
  key: string;
  label: string;
  /** Drawn with its middle on the point. It may change only with `label` or `selected`. */
  view: ReactElement;
  /** Covers only what is above its point, as a pin does. */
  standing?: boolean;
  selected?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onMove?: (to: Point) => void;
}

export type MapColors = Record<'sunken' | 'water' | 'surface' | 'muted' | 'border', string>;

export interface MapCanvasProps {
  label: string;
  /** The map moves here whenever this is a new object. */
  camera: Camera;
  markers: MapMarker[];
  /** A picture that cannot be panned. */
  still?: boolean;
  /** A map without streets widens the camera until it shows some names. */
  withSurroundings?: boolean;
  onPress?: (point: Point) => void;
  /** Called once the map is there, and after every move. */
  onViewChange?: (viewport: Viewport) => void;
  onFail: () => void;
  /** The web's street map: undefined until known, and null for the bundled outline in `colors`. */
  styleUrl: string | null | undefined;
  /** The style at `styleUrl` could not be shown. */
  onStreetsFail: () => void;
  colors: MapColors;
}
