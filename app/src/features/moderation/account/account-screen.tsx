import Flag from 'lucide-react-native/icons/flag';
import { canRemove, type AccountView } from '@rental/domain';
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { formatName } from '../../../i18n/format';
import { formatAgo } from '../../../i18n/format-time';
import type { ScreenProps, StackParams } from '../../../routes';
import { Card, SectionHeading } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { dotted, Text } from '../../../ui/text';
import { CaseFrame } from '../case/case-frame';
import { reviewCard } from '../case/listed-review';
import { CaseColumns } from '../case/case-columns';
import { AS_SEEN, type Decision } from '../case/use-deciding';
import { toggleSuspension } from '../review/decisions';
import { useTexts } from '../use-texts';

function decisionsOn(account: AccountView, { id, reportId }: StackParams['ModerateAccount']) {
  const target = { subjectId: id, reportId };
  const removeAll: Decision = {
    action: 'suspend_and_remove',
    send: (words) => change('suspendAccount', { ...target, ...words, removeReviews: true }),
  };
  const anyLeft = account.reviews.some(({ status }) => canRemove({ status, final: false }));
  return [toggleSuspension(account, target), ...(anyLeft ? [removeAll] : [])];
}

function Account({ displayName, accountAgeDays, suspensionId, reviews, reports }: AccountView) {
  const t = useTexts();
  const none = <Text color="muted">{t('account.none')}</Text>;
  const reportRows = reports.map(({ id, reviewId, title, reason, status, createdAt }) => (
    <MenuRow
      key={id}
      icon={Flag}
      label={title}
      value={dotted(
        t(`translation:report.reasons.${reason}`),
        status !== 'open' && t(`review.outcomes.${status}`),
        formatAgo(createdAt),
      )}
      to={{ screen: 'ModerateReview', params: { id: reviewId } }}
    />
  ));
  return (
    <CaseColumns
      first={
        <>
          <Card title={formatName(displayName)} gap="xs">
            <Text>
              {dotted(
                t('review.accountAge', { count: accountAgeDays }),
                suspensionId && t('review.suspended'),
              )}
            </Text>
            <Text variant="detail" color="muted">
              {t('account.logged')}
            </Text>
          </Card>
          <SectionHeading title={t('account.reviews')} />
          {reviews.length > 0 ? reviews.map(reviewCard) : none}
        </>
      }
      second={
        <Card title={t('account.reports')} gap="none">
          {reports.length > 0 ? reportRows : none}
        </Card>
      }
    />
  );
}

export function ModerateAccountScreen({ route: { params } }: ScreenProps<'ModerateAccount'>) {
  const query = useApi('getAccountView', params, AS_SEEN);
  return (
    <Screen>
      <CaseFrame query={query} decisionsOn={(account) => decisionsOn(account, params)}>
        {(account) => <Account {...account} />}
      </CaseFrame>
    </Screen>
  );
}
