import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPARED_PLACES } from '@rental/domain';
import { useSavedAddresses } from '../../components/following/use-following';
import { LoadFailure } from '../../components/loading/loaded';
import { refresh } from '../../data/change';
import { session } from '../../data/session';
import { useShortlist } from '../../data/shortlist';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { InviteRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { SavedAddresses } from './saved-addresses';
import { SavedBuilding } from './saved-building';
import { SavedPlace } from './saved-place';

export function ShortlistScreen({ navigation }: ScreenProps<'Shortlist'>) {
  const { t } = useTranslation();
  const { ids, cardOf, loading, account } = useShortlist('place');
  const buildings = useShortlist('building');
  const followed = useSavedAddresses();
  const addresses = followed.data?.items ?? [];
  const [ticked, setTicked] = useState<string[]>();
  // The latest come ticked, so that comparing them takes one tap.
  const chosen = ticked?.filter((id) => ids.includes(id)) ?? ids.slice(0, MAX_COMPARED_PLACES);

  function toggle(id: string) {
    if (chosen.includes(id)) setTicked(chosen.filter((other) => other !== id));
    else if (chosen.length < MAX_COMPARED_PLACES) setTicked([...chosen, id]);
    else toast(t('shortlist.full'));
  }

  const footer = (
    <>
      {chosen.length < 2 && (
        <Text variant="detail" color="muted">
          {t('shortlist.hint')}
        </Text>
      )}
      <Button
        label={t('shortlist.compare')}
        disabled={chosen.length < 2}
        onPress={() => navigation.navigate('Compare', { ids: chosen.join() })}
      />
    </>
  );

  function ending() {
    if (loading || buildings.loading || followed.isLoading) return <Skeleton />;
    const failed = [account, buildings.account, followed].find(({ error, data }) => error && !data);
    if (failed) return <LoadFailure error={failed.error} onRetry={() => refresh(['shortlist'])} />;
    if (ids.length + buildings.ids.length + addresses.length === 0) {
      return (
        <EmptyState icon={Bookmark} title={t('shortlist.empty')} body={t('shortlist.emptyBody')}>
          <Button
            label={t('profile.findPlace')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
          />
        </EmptyState>
      );
    }
    if (session.user) return null;
    return (
      <ListCard tone="soft">
        <InviteRow
          icon={Bell}
          label={t('shortlist.signIn')}
          detail={t('shortlist.signInDetail')}
          onPress={() => session.askToSignIn()}
        />
      </ListCard>
    );
  }

  return (
    <ScrollScreen footer={ids.length > 1 && footer}>
      {ids.map((id) => (
        <SavedPlace
          key={id}
          id={id}
          card={cardOf(id)}
          chosen={chosen.includes(id)}
          onChoose={() => toggle(id)}
        />
      ))}
      {buildings.ids.map((id) => (
        <SavedBuilding key={id} id={id} card={buildings.cardOf(id)} />
      ))}
      <SavedAddresses addresses={addresses} />
      {ending()}
    </ScrollScreen>
  );
}
