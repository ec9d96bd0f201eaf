import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { themed, useHasLargeText } from './theme';
import { SPACE, type Color } from './tokens';

interface FigureProps {
  label: string;
  value: string;
  /** A further line below the name. */
  note?: string | null;
  color?: Color;
  small?: boolean;
}

const useStyles = themed((colors) => ({
  part: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', justifyContent: 'center' },
  whole: { flexGrow: 0, flexShrink: 0 },
  even: { flexBasis: 0 },
  strip: { alignItems: 'stretch' },
  divided: { paddingLeft: SPACE.m, borderLeftWidth: 1, borderColor: colors.divider },
}));

/** A value above its name. */
export function Figure({ label, value, note, color, small }: FigureProps) {
  return (
    <View accessible style={useStyles().part}>
      <Text variant={small ? 'label' : 'cardTitle'} color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}

/** Each is as wide as its text, so large text wraps between them. */
export function Figures({ figures, small }: { figures: FigureProps[]; small?: boolean }) {
  if (figures.length === 0) return null;
  return (
    <Row wrap top>
      {figures.map((figure) => (
        <Figure key={figure.label} small={small} {...figure} />
      ))}
    </Row>
  );
}

/** Two or three scores or figures side by side, with a line between each two. A `firm` one keeps its first whole, and the others share the rest. */
export function Strip({ firm, children }: { firm?: boolean; children: ReactNode }) {
  const styles = useStyles();
  const largeText = useHasLargeText();
  return (
    <Row gap="m" wrap={largeText} style={styles.strip}>
      {Children.toArray(children).map((part, index) => (
        <View
          key={index}
          style={[
            styles.part,
            firm && !largeText && (index > 0 ? styles.even : styles.whole),
            index > 0 && !largeText && styles.divided,
          ]}
        >
          {part}
        </View>
      ))}
    </Row>
  );
}
