import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { Heading, Text } from './text';
import { themed } from './theme';
import { RADIUS, SPACE } from './tokens';

const useStyles = themed((colors) => ({
  empty: { alignItems: 'center', paddingVertical: SPACE.xl, paddingHorizontal: SPACE.l },
  halo: { padding: SPACE.l, borderRadius: RADIUS.pill, backgroundColor: colors.softAccent },
  bone: { height: SPACE.l, borderRadius: SPACE.s, backgroundColor: colors.sunken },
}));

interface Props {
  icon: Glyph;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props) {
  const styles = useStyles();
  return (
    <Stack style={styles.empty}>
      <View style={styles.halo}>
        <Icon glyph={icon} size={32} color="accent" />
      </View>
      <Heading center>{title}</Heading>
      <Text color="muted" center>
        {body}
      </Text>
      {children}
    </Stack>
  );
}

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {(['70%', '90%', '40%'] as const).map((width) => (
            <View key={width} style={[styles.bone, { width }]} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}
