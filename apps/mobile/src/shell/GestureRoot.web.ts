// A browser needs no such root, which would load the gesture and animation libraries at start.
export { Fragment as GestureRoot } from 'react';
