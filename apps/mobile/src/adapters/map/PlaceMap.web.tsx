import type { PlaceMapProps } from './types';

/** react-native-maps has no browser build, so there the coordinates stand alone. */
export const PlaceMap: (props: PlaceMapProps) => null = () => null;
