jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  const { View } = require('react-native');
  const animateToRegion = jest.fn();
  class MapView extends Component {
    animateToRegion = animateToRegion;
    componentDidMount = () => this.props.onMapReady?.();
    render = () => createElement(View, { ...this.props, testID: 'map' });
  }
  const Marker = (props) => createElement(View, { ...props, testID: 'marker' });
  return { __esModule: true, default: MapView, Marker, animateToRegion };
});

jest.mock('expo-location', () => {
  const started = new Set();
  return {
    Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
    hasServicesEnabledAsync: jest.fn(async () => true),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
    geocodeAsync: jest.fn(async () => []),
    startLocationUpdatesAsync: jest.fn(async (task) => void started.add(task)),
    stopLocationUpdatesAsync: jest.fn(async (task) => void started.delete(task)),
    hasStartedLocationUpdatesAsync: jest.fn(async (task) => started.has(task)),
  };
});
