import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useAction } from '../actions/use-action';
import { change } from '../../data/change';
import { session } from '../../data/session';
import { MoreMenu } from '../../ui/more-menu';

export const ReviewMenu = observer(function ReviewMenu({ id }: { id: string }) {
  const { t } = useTranslation();
  const hide = useAction(async () => {
    await change('hideReview', { id }, { andWait: true });
  });
  return (
    <MoreMenu
      label={t('community.reviewMenu')}
      entries={[
        {
          icon: EyeOff,
          label: t('community.hide'),
          value: t('community.hideAbout'),
          onPress: () => session.whenSignedIn(hide.run),
        },
        {
          icon: Scale,
          label: t('community.notice'),
          value: t('community.noticeAbout'),
          to: { screen: 'Notice', params: { reviewId: id } },
        },
        session.user?.role === 'moderator' && {
          icon: ShieldCheck,
          label: t('community.moderateReview'),
          to: { screen: 'ModerateReview', params: { id } },
        },
      ]}
    />
  );
});
