import type { ReactNode } from 'react';

export interface Palettes<Colors = Record<string, string>> {
  light: Colors;
  dark: Colors;
}

/** The two palettes as styles name their colours. A phone takes them as they are. */
export const forStyles = <Colors extends Record<string, string>>(palettes: Palettes<Colors>) =>
  palettes;

/** Rendered once, to give the names of `forStyles` their values. */
export const PaletteValues = (_palettes: Palettes): ReactNode => null;

export const FONT_FAMILY: string | undefined = undefined;
