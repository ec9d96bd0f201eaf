// The web build has this in place of react-native-svg, which renders these same elements through a
// class each, and ships its parsers with them. So give shapes only props that SVG itself knows.
export const Svg = 'svg';
export const G = 'g';
export const Path = 'path';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
