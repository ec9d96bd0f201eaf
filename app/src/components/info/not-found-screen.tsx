import { StackActions, useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <EmptyState icon={MapPin} title={t('common.notFound.title')} body={t('common.notFound.body')}>
        <Button
          label={t('common.notFound.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Search' }))}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
