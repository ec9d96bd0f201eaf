import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { isInForce } from '@rental/domain';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import type { StackParams } from '../../routes';
import { ListCard } from '../../ui/card';
import { MenuRow } from '../../ui/list-row';
import { ROLE_ICONS } from './answer-box';
import { claimedId } from './claimed';

/** Leads from a place to what its owner can do, or from a building to what its manager can. */
export const OwnerLink = observer(function OwnerLink(params: NonNullable<StackParams['Owner']>) {
  const { t } = useTranslation();
  const role = params.placeId ? 'owner' : 'manager';
  const id = params.placeId ?? params.buildingId;
  const claims = useApi('listMyClaims', {}, { enabled: session.user !== null }).data?.items;
  const claim = claims?.find((each) => claimedId(each) === id && isInForce(each));
  return (
    <ListCard>
      <MenuRow
        icon={ROLE_ICONS[role]}
        label={t(claim ? `owners.claimOf.${role}` : `owners.question.${role}`)}
        value={t(claim ? `owners.statuses.${claim.proof.status}` : 'owners.invite')}
        to={{ screen: 'Owner', params }}
      />
    </ListCard>
  );
});
