import Building from 'lucide-react-native/icons/building-2';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { districtLabel, type BuildingCase } from '@rental/domain';
import { coverageText } from '../../../components/buildings/building-texts';
import { useApi } from '../../../data/queries';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { MenuRow } from '../../../ui/list-row';
import { Tag } from '../../../ui/notice';
import { dotted, Text } from '../../../ui/text';
import { CaseFrame, screenOf, type CaseProps } from '../case/case-frame';
import { History } from '../case/history';
import { CaseColumns } from '../case/case-columns';
import { AS_SEEN } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { BuildingChoice } from './building-choice';
import { JoinSheet } from './join-sheet';
import { JoinedBuildings } from './joined-buildings';
import { RenameSheet } from './rename-sheet';

interface Props {
  building: BuildingCase;
}

function Identity({ building }: Props) {
  const t = useTexts();
  const [renaming, setRenaming] = useState(false);
  const { id, kind, title, addressText, estate } = building;
  return (
    <Card title={title} gap="s">
      <Text color="muted">
        {dotted(addressText !== title && addressText, districtLabel(building))}
      </Text>
      <Row wrap>
        <Tag tone="accent">{t(`translation:building.kinds.${kind}`)}</Tag>
        <Tag>{coverageText(building)}</Tag>
      </Row>
      <Stack gap="none">
        <MenuRow
          icon={Eye}
          label={t('place.asReader')}
          to={{ screen: 'Building', params: { id } }}
        />
        <MenuRow
          icon={Pencil}
          label={t('actions.rename_building')}
          onPress={() => setRenaming(true)}
        />
        {estate && (
          <MenuRow
            icon={Building}
            label={t('translation:building.kinds.estate')}
            value={estate.title}
            to={{ screen: 'ModerateBuilding', params: { id: estate.id } }}
          />
        )}
      </Stack>
      {renaming && <RenameSheet building={building} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

function Blocks({ building: { blocks } }: Props) {
  const t = useTexts();
  if (blocks.length === 0) return null;
  return (
    <Card title={t('building.parts')} gap="none">
      {blocks.map(({ id, name, reviewCount: count }) => (
        <MenuRow
          key={id}
          icon={Building}
          label={name}
          value={t('translation:common.reviewCount', { count })}
          to={{ screen: 'ModerateBuilding', params: { id } }}
        />
      ))}
    </Card>
  );
}

function Twins({ building }: Props) {
  const t = useTexts();
  const [otherId, setOtherId] = useState<string>();
  return (
    <Card title={t(`building.join.${building.kind}`)}>
      <BuildingChoice
        key={building.version}
        besides={building}
        onChoose={({ id }) => setOtherId(id)}
      />
      {otherId !== undefined && (
        <JoinSheet building={building} otherId={otherId} onClose={() => setOtherId(undefined)} />
      )}
    </Card>
  );
}

export function BuildingCaseView({ id, ...frame }: CaseProps) {
  const query = useApi('getBuildingCase', { id }, AS_SEEN);
  return (
    <CaseFrame {...frame} query={query} decisionsOn={() => []}>
      {(building) => (
        <CaseColumns
          first={
            <>
              <Identity building={building} />
              <Blocks building={building} />
              <JoinedBuildings building={building} />
            </>
          }
          second={
            <>
              <Twins building={building} />
              <History entries={building.history} />
            </>
          }
        />
      )}
    </CaseFrame>
  );
}

export const ModerateBuildingScreen = screenOf(BuildingCaseView);
