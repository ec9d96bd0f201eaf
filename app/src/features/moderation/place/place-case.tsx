import Eye from 'lucide-react-native/icons/eye';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo';
import { districtLabel, placeTitle, type PlaceCase, type PlaceDecision } from '@rental/domain';
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { MenuRow } from '../../../ui/list-row';
import { Tag } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { BuildingOfPlace } from '../building/building-of-place';
import { CaseFrame, screenOf, type CaseProps } from '../case/case-frame';
import { History } from '../case/history';
import { ReportList } from '../case/report-list';
import { CaseColumns } from '../case/case-columns';
import { AS_SEEN, type Decision, type Deciding } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { Duplicates } from './duplicates';
import { PlaceReviews } from './place-reviews';

const decisionOn = ({ id, version }: PlaceCase, action: PlaceDecision): Decision => ({
  action,
  send: (words) => change('decidePlace', { id, version, action, ...words }),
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
  return (
    <CaseFrame {...frame} query={query} decisionsOn={noticeDecisions}>
      {(place, deciding) => (
        <CaseColumns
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

export const ModeratePlaceScreen = screenOf(PlaceCaseView);
