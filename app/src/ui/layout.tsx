import { StyleSheet, View, type ViewProps } from 'react-native';
import { useHasLargeText, useIsWide } from './theme';
import { COLUMN_WIDTH, PAGE_WIDTH, SPACE } from './tokens';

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
  /** Shows the last child first, so that a name is still read out before its score. */
  backwards?: boolean;
}

const ASIDE_WIDTH = 400;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  backwards: { flexDirection: 'row-reverse' },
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
  page: { maxWidth: PAGE_WIDTH },
  aside: { width: ASIDE_WIDTH },
});

// Not inline, where on the web a gap would override a style sheet's `rowGap`.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

export function Stack({ gap = 'm', fill, style, ...props }: StackProps) {
  return <View style={[gaps[gap], fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 's', wrap, spread, top, backwards, style, ...props }: RowProps) {
  return (
    <Stack
      gap={gap}
      style={[
        styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        backwards && styles.backwards,
        style,
      ]}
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

/** The page's margins, and a readable width. A `wide` one has room for two columns where the screen does. */
export function Column({ wide, style, ...props }: StackProps & { wide?: boolean }) {
  const hasRoom = useIsWide();
  return <Stack style={[styles.column, wide && hasRoom && styles.page, style]} {...props} />;
}

/** Side by side on a wide screen. Elsewhere `aside` comes last. */
export function TwoColumns({
  aside,
  children,
}: Pick<ViewProps, 'children'> & { aside: ViewProps['children'] }) {
  const wide = useIsWide();
  return (
    <Stack gap={wide ? 'xxl' : 'l'} style={wide && [styles.row, styles.top]}>
      <Stack gap="l" fill={wide}>
        {children}
      </Stack>
      <Stack gap="l" style={wide && styles.aside}>
        {aside}
      </Stack>
    </Stack>
  );
}

/** A child of a wrapping row that shares the width, but moves down rather than shrink below `min`. */
export function Cell({ min, ...props }: ViewProps & { min: number }) {
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: min }} {...props} />;
}
