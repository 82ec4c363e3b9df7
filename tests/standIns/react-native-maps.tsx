import { Platform, View } from 'react-native';

// The real one crashes on Android when the app has no Google key.
if (Platform.OS === 'android') throw new Error('API key not found');

const MapView = (props) => {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = props.region;
  const isValid =
    Math.abs(latitude) <= 90 &&
    Math.abs(longitude) <= 180 &&
    latitudeDelta <= 180 &&
    longitudeDelta <= 360;
  if (!isValid) throw new Error('Invalid Region');
  return <View {...props} />;
};

export const Marker = (props) => <View {...props} />;

export default MapView;
