import { isPageShape, type PageCorners } from '@tandem/core/api/reading';
import { withinPhoto } from '@tandem/core/documents';
import { useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PhotoSize } from '@/adapters/camera/photos';
import { useColours } from '@/theme/look/skin';

const HANDLE = 56;
const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

interface Props {
  size: PhotoSize;
  corners: PageCorners;
  onChange: (corners: PageCorners) => void;
}

/** The page's outline over its photo, with a handle to drag at each corner. */
export function CropOutline({ size: { width, height }, corners, onChange }: Props) {
  const colours = useColours();
  // From the finger to the corner, so that the corner does not jump under the finger.
  const grip = useRef({ x: 0, y: 0 });
  const outline = `M${corners.map(({ x, y }) => `${x * width} ${y * height}`).join('L')}Z`;

  function drag(index: number, { nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const x = withinPhoto((pageX + grip.current.x) / width);
    const y = withinPhoto((pageY + grip.current.y) / height);
    const moved = corners.map((corner, at) => (at === index ? { x, y } : corner));
    if (isPageShape(moved)) onChange(moved);
  }

  return (
    <>
      <View aria-hidden className="absolute inset-0">
        <Svg width={width} height={height}>
          <Path
            d={`M0 0H${width}V${height}H0Z${outline}`}
            fill={colours.scrim}
            fillRule="evenodd"
          />
          <Path d={outline} fill="none" stroke={colours['lead-label']} strokeWidth={2} />
        </Svg>
      </View>
      {corners.map(({ x, y }, index) => (
        <View
          key={index}
          role="img"
          aria-label={`${CORNER_NAMES[index]} corner`}
          className="absolute items-center justify-center web:cursor-grab web:touch-none web:select-none"
          style={{
            left: x * width - HANDLE / 2,
            top: y * height - HANDLE / 2,
            width: HANDLE,
            height: HANDLE,
          }}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
            grip.current = { x: x * width - pageX, y: y * height - pageY };
          }}
          onResponderMove={(event) => drag(index, event)}
        >
          <View className="h-7 w-7 rounded-full border-4 border-on-lead bg-accent" />
        </View>
      ))}
    </>
  );
}
