import { useTranslation } from 'react-i18next';
import type { StackParams } from '../../routes';
import { ListCard } from '../../ui/card';
import { MenuRow } from '../../ui/list-row';
import { ROLE_ICONS } from './answer-box';

/** Leads from a place to what its owner can do, or from a building to what its manager can. */
export function OwnerLink(params: NonNullable<StackParams['Owner']>) {
  const { t } = useTranslation();
  const role = params.placeId ? 'owner' : 'manager';
  return (
    <ListCard>
      <MenuRow
        icon={ROLE_ICONS[role]}
        label={t(`owners.question.${role}`)}
        value={t('owners.invite')}
        to={{ screen: 'Owner', params }}
      />
    </ListCard>
  );
}
