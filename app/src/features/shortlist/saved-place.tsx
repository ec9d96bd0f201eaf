import { useTranslation } from 'react-i18next';
import { placeTitle, type PlaceCard } from '@rental/domain';
import { failureMessage } from '../../components/actions/messages';
import { PlaceRow } from '../../components/places/place-card';
import { SaveButton } from '../../components/places/save-button';
import { failedWith } from '../../data/failure';
import { useApi } from '../../data/queries';
import { Card } from '../../ui/card';
import { Cell, Row } from '../../ui/layout';
import { CheckRow } from '../../ui/list-row';
import { Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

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
  if (!place && !error) return <Skeleton cards={1} />;
  return (
    <Card gap="none" style={{ paddingVertical: SPACE.xs }}>
      {place && <PlaceRow place={place} withDistrict />}
      <Row wrap>
        <Cell min={120}>
          {place ? (
            <CheckRow
              label={t('shortlist.select')}
              aria-label={`${t('shortlist.select')}: ${placeTitle(place)}`}
              checked={chosen}
              onPress={onChoose}
            />
          ) : (
            <Text color="muted">
              {failedWith(error, 'not_found') ? t('shortlist.gone') : failureMessage(error)}
            </Text>
          )}
        </Cell>
        <SaveButton placeId={id} />
      </Row>
    </Card>
  );
}
