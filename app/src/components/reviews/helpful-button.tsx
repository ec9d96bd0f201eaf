import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTranslation } from 'react-i18next';
import type { PublicReview } from '@rental/domain';
import { useChoice } from '../actions/use-choice';
import { change } from '../../data/change';
import { session } from '../../data/session';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touch } from '../../ui/touch';

interface Props {
  review: PublicReview;
  voted: boolean;
  disabled: boolean;
}

export function HelpfulButton({ review: { id, helpfulCount }, voted, disabled }: Props) {
  const { t } = useTranslation();
  const [helpful, vote] = useChoice(voted, (on) =>
    change(on ? 'addVote' : 'removeVote', { id }, { andWait: true }),
  );
  const shown = { voted: helpful, votes: helpfulCount + Number(helpful) - Number(voted) };
  const label = shown.votes > 0 ? t('community.helpfulCount', shown) : t('community.helpful');
  const color = shown.voted ? 'accent' : disabled ? 'muted' : 'text';
  return (
    <Touch
      role="checkbox"
      label={label}
      aria-checked={shown.voted}
      disabled={disabled}
      onPress={() => session.whenSignedIn(() => vote(!helpful))}
    >
      <Row>
        <Icon glyph={ThumbsUp} size={18} color={color} filled={shown.voted} />
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Touch>
  );
}
