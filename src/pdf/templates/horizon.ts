import { decorateBox, positionBox } from '../layout/box';
import { CONTENT_RIGHT, CONTENT_WIDTH, MARGIN, PAGE_WIDTH } from '../layout/page';
import {
  CLOSE_PATH,
  createCircle,
  createLine,
  createShape,
  curveTo,
  lineTo,
  moveTo,
} from '../layout/shapes';
import { createAvatar, type AvatarStyle } from './blocks/avatar';
import { createIdentity } from './blocks/header';
import { createStyle, INK, MUTED, STANDARD_SECTIONS, WHITE } from './blocks/styles';
import type { Template } from './template';

const TEAL = '#0E6F7A';
const SKY = '#E3F2F3';
const INDENT = 26;
const TIMELINE_X = 5 - INDENT;

const body = createStyle('WorkSans-Regular', 9.5, 14, INK, -0.01);
const identity = {
  name: createStyle('SpaceGrotesk-Bold', 31, 36, '#0B4A52', -0.02),
  headline: createStyle('SpaceGrotesk-Medium', 12.5, 17, TEAL),
  contact: createStyle('WorkSans-Regular', 9, 13, MUTED, -0.01),
};
const avatar: AvatarStyle = {
  diameter: 82,
  fill: TEAL,
  font: 'SpaceGrotesk-Bold',
  color: WHITE,
  ring: { color: WHITE, width: 3.5 },
};

/** A tint from the top of the page to a curve that starts at `y` and sags by about `depth`. */
function createSky(y: number, depth: number) {
  const curve = [
    moveTo(0, y),
    curveTo(
      PAGE_WIDTH * 0.3,
      y + depth * 1.5,
      PAGE_WIDTH * 0.7,
      y + depth * 1.3,
      PAGE_WIDTH,
      y - depth * 0.3,
    ),
  ];
  return [
    createShape([...curve, lineTo(PAGE_WIDTH, 0), lineTo(0, 0), CLOSE_PATH], { fill: SKY }),
    createShape(curve, { stroke: TEAL, strokeWidth: 2 }),
  ];
}

export const horizon: Template = {
  main: {
    x: MARGIN + INDENT,
    width: CONTENT_WIDTH - INDENT,
    sections: STANDARD_SECTIONS,
    body,
    title: createStyle('SpaceGrotesk-Bold', 10.8, 14.5),
    subtitle: { ...body, color: MUTED },
    link: { ...body, color: TEAL },
    heading: {
      style: createStyle('SpaceGrotesk-Bold', 13, 16, TEAL),
      decorate: label => {
        const paint = { fill: WHITE, stroke: TEAL, strokeWidth: 1.4 };
        return decorateBox(label, [createCircle(TIMELINE_X, label.height / 2, 4.6, paint)]);
      },
    },
    dates: { placement: 'right', style: createStyle('SpaceGrotesk-Medium', 9, 14, TEAL) },
    bulletColor: TEAL,
    skills: {
      kind: 'tags',
      style: { ...body, size: 9, lineHeight: 12 },
      paint: { fill: SKY },
      radius: 4,
    },
    languages: { kind: 'grid', columnCount: 3 },
    spacing: { aboveHeading: 18, belowHeading: 6, betweenEntries: 11 },
    decorateEntry: ({ baseline }) => [
      createCircle(TIMELINE_X, baseline - 3.7, 2.8, { fill: TEAL }),
    ],
  },

  createHeader(cv) {
    const box = createIdentity(cv, identity, CONTENT_WIDTH - avatar.diameter - 16);
    const curveY = MARGIN + Math.max(box.height, 48) + 6;
    return {
      nodes: [...createSky(curveY, 22), positionBox(box, MARGIN, MARGIN)],
      avatar: createAvatar(cv, avatar, CONTENT_RIGHT - avatar.diameter, curveY - 44),
      mainTop: curveY + 42,
    };
  },

  createBackground({ isFirstPage, main }) {
    const x = MARGIN + INDENT + TIMELINE_X;
    const paint = { stroke: '#A9D3D7', strokeWidth: 1.2 };
    const timeline = main ? [createLine(x, main.top + 8, x, main.bottom, paint)] : [];
    return isFirstPage ? timeline : [...createSky(16, 12), ...timeline];
  },
};
