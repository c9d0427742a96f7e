import type { CvText } from '../cvText';
import { decorateBox, padBox, stackBoxes, type Box } from '../layout/box';
import { CONTENT_RIGHT, CONTENT_WIDTH, MARGIN } from '../layout/page';
import { createRule } from '../layout/shapes';
import { createContacts, createHeaderRow, createHeadline, createName } from './blocks/header';
import { createStyle, INK, MUTED, STANDARD_SECTIONS, WHITE } from './blocks/styles';
import type { Template } from './template';

const RED = '#B3261E';

const byline = createStyle('Newsreader-Italic', 10.8, 14, RED);
const identity = {
  name: createStyle('Fraunces-SemiBold', 44, 55, INK, -0.02),
  headline: createStyle('Newsreader-SemiBold', 13, 16, RED, 0.02),
  contact: createStyle('Newsreader-Regular', 10.3, 13.5, MUTED),
};

/** The headline is drawn above the name, as a kicker, but is read after it. */
function createMasthead(cv: CvText, width: number): Box {
  const kicker = createHeadline(cv, identity, width);
  const name = padBox(createName(cv.name, identity, width), { top: kicker.height });
  const height = Math.max(name.height, kicker.height);
  const title = { ...name, height, nodes: [...name.nodes, ...kicker.nodes] };
  return stackBoxes([title, createContacts(cv, identity, width)], 2);
}

function decorateHeading(label: Box, width: number): Box {
  return decorateBox(padBox(label, { top: 6 }), [
    createRule(0, width, 0, { stroke: INK, strokeWidth: 0.8 }),
  ]);
}

export const editorial: Template = {
  main: {
    x: MARGIN,
    width: CONTENT_WIDTH,
    sections: STANDARD_SECTIONS,
    body: createStyle('Newsreader-Regular', 10.8, 14),
    title: createStyle('Newsreader-SemiBold', 12, 15),
    subtitle: byline,
    link: createStyle('Newsreader-Regular', 10.8, 14),
    lead: createStyle('Newsreader-Regular', 13.5, 18),
    heading: { style: createStyle('Fraunces-SemiBold', 15.5, 19), decorate: decorateHeading },
    dates: { placement: 'inline', style: byline, separator: '/' },
    bulletColor: INK,
    skills: { kind: 'grid', columnCount: 3 },
    languages: { kind: 'grid', columnCount: 3 },
    spacing: { aboveHeading: 16, belowHeading: 4, betweenEntries: 10 },
  },

  createHeader(cv) {
    const { nodes, avatar, bottom } = createHeaderRow(cv, {
      avatar: { diameter: 68, fill: INK, font: 'Fraunces-SemiBold', color: WHITE },
      avatarSide: 'right',
      createIdentityBox: width => createMasthead(cv, width),
    });
    const ruleY = bottom + 14;
    const rule = createRule(MARGIN, CONTENT_RIGHT, ruleY, { stroke: INK, strokeWidth: 3 });
    // Without a lead, the rule of the first heading completes a thick and thin pair.
    return { nodes: [...nodes, rule], avatar, mainTop: ruleY + (cv.summary ? 14 : 4) };
  },
};
