import type { Page, Paint, PathSegment, PhotoItem, ShapeItem, TextItem } from './layout/page';
import { createRectangle } from './layout/shapes';
import { getXHeight } from './layout/text';

export type ThumbnailDetail = 'text' | 'bars';

export interface PathItem {
  kind: 'path';
  /** SVG path data. */
  data: string;
  paint: Paint;
  opacity: number;
}

type ThumbnailItem = PathItem | TextItem | PhotoItem;

/** Text this large, which is the name and the initials, stays legible on a small page. */
const MIN_LEGIBLE_SIZE = 16;
const REGULAR_BAR_OPACITY = 0.32;
const TITLE_BAR_OPACITY = 0.8;
const NO_BREAK_SPACE = '\u00a0';

function createPathItem(path: PathSegment[], paint: Paint, opacity: number): PathItem {
  const data = path
    .map(
      ({ command, coordinates }) => command + coordinates.map(value => value.toFixed(1)).join(' '),
    )
    .join('');
  return { kind: 'path', data, paint, opacity };
}

function createBar(item: TextItem): PathItem {
  const height = getXHeight(item);
  const bounds = { x: item.x, y: item.y - height, width: item.width, height };
  const isTitle = item.tags.some(({ role }) => role === 'H1' || role === 'H2' || role === 'H3');
  const { path, paint } = createRectangle(bounds, { fill: item.color });
  return createPathItem(path, paint, isTitle ? TITLE_BAR_OPACITY : REGULAR_BAR_OPACITY);
}

function getPaintKey({ paint, opacity }: PathItem): string {
  return JSON.stringify([paint, opacity]);
}

/** Bars never overlap, so all those of one paint can be one path, in any order. */
function mergeBars(bars: PathItem[]): PathItem[] {
  const barsByPaint = new Map<string, PathItem>();
  for (const bar of bars) {
    const key = getPaintKey(bar);
    barsByPaint.set(key, { ...bar, data: (barsByPaint.get(key)?.data ?? '') + bar.data });
  }
  return [...barsByPaint.values()];
}

/** Shapes may overlap, so only neighbours of one paint, such as bullets, become one path. */
function appendShape(graphics: ThumbnailItem[], { path, paint }: ShapeItem): void {
  const shape = createPathItem(path, paint, 1);
  const previous = graphics[graphics.length - 1];
  if (previous?.kind === 'path' && getPaintKey(previous) === getPaintKey(shape)) {
    previous.data += shape.data;
  } else {
    graphics.push(shape);
  }
}

/** Reduces `page` to few SVG nodes, since each is a native view on a phone. */
export function createThumbnailItems(page: Page, detail: ThumbnailDetail): ThumbnailItem[] {
  const graphics: ThumbnailItem[] = [];
  const bars: PathItem[] = [];
  const texts: TextItem[] = [];
  for (const item of page.items) {
    if (item.kind === 'photo') {
      graphics.push(item);
    } else if (item.kind === 'shape') {
      appendShape(graphics, item);
    } else if (detail === 'bars' && item.size < MIN_LEGIBLE_SIZE) {
      bars.push(createBar(item));
    } else {
      // SVG drops a leading space, which a run has after a change of font.
      texts.push({ ...item, text: item.text.replace(/^ /, NO_BREAK_SPACE) });
    }
  }
  // No template draws a shape over text, so all text can follow all shapes.
  return [...graphics, ...mergeBars(bars), ...texts];
}
