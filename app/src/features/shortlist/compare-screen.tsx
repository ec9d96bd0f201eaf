import { useTranslation } from 'react-i18next';
import { MAX_COMPARED_PLACES, placeTitle } from '@rental/domain';
import { LoadFailure } from '../../components/loading/loaded';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen, ScrollScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { CompareTable } from './compare-table';
import { useCompared } from './use-compared';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const ids = [...new Set(route.params.ids.split(','))].slice(0, MAX_COMPARED_PLACES);
  const { compared, gone, merged, unloaded, loading, error, retry } = useCompared(ids);

  if (loading || compared.length === 0) {
    return (
      <ScrollScreen>
        {loading ? <Skeleton /> : <LoadFailure error={error} onRetry={retry} />}
      </ScrollScreen>
    );
  }

  const missing = compared
    .filter(({ summary }) => !summary)
    .map(({ place }) => t('shortlist.noDetails', { title: placeTitle(place) }));
  if (unloaded > 0) missing.unshift(t('shortlist.unloaded', { count: unloaded }));
  return (
    <Screen>
      <CompareTable places={compared}>
        {gone > 0 && <Notice>{t('shortlist.leftOut', { count: gone })}</Notice>}
        {merged && <Notice>{t('shortlist.merged')}</Notice>}
        {missing.length > 0 && (
          <>
            <Notice tone="warning">{missing.join(' ')}</Notice>
            <Button kind="secondary" label={t('common.retry')} onPress={retry} />
          </>
        )}
      </CompareTable>
    </Screen>
  );
}
