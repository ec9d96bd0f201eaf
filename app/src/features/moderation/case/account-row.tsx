import UserSearch from 'lucide-react-native/icons/user-search';
import { MenuRow } from '../../../ui/list-row';
import { useTexts } from '../use-texts';

/** Leads to the account of whoever wrote the subject with this id. */
export function AccountRow({ id, label }: { id: string; label?: string }) {
  const t = useTexts();
  return (
    <MenuRow
      icon={UserSearch}
      label={label ?? t('account.ofAuthor')}
      to={{ screen: 'ModerateAccount', params: { id } }}
    />
  );
}
