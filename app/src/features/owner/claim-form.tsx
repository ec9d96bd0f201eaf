import EyeOff from 'lucide-react-native/icons/eye-off';
import PenOff from 'lucide-react-native/icons/pen-off';
import Reply from 'lucide-react-native/icons/reply';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInForce, typedYear, type ClaimRole } from '@rental/domain';
import { SendProofButton } from '../../components/files/send-proof-button';
import { Loaded } from '../../components/loading/loaded';
import { ClaimCard } from '../../components/owners/claim-card';
import { claimedId } from '../../components/owners/claimed';
import { DecisionStatus } from '../../components/owners/decision-status';
import { isDeedYear, YearField } from '../../components/owners/year-field';
import { call } from '../../data/call';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import { OUTDATES } from '../../data/topics';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { PointRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

const TERMS = [
  ['answer', Reply],
  ['anonymous', EyeOff],
  ['abstain', PenOff],
] as const;

interface Props {
  role: ClaimRole;
  /** The place's or building's. */
  id: string;
}

function Proof({ role, id }: Props) {
  const { t } = useTranslation();
  const [year, setYear] = useState('');
  const claim =
    role === 'owner' ? { placeId: id, ownedSince: typedYear(year) } : { buildingId: id };
  return (
    <>
      {role === 'owner' && (
        <YearField
          label={t('common.optional', { label: t('owners.year') })}
          hint={t('owners.yearHint')}
          value={year}
          onChangeText={setYear}
        />
      )}
      <SendProofButton
        label={t('proof.chooseAndSend')}
        name={t('owners.document')}
        disabled={!isDeedYear(year)}
        requestUpload={() => call('createClaim', claim)}
        outdates={OUTDATES.uploadClaimProof}
      />
    </>
  );
}

/** What a claim means and the way to make it, or the one that has been made. */
export const ClaimForm = observer(function ClaimForm({ role, id }: Props) {
  const { t } = useTranslation();
  const claims = useApi('listMyClaims', {}, { enabled: session.user !== null, staleTime: 0 });
  const here = claims.data?.items.filter((claim) => claimedId(claim) === id);
  const current = here?.find(isInForce);
  if (current) return <ClaimCard claim={current} />;
  return (
    <Card title={t('owners.claimTitle')}>
      {TERMS.map(([name, icon]) => (
        <PointRow key={name} icon={icon}>
          {t(`owners.terms.${name}`)}
        </PointRow>
      ))}
      <Section title={t('owners.document')}>
        {here?.[0] && <DecisionStatus {...here[0].proof} />}
        <Text variant="detail">{t(`owners.documents.${role}`)}</Text>
        <Notice tone="neutral" icon={ShieldCheck}>
          {t('owners.private')}
        </Notice>
      </Section>
      {session.user ? (
        <Loaded query={claims}>{() => <Proof role={role} id={id} />}</Loaded>
      ) : (
        <Button label={t('owners.signIn')} onPress={() => session.askToSignIn()} />
      )}
    </Card>
  );
});
