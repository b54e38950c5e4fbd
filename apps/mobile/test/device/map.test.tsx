import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { googleMap } from '../../src/device/native/map';

const mockCommands = { animateToRegion: jest.fn(), redraw: jest.fn() };

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: { android: true, ios: false } } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createComponent = (testID) =>
    function MapComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createComponent('map'),
    Marker: createComponent('marker'),
    Circle: createComponent('circle'),
    Polyline: createComponent('line'),
    PROVIDER_GOOGLE: 'google',
  };
});

const { MapView, Marker, Circle, Line } = googleMap;
const COORDINATES = { lat: 53.5, lng: -2.25 };
const LAT_LNG = { latitude: 53.5, longitude: -2.25 };

beforeEach(() => jest.clearAllMocks());

it("is available only with this platform's key", () => {
  expect(googleMap.isAvailable).toBe(Platform.OS === 'android');
});

describe('MapView', () => {
  it('uses the Google provider', () => {
    render(<MapView initialCoordinates={[]} />);

    expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
  });

  it('opens a single coordinate at street level', () => {
    render(<MapView initialCoordinates={[COORDINATES]} />);

    expect(screen.getByTestId('map').props.initialRegion).toEqual({
      ...LAT_LNG,
      latitudeDelta: 0.006,
      longitudeDelta: 0.006,
    });
  });

  it('defers a fit until the native map is ready', () => {
    const ref = createRef();
    render(<MapView ref={ref} initialCoordinates={[]} />);
    act(() =>
      ref.current.fitToCoordinates([
        { lat: 53, lng: -3 },
        { lat: 54, lng: -1 },
      ]),
    );
    expect(mockCommands.animateToRegion).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockCommands.animateToRegion).toHaveBeenCalledWith({
      latitude: 53.5,
      longitude: -2,
      latitudeDelta: 1.5,
      longitudeDelta: 3,
    });
  });

  it('reports the coordinates of a tap', () => {
    const onPress = jest.fn();
    render(<MapView initialCoordinates={[]} onPress={onPress} />);

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate: LAT_LNG } });

    expect(onPress).toHaveBeenCalledWith(COORDINATES);
  });
});

describe('Marker', () => {
  const buildMarker = ({ color = '#62A8FF', coordinates = COORDINATES } = {}) => (
    <Marker coordinates={coordinates} pin={{ icon: 'navigate', caption: 'MX-204', color }} />
  );

  beforeEach(async () => {
    jest.useFakeTimers();
    render(buildMarker());
    await act(jest.runOnlyPendingTimersAsync);
    mockCommands.redraw.mockClear();
  });
  afterEach(() => jest.useRealTimers());

  it('moves without tracking view changes', () => {
    screen.rerender(buildMarker({ coordinates: { lat: 54, lng: -2 } }));

    const { coordinate, tracksViewChanges } = screen.getByTestId('marker').props;
    expect([coordinate, tracksViewChanges]).toEqual([{ latitude: 54, longitude: -2 }, false]);
  });

  it('tracks view changes after its pin changes', () => {
    screen.rerender(buildMarker({ color: '#45D18A' }));

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  it('redraws a changed pin on Android', async () => {
    screen.rerender(buildMarker({ color: '#45D18A' }));

    await act(jest.runOnlyPendingTimersAsync);

    expect(mockCommands.redraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

it('draws a circle with its radius in metres', () => {
  render(<Circle center={COORDINATES} radiusMeters={250} />);

  expect(screen.getByTestId('circle').props).toMatchObject({ center: LAT_LNG, radius: 250 });
});

it('draws a line through its points', () => {
  render(<Line points={[COORDINATES]} />);

  expect(screen.getByTestId('line')).toHaveProp('coordinates', [LAT_LNG]);
});
