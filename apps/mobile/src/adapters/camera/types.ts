import type { Ref } from 'react';
import type { LocalImage } from '../network/http';

export interface CameraStatus {
  state: 'starting' | 'ready' | 'denied' | 'absent';
  hasTorch: boolean;
}

export interface CameraHandle {
  takePhoto: () => Promise<LocalImage>;
}

/** The camera asks for its own permission, fills its parent, and rests in the background. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  /** False while another screen covers it. */
  active: boolean;
  torch: boolean;
  /** Must keep its identity between renders. */
  onStatus: (status: CameraStatus) => void;
}
