import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import type { PlaceCard } from '@rental/domain';
import { session } from '../../data/session';
import { MoreMenu } from '../../ui/more-menu';

export const PlaceMenu = observer(function PlaceMenu({
  place: { id, buildingId },
}: {
  place: PlaceCard;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MoreMenu
      label={t('community.placeMenu')}
      entries={[
        buildingId !== null && {
          icon: Building,
          label: t('building.page'),
          onPress: () => navigation.navigate('Building', { id: buildingId }),
        },
        {
          icon: Info,
          label: t('info.pages.scores'),
          onPress: () => navigation.navigate('Info', { page: 'scores' }),
        },
        {
          icon: KeyRound,
          label: t('owners.question.owner'),
          onPress: () => navigation.navigate('Owner', { placeId: id }),
        },
        {
          icon: Scale,
          label: t('community.notice'),
          value: t('community.noticeAbout'),
          onPress: () => navigation.navigate('Notice', { placeId: id }),
        },
        session.user?.role === 'moderator' && {
          icon: ShieldCheck,
          label: t('community.moderatePlace'),
          onPress: () => navigation.navigate('ModeratePlace', { id }),
        },
      ]}
    />
  );
});
