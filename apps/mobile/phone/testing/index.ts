import { dirname, join } from 'node:path';
import { calendar } from './native/calendar';
import { camera } from './native/camera';
import { documentPicker, files, sharing } from './native/files';
import { network } from './native/network';
import { notifications } from './native/notifications';
import { photoLibrary } from './native/photos';
import { storage } from './native/storage';
import { system } from './native/system';
import { display } from './native/views';
import { outside } from './outside';

export * from './actions';
export * from './app';
export { scanCode } from './codes';
export { fromServer, server } from './outside';
export * from './reading';
export { pass, setClock, settle } from './time';

/** What the phone holds, for a test to set up and to read back. */
export const phone = {
  calendar,
  camera,
  display,
  documentPicker,
  files,
  network,
  notifications,
  photoLibrary,
  sharing,
  storage,
  system,
  setTimezone: outside.setTimezone,
};

/** The path of a file in the repository's `samples` folder. */
export const sample = (name) =>
  join(dirname(require.resolve('../../../../package.json')), 'samples', name);
