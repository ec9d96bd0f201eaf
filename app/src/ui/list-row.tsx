import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  label: string;
  onPress: () => void;
}

export function OptionRow({ label, selected, onPress }: Props & { selected: boolean }) {
  return (
    <Touch role="radio" aria-checked={selected} label={label} onPress={onPress}>
      <Row spread>
        <Text variant={selected ? 'cardTitle' : 'body'} color={selected ? 'accent' : 'text'}>
          {label}
        </Text>
        {selected && <Icon glyph={Check} color="accent" />}
      </Row>
    </Touch>
  );
}

export function CheckRow({ label, checked, onPress }: Props & { checked: boolean }) {
  return (
    <Touch role="checkbox" aria-checked={checked} label={label} onPress={onPress}>
      <Row gap="m">
        <Icon
          glyph={checked ? SquareCheck : Square}
          size={24}
          color={checked ? 'accent' : 'border'}
        />
        <Text variant="detail">{label}</Text>
      </Row>
    </Touch>
  );
}

/** A line of a menu that leads somewhere, with its current value if it has one. */
export function MenuRow({ label, value, icon, onPress }: Props & { value?: string; icon: Glyph }) {
  return (
    <Touch label={value ? `${label}: ${value}` : label} onPress={onPress}>
      <Row gap="m">
        <Icon glyph={icon} />
        <Stack fill gap="none">
          <Text>{label}</Text>
          {value !== undefined && (
            <Text variant="detail" color="muted">
              {value}
            </Text>
          )}
        </Stack>
        <Icon glyph={ChevronRight} size={18} />
      </Row>
    </Touch>
  );
}
