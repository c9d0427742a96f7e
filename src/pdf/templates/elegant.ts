import { CONTENT_WIDTH, MARGIN } from '../layout/page';
import { createCenteredHeader } from './blocks/header';
import { addRulesAround } from './blocks/headings';
import { createStyle, MUTED, STANDARD_SECTIONS } from './blocks/styles';
import type { Template } from './template';

const WINE = '#7A2E45';
const ROSE = '#C49AA7';
const INSET = 30;
const COLUMN_WIDTH = CONTENT_WIDTH - 2 * INSET;

const secondary = createStyle('EBGaramond-Italic', 11, 13.5, MUTED);

export const elegant: Template = {
  main: {
    x: MARGIN + INSET,
    width: COLUMN_WIDTH,
    sections: STANDARD_SECTIONS,
    align: 'center',
    body: createStyle('EBGaramond-Regular', 11, 13.5),
    title: createStyle('EBGaramond-SemiBold', 11.8, 14.5),
    subtitle: secondary,
    link: createStyle('EBGaramond-Regular', 11, 13.5, WINE),
    heading: {
      style: createStyle('EBGaramond-Italic', 15, 17, WINE, 0.02),
      decorate: (label, width) => addRulesAround(label, width, { stroke: ROSE, strokeWidth: 0.6 }),
    },
    dates: { placement: 'inline', style: secondary },
    bulletColor: WINE,
    skills: { kind: 'inline', separator: '·' },
    languages: { kind: 'inline', separator: '·' },
    spacing: { aboveHeading: 16, belowHeading: 5, betweenEntries: 10 },
  },

  createHeader(cv) {
    const header = createCenteredHeader(
      cv,
      {
        name: createStyle('CormorantGaramond-SemiBold', 35, 40, WINE),
        headline: createStyle('EBGaramond-Italic', 14, 17, MUTED),
        contact: createStyle('EBGaramond-Regular', 10.3, 13, MUTED),
      },
      {
        diameter: 62,
        fill: '#F7EFF1',
        font: 'CormorantGaramond-SemiBold',
        color: WINE,
        ring: { color: ROSE, width: 0.8 },
      },
      COLUMN_WIDTH,
    );
    return { ...header, mainTop: header.bottom + 14 };
  },
};
