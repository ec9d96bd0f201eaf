import { useTranslation } from 'react-i18next';
import { placeTitle, type PlaceCard } from '@rental/domain';
import { PlaceRow } from '../../components/places/place-card';
import { useApi } from '../../data/queries';
import { CheckRow } from '../../ui/list-row';
import { SavedCard, Unloaded } from './saved-card';

interface Props {
  id: string;
  /** Missing for a place that is saved on the device only. */
  card: PlaceCard | undefined;
  chosen: boolean;
  onChoose: () => void;
}

export function SavedPlace({ id, card, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const { data, error } = useApi('getPlace', { id }, { enabled: !card });
  const place = card ?? data;
  if (!place) return <Unloaded kind="place" id={id} error={error} />;
  return (
    <SavedCard kind="place" id={id} link={<PlaceRow place={place} withDistrict />}>
      <CheckRow
        label={t('shortlist.select')}
        aria-label={`${t('shortlist.select')}: ${placeTitle(place)}`}
        checked={chosen}
        onPress={onChoose}
      />
    </SavedCard>
  );
}
