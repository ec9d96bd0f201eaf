import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { followFingers, WHOLE, type Offset, type ZoomableProps } from './pinch';

/** Android's scroll view cannot zoom. */
export function Zoomable({ size, children }: ZoomableProps) {
  const [zoom, setZoom] = useState(WHOLE);
  const middle = useRef({ x: 0, y: 0 });
  const fingers = useRef<Offset[]>([]);

  // One finger on content that is whole is left to turn the page.
  const wanted = ({ nativeEvent }: GestureResponderEvent) =>
    nativeEvent.touches.length > 1 || zoom.scale > 1;

  function track({ nativeEvent }: GestureResponderEvent) {
    const { x, y } = middle.current;
    fingers.current = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - x,
      y: pageY - y,
    }));
  }

  return (
    <View
      style={[size, { overflow: 'hidden', pointerEvents: 'box-only' }]}
      onStartShouldSetResponder={wanted}
      onMoveShouldSetResponder={wanted}
      onResponderGrant={({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
        middle.current = {
          x: pageX - locationX + size.width / 2,
          y: pageY - locationY + size.height / 2,
        };
        // Keeps the scroll view around it from taking the gesture.
        return true;
      }}
      onResponderTerminationRequest={() => false}
      onResponderStart={track}
      onResponderEnd={track}
      onResponderMove={(event) => {
        const from = fingers.current;
        track(event);
        const to = fingers.current;
        setZoom((last) => followFingers(last, from, to, size));
      }}
    >
      <View
        style={{
          transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }],
        }}
      >
        {children}
      </View>
    </View>
  );
}
