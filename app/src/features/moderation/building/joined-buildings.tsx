import Undo from 'lucide-react-native/icons/undo';
import { useState } from 'react';
import type { BuildingCase, NamedBuilding } from '@rental/domain';
import { change } from '../../../data/change';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ConfirmCorrection } from '../case/confirm-correction';
import { useTexts } from '../use-texts';

interface SheetProps {
  building: BuildingCase;
  joined: NamedBuilding;
  onClose: () => void;
}

function SeparateSheet({ building: { id, version }, joined, onClose }: SheetProps) {
  const t = useTexts();
  return (
    <Sheet title={t('actions.separate_buildings')} onClose={onClose}>
      <Text variant="cardTitle">{joined.title}</Text>
      <Text color="muted">{t('building.separateHint')}</Text>
      <ConfirmCorrection
        action="separate_buildings"
        label={t('actions.separate_buildings')}
        send={(note) => change('separateBuildings', { id, version, joinedId: joined.id, note })}
        onDone={onClose}
      />
    </Sheet>
  );
}

/** What moderators have joined to a building, and the way to undo that. */
export function JoinedBuildings({ building }: { building: BuildingCase }) {
  const t = useTexts();
  const [chosen, setChosen] = useState<NamedBuilding>();
  if (building.joined.length === 0) return null;
  return (
    <Card title={t('building.joined')} gap="none">
      {building.joined.map((each) => (
        <MenuRow key={each.id} icon={Undo} label={each.title} onPress={() => setChosen(each)} />
      ))}
      {chosen && (
        <SeparateSheet building={building} joined={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Card>
  );
}
