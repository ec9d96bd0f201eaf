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
  /** Opens it whatever the person chose, as when it holds an error. */
  forceOpen?: boolean;
  children: ReactNode;
}

/** A card that shows its contents when asked. */
export function Fold({ title, summary, forceOpen = false, children }: Props) {
  const [opened, setOpened] = useState(forceOpen);
  if (forceOpen && !opened) setOpened(true);
  return (
    <Card>
      <Touch
        label={`${title}. ${summary}`}
        aria-expanded={opened}
        onPress={() => setOpened(!opened)}
      >
        <Row>
          <Stack fill gap="none">
            <Text variant="heading">{title}</Text>
            <Text variant="detail" color="muted">
              {summary}
            </Text>
          </Stack>
          <Icon glyph={opened ? ChevronUp : ChevronDown} />
        </Row>
      </Touch>
      {opened && children}
    </Card>
  );
}
