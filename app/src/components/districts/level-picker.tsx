import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { District, DistrictLevel } from '@rental/domain';
import { useDistrictNames } from '../../data/districts';
import { Sheet } from '../../ui/sheet';
import { districtAbove, DistrictList } from './district-list';

interface Control {
  label: string;
  value: string | undefined;
  disabled: boolean;
  onPress: () => void;
}

interface Props {
  level: DistrictLevel;
  value: Partial<District>;
  onChange: (district: Partial<District>) => void;
  /** Draws the control that opens the list. */
  children: (control: Control) => ReactNode;
}

/** Picks one level of a district. It waits for the levels above, and clears those below. */
export function LevelPicker({ level, value, onChange, children }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const parent = districtAbove(level, value);
  const ready = Object.values(parent).every(Boolean);
  // A lower level loads as soon as its parent is chosen, so that it opens without a wait.
  useDistrictNames(parent, ready && level !== 'city');
  const label = t(`common.districts.${level}`);

  function choose(name: string) {
    if (name !== value[level]) onChange({ ...parent, [level]: name });
    setOpen(false);
  }

  return (
    <>
      {children({ label, value: value[level], disabled: !ready, onPress: () => setOpen(true) })}
      {open && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <DistrictList level={level} district={value} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
