import { decorateBox } from '../layout/box';
import { CONTENT_WIDTH, MARGIN } from '../layout/page';
import { createRoundedRectangle } from '../layout/shapes';
import { createHeaderRow, createIdentity } from './blocks/header';
import { createStyle, INK, MUTED, STANDARD_SECTIONS, WHITE } from './blocks/styles';
import type { Template } from './template';

const FJORD = '#3B6473';
const MIST = '#EAF0F2';
const GUTTER_WIDTH = 104;

const identity = {
  name: createStyle('Manrope-Bold', 27, 33, '#24414C', -0.005),
  headline: createStyle('Manrope-Regular', 12.5, 17, FJORD),
  contact: createStyle('Manrope-Regular', 9, 13, MUTED),
};

export const nordic: Template = {
  main: {
    x: MARGIN + GUTTER_WIDTH,
    width: CONTENT_WIDTH - GUTTER_WIDTH,
    gutterWidth: GUTTER_WIDTH,
    sections: STANDARD_SECTIONS,
    body: createStyle('Manrope-Regular', 9.6, 14, INK, 0.01),
    title: createStyle('Manrope-Bold', 10.3, 14.5),
    subtitle: createStyle('Manrope-Regular', 9.6, 14, MUTED, 0.01),
    link: createStyle('Manrope-Regular', 9.6, 14, FJORD, 0.01),
    heading: {
      style: createStyle('Manrope-Bold', 12.5, 16, FJORD),
      decorate: label => {
        const bar = {
          x: -GUTTER_WIDTH,
          y: label.height / 2 - 1,
          width: GUTTER_WIDTH - 14,
          height: 3.4,
        };
        return decorateBox(label, [createRoundedRectangle(bar, 1.7, { fill: '#A5BDC6' })]);
      },
    },
    dates: { placement: 'gutter', style: createStyle('Manrope-Regular', 8.5, 12, MUTED) },
    bulletColor: FJORD,
    skills: { kind: 'grid', columnCount: 3 },
    languages: { kind: 'grid', columnCount: 3 },
    spacing: { aboveHeading: 19, belowHeading: 6, betweenEntries: 11 },
  },

  createHeader(cv) {
    const { nodes, avatar, bottom } = createHeaderRow(cv, {
      avatar: { diameter: 68, fill: FJORD, font: 'Manrope-Bold', color: WHITE },
      avatarSide: 'left',
      inset: 18,
      gap: GUTTER_WIDTH - 68 - 18,
      createIdentityBox: width => createIdentity(cv, identity, width),
    });
    const bounds = { x: MARGIN, y: MARGIN, width: CONTENT_WIDTH, height: bottom - MARGIN };
    const panel = createRoundedRectangle(bounds, 12, { fill: MIST });
    return { nodes: [panel, ...nodes], avatar, mainTop: bottom + 20 };
  },
};
