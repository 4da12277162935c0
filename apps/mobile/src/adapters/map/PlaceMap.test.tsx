import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as settings from '../system/app-settings';
import { PlaceMap } from './PlaceMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('../system/app-settings', () => ({ __esModule: true, hasAndroidMapKey: false }));

function renderOn(os, hasKey) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.replaceProperty(settings, 'hasAndroidMapKey', hasKey);
  render(<PlaceMap place={{ lat: 46.18, lon: 13.78 }} label="Map of the site" />);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', false],
  ['android', true],
])('on %s the map shows the site and cannot be moved', (os, hasKey) => {
  renderOn(os, hasKey);
  const centre = { latitude: 46.18, longitude: 13.78 };
  expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
    region: centre,
    scrollEnabled: false,
    zoomEnabled: false,
    toolbarEnabled: false,
  });
  expect(screen.UNSAFE_getByType('Marker').props).toEqual({ coordinate: centre });
});

test('on Android without a key no map is mounted', () => {
  renderOn('android', false);
  expect(screen.toJSON()).toBeNull();
});
