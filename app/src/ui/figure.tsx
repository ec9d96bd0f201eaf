import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';

interface Props {
  figures: { label: string; value: string }[];
  small?: boolean;
}

/** Values above their names. Each is as wide as its text, so large text wraps between them. */
export function Figures({ figures, small }: Props) {
  if (figures.length === 0) return null;
  return (
    <Row wrap top>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={{ flexGrow: 1, maxWidth: '100%' }}>
          <Text variant={small ? 'label' : 'cardTitle'}>{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}
