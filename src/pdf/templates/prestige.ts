import { positionBox } from '../layout/box';
import { CONTENT_RIGHT, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from '../layout/page';
import { createRectangle, createRule } from '../layout/shapes';
import { createAvatar, type AvatarStyle } from './blocks/avatar';
import { createIdentity } from './blocks/header';
import { addRuleAfter } from './blocks/headings';
import {
  createStyle,
  MAIN_SECTIONS,
  MUTED,
  SIDEBAR_SECTIONS,
  WHITE,
  WIDE_TRACKING,
} from './blocks/styles';
import type { Column, ListStyle, Template } from './template';

const FOREST = '#14453A';
const SAGE = '#C3D9D0';
const PANEL_X = 392;
const PANEL_TOP = MARGIN + 48;
const STRIPE_WIDTH = 22;
const MAIN_WIDTH = PANEL_X - 22 - MARGIN;

const secondary = createStyle('EBGaramond-Italic', 11, 13.8, MUTED);
const label = createStyle('Montserrat-SemiBold', 8.6, 12, FOREST, WIDE_TRACKING);
const identity = {
  name: createStyle('EBGaramond-Regular', 35, 38, FOREST, -0.01),
  headline: createStyle('EBGaramond-Italic', 14.5, 18, MUTED),
  contact: createStyle('EBGaramond-Regular', 10.3, 13, MUTED),
};
const avatar: AvatarStyle = {
  diameter: 96,
  fill: '#DDE9E4',
  font: 'EBGaramond-Regular',
  color: FOREST,
  ring: { color: WHITE, width: 3.5 },
};

const ruledList: ListStyle = { kind: 'grid', columnCount: 1, ruleColor: '#43705F' };

const main: Column = {
  x: MARGIN,
  width: MAIN_WIDTH,
  sections: MAIN_SECTIONS,
  body: createStyle('EBGaramond-Regular', 11, 13.8),
  title: createStyle('EBGaramond-SemiBold', 12, 15),
  subtitle: secondary,
  link: createStyle('EBGaramond-Regular', 11, 13.8, FOREST),
  heading: {
    style: label,
    isUpperCase: true,
    decorate: (box, width) => addRuleAfter(box, width, { stroke: '#8FAEA3', strokeWidth: 0.5 }),
  },
  dates: { placement: 'right', style: secondary },
  bulletColor: FOREST,
  skills: { kind: 'grid', columnCount: 2 },
  languages: { kind: 'grid', columnCount: 2 },
  spacing: { aboveHeading: 22, belowHeading: 7, betweenEntries: 12 },
};

export const prestige: Template = {
  main,
  sidebar: {
    ...main,
    x: PANEL_X + 22,
    width: CONTENT_RIGHT - PANEL_X - 22,
    sections: SIDEBAR_SECTIONS,
    holdsAvatar: true,
    body: { ...main.body, color: WHITE },
    title: { ...main.title, size: 11.3, lineHeight: 13.8, color: WHITE },
    subtitle: { ...main.body, color: SAGE },
    link: { ...main.body, size: 10.5, color: WHITE },
    heading: { style: { ...label, color: SAGE }, isUpperCase: true },
    dates: { placement: 'below', style: { ...secondary, color: SAGE } },
    skills: ruledList,
    languages: ruledList,
  },

  createHeader(cv) {
    const box = createIdentity(cv, identity, MAIN_WIDTH);
    const ruleY = MARGIN + box.height + 14;
    const radius = avatar.diameter / 2;
    return {
      nodes: [
        positionBox(box, MARGIN, MARGIN),
        createRule(MARGIN, MARGIN + MAIN_WIDTH, ruleY, { stroke: FOREST, strokeWidth: 1.6 }),
      ],
      avatar: createAvatar(cv, avatar, (PANEL_X + PAGE_WIDTH) / 2 - radius, PANEL_TOP - radius),
      mainTop: ruleY + 18,
      sidebarTop: PANEL_TOP + radius + 20,
    };
  },

  createBackground({ isFirstPage, sidebar }) {
    const x = isFirstPage || sidebar ? PANEL_X : PAGE_WIDTH - STRIPE_WIDTH;
    const y = isFirstPage ? PANEL_TOP : 0;
    const bounds = { x, y, width: PAGE_WIDTH - x, height: PAGE_HEIGHT - y };
    return [createRectangle(bounds, { fill: FOREST })];
  },
};
