import type { MapColors } from './types';

/** Gives MapLibre's own controls the app's colours, and room for a thumb. */
export const controlsCss = ({ surface, muted, border }: MapColors) => `
.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: ${surface}CC; color: ${muted}; font-size: 10px; line-height: 16px;
  padding: 0 12px 0 6px; border-top-left-radius: 6px;
}
.maplibregl-map .maplibregl-ctrl-attrib a { color: inherit; text-decoration: underline; }
.maplibregl-map .maplibregl-ctrl-scale {
  background: ${surface}CC; color: ${muted}; border: solid ${border}; border-width: 0 1px 1px;
  line-height: 14px; padding: 0 3px;
}
.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-group {
  background: ${surface}; border-radius: 24px; box-shadow: 0 3px 12px #1C1B1929;
}
.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-group button {
  width: 48px; height: 48px; border: 0; border-radius: 24px;
}
@media (prefers-color-scheme: dark) { .maplibregl-ctrl-icon { filter: invert(1); } }`;
