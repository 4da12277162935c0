import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { SCAN_SIZE } from '@tandem/core/api/documents';
import type { CameraProps } from './types';
import { ExplainedError } from '../explained-error';
import { useInForeground } from '../system/foreground';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

// Async, so that a page without HTTPS, which has no `mediaDevices`, rejects like any other.
async function openCamera() {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: SCAN_SIZE, height: SCAN_SIZE * 0.75 },
  });
}

function close(stream: MediaStream) {
  for (const track of stream.getTracks()) track.stop();
}

async function frameOf(video: HTMLVideoElement | null) {
  const canvas = document.createElement('canvas');
  if (video) {
    Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
  }
  const blob = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', 0.95));
  if (!video || !blob) throw new ExplainedError('The camera gave no picture. Try again');
  return { uri: URL.createObjectURL(blob) };
}

export function CameraView({ ref, active, torch, onStatus }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const running = useInForeground() && active;
  const hasTorch = track !== undefined && 'torch' in track.getSettings();

  useEffect(() => {
    if (!running) return;
    let wanted = true;
    const opening = openCamera();
    opening.then(
      (stream) => {
        if (!wanted || !video.current) return;
        video.current.srcObject = stream;
        setTrack(stream.getVideoTracks()[0]);
      },
      (error: Error) => {
        const state = error.name === 'NotAllowedError' ? 'denied' : 'absent';
        if (wanted) onStatus({ state, hasTorch: false });
      },
    );
    return () => {
      wanted = false;
      onStatus({ state: 'starting', hasTorch: false });
      opening.then(close, () => undefined);
    };
  }, [running, onStatus]);

  useEffect(() => {
    if (!hasTorch) return;
    // The DOM's types do not know the torch yet.
    const advanced = [{ torch } as MediaTrackConstraintSet];
    void Promise.allSettled([track.applyConstraints({ ...track.getConstraints(), advanced })]);
  }, [track, hasTorch, torch]);

  useImperativeHandle(ref, () => ({ takePhoto: () => frameOf(video.current) }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={FILL}
      onPlaying={() => onStatus({ state: 'ready', hasTorch })}
    />
  );
}
