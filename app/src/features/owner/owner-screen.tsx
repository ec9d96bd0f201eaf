import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { placeTitle, type ClaimRole } from '@rental/domain';
import { NotFound } from '../../components/info/not-found-screen';
import { Loaded } from '../../components/loading/loaded';
import { OwnerLink } from '../../components/owners/owner-link';
import { failedWith } from '../../data/failure';
import { useApi } from '../../data/queries';
import type { ScreenProps } from '../../routes';
import { ListCard, SectionHeading } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { MenuRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TitleBar } from '../../ui/title-bar';
import { ClaimForm } from './claim-form';

const Missing = () => (
  <ScrollScreen bar={<TitleBar />}>
    <NotFound />
  </ScrollScreen>
);

interface FrameProps {
  role: ClaimRole;
  address?: string;
  error: unknown;
  children: ReactNode;
}

function Frame({ role, address, error, children }: FrameProps) {
  const { t } = useTranslation();
  if (failedWith(error, 'not_found', 'invalid_input')) return <Missing />;
  return (
    <ScrollScreen
      bar={<TitleBar />}
      hero={<Hero scene="corner" title={t(`owners.question.${role}`)} lead={address} />}
    >
      {children}
    </ScrollScreen>
  );
}

/** `children` are the rows that lead to the notice form. */
function Notices({ role, children }: { role: ClaimRole; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('community.notice')} />
      <Text variant="detail" color="muted">
        {t(`owners.noticeLead.${role}`)}
      </Text>
      <ListCard>
        {children}
        <MenuRow icon={Search} label={t('notices.lookUp')} to={{ screen: 'NoticeOutcome' }} />
      </ListCard>
    </>
  );
}

function ForOwner({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useApi('getPlace', { id });
  return (
    <Frame role="owner" address={query.data && placeTitle(query.data)} error={query.error}>
      <Loaded query={query}>
        {(place) => (
          <>
            <ClaimForm role="owner" id={place.id} />
            <Notices role="owner">
              {place.reviews.items.map((review) => (
                <MenuRow
                  key={review.id}
                  icon={MessageSquareText}
                  label={`“${review.title}”`}
                  to={{ screen: 'Notice', params: { reviewId: review.id } }}
                />
              ))}
              <MenuRow
                icon={Scale}
                label={t('owners.aboutPlace')}
                to={{ screen: 'Notice', params: { placeId: place.id } }}
              />
            </Notices>
            {place.buildingId !== null && <OwnerLink buildingId={place.buildingId} />}
          </>
        )}
      </Loaded>
    </Frame>
  );
}

function ForManager({ id }: { id: string }) {
  const query = useApi('getBuilding', { id });
  return (
    <Frame role="manager" address={query.data?.title} error={query.error}>
      <Loaded query={query}>{(building) => <ClaimForm role="manager" id={building.id} />}</Loaded>
      <Notices role="manager" />
    </Frame>
  );
}

export function OwnerScreen({ route: { params } }: ScreenProps<'Owner'>) {
  if (params?.placeId) return <ForOwner id={params.placeId} />;
  return params?.buildingId ? <ForManager id={params.buildingId} /> : <Missing />;
}
