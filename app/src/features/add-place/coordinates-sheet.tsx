import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isInTurkey, parsePoint, type Point } from '@rental/domain';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { Sheet } from '../../ui/sheet';

interface Props {
  onPoint: (point: Point) => void;
  onClose: () => void;
}

export function CoordinatesSheet({ onPoint, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submit() {
    const point = parsePoint(text);
    if (!point) return setError(t('addPlace.noCoordinates'));
    if (!isInTurkey(point)) return setError(t('fieldErrors.outside_turkey'));
    onPoint(point);
    onClose();
  }

  return (
    <Sheet title={t('addPlace.coordinates')} onClose={onClose}>
      <TextField
        label={t('addPlace.coordinatesLabel')}
        hint={t('addPlace.coordinatesHint')}
        error={error}
        value={text}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={t('addPlace.movePin')} onPress={submit} />
    </Sheet>
  );
}
