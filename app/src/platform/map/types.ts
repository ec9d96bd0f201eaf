import type { ReactElement } from 'react';
import type { Box, Point } from '@rental/domain';

/** Zoom is on the usual web map scale: the world is 256 × 2^zoom points wide. */
export interface Camera extends Point {
  zoom: number;
}

export interface MapMarker extends Point {
  key: string;
  label: string;
  /** Drawn with its middle on the point. */
  view: ReactElement;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onMove?: (to: Point) => void;
}

export interface MapColors {
  land: string;
  water: string;
  label: string;
}

export interface MapCanvasProps {
  label: string;
  /** The map moves here whenever this is a new object. */
  camera: Camera;
  markers: MapMarker[];
  /** A picture that cannot be panned. */
  still?: boolean;
  onPress?: (point: Point) => void;
  onViewChange?: (view: { box: Box; zoom: number }) => void;
  onFail: () => void;
  /** The web's street map. Without one it draws the bundled outline in `colors`. */
  styleUrl: string | null;
  colors: MapColors;
}
