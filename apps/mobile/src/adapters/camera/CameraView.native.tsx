import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraProps, CameraStatus } from './types';
import { useInForeground } from '../system/foreground';

/** The list of cameras is empty at first, also on a phone that has some. */
const SEARCH_MS = 2000;

/** Unzoomed, a card fills the frame at 9 cm, nearer than many lenses focus. This makes it 18. */
const ZOOM = 2;

export function CameraView({ ref, active, torch, onStatus }: CameraProps) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  // Left to itself iOS writes HEIC.
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const inForeground = useInForeground();
  const [asked, setAsked] = useState(false);
  const [searching, setSearching] = useState(true);
  const [preview, setPreview] = useState<CameraStatus['state']>('starting');

  useEffect(() => {
    if (canRequestPermission) void requestPermission().finally(() => setAsked(true));
  }, [canRequestPermission, requestPermission]);

  useEffect(() => {
    const timer = setTimeout(() => setSearching(false), SEARCH_MS);
    return () => clearTimeout(timer);
  }, []);

  const withoutPermission = canRequestPermission && !asked ? 'starting' : 'denied';
  const withPermission = device || searching ? preview : 'absent';
  const state = hasPermission ? withPermission : withoutPermission;
  const hasTorch = device?.hasTorch ?? false;
  useEffect(() => onStatus({ state, hasTorch }), [state, hasTorch, onStatus]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // A flash would put glare on a laminated card.
      const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
      return { uri: `file://${filePath}` };
    },
  }));

  if (!hasPermission || !device) return null;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={active && inForeground}
      // A phone held flat over a page cannot tell which way is up.
      orientationSource="interface"
      // Android refuses both until the preview runs.
      zoom={preview === 'ready' ? Math.min(ZOOM, device.maxZoom) : undefined}
      torchMode={hasTorch && preview === 'ready' ? torchMode : undefined}
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      onPreviewStarted={() => setPreview('ready')}
      onPreviewStopped={() => setPreview('starting')}
      // A torch or focus that fails must not take away a working preview.
      onError={() => setPreview((current) => (current === 'ready' ? current : 'absent'))}
    />
  );
}
