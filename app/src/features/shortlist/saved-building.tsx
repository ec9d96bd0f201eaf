import { useTranslation } from 'react-i18next';
import { districtLabel, type BuildingCard } from '@rental/domain';
import { coverageText } from '../../components/buildings/building-texts';
import { useApi } from '../../data/queries';
import { ScoreRow } from '../../ui/list-row';
import { dotted, Text } from '../../ui/text';
import { SavedCard, Unloaded } from './saved-card';

/** `card` is missing for a building that is saved on the device only. */
export function SavedBuilding({ id, card }: { id: string; card: BuildingCard | undefined }) {
  const { t } = useTranslation();
  const { data, error } = useApi('getBuilding', { id }, { enabled: !card });
  const building = card ?? data;
  if (!building) return <Unloaded kind="building" id={id} error={error} />;
  const link = (
    <ScoreRow
      label={building.title}
      detail={dotted(t(`building.kinds.${building.kind}`), districtLabel(building))}
      score={building.avgBuilding}
      to={{ screen: 'Building', params: { id } }}
    />
  );
  return (
    <SavedCard kind="building" id={id} link={link}>
      <Text variant="detail" color="muted">
        {coverageText(building)}
      </Text>
    </SavedCard>
  );
}
