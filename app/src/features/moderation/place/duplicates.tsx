import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { placeTitle, type PlaceCase } from '@rental/domain';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { TextField } from '../../../ui/field';
import { MenuRow } from '../../../ui/list-row';
import { dotted, Text } from '../../../ui/text';
import { useTexts } from '../use-texts';
import { MergeSheet } from './merge-sheet';

const PLACE_LINK = /places\/([\da-f-]{36})/;

export function Duplicates({ place }: { place: PlaceCase }) {
  const t = useTexts();
  const [link, setLink] = useState('');
  const [otherId, setOtherId] = useState<string>();
  const linkedId = PLACE_LINK.exec(link)?.[1];

  return (
    <Card title={t('place.duplicates')}>
      {place.duplicates.length === 0 && <Text color="muted">{t('place.noDuplicates')}</Text>}
      {place.duplicates.map((other) => (
        <MenuRow
          key={other.id}
          icon={Merge}
          label={placeTitle(other)}
          value={dotted(
            t(other.likelySame ? 'place.likelySame' : `translation:common.types.${other.type}`),
            t('place.away', { metres: other.distanceMetres }),
            t('translation:common.reviewCount', { count: other.reviewCount }),
          )}
          onPress={() => setOtherId(other.id)}
        />
      ))}
      <TextField
        label={t('place.link')}
        hint={t('place.linkHint')}
        error={link && !linkedId ? t('place.badLink') : undefined}
        value={link}
        onChangeText={setLink}
        inputMode="url"
        autoCapitalize="none"
      />
      {linkedId !== undefined && (
        <Button kind="secondary" label={t('place.preview')} onPress={() => setOtherId(linkedId)} />
      )}
      {otherId !== undefined && (
        <MergeSheet id={otherId} into={place.id} onClose={() => setOtherId(undefined)} />
      )}
    </Card>
  );
}
