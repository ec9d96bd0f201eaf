import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touch } from './touch';

interface ToggleProps {
  label: string;
  open: boolean;
  onChange: (open: boolean) => void;
}

/** A line that opens or closes one part of a card. */
export function FoldToggle({ label, open, onChange }: ToggleProps) {
  return (
    <Touch label={label} aria-expanded={open} onPress={() => onChange(!open)}>
      <Row gap="xs">
        <Text variant="label" color="accent">
          {label}
        </Text>
        <Icon glyph={open ? ChevronUp : ChevronDown} size={16} color="accent" />
      </Row>
    </Touch>
  );
}
