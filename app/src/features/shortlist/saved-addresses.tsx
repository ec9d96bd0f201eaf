import { useTranslation } from 'react-i18next';
import { districtLabel, type SoughtAddress } from '@rental/domain';
import { FollowRow } from '../../components/following/follow-row';
import { ListCard, SectionHeading } from '../../ui/card';
import { dotted } from '../../ui/text';

export function SavedAddresses({ addresses }: { addresses: (SoughtAddress & { id: string })[] }) {
  const { t } = useTranslation();
  if (addresses.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('following.title')} />
      <ListCard>
        {addresses.map(({ id, ...sought }) => (
          <FollowRow
            key={id}
            tone="soft"
            sought={sought}
            label={sought.addressText ?? sought.neighbourhood ?? ''}
            detail={
              sought.addressText
                ? districtLabel(sought)
                : dotted(t('following.whole'), districtLabel({ ...sought, neighbourhood: null }))
            }
          />
        ))}
      </ListCard>
    </>
  );
}
