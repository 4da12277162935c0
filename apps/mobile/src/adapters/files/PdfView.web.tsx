import { useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import type { PdfViewProps } from './PdfView.native';

const A4_WIDTH_PX = 794;

export function PdfView({ job }: PdfViewProps) {
  const [room, setRoom] = useState<LayoutRectangle>();
  const scale = (room?.width || A4_WIDTH_PX) / A4_WIDTH_PX;
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <iframe
        title={job.name}
        sandbox=""
        srcDoc={job.html}
        style={{
          position: 'absolute',
          width: A4_WIDTH_PX,
          height: (room?.height ?? 0) / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
    </View>
  );
}
