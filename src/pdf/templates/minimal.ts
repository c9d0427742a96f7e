import { CONTENT_WIDTH, MARGIN } from '../layout/page';
import { createHeaderRow, createIdentity } from './blocks/header';
import { createStyle, INK, MUTED, STANDARD_SECTIONS, WIDE_TRACKING } from './blocks/styles';
import type { Template } from './template';

const GUTTER_WIDTH = 106;
const AVATAR_DIAMETER = 62;

const body = createStyle('WorkSans-Regular', 9.5, 14, INK, -0.01);
const secondary = { ...body, color: MUTED };
const identity = {
  name: createStyle('WorkSans-Light', 30, 35, INK, -0.025),
  headline: createStyle('WorkSans-Regular', 12, 16, MUTED, -0.01),
  contact: createStyle('WorkSans-Regular', 9, 13, MUTED, -0.01),
};

export const minimal: Template = {
  main: {
    x: MARGIN + GUTTER_WIDTH,
    width: CONTENT_WIDTH - GUTTER_WIDTH,
    gutterWidth: GUTTER_WIDTH,
    sections: STANDARD_SECTIONS,
    body,
    title: createStyle('WorkSans-SemiBold', 10, 14.5, INK, -0.01),
    subtitle: secondary,
    link: body,
    heading: {
      style: createStyle('WorkSans-Regular', 8.5, 12, MUTED, WIDE_TRACKING),
      isUpperCase: true,
      isInGutter: true,
    },
    dates: { placement: 'inline', style: secondary },
    bulletColor: '#8C959F',
    skills: { kind: 'inline', separator: '·' },
    languages: { kind: 'inline', separator: '·' },
    spacing: { aboveHeading: 26, belowHeading: 0, betweenEntries: 13 },
  },

  createHeader(cv) {
    const header = createHeaderRow(cv, {
      avatar: { diameter: AVATAR_DIAMETER, fill: '#F0F1F3', font: 'WorkSans-Light', color: MUTED },
      avatarSide: 'left',
      gap: GUTTER_WIDTH - AVATAR_DIAMETER,
      createIdentityBox: width => createIdentity(cv, identity, width),
    });
    return { ...header, mainTop: header.bottom + 34 };
  },
};
