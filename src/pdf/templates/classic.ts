import { CONTENT_WIDTH, MARGIN } from '../layout/page';
import { createCenteredHeader } from './blocks/header';
import { addRuleBelow } from './blocks/headings';
import { createStyle, INK, MUTED, STANDARD_SECTIONS, WHITE, WIDE_TRACKING } from './blocks/styles';
import type { Template } from './template';

const body = createStyle('NotoSerif-Regular', 9.5, 13.5);
const secondary = createStyle('NotoSerif-Italic', 9.5, 13.5, MUTED);

export const classic: Template = {
  main: {
    x: MARGIN,
    width: CONTENT_WIDTH,
    sections: STANDARD_SECTIONS,
    body,
    title: createStyle('NotoSerif-Bold', 10.2, 14),
    subtitle: secondary,
    link: body,
    heading: {
      style: createStyle('NotoSerif-Bold', 10.5, 14, INK, WIDE_TRACKING),
      isUpperCase: true,
      decorate: (label, width) =>
        addRuleBelow(label, 0, width, 1.5, { stroke: INK, strokeWidth: 0.7 }),
    },
    dates: { placement: 'right', style: secondary },
    bulletColor: INK,
    skills: { kind: 'inline', separator: ',' },
    languages: { kind: 'inline', separator: ',' },
    spacing: { aboveHeading: 16, belowHeading: 6, betweenEntries: 9 },
  },

  createHeader(cv) {
    const header = createCenteredHeader(
      cv,
      {
        name: createStyle('NotoSerif-Bold', 27, 34),
        headline: createStyle('NotoSerif-Regular', 12.5, 17, MUTED),
        contact: createStyle('NotoSerif-Regular', 9, 13, MUTED),
      },
      {
        diameter: 58,
        fill: WHITE,
        font: 'NotoSerif-Bold',
        color: INK,
        ring: { color: INK, width: 0.8 },
      },
      CONTENT_WIDTH,
    );
    return { ...header, mainTop: header.bottom + 16 };
  },
};
