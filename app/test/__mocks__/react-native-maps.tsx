import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  return <View {...props} />;
}

export function Marker(props) {
  return <View accessible role="button" {...props} />;
}
