import { FlatList, View, type CellRendererProps, type FlatListProps } from 'react-native';

/** Behind another screen a row measures nothing. Told so, the list would lose its position. */
function Cell<Item>({ onLayout, style, children }: CellRendererProps<Item>) {
  return (
    <View
      style={style}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

/** Not FlashList, whose recycled rows leave the page out of order for keyboards and screen readers. */
export function LongList<Item>({
  firstRows,
  ...props
}: FlatListProps<Item> & { firstRows?: number }) {
  return (
    <FlatList
      windowSize={7}
      initialNumToRender={firstRows}
      CellRendererComponent={Cell}
      {...props}
    />
  );
}
