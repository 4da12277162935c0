import type { ReactElement } from 'react';
import { ResumableZoom } from 'react-native-zoom-toolkit';

export function Zoomable({ children }: { children: ReactElement }) {
  return <ResumableZoom maxScale={6}>{children}</ResumableZoom>;
}
