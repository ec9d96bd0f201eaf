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
