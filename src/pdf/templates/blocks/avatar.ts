import { positionBox, tagBox, type Box, type LayoutNode } from '../../layout/box';
import type { FontId } from '../../fonts/font';
import { CLOSE_PATH, createCircle, createShape, curveTo, moveTo } from '../../layout/shapes';
import { createText } from '../../layout/text';
import type { HeaderContent } from '../template';
import { createStyle } from './styles';

export interface AvatarStyle {
  diameter: number;
  fill: string;
  font: FontId;
  color: string;
  /** Drawn around both the initials and the photo. */
  ring?: { color: string; width: number };
}

const INITIALS_SIZE_RATIO = 0.34;

function createInitials(initials: string, { diameter, font, color }: AvatarStyle): LayoutNode[] {
  const size = diameter * INITIALS_SIZE_RATIO;
  const box = createText(initials, createStyle(font, size, diameter, color, 0.02), Infinity);
  return [positionBox(box, (diameter - box.width) / 2, 0)];
}

/** Stands for the initials of a draft that has no name yet. */
function createSilhouette({ diameter, color }: AvatarStyle): LayoutNode[] {
  const unit = diameter / 100;
  const shoulders = [
    moveTo(29 * unit, 72 * unit),
    curveTo(29 * unit, 48 * unit, 71 * unit, 48 * unit, 71 * unit, 72 * unit),
    CLOSE_PATH,
  ];
  return [
    createCircle(50 * unit, 38 * unit, 12 * unit, { fill: color }),
    createShape(shoulders, { fill: color }),
  ];
}

function createPortrait(cv: HeaderContent, style: AvatarStyle): Box {
  const { diameter, fill } = style;
  const bounds = { width: diameter, height: diameter, baseline: 0 };
  if (cv.hasPhoto) {
    const nodes: LayoutNode[] = [{ kind: 'photo', x: 0, y: 0, diameter, tags: [] }];
    return tagBox({ ...bounds, nodes }, { role: 'Figure', description: cv.name });
  }
  const disc = createCircle(diameter / 2, diameter / 2, diameter / 2, { fill });
  const mark = cv.initials ? createInitials(cv.initials, style) : createSilhouette(style);
  return { ...bounds, nodes: [disc, ...mark] };
}

/** The photo, or else the initials, with its top left corner at `x`, `y`. */
export function createAvatar(
  cv: HeaderContent,
  style: AvatarStyle,
  x: number,
  y: number,
): LayoutNode {
  const portrait = createPortrait(cv, style);
  if (!style.ring) {
    return positionBox(portrait, x, y);
  }
  const radius = style.diameter / 2;
  const paint = { stroke: style.ring.color, strokeWidth: style.ring.width };
  const ring = createCircle(radius, radius, radius, paint);
  return positionBox({ ...portrait, nodes: [...portrait.nodes, ring] }, x, y);
}
