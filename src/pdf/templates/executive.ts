import { decorateBox, padBox, type Box } from '../layout/box';
import { CONTENT_WIDTH, MARGIN, PAGE_WIDTH } from '../layout/page';
import { createRectangle } from '../layout/shapes';
import { createHeaderRow, createIdentity } from './blocks/header';
import {
  createStyle,
  HAIRLINE,
  MUTED,
  SKILLS_FIRST_SECTIONS,
  WHITE,
  WIDE_TRACKING,
} from './blocks/styles';
import type { Template } from './template';

const NAVY = '#14284B';
const PALE_BLUE = '#CBD6E8';
const CONTINUATION_BAND_HEIGHT = 18;

const identity = {
  name: createStyle('NotoSerif-Bold', 29, 36, WHITE),
  headline: createStyle('Inter-Regular', 12.5, 17, WHITE),
  contact: createStyle('Inter-Regular', 9, 13, PALE_BLUE),
};

function createBand(width: number, height: number) {
  return createRectangle({ x: 0, y: 0, width, height }, { fill: NAVY });
}

function decorateHeading(label: Box, width: number): Box {
  return decorateBox(padBox(label, { left: 8 }), [createBand(width, label.height)]);
}

export const executive: Template = {
  main: {
    x: MARGIN,
    width: CONTENT_WIDTH,
    sections: SKILLS_FIRST_SECTIONS,
    body: createStyle('Inter-Regular', 9.5, 14),
    title: createStyle('NotoSerif-Bold', 11, 15, NAVY),
    subtitle: createStyle('Inter-Regular', 9.5, 14, MUTED),
    link: createStyle('Inter-Regular', 9.5, 14, NAVY),
    heading: {
      style: createStyle('NotoSerif-Bold', 9.2, 17, WHITE, WIDE_TRACKING),
      isUpperCase: true,
      decorate: decorateHeading,
    },
    dates: { placement: 'right', style: createStyle('Inter-SemiBold', 9, 14, NAVY) },
    bulletColor: NAVY,
    skills: { kind: 'grid', columnCount: 3, ruleColor: HAIRLINE },
    languages: { kind: 'grid', columnCount: 3 },
    spacing: { aboveHeading: 18, belowHeading: 7, betweenEntries: 11 },
  },

  createHeader(cv) {
    const { nodes, avatar, bottom } = createHeaderRow(cv, {
      avatar: {
        diameter: 76,
        fill: WHITE,
        font: 'NotoSerif-Bold',
        color: NAVY,
        ring: { color: WHITE, width: 2 },
      },
      avatarSide: 'right',
      createIdentityBox: width => createIdentity(cv, identity, width),
    });
    const bandHeight = bottom + 28;
    return {
      nodes: [createBand(PAGE_WIDTH, bandHeight), ...nodes],
      avatar,
      mainTop: bandHeight + 22,
    };
  },

  createBackground({ isFirstPage }) {
    return isFirstPage ? [] : [createBand(PAGE_WIDTH, CONTINUATION_BAND_HEIGHT)];
  },
};
