import type { CvText } from '../../cvText';
import { measureText, unifyFont } from '../../fonts/textRuns';
import { alignBox, padBox, positionBox, stackBoxes, tagBox } from '../../layout/box';
import type { Alignment, Box, LayoutNode } from '../../layout/box';
import { createFlow } from '../../layout/flow';
import { CONTENT_WIDTH, MARGIN, PAGE_WIDTH } from '../../layout/page';
import { createText, fitStyle, resizeStyle, type TextStyle } from '../../layout/text';
import type { HeaderContent } from '../template';
import { createAvatar, type AvatarStyle } from './avatar';
import { createLinkedText, createSeparator } from './inlineText';

export interface IdentityStyle {
  name: TextStyle;
  /** Sets the last word of the name apart. It has the size of `name`. */
  surname?: TextStyle;
  headline: TextStyle;
  contact: TextStyle;
  align?: Alignment;
}

/** In page coordinates. */
interface HeaderParts {
  nodes: LayoutNode[];
  avatar: LayoutNode;
  bottom: number;
}

/** A name is set this much smaller to keep it on one line, before it takes a second. */
const MIN_ONE_LINE_SCALE = 0.8;

function fitNameStyle(name: string, style: TextStyle, width: number): TextStyle {
  const oneLineStyle = fitStyle(name, style, width, 1);
  const isLargeEnough = oneLineStyle.size >= style.size * MIN_ONE_LINE_SCALE;
  return isLargeEnough
    ? oneLineStyle
    : fitStyle(name, resizeStyle(style, MIN_ONE_LINE_SCALE), width, 2);
}

function createTwoToneName(name: string, given: TextStyle, surname: TextStyle, width: number): Box {
  const surnameStyle = fitNameStyle(name, surname, width);
  const givenStyle = resizeStyle(given, surnameStyle.size / surname.size);
  const words = name.split(' ');
  const boxes = words.map((word, index) =>
    createText(word, index < words.length - 1 ? givenStyle : surnameStyle, width),
  );
  return createFlow(boxes, width, { gap: measureText(' ', givenStyle) });
}

/** `\n` in `name` forces a line break. */
export function createName(name: string, styles: IdentityStyle, width: number): Box {
  const { align, surname } = styles;
  const lines = name.split('\n');
  const style = unifyFont(lines.join(' '), styles.name);
  if (surname) {
    return tagBox(createTwoToneName(name, style, unifyFont(name, surname), width), { role: 'H1' });
  }
  const fittedStyle = fitNameStyle(name, style, width);
  const boxes = lines.map(line =>
    createText(line, fittedStyle, width, { align, isBalanced: true }),
  );
  return tagBox(alignBox(stackBoxes(boxes), width, align), { role: 'H1' });
}

export function createHeadline(cv: CvText, { headline, align }: IdentityStyle, width: number): Box {
  const text = createText(cv.headline, headline, width, { align, isBalanced: true });
  return tagBox(alignBox(text, width, align), { role: 'P' });
}

export function createContacts(cv: CvText, { contact, align }: IdentityStyle, width: number): Box {
  const boxes = cv.contacts.map(item => createLinkedText(item, contact, width, align));
  const flow = createFlow(boxes, width, { gap: 6, separator: createSeparator(contact), align });
  return tagBox(flow, { role: 'P' });
}

/** The name, the headline and the contact details, below one another. */
export function createIdentity(cv: CvText, styles: IdentityStyle, width: number): Box {
  return stackBoxes([
    createName(cv.name, styles, width),
    padBox(createHeadline(cv, styles, width), { top: 3 }),
    padBox(createContacts(cv, styles, width), { top: 5 }),
  ]);
}

interface HeaderRowOptions {
  avatar: AvatarStyle;
  avatarSide: 'left' | 'right';
  createIdentityBox(width: number): Box;
  gap?: number;
  /** From the page margins. */
  inset?: number;
}

/** The identity with the avatar beside it, both centred on one horizontal line. */
export function createHeaderRow(cv: HeaderContent, options: HeaderRowOptions): HeaderParts {
  const { avatar, avatarSide, gap = 20, inset = 0 } = options;
  const edge = MARGIN + inset;
  const identityWidth = CONTENT_WIDTH - 2 * inset - avatar.diameter - gap;
  const identity = options.createIdentityBox(identityWidth);
  const height = Math.max(identity.height, avatar.diameter);
  const identityX = avatarSide === 'left' ? edge + avatar.diameter + gap : edge;
  const avatarX = avatarSide === 'left' ? edge : edge + identityWidth + gap;
  return {
    nodes: [positionBox(identity, identityX, edge + (height - identity.height) / 2)],
    avatar: createAvatar(cv, avatar, avatarX, edge + (height - avatar.diameter) / 2),
    bottom: edge + height + inset,
  };
}

/** The avatar on the page's centre line, with the identity centred below it. */
export function createCenteredHeader(
  cv: HeaderContent,
  styles: IdentityStyle,
  avatar: AvatarStyle,
  width: number,
): HeaderParts {
  const identity = createIdentity(cv, { ...styles, align: 'center' }, width);
  const identityTop = MARGIN + avatar.diameter + 7;
  return {
    nodes: [positionBox(identity, (PAGE_WIDTH - width) / 2, identityTop)],
    avatar: createAvatar(cv, avatar, (PAGE_WIDTH - avatar.diameter) / 2, MARGIN),
    bottom: identityTop + identity.height,
  };
}
