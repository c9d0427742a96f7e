import { alignBox, decorateBox, positionBox, type Box } from '../layout/box';
import { CONTENT_WIDTH, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from '../layout/page';
import { createDiamond, createRectangle, createRule } from '../layout/shapes';
import { createAvatar, type AvatarStyle } from './blocks/avatar';
import { createIdentity, type IdentityStyle } from './blocks/header';
import { createStyle, INK, MUTED, STANDARD_SECTIONS, WIDE_TRACKING } from './blocks/styles';
import type { Template } from './template';

const BLACK = '#16140F';
const GOLD = '#C9A75D';
const DARK_GOLD = '#80621C';
const PANEL_INSET = 34;

const secondary = createStyle('Montserrat-Regular', 9.5, 13.5, MUTED, -0.01);
const identity: IdentityStyle = {
  name: createStyle('CormorantGaramond-SemiBold', 35, 42, GOLD, 0.02),
  headline: createStyle('Montserrat-Regular', 10.5, 15, '#F3EBD8', WIDE_TRACKING),
  contact: createStyle('Montserrat-Regular', 8.5, 12.5, '#CFC8B8'),
  align: 'center',
};
const avatar: AvatarStyle = {
  diameter: 60,
  fill: BLACK,
  font: 'CormorantGaramond-SemiBold',
  color: GOLD,
  ring: { color: GOLD, width: 1.4 },
};

function decorateHeading(label: Box, width: number): Box {
  const y = label.height / 2;
  const ornaments = [-1, 1].flatMap(side => {
    const x = width / 2 + side * (label.width / 2 + 11);
    return [
      createDiamond(x, y, 2.4, { fill: GOLD }),
      createRule(x + side * 6, x + side * 34, y, { stroke: GOLD, strokeWidth: 0.6 }),
    ];
  });
  return decorateBox(alignBox(label, width, 'center'), ornaments);
}

function createFrame(inset: number, strokeWidth: number) {
  const bounds = {
    x: inset,
    y: inset,
    width: PAGE_WIDTH - 2 * inset,
    height: PAGE_HEIGHT - 2 * inset,
  };
  return createRectangle(bounds, { stroke: GOLD, strokeWidth });
}

export const luxe: Template = {
  main: {
    x: MARGIN,
    width: CONTENT_WIDTH,
    sections: STANDARD_SECTIONS,
    body: { ...secondary, color: INK },
    title: createStyle('Montserrat-SemiBold', 10, 14, BLACK),
    subtitle: secondary,
    link: { ...secondary, color: DARK_GOLD },
    heading: {
      style: createStyle('CormorantGaramond-SemiBold', 13.5, 16, DARK_GOLD, WIDE_TRACKING),
      isUpperCase: true,
      decorate: decorateHeading,
    },
    dates: { placement: 'right', style: { ...secondary, size: 9 }, leaderColor: GOLD },
    bulletColor: GOLD,
    skills: { kind: 'grid', columnCount: 3, markerColor: GOLD },
    languages: { kind: 'grid', columnCount: 3, markerColor: GOLD },
    spacing: { aboveHeading: 18, belowHeading: 6, betweenEntries: 11 },
  },

  createHeader(cv) {
    const radius = avatar.diameter / 2;
    const box = createIdentity(cv, identity, CONTENT_WIDTH);
    const bottom = MARGIN + box.height + 10 + radius;
    const bounds = {
      x: PANEL_INSET,
      y: PANEL_INSET,
      width: PAGE_WIDTH - 2 * PANEL_INSET,
      height: bottom - PANEL_INSET,
    };
    return {
      nodes: [createRectangle(bounds, { fill: BLACK }), positionBox(box, MARGIN, MARGIN)],
      avatar: createAvatar(cv, avatar, PAGE_WIDTH / 2 - radius, bottom - radius),
      mainTop: bottom + radius + 12,
    };
  },

  createBackground() {
    return [createFrame(22, 1.3), createFrame(25.5, 0.4)];
  },
};
