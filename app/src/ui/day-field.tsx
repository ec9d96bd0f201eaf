import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysIn, monthOf, toDay, type Day, type Month } from '@rental/domain';
import { formatDay, formatMonth } from '../i18n/format';
import { Button } from './button';
import { PickerField, type FieldProps } from './field';
import { Grid, YearThenMonth } from './month-sheet';
import { Sheet } from './sheet';

interface Props extends FieldProps {
  value: Day | null;
  onChange: (day: Day) => void;
  /** The months on offer, as `MonthSheet` takes them. */
  from: Month;
  to: Month;
}

function MonthThenDay({ label, value, onChange, from, to }: Props) {
  const { t } = useTranslation();
  const [month, setMonth] = useState<Month | null>(null);
  if (!month)
    return (
      <YearThenMonth {...{ label, from, to }} value={value && monthOf(value)} onChange={setMonth} />
    );

  const days = Array.from({ length: daysIn(month) }, (_, before) => ({
    value: toDay(month, before + 1),
    label: String(before + 1),
  }));
  return (
    <>
      <Button
        kind="secondary"
        icon={ChevronLeft}
        label={formatMonth(month)}
        onPress={() => setMonth(null)}
      />
      <Grid columns={5} label={t('common.day')} options={days} value={value} onChange={onChange} />
    </>
  );
}

/** Three taps reach any day, however many years ago. */
export function DayField(props: Props) {
  const { label, hint, error, value } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function choose(day: Day) {
    props.onChange(day);
    setOpen(false);
  }
  return (
    <>
      <PickerField
        {...{ label, hint, error }}
        value={value && formatDay(value)}
        placeholder={t('common.choose')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <MonthThenDay {...props} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
