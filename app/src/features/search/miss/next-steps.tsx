import Bell from 'lucide-react-native/icons/bell';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { districtLabel, placeTitle, type DistrictChoice } from '@rental/domain';
import { useAction } from '../../../components/actions/use-action';
import { FollowRow } from '../../../components/following/follow-row';
import { serverUrl } from '../../../platform/server-url';
import { shareText } from '../../../platform/share';
import { ListCard } from '../../../ui/card';
import { InviteRow } from '../../../ui/list-row';
import { SwitchMark } from '../../../ui/switch-row';
import { toast } from '../../../ui/toast';

interface Props {
  address: DistrictChoice & { addressText: string; unit: string | null };
  /** The county was read from the text, or guessed from the street. */
  guessed: boolean;
}

function TellMe({ address: { addressText, city, county, neighbourhood }, guessed }: Props) {
  const { t } = useTranslation();
  if (city && county && (addressText || neighbourhood))
    return (
      <FollowRow
        sought={{
          addressText: addressText || null,
          city,
          county,
          neighbourhood: neighbourhood ?? null,
        }}
        {...(guessed && addressText && { detail: `${addressText}, ${county}` })}
      />
    );
  return (
    <InviteRow
      icon={Bell}
      label={t('following.tellMe')}
      detail={t('following.needsArea')}
      end={<SwitchMark on={false} />}
      onPress={() => toast(t('following.whereIsIt'))}
    />
  );
}

export function NextSteps({ address, guessed }: Props) {
  const { t } = useTranslation();
  const ask = useAction(async () => {
    const title = address.addressText && placeTitle(address);
    const whole = [title, districtLabel(address)].filter(Boolean).join(', ');
    const link = `${serverUrl()}/add${whole && `?address=${encodeURIComponent(whole)}`}`;
    if ((await shareText(`${t('search.askMessage')}\n${link}`)) === 'copied')
      toast(t('insights.linkCopied'));
  });
  return (
    <ListCard tone="soft">
      <TellMe address={address} guessed={guessed} />
      <InviteRow
        icon={Send}
        label={t('search.ask')}
        detail={t('search.askAbout')}
        onPress={ask.run}
      />
    </ListCard>
  );
}
