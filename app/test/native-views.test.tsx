import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, Text } from 'react-native';
import { mapEngine } from 'react-native-maps';
import { TURKEY } from '@rental/domain';
import { LongList } from '../src/platform/long-list';
import MapCanvas from '../src/platform/map/map-canvas';
import { Zoomable } from '../src/platform/zoom/zoomable';

afterEach(() => {
  jest.useRealTimers();
  mapEngine.starts = true;
});

async function showMap() {
  const handlers = { onFail: jest.fn(), onPress: jest.fn(), onViewChange: jest.fn() };
  render(<MapCanvas label="Map" camera={TURKEY} markers={[]} colors={{}} {...handlers} />, {
    wrapper: NavigationContainer,
  });
  await act(async () => {});
  return handlers;
}

test.each([true, false])('a map fails only if it never starts (it starts: %s)', async (starts) => {
  jest.useFakeTimers();
  mapEngine.starts = starts;
  const { onFail } = await showMap();
  act(() => jest.advanceTimersByTime(9_000));
  expect(onFail).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(60_000));
  expect(onFail).toHaveBeenCalledTimes(starts ? 0 : 1);
});

test('a map shows a box whole, and no smaller than it must', async () => {
  const { onViewChange } = await showMap();
  const { box } = onViewChange.mock.lastCall[0];
  expect(box).toMatchObject({
    west: expect.closeTo(TURKEY.west),
    east: expect.closeTo(TURKEY.east),
  });
  expect(box.south).toBeLessThan(TURKEY.south);
  expect(box.north).toBeGreaterThan(TURKEY.north);
});

test("a tap on a shop's name counts as one on the map, and a tap on a marker does not", async () => {
  const { onPress } = await showMap();
  const coordinate = { latitude: 41, longitude: 29 };
  const map = screen.getByLabelText('Map');
  fireEvent(map, 'press', { nativeEvent: { coordinate, action: 'marker-press' } });
  fireEvent(map, 'poiClick', { nativeEvent: { coordinate, name: 'Bakkal' } });
  expect(onPress.mock.calls).toEqual([[{ lat: 41, lon: 29 }]]);
});

test('a list does not ask the system to follow its first row', () => {
  render(<LongList data={['Moda']} renderItem={({ item }) => <Text>{item}</Text>} />);
  expect(screen.UNSAFE_getByType(ScrollView).props.maintainVisibleContentPosition).toBeUndefined();
});

test('a photo zooms around the fingers, up to four times, and stays in its frame', () => {
  render(
    <Zoomable size={{ width: 400, height: 600 }}>
      <Text>Photo</Text>
    </Zoomable>,
  );
  if (Platform.OS === 'ios') return expect(screen.root.props.maximumZoomScale).toBe(4);

  // The frame starts 100 points down the page, so 400 is level with its middle.
  const at = (xs) => {
    const touches = xs.map((pageX) => ({ pageX, pageY: 400, locationX: pageX, locationY: 300 }));
    return { nativeEvent: { ...touches[0], touches } };
  };
  const takes = (xs) => screen.root.props.onStartShouldSetResponder(at(xs));
  function drag(from, to) {
    expect(takes(from)).toBe(true);
    const { onResponderGrant, onResponderStart, onResponderMove } = screen.root.props;
    onResponderGrant(at(from));
    onResponderStart(at(from));
    act(() => onResponderMove(at(to)));
    return Object.assign({}, ...screen.toJSON().children[0].props.style.transform);
  }

  expect(takes([300])).toBe(false);
  expect(drag([275, 325], [250, 350])).toEqual({ scale: 2, translateX: -100, translateY: 0 });
  expect(drag([0], [400])).toMatchObject({ scale: 2, translateX: 200 });
  expect(drag([195, 205], [0, 400])).toMatchObject({ scale: 4 });
  expect(drag([0, 400], [195, 205])).toEqual({ scale: 1, translateX: 0, translateY: 0 });
  expect(takes([300])).toBe(false);
});
