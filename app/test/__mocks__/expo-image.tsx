import { View } from 'react-native';

export function Image(props) {
  return <View testID="picture" {...props} />;
}
Image.clearMemoryCache = jest.fn(async () => true);
Image.clearDiskCache = jest.fn(async () => true);
