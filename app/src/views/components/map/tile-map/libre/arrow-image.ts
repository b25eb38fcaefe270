import { ARROW_PATH, ARROW_SIZE, PIN_COLOURS } from '../../palette';

export const ARROW_PIXEL_RATIO = 3;

export function arrowImage(colour: string): ImageData {
  const side = ARROW_SIZE * ARROW_PIXEL_RATIO;
  const pen = new OffscreenCanvas(side, side).getContext('2d', {
    willReadFrequently: true,
  })!;
  pen.scale(ARROW_PIXEL_RATIO, ARROW_PIXEL_RATIO);
  pen.lineCap = pen.lineJoin = 'round';
  for (const [strokeStyle, lineWidth] of [
    [colour, 5],
    [PIN_COLOURS.paper, 2],
  ]) {
    Object.assign(pen, { strokeStyle, lineWidth });
    pen.stroke(new Path2D(ARROW_PATH));
  }
  return pen.getImageData(0, 0, side, side);
}
