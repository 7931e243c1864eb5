const MAX_SCALE = 5;

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** `x` and `y` are the offset of the photo's centre from the window's. */
type Zoom = Point & { scale: number };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Moves the photo by `offset`, as far as it still covers a window of `size`. */
export function panZoom(
  { scale, x, y }: Zoom,
  offset: Point,
  size: Size,
): Zoom {
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, and keeps what is under the window's point `focus` in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  size: Size,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const scaleIncrease = scale / zoom.scale - 1;
  const offset = {
    x: (size.width / 2 + zoom.x - focus.x) * scaleIncrease,
    y: (size.height / 2 + zoom.y - focus.y) * scaleIncrease,
  };
  return panZoom({ ...zoom, scale }, offset, size);
}
