import { useState } from 'react';
import { api, check, type BuildingCase } from '@rental/domain';
import { fieldMessage } from '../../../components/actions/messages';
import { change } from '../../../data/change';
import { TextField } from '../../../ui/field';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ConfirmCorrection } from '../case/confirm-correction';
import { useTexts } from '../use-texts';

export function RenameSheet({
  building,
  onClose,
}: {
  building: BuildingCase;
  onClose: () => void;
}) {
  const t = useTexts();
  const [name, setName] = useState(building.givenName ?? '');
  const input = { id: building.id, version: building.version, name: name.trim() || null };
  const [error] = check(api.renameBuilding.input, input, new Date()).errors ?? [];
  return (
    <Sheet title={t('actions.rename_building')} onClose={onClose}>
      <Text color="muted">{t('building.nameNow')}</Text>
      <TextField
        label={t('building.name')}
        hint={t('building.nameHint')}
        error={error && fieldMessage(error)}
        value={name}
        onChangeText={setName}
        autoFocus
      />
      <ConfirmCorrection
        action="rename_building"
        label={t('translation:common.save')}
        disabled={Boolean(error) || input.name === building.givenName}
        send={(note) => change('renameBuilding', { ...input, note }, { andWait: true })}
        onDone={onClose}
      />
    </Sheet>
  );
}
