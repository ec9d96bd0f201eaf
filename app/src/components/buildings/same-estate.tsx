import { useTranslation } from 'react-i18next';
import type { BuildingDetail } from '@rental/domain';
import { SectionHeading } from '../../ui/card';
import { BuildingCard } from './building-card';

/** Leads from a block to its estate, if that has more to show. */
export function SameEstate({ building }: { building: Omit<BuildingDetail, 'blocks'> }) {
  const { t } = useTranslation();
  if (!building.estate || building.estate.blockCount < 2) return null;
  return (
    <>
      <SectionHeading title={t('building.same.estate')} />
      <BuildingCard building={building.estate} />
    </>
  );
}
