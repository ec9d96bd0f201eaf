import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** What the app sent to its web views, whose own code runs only in the browser tests. */
export const injectedScripts = [];

export function WebView({ ref, onMessage }) {
  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => injectedScripts.push(script) }));
  return <View testID="web-view" onMessage={onMessage} />;
}
