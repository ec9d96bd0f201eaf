import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Brand } from '../../ui/brand';
import { Facades } from '../../ui/facades';
import { Column, Row, Stack } from '../../ui/layout';
import { Teal } from '../../ui/teal';
import { Heading } from '../../ui/text';
import { useHasLargeText } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';

const HALF_A_BOX = 26;

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end', paddingRight: SPACE.l },
  words: { paddingTop: SPACE.l, paddingBottom: SPACE.l },
  title: { fontSize: 21, lineHeight: 27 },
  behindBox: { position: 'absolute', top: 0, left: 0, right: 0, bottom: HALF_A_BOX },
  aroundBox: { bottom: 0 },
  bar: { paddingVertical: SPACE.s },
});

interface Props {
  searching: boolean;
  /** The chosen district's name. */
  area?: string;
  children: ReactNode;
}

/** A phone's opening: what the app is, above the search box. While someone searches, the box alone. */
export function SearchHero({ searching, area, children }: Props) {
  const { t } = useTranslation();
  const largeText = useHasLargeText();
  return (
    <View>
      {!searching && (
        <Teal>
          <Column>
            <Row gap="xs" style={styles.line}>
              <Stack fill gap="s" style={styles.words}>
                <Brand />
                <Heading level={1} variant="heading" style={styles.title}>
                  {area ? t('search.titleIn', { name: area }) : t('search.title')}
                </Heading>
              </Stack>
              {!largeText && <Facades scene="corner" />}
            </Row>
          </Column>
        </Teal>
      )}
      <View style={searching && styles.bar}>
        <Teal style={[styles.behindBox, searching && styles.aroundBox]} />
        <Column>{children}</Column>
      </View>
    </View>
  );
}
