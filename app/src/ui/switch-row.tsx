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

/** Only a drawing: the row around it is the control, since a switch is too small a target alone. */
export function SwitchMark({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

export function SwitchRow({ label, on, onChange }: Props) {
  return (
    <Touch role="switch" aria-checked={on} label={label} onPress={() => onChange(!on)}>
      <Row spread>
        <Text>{label}</Text>
        <SwitchMark on={on} />
      </Row>
    </Touch>
  );
}
