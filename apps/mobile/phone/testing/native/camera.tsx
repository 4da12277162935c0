import { createElement, useCallback, useEffect, useState } from 'react';
import { offered } from './files';
import { askPermission, phoneState, unasked } from './state';

/** `sees` is the photo in front of the lens. `device` is undefined on a phone with no camera. */
export const camera = phoneState(() => ({
  permission: unasked(),
  device: { hasTorch: true, supportsFocusMetering: true, minZoom: 1, maxZoom: 10 },
  sees: null,
  running: false,
  flashed: false,
  format: undefined,
}));

function useCameraPermission() {
  const [status, setStatus] = useState(camera.permission.status);
  const requestPermission = useCallback(async () => {
    const reply = askPermission(camera.permission);
    setStatus(reply.status);
    return reply.granted;
  }, []);
  return {
    hasPermission: status === 'granted',
    canRequestPermission: status === 'undetermined',
    requestPermission,
  };
}

const photoOutput = {
  async capturePhotoToFile({ flashMode }) {
    camera.flashed = flashMode !== 'off';
    if (!camera.running) throw new Error('The photo output is not connected to a running session');
    return { filePath: offered(camera.sees).uri.replace('file://', '') };
  },
};

function Camera(props) {
  const { isActive, zoom, torchMode, device, onPreviewStarted, onPreviewStopped } = props;
  if (torchMode === 'on' && !device.hasTorch) throw new Error('This camera has no torch');
  if (zoom > device.maxZoom) throw new Error('The zoom is out of range');
  useEffect(() => {
    if (isActive === camera.running) return;
    camera.running = isActive;
    (isActive ? onPreviewStarted : onPreviewStopped)?.();
  });
  useEffect(() => () => void (camera.running = false), []);
  return createElement('CameraPreview', props);
}

/** Its JavaScript is a thin layer over Nitro objects, so the library is replaced whole. */
export const visionCamera = {
  Camera,
  useCameraDevice: () => camera.device,
  useCameraPermission,
  usePhotoOutput({ containerFormat }) {
    camera.format = containerFormat;
    return photoOutput;
  },
};
