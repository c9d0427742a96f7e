import { decorateBox, padBox, type Box } from '../../layout/box';
import type { Paint } from '../../layout/page';
import { createRoundedRectangle } from '../../layout/shapes';

export const CHIP_PADDING = 7;

/** `content` on a rounded rectangle. The chip is `2 * CHIP_PADDING` wider than `content`. */
export function createChip(
  content: Box,
  paint: Paint,
  radius: number,
  verticalPadding: number,
): Box {
  const box = padBox(content, {
    top: verticalPadding,
    right: CHIP_PADDING,
    bottom: verticalPadding,
    left: CHIP_PADDING,
  });
  const bounds = { x: 0, y: 0, width: box.width, height: box.height };
  return decorateBox(box, [createRoundedRectangle(bounds, radius, paint)]);
}
