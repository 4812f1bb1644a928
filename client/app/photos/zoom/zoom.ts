const MAX_SCALE = 4;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's centre from the page's. At scale 1 the photo fits the page. */
export interface Zoom extends Point {
  scale: number;
}

/** Returns how far a photo at `scale` can move each way before one of its edges enters the page. */
export function getMaxOffset(scale: number, photo: Size, page: Size): Point {
  'worklet';
  const fitScale = Math.min(
    page.width / photo.width,
    page.height / photo.height,
  );
  return {
    x: Math.max(0, (photo.width * fitScale * scale - page.width) / 2),
    y: Math.max(0, (photo.height * fitScale * scale - page.height) / 2),
  };
}

export function clampOffset(
  { scale, x, y }: Zoom,
  photo: Size,
  page: Size,
): Zoom {
  'worklet';
  const maxOffset = getMaxOffset(scale, photo, page);
  return {
    scale,
    x: Math.min(Math.max(x, -maxOffset.x), maxOffset.x),
    y: Math.min(Math.max(y, -maxOffset.y), maxOffset.y),
  };
}

/** Multiplies the scale by `factor`. The part of the photo at `focus`, a point of the page, stays there. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: Point,
  page: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - page.width / 2;
  const focusY = focus.y - page.height / 2;
  return {
    scale,
    x: focusX - (focusX - zoom.x) * ratio,
    y: focusY - (focusY - zoom.y) * ratio,
  };
}
