import { useState } from 'react';
import { distanceMetres, districtLabel, type BuildingCase } from '@rental/domain';
import { coverageText } from '../../../components/buildings/building-texts';
import { Loaded } from '../../../components/loading/loaded';
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { Sheet } from '../../../ui/sheet';
import { dotted, Text } from '../../../ui/text';
import { ConfirmCorrection } from '../case/confirm-correction';
import { GoesAndStays } from '../case/goes-and-stays';
import { AS_SEEN } from '../case/use-deciding';
import { useTexts } from '../use-texts';

const sideOf = (building: BuildingCase) => ({
  title: building.title,
  detail: dotted(districtLabel(building), coverageText(building)),
});

interface Props {
  building: BuildingCase;
  onClose: () => void;
}

function Joining({ building, other, onClose }: Props & { other: BuildingCase }) {
  const t = useTexts();
  const [swapped, setSwapped] = useState(false);
  const [goes, stays] = swapped ? [building, other] : [other, building];
  return (
    <>
      <GoesAndStays
        goes={sideOf(goes)}
        stays={sideOf(stays)}
        metres={distanceMetres(goes, stays)}
        onSwap={() => setSwapped(!swapped)}
      />
      <Text variant="detail">{t('building.joinHint')}</Text>
      <ConfirmCorrection
        action="join_buildings"
        label={t('actions.join_buildings')}
        send={(note) =>
          change('joinBuildings', { id: goes.id, version: goes.version, into: stays.id, note })
        }
        onDone={onClose}
      />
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
