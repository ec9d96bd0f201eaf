import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { Button } from './button';
import { Chip, type ChipProps, type ChoiceProps } from './chip';
import { ChoiceSheet } from './choice-sheet';

function useMenu<Value>(choice: ChoiceProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label ?? '';
  return {
    chosen,
    spoken: `${choice.label}: ${chosen}`,
    open: () => setOpen(true),
    sheet: isOpen && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />,
  };
}

type ChipMenuProps<Value> = ChoiceProps<Value> & Pick<ChipProps, 'icon'> & { text?: string };

/** A filter. Unless given a `text`, it shows its name until it has a value, and then the value. */
export function ChipMenu<Value>({ text, icon, ...choice }: ChipMenuProps<Value>) {
  const { chosen, spoken, open, sheet } = useMenu(choice);
  const selected = choice.value !== undefined;
  const label = text ?? (selected ? chosen : choice.label);
  return (
    <>
      <Chip opens aria-label={spoken} onPress={open} {...{ label, selected, icon }} />
      {sheet}
    </>
  );
}

export function SortMenu<Value>(choice: ChoiceProps<Value>) {
  const { chosen, spoken, open, sheet } = useMenu(choice);
  return (
    <>
      <Button kind="plain" icon={ArrowUpDown} label={chosen} spoken={spoken} onPress={open} />
      {sheet}
    </>
  );
}
