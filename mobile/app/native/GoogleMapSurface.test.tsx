import { act, render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { GoogleMapSurface } from './GoogleMapSurface';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockNativeView extends Component {
    animateToRegion = mockAnimateToRegion;
    redraw = mockRedraw;
    render = () => this.props.children;
  }
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: class extends MockNativeView {},
    Marker: class extends MockNativeView {},
  };
});
jest.useFakeTimers();

const LONDON_REGION = { latitude: 51.5, longitude: 0, longitudeDelta: 1 };
const SYDNEY_REGION = { latitude: -33.9, longitude: 151.2, longitudeDelta: 1 };

let props;

beforeEach(() => {
  jest.clearAllMocks();
  props = {
    size: { width: 390, height: 700 },
    targetRegion: LONDON_REGION,
    markers: [{ key: 'pin', position: LONDON_REGION, renderContent: jest.fn(() => null) }],
    isInteractive: true,
    onRegionChange: jest.fn(),
    onPress: jest.fn(),
  };
  render(<GoogleMapSurface {...props} />);
});

const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
const getMoveLongitudes = () => mockAnimateToRegion.mock.calls.map(([{ longitude }]) => longitude);
const setTargetRegion = (region) => screen.rerender(<GoogleMapSurface {...props} targetRegion={region} />);

test('moves only when the target changes', () => {
  setTargetRegion(LONDON_REGION);
  setTargetRegion(SYDNEY_REGION);
  expect(getMoveLongitudes()).toEqual([151.2]);
});

test('repeats a move that a hidden map did not make', () => {
  setTargetRegion(SYDNEY_REGION);
  getMapProps().onMapReady();
  expect(getMoveLongitudes()).toEqual([151.2, 151.2]);
});

test('does not repeat a completed move', () => {
  setTargetRegion(SYDNEY_REGION);
  getMapProps().onRegionChangeComplete({ ...SYDNEY_REGION, latitudeDelta: 1 });
  getMapProps().onMapReady();
  expect(getMoveLongitudes()).toEqual([151.2]);
});

test('ignores the empty region of an early Android event', () => {
  getMapProps().onRegionChangeComplete({ latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 });
  expect(props.onRegionChange).not.toHaveBeenCalled();
});

test('a marker press is not a press on the map', () => {
  getMapProps().onPress({ nativeEvent: { action: 'marker-press' } });
  expect(props.onPress).not.toHaveBeenCalled();
});

test('redraws a marker when its image has loaded', () => {
  const [handleImageLoad] = props.markers[0].renderContent.mock.lastCall;
  handleImageLoad();
  expect(mockRedraw).toHaveBeenCalledTimes(1);
});

test('stops tracking the view of a marker after its first snapshots', () => {
  act(() => jest.runOnlyPendingTimers());
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});
