import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { districtLabel, type BuildingCase } from '@rental/domain';
import { coverageText } from '../../../components/buildings/building-texts';
import { Loaded } from '../../../components/loading/loaded';
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Stack } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { dotted, Text } from '../../../ui/text';
import { NoteField } from '../case/note-field';
import { AS_SEEN } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { useCorrection } from './use-correction';

function Side({ fate, building }: { fate: 'goes' | 'stays'; building: BuildingCase }) {
  const t = useTexts();
  return (
    <Card gap="xs" tone="paper">
      <Text variant="label" color={fate === 'goes' ? 'danger' : 'accent'}>
        {t(`place.${fate}`)}
      </Text>
      <Text variant="cardTitle">{building.title}</Text>
      <Text variant="detail" color="muted">
        {dotted(districtLabel(building), coverageText(building))}
      </Text>
    </Card>
  );
}

interface Props {
  building: BuildingCase;
  onClose: () => void;
}

function Joining({ building, other, onClose }: Props & { other: BuildingCase }) {
  const t = useTexts();
  const [swapped, setSwapped] = useState(false);
  const [goes, stays] = swapped ? [building, other] : [other, building];
  const { noteField, button } = useCorrection(
    'join_buildings',
    (note) => change('joinBuildings', { id: goes.id, version: goes.version, into: stays.id, note }),
    onClose,
  );
  return (
    <>
      <Stack gap="none">
        <Side fate="goes" building={goes} />
        <Button
          kind="plain"
          icon={ArrowDownUp}
          label={t('place.swap')}
          onPress={() => setSwapped(!swapped)}
        />
        <Side fate="stays" building={stays} />
      </Stack>
      <Text variant="detail">{t('building.joinHint')}</Text>
      <NoteField {...noteField} />
      <Button label={t('actions.join_buildings')} {...button} />
    </>
  );
}

export function JoinSheet({ otherId, ...props }: Props & { otherId: string }) {
  const t = useTexts();
  const query = useApi('getBuildingCase', { id: otherId }, AS_SEEN);
  return (
    <Sheet title={t('actions.join_buildings')} onClose={props.onClose}>
      <Loaded query={query}>{(other) => <Joining {...props} other={other} />}</Loaded>
    </Sheet>
  );
}
