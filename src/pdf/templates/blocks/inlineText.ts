import type { LinkedText } from '../../cvText';
import { tagBox, type Alignment, type Box } from '../../layout/box';
import { createText, type TextStyle } from '../../layout/text';

export function createLinkedText(
  { text, url }: LinkedText,
  style: TextStyle,
  maxWidth: number,
  align?: Alignment,
): Box {
  const box = createText(text, style, maxWidth, { align });
  return url === null ? box : tagBox(box, { role: 'Link', url });
}

/** Screen readers skip it, and plain-text extractors keep it between the items that it parts. */
export function createSeparator(style: TextStyle, character = '·'): Box {
  return tagBox(createText(character, style, Infinity), { role: 'Artifact' });
}
