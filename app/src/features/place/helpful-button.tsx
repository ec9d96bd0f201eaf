import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicReview } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { call } from '../../data/call';
import { refetch } from '../../data/query-client';
import { session } from '../../data/session';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touch } from '../../ui/touch';

interface Props {
  review: PublicReview;
  voted: boolean;
  own: boolean;
}

export function HelpfulButton({ review: { id, helpfulCount }, voted, own }: Props) {
  const { t } = useTranslation();
  // Shown until the server has answered, so that a tap takes effect at once.
  const [expected, setExpected] = useState<{ voted: boolean; votes: number }>();

  const vote = useAction(async (helpful: boolean) => {
    setExpected({ voted: helpful, votes: helpfulCount + (helpful ? 1 : -1) });
    try {
      await call(helpful ? 'addVote' : 'removeVote', { id });
      await refetch('getMyMarks', 'getPlace', 'listPlaceReviews');
    } finally {
      setExpected(undefined);
    }
  });

  const shown = expected ?? { voted, votes: helpfulCount };
  const label = shown.votes > 0 ? t('community.helpfulCount', shown) : t('community.helpful');
  const color = shown.voted ? 'accent' : 'muted';
  return (
    <Touch
      role="checkbox"
      label={label}
      aria-checked={shown.voted}
      disabled={own || vote.busy}
      onPress={() => session.whenSignedIn(() => vote.run(!voted))}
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
