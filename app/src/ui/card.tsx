import { Stack, type StackProps } from './layout';
import { Heading } from './text';
import { themed } from './theme';
import { RADIUS, SPACE } from './tokens';

const useStyles = themed((colors) => ({
  card: {
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  section: { paddingTop: SPACE.m, borderTopWidth: 1, borderColor: colors.divider },
}));

export function Card({ title, style, children, ...props }: StackProps & { title?: string }) {
  const styles = useStyles();
  return (
    <Stack style={[styles.card, style]} {...props}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </Stack>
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
