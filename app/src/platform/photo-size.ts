import { PHOTO } from '@rental/domain';

/** The size at which a photo is sent. A small one is not enlarged. */
export function sizeToSend({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, PHOTO.longEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
