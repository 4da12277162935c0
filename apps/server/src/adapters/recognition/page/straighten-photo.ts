import type { PageCorners } from '@tandem/core/api/reading';
import type { Framing } from '@tandem/core/documents';
import { distance } from '@tandem/core/reading';
import { encodeScan } from '../../images';
import { squareToCorners } from './perspective';
import { editPicture, sampleColour, toPicture, type Picture } from '../picture';

function cutOutPage(picture: Picture, outline: PageCorners): Picture {
  const corners = outline.map(({ x, y }) => ({ x: x * picture.width, y: y * picture.height }));
  const [top = 0, right = 0, bottom = 0, left = 0] = corners.map((corner, index) =>
    distance(corner, corners[(index + 1) % corners.length] ?? corner),
  );
  const width = Math.ceil((top + bottom) / 2);
  const height = Math.ceil((left + right) / 2);
  const sourceOf = squareToCorners(corners);
  const pixels = new Uint8Array(width * height * 3);
  const colour = new Float32Array(3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const { x, y } = sourceOf((column + 0.5) / width, (row + 0.5) / height);
      sampleColour(picture, x - 0.5, y - 0.5, colour);
      for (let channel = 0; channel < 3; channel++) {
        pixels[(row * width + column) * 3 + channel] = (colour[channel] ?? 0) + 0.5;
      }
    }
  }
  return { pixels, width, height };
}

/** The JPEG is made from bare pixels, so it carries none of the original's metadata. */
export async function straightenPhoto(picture: Picture, { rotation, corners }: Framing) {
  const upright = await toPicture(editPicture(picture).rotate(rotation));
  const page = corners ? cutOutPage(upright, corners) : upright;
  return encodeScan(editPicture(page));
}
