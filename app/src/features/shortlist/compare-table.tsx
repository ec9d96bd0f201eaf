import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { placeTitle } from '@rental/domain';
import { AdjustedNote } from '../../components/facts/todays-money';
import { ListCard, SectionHeading } from '../../ui/card';
import { Column, Row, Stack } from '../../ui/layout';
import { dotted, Heading, Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { groupOf, LINE_GROUPS, useLines, type Line } from './compare-lines';
import type { Compared } from './use-compared';

/** For one place at the usual text size. With less room, the table scrolls sideways. */
const NARROWEST_COLUMN = 116;

const useStyles = themed((colors) => ({
  names: { backgroundColor: colors.softAccent },
  // In line with the cells, which are inside cards.
  nameRow: { paddingVertical: SPACE.s, paddingHorizontal: SPACE.l },
  name: { flex: 1, justifyContent: 'flex-start' },
  groups: { paddingVertical: SPACE.l },
  line: { paddingVertical: SPACE.m },
}));

/** The name goes above its values, so that three places fit a phone's width. */
function LineRow({ label, cells }: Line) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={useStyles().line}>
      <Heading level={3} variant="detail" color="muted">
        {label}
      </Heading>
      <Row top>
        {cells.map((cell, index) => (
          <Row key={index} fill>
            {cell?.shown ?? (
              <Text variant="detail" color="muted">
                {t('shortlist.unknown')}
              </Text>
            )}
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

/** `children` come before the first line. */
export function CompareTable({ places, children }: { places: Compared[]; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const minWidth = places.length * NARROWEST_COLUMN * useWindowDimensions().fontScale;
  const lines = useLines(places);
  return (
    <ScrollView horizontal contentContainerStyle={{ width: '100%', minWidth }}>
      <ScrollView stickyHeaderIndices={[0]}>
        <View style={styles.names}>
          <Column>
            <Row top style={styles.nameRow}>
              {places.map(({ place }) => (
                <Touch
                  key={place.id}
                  label={null}
                  to={{ screen: 'Place', params: { id: place.id } }}
                  style={styles.name}
                >
                  <Text variant="label" color="accent" numberOfLines={3}>
                    {placeTitle(place)}
                  </Text>
                  <Text variant="caption">
                    {dotted(
                      place.neighbourhood,
                      t('common.reviewCount', { count: place.reviewCount }),
                    )}
                  </Text>
                </Touch>
              ))}
            </Row>
          </Column>
        </View>
        <Column gap="l" style={styles.groups}>
          {children}
          {LINE_GROUPS.map((group) => {
            const own = lines.filter((line) => groupOf(line) === group);
            return (
              own.length > 0 && (
                <Stack key={group}>
                  <SectionHeading title={t(`shortlist.${group}`)} />
                  <ListCard>
                    {own.map((line) => (
                      <LineRow key={line.label} {...line} />
                    ))}
                  </ListCard>
                </Stack>
              )
            );
          })}
          <AdjustedNote />
        </Column>
      </ScrollView>
    </ScrollView>
  );
}
