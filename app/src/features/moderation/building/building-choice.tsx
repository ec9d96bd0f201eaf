import Building from 'lucide-react-native/icons/building-2';
import { useState } from 'react';
import { distanceMetres, type BuildingCard, type BuildingCase } from '@rental/domain';
import { failureMessage } from '../../../components/actions/messages';
import { coverageText } from '../../../components/buildings/building-texts';
import { useApi } from '../../../data/queries';
import { TextField } from '../../../ui/field';
import { Stack } from '../../../ui/layout';
import { MenuRow } from '../../../ui/list-row';
import { dotted, Text } from '../../../ui/text';
import { useTexts } from '../use-texts';

const BUILDING_LINK = /buildings\/([\da-f-]{36})/;

interface Props {
  /** The choice is among others of its kind. */
  besides: BuildingCase;
  onChoose: (building: BuildingCard) => void;
}

/** The buildings nearby, and any other by its link. */
export function BuildingChoice({ besides, onChoose }: Props) {
  const t = useTexts();
  const [link, setLink] = useState('');
  const id = BUILDING_LINK.exec(link)?.[1] ?? '';
  const { data: linked, error } = useApi('getBuilding', { id }, { enabled: id !== '' });

  function faultOfLink() {
    if (!link) return undefined;
    if (!id) return t('building.badLink');
    if (error) return failureMessage(error);
    if (linked?.id === besides.id) return t('building.itself');
    if (linked && linked.kind !== besides.kind) return t(`building.wrongKind.${besides.kind}`);
  }
  const fault = faultOfLink();
  const offered = linked && !fault ? [linked] : besides.nearby;

  return (
    <>
      <Stack gap="none">
        {offered.length === 0 && <Text color="muted">{t('building.noneNearby')}</Text>}
        {offered.map((other) => (
          <MenuRow
            key={other.id}
            icon={Building}
            label={other.title}
            value={dotted(
              t('place.away', { metres: Math.round(distanceMetres(other, besides)) }),
              coverageText(other),
            )}
            onPress={() => onChoose(other)}
          />
        ))}
      </Stack>
      <TextField
        label={t('building.link')}
        hint={t('building.linkHint')}
        error={fault}
        value={link}
        onChangeText={setLink}
        inputMode="url"
        autoCapitalize="none"
      />
    </>
  );
}
