import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MAX_COMPARED_PLACES, placeTitle } from '@rental/domain';
import { LoadFailure } from '../../components/loading/loaded';
import { typeAndCount } from '../../components/places/place-card';
import { call } from '../../data/call';
import { PUBLIC } from '../../data/query-client';
import type { ScreenProps } from '../../routes';
import { Column, Row, Stack } from '../../ui/layout';
import { Screen, ScrollScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { CompareLines, type Compared } from './compare-lines';

/** For one place at the usual text size. With less room, the table scrolls sideways. */
const NARROWEST_COLUMN = 104;

async function load(id: string): Promise<Compared> {
  const [place, summary] = await Promise.all([
    call('getPlace', { id }),
    call('getPlaceSummary', { id }),
  ]);
  return { ...place, ...summary };
}

const useStyles = themed((colors) => ({
  names: { paddingVertical: SPACE.xs, backgroundColor: colors.softAccent },
  lines: { paddingVertical: SPACE.m },
}));

function Table({ places }: { places: Compared[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const minWidth = places.length * NARROWEST_COLUMN * useWindowDimensions().fontScale;
  return (
    <ScrollView horizontal contentContainerStyle={{ width: '100%', minWidth }}>
      <ScrollView stickyHeaderIndices={[0]}>
        <View style={styles.names}>
          <Column>
            <Row>
              {places.map((place) => (
                <Touch
                  key={place.id}
                  label={placeTitle(place)}
                  onPress={() => navigation.navigate('Place', { id: place.id })}
                  style={{ flex: 1 }}
                >
                  <Text variant="label" color="accent" numberOfLines={4}>
                    {placeTitle(place)}
                  </Text>
                </Touch>
              ))}
            </Row>
          </Column>
        </View>
        <Column style={styles.lines}>
          <Row top>
            {places.map((place) => (
              <Stack key={place.id} fill gap="none">
                <Text variant="detail">{place.neighbourhood}</Text>
                <Text variant="caption" color="muted">
                  {typeAndCount(place)}
                </Text>
              </Stack>
            ))}
          </Row>
          <CompareLines places={places} />
        </Column>
      </ScrollView>
    </ScrollView>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const ids = route.params.ids.split(',').slice(0, MAX_COMPARED_PLACES);
  const { data, error, refetch } = useQuery({
    queryKey: [PUBLIC, 'compare', ids],
    queryFn: () => Promise.all(ids.map(load)),
  });
  return data ? (
    <Screen>
      <Table places={data} />
    </Screen>
  ) : (
    <ScrollScreen>
      {error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}
    </ScrollScreen>
  );
}
