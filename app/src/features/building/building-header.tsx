import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { districtLabel, type BuildingCard } from '@rental/domain';
import { BuildingScores } from '../../components/buildings/building-scores';
import { coverageText } from '../../components/buildings/building-texts';
import { DistrictTrail } from '../../components/districts/district-trail';
import { MapCard, MapSheet } from '../../components/map/small-map';
import { SaveButton } from '../../components/places/save-button';
import { ShareButton } from '../../components/places/share-button';
import { session } from '../../data/session';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { dotted, Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

interface Props {
  building: BuildingCard;
}

/** What its address says beyond its title: an estate's street, or a renamed building's whole address. */
const restOfAddress = ({ title, addressText }: BuildingCard) =>
  addressText.replace(title, '').trim();

export function WriteButton({ building, kind }: Props & { kind?: 'lamp' }) {
  const { t } = useTranslation();
  return (
    <Button
      kind={kind}
      icon={Pencil}
      label={t('write.title')}
      to={{ screen: 'AddUnit', params: { buildingId: building.id } }}
    />
  );
}

const Actions = observer(function Actions({ building: { id, title } }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SaveButton kind="building" id={id} />
      <ShareButton title={title} path={`/buildings/${id}`} />
      {session.user?.role === 'moderator' && (
        <IconButton
          label={t('building.moderate')}
          icon={ShieldCheck}
          to={{ screen: 'ModerateBuilding', params: { id } }}
        />
      )}
    </>
  );
});

export function PhoneActions({ building }: Props) {
  const { t } = useTranslation();
  const [mapOpen, setMapOpen] = useState(false);
  return (
    <>
      <IconButton label={t('place.openMap')} icon={MapIcon} onPress={() => setMapOpen(true)} />
      {mapOpen && (
        <MapSheet name={building.addressText} at={building} onClose={() => setMapOpen(false)} />
      )}
      <Actions building={building} />
    </>
  );
}

export function PhoneHeader({ building }: Props) {
  const lines = [
    building.kind === 'building' && restOfAddress(building),
    districtLabel(building),
    coverageText(building),
  ];
  return (
    <Hero
      title={building.title}
      scene={building.kind === 'estate' ? 'estate' : 'corner'}
      overlap={
        building.reviewCount > 0 && (
          <Card style={{ padding: SPACE.m, marginBottom: SPACE.m }}>
            <BuildingScores building={building} size="small" />
          </Card>
        )
      }
    >
      <Text variant="detail" color="muted">
        {lines.filter(Boolean).join('\n')}
      </Text>
    </Hero>
  );
}

export function WideHeader({ building }: Props) {
  return (
    <Hero
      wide
      scene={building.kind === 'estate' ? 'wideEstate' : 'corner'}
      above={<DistrictTrail district={building} />}
      title={building.title}
      lead={dotted(restOfAddress(building), coverageText(building))}
      actions={
        <>
          <Actions building={building} />
          <WriteButton kind="lamp" building={building} />
        </>
      }
    />
  );
}

export function MapAndScores({ building }: Props) {
  return (
    <MapCard name={building.title} at={building}>
      {building.reviewCount > 0 && <BuildingScores building={building} />}
    </MapCard>
  );
}
