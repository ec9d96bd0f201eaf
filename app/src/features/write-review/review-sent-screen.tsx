import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Send from 'lucide-react-native/icons/send';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canSendProof, districtLabel, withoutUnit, type OwnReview } from '@rental/domain';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { useAction } from '../../components/actions/use-action';
import { ProofOutcome } from '../../components/files/proof-texts';
import { LoadFailure } from '../../components/loading/loaded';
import { ProofButton } from '../../components/reviews/proof-status';
import { Failure } from '../../data/failure';
import { useApi } from '../../data/queries';
import { formatMonth } from '../../i18n/format';
import { serverUrl } from '../../platform/server-url';
import { shareLink } from '../../platform/share';
import type { ScreenProps } from '../../routes';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { StreetHero } from '../../ui/hero';
import { IconDisc, type Glyph } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { ScrollScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/theme';
import { TitleBar } from '../../ui/title-bar';
import { toast } from '../../ui/toast';
import { showReview } from './show-review';

function Offer(props: { icon: Glyph; title: string; body: string; children: ReactNode }) {
  return (
    <Card>
      <Row top gap="m">
        {!useHasLargeText() && <IconDisc glyph={props.icon} />}
        <Stack fill gap="xs">
          <Heading variant="quote" bold>
            {props.title}
          </Heading>
          <Text variant="detail" color="muted">
            {props.body}
          </Text>
        </Stack>
      </Row>
      {props.children}
    </Card>
  );
}

function ProofOffer({ review }: { review: OwnReview }) {
  const { t } = useTranslation();
  const waits = review.status === 'pending';
  return (
    <Offer
      icon={BadgeCheck}
      title={t('write.sent.proofTitle')}
      body={t(waits ? 'proof.afterPublishing' : 'write.sent.proofBody')}
    >
      <ProofOutcome review={review} />
      {!waits && canSendProof(review) && (
        <>
          <ProofButton review={review} label={t('proof.attach')} />
          <Text variant="caption" color="muted" center>
            {t('write.sent.proofNote')}
          </Text>
        </>
      )}
    </Offer>
  );
}

/** The link names the building alone: neither the review nor its flat. */
function NeighbourOffer({ review: { place, status } }: { review: OwnReview }) {
  const { t } = useTranslation();
  const listed = useApi('getPlace', { id: place.id }, { enabled: status === 'published' }).data;
  const address = `${withoutUnit(place).addressText}, ${districtLabel(place)}`;
  const path = listed?.buildingId
    ? `/buildings/${listed.buildingId}/review`
    : `/add?address=${encodeURIComponent(address)}`;
  const invite = useAction(async () => {
    const outcome = await shareLink(t('write.sent.invitation'), serverUrl() + path);
    if (outcome === 'copied') toast(t('insights.linkCopied'));
  });
  return (
    <Offer
      icon={UsersRound}
      title={t('write.sent.neighbourTitle')}
      body={t('write.sent.neighbourBody')}
    >
      <Button kind="secondary" icon={Send} label={t('write.sent.invite')} onPress={invite.run} />
    </Offer>
  );
}

function Thanks({ route, navigation, bar }: ScreenProps<'ReviewSent'> & { bar: ReactNode }) {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useApi('listMyReviews', {
    placeId: route.params.placeId,
  });
  const review = data?.items[0];
  if (!review)
    return (
      <ScrollScreen bar={bar}>
        {isFetching ? (
          <Skeleton />
        ) : (
          <LoadFailure error={error ?? new Failure('not_found')} onRetry={refetch} />
        )}
      </ScrollScreen>
    );

  const month = review.status === 'pending' && review.publishMonth;
  const words = month
    ? {
        title: t('write.sent.scheduled'),
        lead: t('write.scheduled', { month: formatMonth(month) }),
      }
    : { title: t('write.sent.title'), lead: t('write.sent.lead') };
  return (
    <ScrollScreen bar={bar} hero={<StreetHero {...words} />}>
      <ProofOffer review={review} />
      <NeighbourOffer review={review} />
      <Button
        kind="plain"
        label={t('write.sent.see')}
        onPress={() => navigation.dispatch(showReview(review))}
      />
    </ScrollScreen>
  );
}

export function ReviewSentScreen(props: ScreenProps<'ReviewSent'>) {
  const { t } = useTranslation();
  const bar = (
    <TitleBar start={false}>
      <IconButton label={t('common.close')} icon={X} onPress={() => props.navigation.goBack()} />
    </TitleBar>
  );
  return (
    <SignedInScreen reason={t('write.signIn')} bar={bar}>
      {() => <Thanks bar={bar} {...props} />}
    </SignedInScreen>
  );
}
