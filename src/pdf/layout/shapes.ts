import type { Paint, PathSegment, ShapeItem } from './page';

interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

// The distance of a Bézier control point from the end of a quarter circle of radius 1.
const ARC_HANDLE = 0.5523;

export const CLOSE_PATH: PathSegment = { command: 'Z', coordinates: [] };

export function moveTo(x: number, y: number): PathSegment {
  return { command: 'M', coordinates: [x, y] };
}

export function lineTo(x: number, y: number): PathSegment {
  return { command: 'L', coordinates: [x, y] };
}

/** `coordinates` are two control points and the end point. */
export function curveTo(
  ...coordinates: [number, number, number, number, number, number]
): PathSegment {
  return { command: 'C', coordinates };
}

export function createShape(path: PathSegment[], paint: Paint): ShapeItem {
  return { kind: 'shape', path, paint };
}

export function createLine(
  x1: number,
  y1: number,
  x2: number,
  y2: number,
  paint: Paint,
): ShapeItem {
  return createShape([moveTo(x1, y1), lineTo(x2, y2)], paint);
}

/** A horizontal line from `left` to `right`. */
export function createRule(left: number, right: number, y: number, paint: Paint): ShapeItem {
  return createLine(left, y, right, y, paint);
}

export function createRectangle({ x, y, width, height }: Bounds, paint: Paint): ShapeItem {
  const right = x + width;
  const bottom = y + height;
  return createShape(
    [moveTo(x, y), lineTo(right, y), lineTo(right, bottom), lineTo(x, bottom), CLOSE_PATH],
    paint,
  );
}

export function createRoundedRectangle(bounds: Bounds, radius: number, paint: Paint): ShapeItem {
  const { x, y } = bounds;
  const right = x + bounds.width;
  const bottom = y + bounds.height;
  const r = Math.min(radius, bounds.width / 2, bounds.height / 2);
  const inset = r * (1 - ARC_HANDLE);
  const path = [
    moveTo(x + r, y),
    lineTo(right - r, y),
    curveTo(right - inset, y, right, y + inset, right, y + r),
    lineTo(right, bottom - r),
    curveTo(right, bottom - inset, right - inset, bottom, right - r, bottom),
    lineTo(x + r, bottom),
    curveTo(x + inset, bottom, x, bottom - inset, x, bottom - r),
    lineTo(x, y + r),
    curveTo(x, y + inset, x + inset, y, x + r, y),
    CLOSE_PATH,
  ];
  return createShape(path, paint);
}

/** `x` and `y` are the centre. */
export function createCircle(x: number, y: number, radius: number, paint: Paint): ShapeItem {
  const handle = radius * ARC_HANDLE;
  const path = [
    moveTo(x, y - radius),
    curveTo(x + handle, y - radius, x + radius, y - handle, x + radius, y),
    curveTo(x + radius, y + handle, x + handle, y + radius, x, y + radius),
    curveTo(x - handle, y + radius, x - radius, y + handle, x - radius, y),
    curveTo(x - radius, y - handle, x - handle, y - radius, x, y - radius),
    CLOSE_PATH,
  ];
  return createShape(path, paint);
}

/** `x` and `y` are the centre. */
export function createDiamond(x: number, y: number, radius: number, paint: Paint): ShapeItem {
  const corners = [lineTo(x + radius, y), lineTo(x, y + radius), lineTo(x - radius, y)];
  return createShape([moveTo(x, y - radius), ...corners, CLOSE_PATH], paint);
}
