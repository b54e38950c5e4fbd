import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/**
 * Each component renders a view that keeps its props. A test taps the map with
 * `fireEvent.press(screen.getByTestId('map'), { lat, lng })`, and finds a marker by its label.
 */
export function createFakeMap() {
  const map = {
    isAvailable: true,
    fitToCoordinates: jest.fn(),
    /** Called with the marker's label each time that a marker renders. */
    onMarkerRender: jest.fn(),
    MapView({ ref, label, ...props }) {
      useImperativeHandle(ref, () => ({ fitToCoordinates: map.fitToCoordinates }));
      if (!map.isAvailable) throw new Error('MapView was mounted without a Maps key');
      return <View testID="map" aria-label={label} {...props} />;
    },
    Marker({ label, onPress, ...props }) {
      map.onMarkerRender(label);
      return <View testID="map-marker" accessible aria-label={label} onPress={() => onPress?.()} {...props} />;
    },
    Circle: (props) => <View testID="map-circle" {...props} />,
    Line: (props) => <View testID="map-line" {...props} />,
  };
  return map;
}
