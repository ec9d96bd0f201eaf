import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../data/failure';
import { Button } from '../../ui/button';
import { Cell, Row } from '../../ui/layout';
import { EmptyState, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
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

interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** For one part of a screen whose other parts still show. Without an error it takes no room. */
export function PartFailure({ title, query }: { title: string; query: Query<unknown> }) {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <Row role="alert" wrap style={{ paddingVertical: SPACE.m }}>
      <Cell min={160}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="detail" color="muted">
          {failureMessage(query.error)}
        </Text>
      </Cell>
      <Button kind="secondary" label={t('common.retry')} onPress={query.refetch} />
    </Row>
  );
}

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, and until there is any, a skeleton or the error with Retry. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}
