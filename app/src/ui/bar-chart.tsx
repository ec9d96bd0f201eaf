import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from './layout';
import { Bar } from './score';
import { Text } from './text';

interface Props {
  /** `share` runs from 0 to 1, and `spoken` is all that a screen reader says of a bar. */
  bars: { name: number | string; value: string; share: number; spoken: string }[];
  /** Follows each name. */
  unit?: ReactNode;
}

const styles = StyleSheet.create({
  chart: { alignItems: 'stretch' },
  bar: { flex: 1, justifyContent: 'center' },
  values: { alignItems: 'flex-end' },
});

/** Laid out as three columns, so that the bars share one scale however long the texts are. */
export function BarChart({ bars, unit }: Props) {
  return (
    <Row style={styles.chart}>
      <Stack gap="xs" aria-hidden>
        {bars.map(({ name }) => (
          <Row key={name} gap="xs" spread>
            <Text variant="detail">{name}</Text>
            {unit}
          </Row>
        ))}
      </Stack>
      <Stack gap="xs" fill>
        {bars.map(({ name, share, spoken }) => (
          <View key={name} accessible role="img" aria-label={spoken} style={styles.bar}>
            <Bar share={share} />
          </View>
        ))}
      </Stack>
      <Stack gap="xs" aria-hidden style={styles.values}>
        {bars.map(({ name, value }) => (
          <Text key={name} variant="detail" color="muted">
            {value}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}
