import UserCheck from 'lucide-react-native/icons/user-check';
import type { Suspension } from '@rental/domain';
import { EndlessList } from '../../components/loading/endless-list';
import { reasonText } from '../../components/reviews/reason-text';
import { useAction } from '../../components/actions/use-action';
import { change } from '../../data/change';
import { useApiPages } from '../../data/queries';
import { formatName } from '../../i18n/format';
import { formatAgo } from '../../i18n/format-time';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useTexts } from './use-texts';

function SuspensionCard({ id, displayName, reviewId, reason, createdAt }: Suspension) {
  const t = useTexts();
  const reinstate = useAction(async () => {
    await change('reinstateAccount', { id }, { andWait: true });
    toast(t('log.reinstate'));
  });
  return (
    <Card role="article" gap="s">
      <Row wrap spread>
        <Text variant="cardTitle">{formatName(displayName)}</Text>
        <Text variant="caption" color="muted">
          {formatAgo(createdAt)}
        </Text>
      </Row>
      <Text>{reasonText(reason)}</Text>
      <Row wrap>
        <Button
          kind="secondary"
          label={t('actions.reinstate')}
          busy={reinstate.busy}
          onPress={reinstate.run}
        />
        {reviewId !== null && (
          <Button
            kind="plain"
            label={t('queue.seeReview')}
            to={{ screen: 'ModerateReview', params: { id: reviewId } }}
          />
        )}
      </Row>
    </Card>
  );
}

export function SuspensionsScreen() {
  const t = useTexts();
  const pages = useApiPages('listSuspensions', {}, { staleTime: 0 });
  return (
    <Screen>
      <EndlessList
        pages={pages}
        header={null}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t('queue.noSuspensions')}
            body={t('queue.noSuspensionsBody')}
          />
        }
        renderItem={(suspension) => <SuspensionCard {...suspension} />}
      />
    </Screen>
  );
}
