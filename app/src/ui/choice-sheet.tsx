import type { ChoiceProps } from './chip';
import { Stack } from './layout';
import { OptionRow } from './list-row';
import { Sheet } from './sheet';

/** One of a short list of options. Choosing closes it. */
export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <Stack role="radiogroup" aria-label={label} gap="none">
        {options.map((option) => (
          <OptionRow
            key={option.label}
            label={option.label}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
