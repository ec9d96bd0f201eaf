import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPARED_PLACES, placeTitle } from '@rental/domain';
import { Loaded } from '../../components/loading/loaded';
import { PlaceRow } from '../../components/places/place-card';
import { SaveButton } from '../../components/places/save-button';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { useApi } from '../../data/queries';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Cell, Row } from '../../ui/layout';
import { CheckRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { SPACE } from '../../ui/tokens';

function Shortlist() {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Shortlist'>['navigation']>();
  const saved = useApi('listSavedPlaces', {});
  const [ticked, setTicked] = useState<string[]>([]);
  const places = saved.data?.items ?? [];
  const chosen = ticked.filter((id) => places.some((place) => place.id === id));

  function toggle(id: string) {
    if (chosen.includes(id)) setTicked(chosen.filter((other) => other !== id));
    else if (chosen.length < MAX_COMPARED_PLACES) setTicked([...chosen, id]);
    else toast(t('insights.shortlist.full'));
  }

  const footer = (
    <>
      {chosen.length < 2 && (
        <Text variant="detail" color="muted">
          {t('insights.shortlist.hint')}
        </Text>
      )}
      <Button
        label={t('insights.shortlist.compare')}
        disabled={chosen.length < 2}
        onPress={() => navigation.navigate('Compare', { ids: chosen.join() })}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon={Bookmark}
      title={t('insights.shortlist.empty')}
      body={t('insights.shortlist.emptyBody')}
    >
      <Button
        label={t('profile.findPlace')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
      />
    </EmptyState>
  );
  const cards = places.map((place) => (
    <Card key={place.id} gap="xs" style={{ paddingBottom: SPACE.xs }}>
      <PlaceRow place={place} withDistrict />
      <Row wrap>
        <Cell min={120}>
          <CheckRow
            label={t('insights.shortlist.select')}
            aria-label={`${t('insights.shortlist.select')}: ${placeTitle(place)}`}
            checked={chosen.includes(place.id)}
            onPress={() => toggle(place.id)}
          />
        </Cell>
        <SaveButton placeId={place.id} />
      </Row>
    </Card>
  ));

  return (
    <ScrollScreen footer={places.length > 1 && footer}>
      <Loaded query={saved}>{() => (places.length === 0 ? empty : cards)}</Loaded>
    </ScrollScreen>
  );
}

export function ShortlistScreen() {
  const { t } = useTranslation();
  return (
    <SignedInScreen reason={t('insights.shortlist.signIn')}>{() => <Shortlist />}</SignedInScreen>
  );
}
