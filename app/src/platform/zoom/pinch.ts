import type { ReactNode } from 'react';

export const MAX_ZOOM = 4;

interface Size {
  width: number;
  height: number;
}

export interface ZoomableProps {
  size: Size;
  children: ReactNode;
}

/** In points from the frame's middle. */
export interface Offset {
  x: number;
  y: number;
}

export const WHOLE = { scale: 1, x: 0, y: 0 };
type Zoom = typeof WHOLE;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

function grip([first = WHOLE, second = first]: Offset[]) {
  const [x, y] = [(first.x + second.x) / 2, (first.y + second.y) / 2];
  return { x, y, spread: Math.hypot(first.x - second.x, first.y - second.y) || 1 };
}

/** Keeps what was under one or two fingers under them, as far as the content's edges allow. */
export function followFingers(zoom: Zoom, from: Offset[], to: Offset[], size: Size): Zoom {
  // A finger that lands or lifts moves the grip, but not the content.
  if (from.length !== to.length) return zoom;
  const [before, after] = [grip(from), grip(to)];
  const scale = clamp((zoom.scale * after.spread) / before.spread, 1, MAX_ZOOM);
  function shift(axis: keyof Offset, length: number) {
    const overhang = (length * (scale - 1)) / 2;
    const held = (before[axis] - zoom[axis]) / zoom.scale;
    return clamp(after[axis] - held * scale, -overhang, overhang);
  }
  return { scale, x: shift('x', size.width), y: shift('y', size.height) };
}
