import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceType } from '@rental/domain';
import { Checklist } from '../../components/viewing/checklist';
import { kindOf } from '../../components/viewing/questions';
import { ChipChoice } from '../../ui/chip';
import { ScrollScreen } from '../../ui/screen';

const TYPES: PlaceType[] = ['home', 'business'];

/** The checklist for no address in particular. It needs no server. */
export function ChecklistScreen() {
  const { t } = useTranslation();
  const [type, setType] = useState<PlaceType>('home');
  return (
    <ScrollScreen>
      <ChipChoice
        label={t('common.placeType')}
        options={TYPES.map((value) => ({ value, label: t(`viewing.kinds.${kindOf(value)}`) }))}
        value={type}
        onChange={setType}
      />
      <Checklist key={type} subject={type} type={type} />
    </ScrollScreen>
  );
}
