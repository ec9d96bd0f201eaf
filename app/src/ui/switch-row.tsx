import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { themed } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touch } from './touch';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

const useStyles = themed((colors) => ({
  track: {
    width: 52,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));

/** Drawn, so that the whole row is one control: the stock switch is too small a target alone. */
export function SwitchRow({ label, on, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touch role="switch" aria-checked={on} label={label} onPress={() => onChange(!on)}>
      <Row spread>
        <Text>{label}</Text>
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touch>
  );
}
