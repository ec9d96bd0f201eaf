import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import type { MapCluster } from '@rental/domain';
import { EndlessList } from '../loading/endless-list';
import { PlaceLink } from '../places/place-card';
import { filters } from '../../data/filters';
import { useApi, useApiPages } from '../../data/queries';
import { Sheet } from '../../ui/sheet';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { MapFailure } from './map-controls';

export function Preview({ id }: { id: string }) {
  const { data, error, refetch } = useApi('getPlace', { id });
  if (data) return <PlaceLink place={data} />;
  return error ? <MapFailure error={error} refetch={refetch} /> : <Skeleton cards={1} />;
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
  const { type, minRating, sort } = filters;
  const places = useApiPages('searchPlaces', { bbox, type, minRating, sort });
  if (!useIsFocused()) return null;
  return (
    <Sheet tall title={t('map.spot', { count })} onClose={onClose}>
      <EndlessList
        pages={places}
        header={null}
        empty={<Text color="muted">{t('map.empty')}</Text>}
        renderItem={(place) => <PlaceLink place={place} />}
      />
    </Sheet>
  );
});
