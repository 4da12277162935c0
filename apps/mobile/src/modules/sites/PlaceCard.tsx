import { type Coordinates, describeCoordinates } from '@tandem/core/sites';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { View } from 'react-native';
import { PlaceMap } from '@/adapters/map/PlaceMap';
import { Card } from '@/theme/content/Card';
import { IconSquare } from '@/theme/content/Icon';
import { Text } from '@/theme/content/Text';

/** Coordinates in words, under a map where the device can draw one. */
export function PlaceCard({ place }: { place: Coordinates }) {
  return (
    <Card bare className="overflow-hidden">
      <PlaceMap place={place} label="Map of the site" />
      <View className="flex-row items-center gap-3 p-3">
        <IconSquare icon={MapPinIcon} />
        <Text variant="strong" className="flex-1">
          {describeCoordinates(place)}
        </Text>
      </View>
    </Card>
  );
}
