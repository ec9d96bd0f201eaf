import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isInForce, type OwnClaim } from '@rental/domain';
import { change } from '../../data/change';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { MenuRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useAction } from '../actions/use-action';
import { ROLE_ICONS } from './answer-box';
import { claimed } from './claimed';
import { DecisionStatus } from './decision-status';

/** A claim as its claimant sees it. */
export function ClaimCard({ claim, children }: { claim: OwnClaim; children?: ReactNode }) {
  const { t } = useTranslation();
  const { id, role, proof, place, building } = claim;
  const inForce = isInForce(claim);
  const withdraw = useAction(async () => {
    const question = t('owners.withdraw', { returnObjects: true });
    if (!inForce || (await confirm({ ...question, risky: true })))
      await change('deleteClaim', { id }, { andWait: true });
  });
  return (
    <Card title={t(`owners.claimOf.${role}`)} gap="s">
      <DecisionStatus {...proof} />
      <MenuRow icon={ROLE_ICONS[role]} {...claimed(claim)} />
      {inForce && (
        <Text variant="detail" color="muted">
          {t(proof.status === 'accepted' ? 'owners.acceptedHint' : 'owners.waitingHint')}
        </Text>
      )}
      {children}
      <ButtonRow>
        {!inForce && (
          <Button
            kind="plain"
            icon={FileUp}
            label={t('owners.sendAnother')}
            to={{
              screen: 'Owner',
              params: place ? { placeId: place.id } : { buildingId: building?.id },
            }}
          />
        )}
        <Button
          kind="quiet"
          icon={Trash}
          label={t(inForce ? 'owners.withdraw.yes' : 'common.delete')}
          busy={withdraw.busy}
          onPress={withdraw.run}
        />
      </ButtonRow>
    </Card>
  );
}
