import type { Coordinates } from '@tandem/core/sites';

export interface PlaceMapProps {
  place: Coordinates;
  /** For screen readers. */
  label: string;
}
