import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../data/failure';
import { Button } from '../../ui/button';
import { EmptyState, Skeleton } from '../../ui/states';
import { failureMessage } from '../actions/messages';

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={failedWith(error, 'offline') ? WifiOff : CircleAlert}
      title={t('common.loadFailed')}
      body={failureMessage(error)}
    >
      <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, and until there is any, a skeleton or the error with Retry. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}
