import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { filters, missingAddress } from '../../data/filters';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/states';

export const NoPlaces = observer(function NoPlaces({ typed }: { typed: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { district, type, narrowed } = filters;

  function addPlace() {
    runInAction(() => missingAddress.set({ ...district, type, addressText: typed }));
    navigation.navigate('Tabs', { screen: 'Add' });
  }

  return (
    <EmptyState
      icon={MapPin}
      title={t('search.empty')}
      body={t(narrowed ? 'search.emptyFiltered' : 'search.emptyBody')}
    >
      <Button label={t('search.addThisPlace')} onPress={addPlace} />
      {typed !== '' && district.city !== undefined && (
        <Button
          kind="plain"
          label={t('search.searchEverywhere')}
          onPress={() => filters.set({ district: {} })}
        />
      )}
      {narrowed && (
        <Button
          kind="plain"
          label={t('search.clearFilters')}
          onPress={() => filters.set({ type: undefined, minRating: undefined })}
        />
      )}
    </EmptyState>
  );
});
