import type { FontId } from '../fonts/font';

// Lengths are in points. The origin is the top left corner of the page, and y grows downwards.
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const PAGE_ASPECT_RATIO = PAGE_WIDTH / PAGE_HEIGHT;
export const PAPER_COLOR = '#FFFFFF';
export const MARGIN = (18 / 25.4) * 72;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_RIGHT = PAGE_WIDTH - MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - MARGIN;

/** An element of the PDF's structure tree. Items that hold the same object share the element. */
export type Tag =
  | { role: 'Sect' | 'H1' | 'H2' | 'H3' | 'P' | 'L' | 'LI' | 'LBody' | 'Artifact' }
  | { role: 'Link'; url: string }
  | { role: 'Figure'; description: string };

export interface TextItem {
  kind: 'text';
  x: number;
  /** The baseline. */
  y: number;
  width: number;
  /** Ends with a space where a word ends, so that extracted lines join. `width` excludes it. */
  text: string;
  font: FontId;
  size: number;
  /** In ems. */
  letterSpacing: number;
  color: string;
  /** From the outermost element inwards. */
  tags: readonly Tag[];
}

/** An SVG path command with absolute coordinates, as `x, y` pairs. */
export interface PathSegment {
  command: 'M' | 'L' | 'C' | 'Z';
  coordinates: number[];
}

/** Colours are `#rrggbb`. */
export interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  /** The lengths of a dash and of the gap after it. */
  dash?: [number, number];
}

export interface ShapeItem {
  kind: 'shape';
  path: PathSegment[];
  paint: Paint;
}

/** The profile photo, cropped to the circle inside the square at `x`, `y`. */
export interface PhotoItem {
  kind: 'photo';
  x: number;
  y: number;
  diameter: number;
  tags: readonly Tag[];
}

export type PageItem = TextItem | ShapeItem | PhotoItem;

export interface Page {
  /** In both drawing order and reading order. */
  items: PageItem[];
}
