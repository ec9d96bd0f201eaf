import Eye from 'lucide-react-native/icons/eye';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo';
import { districtLabel, placeTitle, type PlaceCase, type PlaceDecision } from '@rental/domain';
import { call } from '../../../data/call';
import { useApi } from '../../../data/queries';
import type { ScreenProps } from '../../../routes';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { MenuRow } from '../../../ui/list-row';
import { Tag } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { BuildingOfPlace } from '../building/building-of-place';
import { CaseFrame, type CaseProps } from '../case/case-frame';
import { History } from '../case/history';
import { ReportList } from '../case/report-list';
import { TwoColumns } from '../case/two-columns';
import { AS_SEEN, useDeciding, type Decision, type Deciding } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { Duplicates } from './duplicates';
import { PlaceReviews } from './place-reviews';

const decisionOn = ({ id, version }: PlaceCase, action: PlaceDecision): Decision => ({
  action,
  send: (words) => call('decidePlace', { id, version, action, ...words }),
});

const noticeDecisions = (place: PlaceCase) =>
  place.actions
    .filter((action) => action === 'dismiss_notices' || action === 'uphold_notices')
    .map((action) => decisionOn(place, action));

function Address({ place, deciding }: { place: PlaceCase; deciding: Deciding }) {
  const t = useTexts();
  const { id, withdrawn, floor } = place;
  const action = withdrawn ? 'restore_place' : 'withdraw_place';
  return (
    <Card title={placeTitle(place)} gap="s">
      <Text color="muted">{districtLabel(place)}</Text>
      <Row wrap>
        <Tag tone="accent">{t(`translation:common.types.${place.type}`)}</Tag>
        {floor !== null && <Tag>{t('translation:place.floor', { floor })}</Tag>}
        {withdrawn && <Tag tone="danger">{t('place.withdrawn')}</Tag>}
      </Row>
      <Stack gap="none">
        {!withdrawn && (
          <MenuRow
            icon={Eye}
            label={t('place.asReader')}
            to={{ screen: 'Place', params: { id } }}
          />
        )}
        <MenuRow
          icon={Pencil}
          label={t('translation:community.correctPlace')}
          to={{ screen: 'CorrectPlace', params: { id } }}
        />
        <MenuRow
          icon={withdrawn ? Undo : MapPinOff}
          label={t(`actions.${action}`)}
          onPress={() => deciding.begin(decisionOn(place, action))}
        />
      </Stack>
    </Card>
  );
}

export function PlaceCaseView({ id, ...frame }: CaseProps) {
  const t = useTexts();
  const query = useApi('getPlaceCase', { id }, AS_SEEN);
  const deciding = useDeciding(query);
  return (
    <CaseFrame {...frame} query={query} deciding={deciding} decisionsOn={noticeDecisions}>
      {(place) => (
        <TwoColumns
          first={
            <>
              <Address place={place} deciding={deciding} />
              <ReportList subjectId={id} title={t('place.notices')} reports={place.notices} />
              <PlaceReviews id={place.id} />
            </>
          }
          second={
            <>
              <Duplicates place={place} />
              {place.buildingId !== null && <BuildingOfPlace place={place} id={place.buildingId} />}
              <History entries={place.history} />
            </>
          }
        />
      )}
    </CaseFrame>
  );
}

export function ModeratePlaceScreen({ route: { params } }: ScreenProps<'ModeratePlace'>) {
  return (
    <Screen>
      <PlaceCaseView key={params.id} id={params.id} />
    </Screen>
  );
}
