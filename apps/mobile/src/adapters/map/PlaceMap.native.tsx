import { Platform, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { hasAndroidMapKey } from '../system/app-settings';
import type { PlaceMapProps } from './types';

const SPAN_DEGREES = 0.04;
const HEIGHT = 168;

/** A map to look at. On Android without a key it draws nothing, as a map would end the app. */
export function PlaceMap({ place, label }: PlaceMapProps) {
  if (Platform.OS === 'android' && !hasAndroidMapKey) return null;
  const centre = { latitude: place.lat, longitude: place.lon };
  return (
    <View accessible role="img" aria-label={label} style={{ pointerEvents: 'none' }}>
      <MapView
        style={{ height: HEIGHT }}
        region={{ ...centre, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
      >
        <Marker coordinate={centre} />
      </MapView>
    </View>
  );
}
