import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from './theme';
import { TYPE, type Color } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: Color;
  center?: boolean;
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
});

export function Text({ variant = 'body', color = 'text', center, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      style={[
        styles.base,
        styles[variant],
        center && styles.center,
        { color: colors[color] },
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
