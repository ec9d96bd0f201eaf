import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { Card } from './card';
import { House } from './house';
import { IconDisc, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Heading, Text } from './text';
import { themed, useColors } from './theme';
import { RADIUS, SPACE } from './tokens';

const useStyles = themed((colors) => ({
  empty: { alignItems: 'center', paddingVertical: SPACE.xl, paddingHorizontal: SPACE.l },
  bone: { borderRadius: RADIUS.fact, backgroundColor: colors.sunken },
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
      <IconDisc glyph={icon} size={32} />
      <Heading center>{title}</Heading>
      <Text color="muted" center>
        {body}
      </Text>
      {children}
    </Stack>
  );
}

/** Holds the room of something that is still loading. */
export function Bone({ width, height = SPACE.l }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bone, { width, height }]} />;
}

/** Cards that are still loading. Put nothing below them, since the real ones have other heights. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  const { sunken } = useColors();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Row gap="m">
            <House width={44} fill={sunken} />
            <Stack fill gap="s">
              <Bone width="70%" />
              <Bone width="50%" height={SPACE.m} />
            </Stack>
          </Row>
          <Bone width="90%" />
          <Bone width="40%" />
        </Card>
      ))}
    </Stack>
  );
}
