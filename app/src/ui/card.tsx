import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack, type StackProps } from './layout';
import { Heading, Text } from './text';
import { themed } from './theme';
import { RADIUS, SHADOW, SPACE, TOUCH_SIZE } from './tokens';

const useStyles = themed((colors) => ({
  card: { padding: SPACE.l, borderRadius: RADIUS.card },
  white: { backgroundColor: colors.surface, boxShadow: SHADOW.card },
  raised: { backgroundColor: colors.raised, boxShadow: SHADOW.raised },
  paper: { backgroundColor: colors.canvas },
  soft: { backgroundColor: colors.softAccent },
  lamp: { backgroundColor: colors.softWarning },
  list: { paddingVertical: SPACE.xs },
  divider: { height: 1, backgroundColor: colors.divider },
  section: { paddingTop: SPACE.m, borderTopWidth: 1, borderColor: colors.divider },
  // As tall with a button as without, and no further from what it heads.
  heading: {
    minHeight: TOUCH_SIZE,
    alignContent: 'center',
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.m,
    rowGap: 0,
  },
}));

interface Props extends StackProps {
  title?: string;
  /** White holds reviews, `soft` and `lamp` invite, and `paper` is for a white screen. */
  tone?: 'white' | 'raised' | 'paper' | 'soft' | 'lamp';
}

export function Card({ title, tone = 'white', style, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <Stack style={[styles.card, styles[tone], style]} {...props}>
      {title !== undefined && (
        <Heading variant="quote" bold>
          {title}
        </Heading>
      )}
      {children}
    </Stack>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a line between each two. */
export function ListCard({ children, ...props }: Omit<Props, 'title'>) {
  return (
    <Card gap="none" style={useStyles().list} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface HeadingProps {
  title: string;
  /** Goes at the other end of the line, as do `children`. */
  note?: string;
  children?: ReactNode;
}

/** Heads a part of a page. */
export function SectionHeading({ title, note, children }: HeadingProps) {
  return (
    <Row wrap spread style={useStyles().heading}>
      <Heading>{title}</Heading>
      {note !== undefined && (
        <Text variant="detail" color="muted">
          {note}
        </Text>
      )}
      {children}
    </Row>
  );
}

/** A named part of a card or table, ruled off from the one above. */
export function Section({ title, children }: Pick<StackProps, 'children'> & { title: string }) {
  return (
    <Stack gap="s" style={useStyles().section}>
      <Heading variant="label">{title}</Heading>
      {children}
    </Stack>
  );
}
