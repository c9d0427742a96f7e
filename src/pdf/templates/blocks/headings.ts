import { alignBox, decorateBox, padBox, type Box } from '../../layout/box';
import type { Paint } from '../../layout/page';
import { createRule } from '../../layout/shapes';

const RULE_GAP = 8;

/** A rule from `left` to `right`, `gap` below `label`. */
export function addRuleBelow(
  label: Box,
  left: number,
  right: number,
  gap: number,
  paint: Paint,
): Box {
  const box = padBox(label, { bottom: gap + (paint.strokeWidth ?? 1) });
  return decorateBox(box, [createRule(left, right, (label.height + gap + box.height) / 2, paint)]);
}

/** A rule from the end of `label` to the edge of the column. */
export function addRuleAfter(label: Box, width: number, paint: Paint): Box {
  return decorateBox(label, [createRule(label.width + RULE_GAP, width, label.height / 2, paint)]);
}

/** Centres `label` between two rules. */
export function addRulesAround(label: Box, width: number, paint: Paint): Box {
  const ruleWidth = (width - label.width) / 2 - RULE_GAP;
  const y = label.height * 0.58;
  return decorateBox(alignBox(label, width, 'center'), [
    createRule(0, ruleWidth, y, paint),
    createRule(width - ruleWidth, width, y, paint),
  ]);
}
