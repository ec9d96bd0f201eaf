import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toMonth, yearOf, type Month } from '@rental/domain';
import { monthNames } from '../i18n/format';
import { Button } from './button';
import { Chip, type ChoiceProps } from './chip';
import { Row } from './layout';
import { Sheet } from './sheet';
import { SPACE } from './tokens';

interface Props {
  label: string;
  value: Month | null;
  onChange: (month: Month | null) => void;
  /** The months on offer. Years are listed starting from `from`'s, which may be the later one. */
  from: Month;
  to: Month;
  /** What having no month means. Given that, the month can be cleared. */
  noneLabel?: string;
}

export function Grid<Value>(props: ChoiceProps<Value> & { columns?: number }) {
  const { label, options, value, onChange, columns = 3 } = props;
  return (
    <Row role="radiogroup" aria-label={label} wrap gap="none">
      {options.map((option) => (
        <View
          key={option.label}
          style={{ minWidth: `${99.9 / columns}%`, paddingHorizontal: SPACE.xs }}
        >
          <Chip
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </Row>
  );
}

export function YearThenMonth({ label, value, onChange, from, to, noneLabel }: Props) {
  const { t } = useTranslation();
  const [year, setYear] = useState<number>();

  if (year === undefined) {
    const span = yearOf(to) - yearOf(from);
    const years = Array.from(
      { length: Math.abs(span) + 1 },
      (_, step) => yearOf(from) + step * Math.sign(span),
    );
    return (
      <>
        {noneLabel !== undefined && (
          <Button kind="secondary" label={noneLabel} onPress={() => onChange(null)} />
        )}
        <Grid
          label={t('common.year')}
          options={years.map((each) => ({ value: each, label: String(each) }))}
          value={value ? yearOf(value) : null}
          onChange={setYear}
        />
      </>
    );
  }

  const months = monthNames()
    .map((name, index) => ({ value: toMonth(year, index + 1), label: name }))
    .filter((month) => [from, month.value, to].sort()[1] === month.value);
  return (
    <>
      <Button
        kind="secondary"
        icon={ChevronLeft}
        label={String(year)}
        onPress={() => setYear(undefined)}
      />
      <Grid label={label} options={months} value={value} onChange={onChange} />
    </>
  );
}

/** Choosing closes it. */
export function MonthSheet({ onClose, ...props }: Props & { onClose: () => void }) {
  function choose(month: Month | null) {
    onClose();
    props.onChange(month);
  }
  return (
    <Sheet title={props.label} onClose={onClose}>
      <YearThenMonth key={props.label} {...props} onChange={choose} />
    </Sheet>
  );
}
