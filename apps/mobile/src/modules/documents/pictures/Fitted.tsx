import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { PhotoSize } from '@/adapters/camera/photos';

interface Props {
  /** Only its proportions count. */
  shape: PhotoSize;
  children: (size: PhotoSize) => ReactNode;
}

/** Fills its parent, and centres in it the largest area of this shape that fits. */
export function Fitted({ shape, children }: Props) {
  const [room, setRoom] = useState<PhotoSize>();
  const scale = room ? Math.min(room.width / shape.width, room.height / shape.height) : 0;
  const size = { width: shape.width * scale, height: shape.height * scale };
  return (
    <View
      className="flex-1"
      // A screen that another covers measures as empty in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <View className="absolute inset-0 items-center justify-center">
        {room && <View style={size}>{children(size)}</View>}
      </View>
    </View>
  );
}
