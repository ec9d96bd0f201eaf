import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { filters } from '../../data/filters';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/states';

export const NoPlaces = observer(function NoPlaces() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { district, type, narrowed } = filters;
  return (
    <EmptyState
      icon={MapPin}
      title={t('search.empty')}
      body={t(narrowed ? 'search.emptyFiltered' : 'search.emptyBody')}
    >
      <Button
        label={t('search.addThisPlace')}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Add', params: { ...district, type } })
        }
      />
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
