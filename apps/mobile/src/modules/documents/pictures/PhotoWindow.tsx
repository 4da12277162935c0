import type { PhotoBox, Rotation } from '@tandem/core/api/reading';
import { turnedSize, WHOLE_PHOTO } from '@tandem/core/documents';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import type { PhotoSize } from '@/adapters/camera/photos';
import type { LocalImage } from '@/adapters/network/http';
import { Fitted } from './Fitted';

interface Props {
  /** Undefined while it loads. */
  source: LocalImage | undefined;
  shape: PhotoSize;
  rotation: Rotation;
  /** The part to show, in fractions of the turned photo. */
  box?: PhotoBox;
  /** A part to draw a ring round. */
  ringed?: PhotoBox;
  /** Drawn over the window, and free to reach outside it. */
  overlay?: (size: PhotoSize) => ReactNode;
}

const RING_MARGIN = 3;

/** Shows part of a photo, turned, by layout alone: at once, and with no connection. */
export function PhotoWindow({
  source,
  shape,
  rotation,
  box = WHOLE_PHOTO,
  ringed,
  overlay,
}: Props) {
  const turned = turnedSize(shape, rotation);

  function draw(size: PhotoSize) {
    const whole = { width: size.width / box.width, height: size.height / box.height };
    const unturned = turnedSize(whole, rotation);
    const place = {
      left: (whole.width - unturned.width) / 2 - box.x * whole.width,
      top: (whole.height - unturned.height) / 2 - box.y * whole.height,
    };
    const transform = [{ rotate: `${rotation}deg` }];
    return (
      <>
        <View aria-hidden className="flex-1 overflow-hidden rounded-md bg-paper">
          <Image
            source={source}
            style={{ position: 'absolute', ...place, ...unturned, transform }}
          />
          {ringed && (
            <View
              className="absolute rounded-md border-2 border-accent"
              style={{
                left: (ringed.x - box.x) * whole.width - RING_MARGIN,
                top: (ringed.y - box.y) * whole.height - RING_MARGIN,
                width: ringed.width * whole.width + 2 * RING_MARGIN,
                height: ringed.height * whole.height + 2 * RING_MARGIN,
              }}
            />
          )}
        </View>
        {overlay?.(size)}
      </>
    );
  }

  return (
    <Fitted shape={{ width: turned.width * box.width, height: turned.height * box.height }}>
      {draw}
    </Fitted>
  );
}
