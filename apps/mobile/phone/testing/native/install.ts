// Puts the fakes under the libraries, whose own JavaScript then runs as it does on a phone.
import 'react-native-gesture-handler/jestSetup';
import './views';
import { Alert, Linking, NativeModules } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { outside } from '../outside';
import { ExpoCalendar } from './calendar';
import { visionCamera } from './camera';
import { ExpoAsset, ExpoDocumentPicker, ExpoPrint, ExpoSharing, FileSystem } from './files';
import { ExpoNetwork, Networking } from './network';
import { notificationModules } from './notifications';
import { Pdf } from './pdf-viewer';
import { ExpoImageManipulator, ExponentImagePicker } from './photos';
import { ExpoSecureStore, RNCAsyncStorage } from './storage';
import { AppState, showDialog, system, systemExpoModules, systemTurboModules } from './system';

const expoModules = {
  ...notificationModules,
  ...systemExpoModules,
  ExpoAsset,
  ExpoCalendar,
  ExpoDocumentPicker,
  ExpoImageManipulator,
  ExponentImagePicker,
  ExpoNetwork,
  ExpoPrint,
  ExpoSecureStore,
  ExpoSharing,
  FileSystem,
  // Ours is a build of its own.
  ExpoGo: null,
};

const expo = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const inert = expo[lookUp];
  expo[lookUp] = (name) => (name in expoModules ? expoModules[name] : inert(name));
}

for (const [name, value] of Object.entries({
  ...systemTurboModules,
  Networking,
  RNCAsyncStorage,
})) {
  Object.defineProperty(NativeModules, name, { value, configurable: true });
}

jest.doMock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: AppState,
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand() {},
  findNodeHandle: () => 1,
  sendAccessibilityEvent() {},
}));
jest.doMock('react-native-vision-camera', () => visionCamera);
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.doMock('react-native-pdf', () => Pdf);
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardStickyView: 'KeyboardStickyView',
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// A list is told that it has room for some thirty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(3000),
    measureFirstChildLayout: box(3000),
    measureItemLayout: box(100),
  };
});

Alert.alert = showDialog;

const linking = Object.assign(Linking, {
  openSettings: async () => void (system.openedSettings = true),
});
jest.doMock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: linking,
}));

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const fromNetwork = (name) => jest.requireActual(`react-native/Libraries/Network/${name}`).default;
Object.assign(globalThis, {
  navigator: { product: 'ReactNative' },
  FormData: installFormDataPatch(fromNetwork('FormData')),
  XMLHttpRequest: fromNetwork('XMLHttpRequest'),
  // The app runs by itself, as on a phone, and tests wait for it.
  IS_REACT_ACT_ENVIRONMENT: false,
});
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

// Under test, nativewind leaves classes unapplied until it is given these two.
jest.requireActual('react-native-css-interop/dist/runtime/components');
injectData(JSON.parse(outside.styles));
