import { Cell } from './layout';
import { Text } from './text';

/** A value under its name, for a wrapping row of them. */
export function Figure({ label, value, min = 64 }: { label: string; value: string; min?: number }) {
  return (
    <Cell min={min} accessible>
      <Text variant="cardTitle">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Cell>
  );
}
