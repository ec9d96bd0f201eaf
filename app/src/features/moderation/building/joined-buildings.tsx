import Undo from 'lucide-react-native/icons/undo';
import { useState } from 'react';
import type { BuildingCase, NamedBuilding } from '@rental/domain';
import { change } from '../../../data/change';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { NoteField } from '../case/note-field';
import { useTexts } from '../use-texts';
import { useCorrection } from './use-correction';

interface SheetProps {
  building: BuildingCase;
  joined: NamedBuilding;
  onClose: () => void;
}

function SeparateSheet({ building: { id, version }, joined, onClose }: SheetProps) {
  const t = useTexts();
  const { noteField, button } = useCorrection(
    'separate_buildings',
    (note) => change('separateBuildings', { id, version, joinedId: joined.id, note }),
    onClose,
  );
  return (
    <Sheet title={t('actions.separate_buildings')} onClose={onClose}>
      <Text variant="cardTitle">{joined.title}</Text>
      <Text color="muted">{t('building.separateHint')}</Text>
      <NoteField {...noteField} />
      <Button label={t('actions.separate_buildings')} {...button} />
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
