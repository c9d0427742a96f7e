import { CONTENT_RIGHT, MARGIN } from '../layout/page';
import { createLine } from '../layout/shapes';
import { createHeaderRow, createIdentity } from './blocks/header';
import { addRuleBelow } from './blocks/headings';
import {
  createStyle,
  HAIRLINE,
  INK,
  MAIN_SECTIONS,
  MUTED,
  SIDEBAR_SECTIONS,
  WHITE,
} from './blocks/styles';
import type { Column, Template } from './template';

const BLUE = '#1D4ED8';
const DIVIDER_X = 396;
const COLUMN_PADDING = 16;

const secondary = createStyle('Inter-Regular', 9.5, 14, MUTED);
const identity = {
  name: createStyle('Inter-Bold', 30, 36, INK, -0.02),
  headline: createStyle('Inter-SemiBold', 12.5, 17, BLUE),
  contact: createStyle('Inter-Regular', 9, 13, MUTED),
};

const main: Column = {
  x: MARGIN,
  width: DIVIDER_X - COLUMN_PADDING - MARGIN,
  sections: MAIN_SECTIONS,
  body: createStyle('Inter-Regular', 9.5, 14),
  title: createStyle('Inter-SemiBold', 10.5, 15),
  subtitle: secondary,
  link: createStyle('Inter-Regular', 9, 13.5, BLUE),
  heading: {
    style: createStyle('Inter-Bold', 12.5, 16, INK, -0.01),
    decorate: label => addRuleBelow(label, 0, 22, 3, { stroke: BLUE, strokeWidth: 2.4 }),
  },
  dates: { placement: 'inline', style: secondary },
  bulletColor: BLUE,
  skills: { kind: 'grid', columnCount: 1 },
  languages: { kind: 'grid', columnCount: 1 },
  spacing: { aboveHeading: 22, belowHeading: 8, betweenEntries: 13 },
};

export const modern: Template = {
  main,
  sidebar: {
    ...main,
    x: DIVIDER_X + COLUMN_PADDING,
    width: CONTENT_RIGHT - DIVIDER_X - COLUMN_PADDING,
    sections: SIDEBAR_SECTIONS,
    title: createStyle('Inter-SemiBold', 9.5, 14),
    dates: { placement: 'below', style: secondary },
  },

  createHeader(cv) {
    const header = createHeaderRow(cv, {
      avatar: { diameter: 76, fill: BLUE, font: 'Inter-Bold', color: WHITE },
      avatarSide: 'right',
      createIdentityBox: width => createIdentity(cv, identity, width),
    });
    return { ...header, mainTop: header.bottom + 24 };
  },

  createBackground(page) {
    if (!page.sidebar) {
      return [];
    }
    const bottom = Math.max(page.sidebar.bottom, page.main?.bottom ?? 0);
    const paint = { stroke: HAIRLINE, strokeWidth: 0.7 };
    return [createLine(DIVIDER_X, page.sidebar.top, DIVIDER_X, bottom, paint)];
  },
};
