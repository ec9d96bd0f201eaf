import BadgeX from 'lucide-react-native/icons/badge-x';
import ImageOff from 'lucide-react-native/icons/image-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { canRemove, type ReviewCase } from '@rental/domain';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { AccountRow } from '../case/account-row';
import type { Deciding } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { askForCorrection, decisionOn, takeDown, toggleSuspension } from './decisions';

export function MoreActions({ review, deciding }: { review: ReviewCase; deciding: Deciding }) {
  const t = useTexts();
  const suspension = toggleSuspension(review.author, { subjectId: review.id });
  return (
    <Card title={t('review.more')} gap="none">
      {canRemove(review) && (
        <MenuRow
          icon={PencilLine}
          label={t('actions.ask_correction')}
          onPress={() => deciding.begin(askForCorrection(review))}
        />
      )}
      {review.photos.map((photo, index) => (
        <MenuRow
          key={photo.id}
          icon={ImageOff}
          label={t('review.takeDown', { number: index + 1 })}
          onPress={() => deciding.begin(takeDown(review, photo))}
        />
      ))}
      {review.actions.includes('revoke_badge') && (
        <MenuRow
          icon={BadgeX}
          label={t('actions.revoke_badge')}
          onPress={() => deciding.begin(decisionOn(review, 'revoke_badge'))}
        />
      )}
      <AccountRow id={review.id} />
      <MenuRow
        icon={review.author.suspensionId ? UserCheck : UserX}
        label={t(`actions.${suspension.action}`)}
        onPress={() => deciding.begin(suspension)}
      />
    </Card>
  );
}
