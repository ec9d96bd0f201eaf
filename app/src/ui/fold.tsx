import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Card } from './card';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  title: string;
  summary: string;
  /** Goes before the title, which is then smaller. */
  badge?: ReactNode;
  /** Opens it whatever the person chose, as when it holds an error. */
  forceOpen?: boolean;
  /** Stays in view while the rest is folded. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A card that shows its contents when asked. */
export function Fold({ title, summary, badge, forceOpen = false, footer, children }: Props) {
  const [opened, setOpened] = useState(forceOpen);
  if (forceOpen && !opened) setOpened(true);
  return (
    <Card>
      <Row wrap gap="m">
        {badge}
        <Touch
          label={`${title}. ${summary}`}
          aria-expanded={opened}
          onPress={() => setOpened(!opened)}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}
        >
          <Row>
            <Stack fill gap="none">
              <Text variant={badge ? 'cardTitle' : 'heading'}>{title}</Text>
              <Text variant="detail" color="muted">
                {summary}
              </Text>
            </Stack>
            <Icon glyph={opened ? ChevronUp : ChevronDown} />
          </Row>
        </Touch>
      </Row>
      {opened && children}
      {footer}
    </Card>
  );
}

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
