import { useIsFocused } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { groupBy, type MapCluster, type PlaceCard } from '@rental/domain';
import { BuildingCard } from '../buildings/building-card';
import { coverageText } from '../buildings/building-texts';
import { EndlessList } from '../loading/endless-list';
import { PlaceLink } from '../places/place-card';
import { filters } from '../../data/filters';
import { useApi, useApiPages } from '../../data/queries';
import { ListCard } from '../../ui/card';
import { MenuRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { MapFailure } from './map-controls';

/** The building at a spot, or its estate if that is where the neighbours are. */
function useNeighbours(buildingId: string | null | undefined) {
  const { data } = useApi(
    'getBuilding',
    { id: buildingId ?? '' },
    { enabled: Boolean(buildingId) },
  );
  return [data, data?.estate].find((whole) => whole && whole.placeCount > 1);
}

export function Preview({ id }: { id: string }) {
  const { data, error, refetch } = useApi('getPlace', { id });
  const building = useNeighbours(data?.buildingId);
  if (!data) return error ? <MapFailure error={error} refetch={refetch} /> : <Skeleton cards={1} />;
  return (
    <>
      {building && (
        <ListCard>
          <MenuRow
            icon={Building}
            label={building.title}
            value={coverageText(building)}
            to={{ screen: 'Building', params: { id: building.id } }}
          />
        </ListCard>
      )}
      <PlaceLink place={data} />
    </>
  );
}

function commonestBuilding(places: PlaceCard[]) {
  const groups = [...groupBy(places, ({ buildingId }) => buildingId ?? '')];
  return groups.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

/** The places that no zoom can part, such as one building's flats. Back from one returns here. */
export const SpotSheet = observer(function SpotSheet({
  cluster: { bbox, count },
  onClose,
}: {
  cluster: MapCluster;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { type, rooms, minRating, sort } = filters;
  const places = useApiPages('searchPlaces', { bbox, type, rooms, minRating, sort });
  const building = useNeighbours(commonestBuilding(places.data ?? []));
  if (!useIsFocused()) return null;
  return (
    <Sheet tall title={t('map.spot', { count })} onClose={onClose}>
      <EndlessList
        pages={places}
        header={building && <BuildingCard building={building} />}
        empty={<Text color="muted">{t('map.empty')}</Text>}
        renderItem={(place) => <PlaceLink place={place} />}
      />
    </Sheet>
  );
});
