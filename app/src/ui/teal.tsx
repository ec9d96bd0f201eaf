import { StatusBar } from 'expo-status-bar';
import { useIsFocused } from '@react-navigation/native';
import { View, type ViewProps } from 'react-native';
import { OnTeal, useColors } from './theme';

/** The header's ground. Text and icons on it turn light by themselves. */
export function Teal({ style, ...props }: ViewProps) {
  const backgroundColor = useColors().header;
  return (
    <OnTeal value>
      <View style={[{ backgroundColor }, style]} {...props} />
    </OnTeal>
  );
}

/** For a screen that has teal behind the clock. */
export function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}
