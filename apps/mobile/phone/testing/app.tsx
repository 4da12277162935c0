import { dirname, join, sep } from 'node:path';
import { cleanupAsync } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { dropConnections, setOnline } from './native/network';
import { storage } from './native/storage';
import { forgetAppState, setAppState, system } from './native/system';
import { activity } from './native/work';
import { server } from './outside';
import { pass, settle } from './time';

const root = dirname(require.resolve('../../package.json'));
export const ROUTES_FOLDER = join(root, 'app');

const isAppCode = (file) => ['app', 'src'].some((name) => file.startsWith(join(root, name) + sep));
const kept = new Set();
let running;

/** The app's own modules run afresh, as at a cold start. Libraries take too long to load again. */
function forgetAppModules() {
  for (const file of Object.keys(require.cache)) {
    if (kept.has(file) || isAppCode(file) || /\.test\.tsx?$/.test(file)) continue;
    const loaded = module.require(file);
    jest.doMock(file, () => loaded);
    kept.add(file);
  }
  jest.resetModules();
}

function Watched({ children }) {
  return (
    <Profiler id="app" onRender={() => activity.count++}>
      {children}
    </Profiler>
  );
}

/** Ends the app as the system would: no timer fires, and no reply arrives. What it stored stays. */
export async function closeApp() {
  dropConnections();
  // A killed app runs no clean-up, so what it stores on its way out here does not count.
  const stored = { items: new Map(storage.items), keychain: new Map(storage.keychain) };
  system.endingApp = true;
  await cleanupAsync();
  await pass(0);
  Object.assign(storage, stored);
  dropConnections();
  forgetAppState();
  jest.clearAllTimers();
  Object.assign(system, { dialog: null, picker: null, endingApp: false });
  running = undefined;
}

/** A cold start at this address, from whatever the phone has stored. */
export async function openApp(path = '/') {
  await closeApp();
  forgetAppModules();
  running = renderRouter(ROUTES_FOLDER, { initialUrl: path, wrapper: Watched });
  await settle();
}

/** Opens the app as this pilot, or as a new one on trial, and gives the pilot's other device. */
export async function openSignedIn(path = '/', pilot = undefined) {
  const signedIn = pilot ?? (await server.signIn());
  storage.keychain.set('token.v1', signedIn.jwt);
  await openApp(path);
  return signedIn;
}

export const currentPath = () => running.getPathname();

/** Opens a screen over the current one, as a link does. */
export async function goTo(path) {
  router.push(path);
  await settle();
}

export async function goOffline() {
  setOnline(false);
  await settle();
}

export async function goOnline() {
  setOnline(true);
  await settle();
}

/** Switches to another app for this long, and back. */
export async function leaveAndReturn(milliseconds = 0) {
  setAppState('background');
  await pass(milliseconds);
  setAppState('active');
  await settle();
}
