import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ROOMS } from '@rental/domain';
import { filters } from '../../data/filters';
import { ChipChoice } from '../../ui/chip';

/** Appears once homes are chosen. Tapping the chosen number again takes it back. */
export const RoomsFilter = observer(function RoomsFilter() {
  const { t } = useTranslation();
  if (filters.type !== 'home') return null;
  return (
    <ChipChoice
      label={t('facts.rooms.name')}
      options={ROOMS.map((value) => ({ value, label: value }))}
      value={filters.rooms}
      onChange={(rooms) => filters.set({ rooms: rooms === filters.rooms ? undefined : rooms })}
    />
  );
});
