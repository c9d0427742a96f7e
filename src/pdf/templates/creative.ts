import { decorateBox, padBox, positionBox, type Box } from '../layout/box';
import { CONTENT_RIGHT, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from '../layout/page';
import { createCircle, createRectangle } from '../layout/shapes';
import { createAvatar } from './blocks/avatar';
import { createIdentity } from './blocks/header';
import { createStyle, INK, MAIN_SECTIONS, MUTED, SIDEBAR_SECTIONS, WHITE } from './blocks/styles';
import type { Column, Template } from './template';

const VIOLET = '#5B21B6';
const ORANGE = '#F97316';
const LILAC = '#F1ECFB';
const PANEL_WIDTH = 200;
const STRIPE_WIDTH = 26;
const MAIN_X = PANEL_WIDTH + 22;
const MAIN_WIDTH = CONTENT_RIGHT - MAIN_X;
const AVATAR_DIAMETER = 108;

const secondary = createStyle('Poppins-Regular', 9.5, 14, MUTED, -0.01);
const identity = {
  name: createStyle('Poppins-Bold', 33, 37, VIOLET, -0.02),
  // A darker orange than the shapes, for a contrast of 4.5:1.
  headline: createStyle('Poppins-SemiBold', 12.5, 19, '#C2410C'),
  contact: createStyle('Poppins-Regular', 8.6, 13, MUTED, -0.01),
};

function decorateHeading(label: Box): Box {
  const dot = createCircle(3.2, label.height / 2 + 0.6, 3.2, { fill: ORANGE });
  return decorateBox(padBox(label, { left: 12 }), [dot]);
}

const main: Column = {
  x: MAIN_X,
  width: MAIN_WIDTH,
  sections: MAIN_SECTIONS,
  body: { ...secondary, color: INK },
  title: createStyle('Poppins-SemiBold', 10.5, 15.5),
  subtitle: secondary,
  link: createStyle('Poppins-Regular', 9, 13.5, VIOLET, -0.01),
  heading: { style: createStyle('Poppins-Bold', 13, 17, VIOLET), decorate: decorateHeading },
  dates: {
    placement: 'right',
    style: createStyle('Poppins-Regular', 8, 13.5, VIOLET),
    pillColor: LILAC,
  },
  bulletColor: VIOLET,
  skills: {
    kind: 'tags',
    style: createStyle('Poppins-Regular', 8.3, 11.5, WHITE),
    paint: { fill: VIOLET },
    radius: 8.25,
  },
  languages: { kind: 'grid', columnCount: 1 },
  spacing: { aboveHeading: 20, belowHeading: 6, betweenEntries: 12 },
};

export const creative: Template = {
  main,
  sidebar: {
    ...main,
    x: MARGIN,
    width: PANEL_WIDTH - MARGIN - 16,
    sections: SIDEBAR_SECTIONS,
    holdsAvatar: true,
    title: createStyle('Poppins-SemiBold', 9.5, 14),
    dates: { placement: 'below', style: secondary },
  },

  createHeader(cv) {
    // The last word of the name takes its own line.
    const name = cv.name.replace(/ (\S+)$/, '\n$1');
    const box = createIdentity({ ...cv, name }, identity, MAIN_WIDTH);
    const avatar = {
      diameter: AVATAR_DIAMETER,
      fill: VIOLET,
      font: 'Poppins-Bold',
      color: WHITE,
    } as const;
    const height = Math.max(box.height, AVATAR_DIAMETER);
    return {
      nodes: [positionBox(box, MAIN_X, MARGIN + (height - box.height) / 2)],
      avatar: createAvatar(cv, avatar, MARGIN, MARGIN),
      mainTop: MARGIN + height + 22,
    };
  },

  createBackground({ isFirstPage, sidebar }) {
    const width = isFirstPage || sidebar ? PANEL_WIDTH : STRIPE_WIDTH;
    return [
      createRectangle({ x: 0, y: 0, width, height: PAGE_HEIGHT }, { fill: LILAC }),
      createCircle(PAGE_WIDTH, 0, isFirstPage ? 70 : 44, { fill: ORANGE }),
    ];
  },
};
