import type * as Phone from './palettes';

// Colours are CSS variables, so that a page's markup is the same in both themes.

export const forStyles: typeof Phone.forStyles = ({ light }) => {
  const names = Object.keys(light).map((name) => [name, `var(--${name})`]);
  const colors = Object.fromEntries(names) as typeof light;
  return { light: colors, dark: colors };
};

const rule = (colors: Record<string, string>) =>
  `:root{${Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';')}}`;

export const PaletteValues: typeof Phone.PaletteValues = ({ light, dark }) => (
  <style>{`${rule(light)}@media (prefers-color-scheme:dark){${rule(dark)}}`}</style>
);

export const FONT_FAMILY: typeof Phone.FONT_FAMILY = 'var(--font)';
