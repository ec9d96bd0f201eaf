import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scene } from '@rental/domain';
import { Facades } from './facades';
import { Column, Row, Stack } from './layout';
import { Teal } from './teal';
import { Heading, Text } from './text';
import { useHasLargeText, useIsWide } from './theme';
import { SPACE } from './tokens';

const OVERLAP = 28;

const styles = StyleSheet.create({
  ground: { overflow: 'hidden' },
  line: { alignItems: 'flex-end' },
  words: { alignSelf: 'center', paddingVertical: SPACE.l },
  actions: { alignSelf: 'center', paddingLeft: SPACE.s },
  welcome: { paddingVertical: SPACE.xxl },
  scene: { paddingTop: SPACE.m, paddingRight: SPACE.l },
  middle: { alignItems: 'center' },
  under: { paddingBottom: OVERLAP },
  over: { marginTop: -OVERLAP },
});

interface Props {
  title: string;
  lead?: string;
  /** Goes above the title. */
  above?: ReactNode;
  /** Goes below the lead. */
  children?: ReactNode;
  scene?: Scene;
  /** Buttons at the far end. */
  actions?: ReactNode;
  /** A card or field that lies across the lower edge. */
  overlap?: ReactNode;
  /** Lines up with a page of two columns. */
  wide?: boolean;
  /** Keeps a phone's size of title on a wide screen, for a narrow pane. */
  compact?: boolean;
}

/** The teal opening of a screen. */
export function Hero(props: Props) {
  const { title, lead, above, children, scene, actions, overlap, wide, compact } = props;
  const largeText = useHasLargeText();
  const variant = useIsWide() && !compact ? 'score' : 'title';
  return (
    <View>
      <Teal style={overlap ? styles.under : null}>
        <Column wide={wide}>
          <Row style={styles.line}>
            <Stack fill gap="xs" style={styles.words}>
              {above}
              <Heading level={1} variant={variant}>
                {title}
              </Heading>
              {lead !== undefined && <Text color="muted">{lead}</Text>}
              {children}
            </Stack>
            {scene && !largeText && (
              <View style={styles.scene}>
                <Facades scene={scene} />
              </View>
            )}
            {actions ? <Row style={styles.actions}>{actions}</Row> : null}
          </Row>
        </Column>
      </Teal>
      {overlap ? (
        <Column wide={wide} style={styles.over}>
          {overlap}
        </Column>
      ) : null}
    </View>
  );
}

/** A welcome or a thank-you: centred words above a whole street. */
export function StreetHero({ title, lead }: Pick<Props, 'title' | 'lead'>) {
  const largeText = useHasLargeText();
  return (
    <Teal style={[styles.ground, styles.middle]}>
      <Column gap="xs" style={styles.welcome}>
        <Heading level={1} center>
          {title}
        </Heading>
        <Text color="muted" center>
          {lead}
        </Text>
      </Column>
      {!largeText && <Facades scene="street" height={144} />}
    </Teal>
  );
}
