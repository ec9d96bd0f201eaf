import PenOff from 'lucide-react-native/icons/pen-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { reasonText } from '../reviews/reason-text';

/** Stands in for a form that the server would refuse, so that nobody fills it in for nothing. */
export function CannotWrite({ why, bar }: { why: string; bar?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen bar={bar}>
      <EmptyState icon={PenOff} title={t('account.cannotWrite')} body={why}>
        <Button
          kind="secondary"
          label={t('info.pages.contact')}
          to={{ screen: 'Info', params: { page: 'contact' } }}
        />
        <Button
          kind="plain"
          label={t('info.pages.rules')}
          to={{ screen: 'Info', params: { page: 'rules' } }}
        />
      </EmptyState>
    </ScrollScreen>
  );
}

export const UnlessSuspended = observer(function UnlessSuspended({
  bar,
  children,
}: {
  bar?: ReactNode;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { user } = session;
  const { data } = useApi('getMySanctions', {}, { enabled: user !== null, staleTime: 0 });
  if (data ? !data.suspension : !user?.suspended) return children;
  const why = data?.suspension
    ? t('profile.suspended', { reason: reasonText(data.suspension.reason) })
    : t('errors.account_suspended');
  return <CannotWrite why={why} bar={bar} />;
});
