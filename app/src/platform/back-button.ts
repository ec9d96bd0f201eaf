import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button, until the function that this gives is called. */
export function onBackButton(goBack: () => void) {
  if (Platform.OS !== 'android') return;
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => listener.remove();
}
