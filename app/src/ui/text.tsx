import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONT_FAMILY } from '../platform/palettes';
import { themed, useInkName } from './theme';
import { TYPE, type Color } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: Color;
  center?: boolean;
  bold?: boolean;
  /** For screen readers alone. */
  unseen?: boolean;
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1, fontFamily: FONT_FAMILY },
  center: { textAlign: 'center' },
  bold: { fontWeight: '700' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});

const useInks = themed((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export function Text({
  variant = 'body',
  color = 'text',
  center,
  bold,
  unseen,
  style,
  ...props
}: Props) {
  return (
    <NativeText
      style={[
        styles.base,
        styles[variant],
        center && styles.center,
        bold && styles.bold,
        unseen && styles.unseen,
        useInks()[useInkName(color)],
        style,
      ]}
      {...props}
    />
  );
}

const HEADING_VARIANTS = { 1: 'title', 2: 'heading', 3: 'cardTitle' } as const;

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant={HEADING_VARIANTS[level]} {...props} />;
}

/** Joins short statements into one line, and leaves out those that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
