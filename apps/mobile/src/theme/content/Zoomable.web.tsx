// A browser zooms the page by itself, and the phone's way would add a megabyte to the bundle.
export { Fragment as Zoomable } from 'react';
