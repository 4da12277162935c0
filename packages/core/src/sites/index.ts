export {
  describeCoordinates,
  formatCoordinates,
  readCoordinates,
  type Coordinates,
} from './coordinates';
export * from './form';
export * from './timezone';
