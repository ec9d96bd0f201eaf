import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function VerifiedMark({ children }: { children: string }) {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon glyph={BadgeCheck} size={16} color="accent" />
      <Text variant="label" color="accent">
        {children}
      </Text>
    </Row>
  );
}
