import { padBox } from '../layout/box';
import { CONTENT_WIDTH, MARGIN, PAGE_HEIGHT } from '../layout/page';
import { createLine, createRectangle } from '../layout/shapes';
import { createChip } from './blocks/chip';
import { createHeaderRow, createIdentity } from './blocks/header';
import { createStyle, INK, MUTED, STANDARD_SECTIONS, WHITE } from './blocks/styles';
import type { Template } from './template';

const MAGENTA = '#BE185D';
const STRIPE_WIDTH = 20;
const INDENT = 10;

const identity = {
  name: createStyle('DMSans-Regular', 31, 36, INK, -0.02),
  surname: createStyle('DMSans-Bold', 31, 36, MAGENTA, -0.02),
  headline: createStyle('DMSans-Regular', 13, 17, MUTED),
  contact: createStyle('DMSans-Regular', 9.2, 13, MUTED),
};

export const accent: Template = {
  main: {
    x: MARGIN + INDENT,
    width: CONTENT_WIDTH - INDENT,
    sections: STANDARD_SECTIONS,
    body: createStyle('DMSans-Regular', 9.8, 14),
    title: createStyle('DMSans-Bold', 10.8, 14.5),
    subtitle: createStyle('DMSans-Regular', 9.8, 14, MUTED),
    link: createStyle('DMSans-Regular', 9.8, 14, MAGENTA),
    heading: {
      style: createStyle('DMSans-Bold', 10.5, 14, WHITE, 0.01),
      decorate: label =>
        padBox(createChip(padBox(label, { left: 3, right: 3 }), { fill: MAGENTA }, 4, 2), {
          left: -INDENT,
        }),
    },
    dates: { placement: 'right', style: createStyle('DMSans-Bold', 9.2, 14, MAGENTA) },
    bulletColor: MAGENTA,
    skills: {
      kind: 'tags',
      style: createStyle('DMSans-Regular', 9, 12),
      paint: { stroke: MAGENTA, strokeWidth: 0.6 },
      radius: 8.5,
    },
    languages: { kind: 'grid', columnCount: 3 },
    spacing: { aboveHeading: 18, belowHeading: 7, betweenEntries: 11 },
    decorateEntry: ({ height }) => [
      createLine(0.6 - INDENT, 2, 0.6 - INDENT, height - 2, {
        stroke: '#F3C6D9',
        strokeWidth: 1.2,
      }),
    ],
  },

  createHeader(cv) {
    const header = createHeaderRow(cv, {
      avatar: { diameter: 72, fill: MAGENTA, font: 'DMSans-Bold', color: WHITE },
      avatarSide: 'left',
      createIdentityBox: width => createIdentity(cv, identity, width),
    });
    return { ...header, mainTop: header.bottom + 22 };
  },

  createBackground() {
    return [
      createRectangle({ x: 0, y: 0, width: STRIPE_WIDTH, height: PAGE_HEIGHT }, { fill: MAGENTA }),
    ];
  },
};
