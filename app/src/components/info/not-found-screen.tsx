import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { searchWith } from '../../routes';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={MapPin} title={t('common.notFound.title')} body={t('common.notFound.body')}>
      <Button label={t('common.notFound.action')} to={searchWith({})} />
    </EmptyState>
  );
}

export function NotFoundScreen() {
  return (
    <ScrollScreen>
      <NotFound />
    </ScrollScreen>
  );
}
