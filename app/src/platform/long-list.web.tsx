import {
  FlatList,
  ScrollView,
  View,
  type CellRendererProps,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';

/** Behind another screen everything measures nothing. Told so, the list would lose its position. */
const isShown = ({ height }: { height: number }) => height > 0;

function Cell<Item>({ onLayout, style, children }: CellRendererProps<Item>) {
  return (
    <View
      style={style}
      onLayout={(event) => isShown(event.nativeEvent.layout) && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

/** A scroll's last event comes 100 ms after its end, when a tap may have covered the list. */
function Scroller({ onScroll, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => isShown(event.nativeEvent.layoutMeasurement) && onScroll?.(event)}
    />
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
      renderScrollComponent={(scroller) => <Scroller {...scroller} />}
      {...props}
    />
  );
}
