import { StyleSheet, View, type ViewProps } from 'react-native';
import { useHasLargeText } from './theme';
import { COLUMN_WIDTH, SPACE } from './tokens';

export interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
  top?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
  },
});

export function Stack({ gap = 'm', fill, style, ...props }: StackProps) {
  return <View style={[{ gap: SPACE[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 's', wrap, spread, top, style, ...props }: RowProps) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...props}
    />
  );
}

/** Words with something small at their end, which goes below them when the text is large. */
export function Beside({ end, children, ...row }: RowProps & { end: ViewProps['children'] }) {
  return useHasLargeText() ? (
    <Stack gap="s" fill={row.fill}>
      {children}
      <Row spread>{end}</Row>
    </Stack>
  ) : (
    <Row {...row}>
      <Stack fill>{children}</Stack>
      {end}
    </Row>
  );
}

/** The page's margins, and a readable width on wide screens. */
export function Column({ style, ...props }: StackProps) {
  return <Stack style={[styles.column, style]} {...props} />;
}

/** A child of a wrapping row that shares the width, but moves down rather than shrink below `min`. */
export function Cell({ min, ...props }: ViewProps & { min: number }) {
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: min }} {...props} />;
}
