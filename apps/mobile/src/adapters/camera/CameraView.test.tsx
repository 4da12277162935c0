import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import * as Vision from 'react-native-vision-camera';
import { CameraView } from './CameraView.native';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const device = { hasTorch: true, supportsFocusMetering: true };
const output = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/photo.jpg' })) };
const onStatus = jest.fn();
const ref = createRef();
const show = () => render(<CameraView ref={ref} active torch onStatus={onStatus} />);
const cameraProps = () => Vision.Camera.mock.lastCall[0];
const state = () => onStatus.mock.lastCall[0].state;

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  Vision.useCameraDevice.mockReturnValue(device);
  Vision.usePhotoOutput.mockReturnValue(output);
  Vision.useCameraPermission.mockReturnValue({ hasPermission: true });
});

test('it runs the back camera with torch and tap to focus, and takes a JPEG', async () => {
  show();
  expect([state(), cameraProps().torchMode]).toEqual(['starting', undefined]);
  act(() => cameraProps().onPreviewStarted());

  expect(onStatus).toHaveBeenLastCalledWith({ state: 'ready', hasTorch: true });
  expect(Vision.useCameraDevice).toHaveBeenLastCalledWith('back');
  expect(Vision.usePhotoOutput).toHaveBeenLastCalledWith({ containerFormat: 'jpeg' });
  expect(cameraProps()).toMatchObject({
    device,
    outputs: [output],
    isActive: true,
    torchMode: 'on',
    enableNativeTapToFocusGesture: true,
  });
  expect(await ref.current.takePhoto()).toEqual({ uri: 'file:///tmp/photo.jpg' });
  expect(output.capturePhotoToFile.mock.calls).toEqual([[{ flashMode: 'off' }, {}]]);
});

test('it rests in the background', () => {
  show();

  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.lastCall[1]());

  expect(cameraProps().isActive).toBe(false);
});

test('it asks for the camera once, and reports a refusal', async () => {
  const requestPermission = jest.fn(async () => false);
  Vision.useCameraPermission.mockReturnValue({ canRequestPermission: true, requestPermission });

  show();
  expect(state()).toBe('starting');
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect(state()).toBe('denied');
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(Vision.Camera).not.toHaveBeenCalled();
});

test('it waits for the list of cameras before it says that there is none', async () => {
  Vision.useCameraDevice.mockReturnValue(undefined);

  show();
  expect(state()).toBe('starting');
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(state()).toBe('absent');
});
