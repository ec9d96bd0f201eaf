import Building from 'lucide-react-native/icons/building-2';
import MoveRight from 'lucide-react-native/icons/move-right';
import Undo from 'lucide-react-native/icons/undo';
import { useState } from 'react';
import type { BuildingCard, BuildingCase, PlaceCase } from '@rental/domain';
import { coverageText } from '../../../components/buildings/building-texts';
import { Loaded } from '../../../components/loading/loaded';
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ConfirmCorrection } from '../case/confirm-correction';
import { AS_SEEN } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { BuildingChoice } from './building-choice';

interface MoveProps {
  place: PlaceCase;
  from: BuildingCase;
  onClose: () => void;
}

function MoveSheet({ place: { id, version, moved }, from, onClose }: MoveProps) {
  const t = useTexts();
  // Null is the building that its address gives.
  const [to, setTo] = useState<BuildingCard | null>();
  return (
    <Sheet title={t('actions.move_place')} onClose={onClose}>
      <Text color="muted">{t('building.moveHint')}</Text>
      {to === undefined ? (
        <>
          {moved && (
            <MenuRow icon={Undo} label={t('building.moveBack')} onPress={() => setTo(null)} />
          )}
          <BuildingChoice besides={from} onChoose={setTo} />
        </>
      ) : (
        <>
          <Text variant="cardTitle">
            {to ? `${from.title} → ${to.title}` : t('building.moveBack')}
          </Text>
          <ConfirmCorrection
            action="move_place"
            label={t('translation:common.save')}
            send={(note) => change('movePlace', { id, version, buildingId: to?.id ?? null, note })}
            onDone={onClose}
          />
        </>
      )}
    </Sheet>
  );
}

/** The part of a place's case that says which building it counts toward. */
export function BuildingOfPlace({ place, id }: { place: PlaceCase; id: string }) {
  const t = useTexts();
  const query = useApi('getBuildingCase', { id }, AS_SEEN);
  const [moving, setMoving] = useState(false);
  return (
    <Card title={t('translation:building.kinds.building')} gap="none">
      <Loaded query={query}>
        {(building) => (
          <>
            <MenuRow
              icon={Building}
              label={building.title}
              value={place.moved ? t('building.moved') : coverageText(building)}
              to={{ screen: 'ModerateBuilding', params: { id } }}
            />
            <MenuRow
              icon={MoveRight}
              label={t('actions.move_place')}
              onPress={() => setMoving(true)}
            />
            {moving && <MoveSheet place={place} from={building} onClose={() => setMoving(false)} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
