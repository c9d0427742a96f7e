import type { Language } from '../../generated';
import type { Contact, CvText } from '../cvText';
import { arrangeRow, decorateBox, padBox, stackBoxes, tagBox, type Box } from '../layout/box';
import { flattenNodes } from '../layout/flattenNodes';
import { CONTENT_WIDTH, MARGIN } from '../layout/page';
import { createRectangle, createShape, lineTo, moveTo } from '../layout/shapes';
import { createText } from '../layout/text';
import { createHeaderRow, createHeadline, createName } from './blocks/header';
import { addRuleAfter } from './blocks/headings';
import { createLinkedText } from './blocks/inlineText';
import { createStyle, INK, MUTED, SKILLS_FIRST_SECTIONS } from './blocks/styles';
import type { Template } from './template';

const GREEN = '#116329';
const CURSOR_SPACE = 20;
const CONTACT_KEY_WIDTH = 58;
const CONTACT_KEYS: Record<Language, Record<Contact['field'], string>> = {
  en: { email: 'email', phone: 'phone', location: 'location' },
  tr: { email: 'e-posta', phone: 'telefon', location: 'konum' },
};

const code = createStyle('FiraCode-Regular', 8.6, 12.5, MUTED);
const identity = {
  name: createStyle('FiraCode-Bold', 27, 32, INK, -0.03),
  headline: createStyle('FiraCode-Regular', 11.5, 16, GREEN),
  contact: code,
};

function addCursor(name: Box): Box {
  const lastRun = flattenNodes(name.nodes).pop();
  if (lastRun?.kind !== 'text') {
    return name;
  }
  const { x, y, width, size } = lastRun;
  const bounds = {
    x: x + width + size * 0.2,
    y: y - size * 0.76,
    width: size * 0.44,
    height: size * 0.84,
  };
  return decorateBox(name, [createRectangle(bounds, { fill: GREEN })]);
}

function createContactTable(cv: CvText, width: number): Box {
  const rows = cv.contacts.map(contact => {
    const key = createText(
      CONTACT_KEYS[cv.language][contact.field],
      { ...code, color: GREEN },
      width,
    );
    const value = createLinkedText(contact, code, width - CONTACT_KEY_WIDTH);
    const row = arrangeRow([
      { box: key, x: 0 },
      { box: value, x: CONTACT_KEY_WIDTH },
    ]);
    return tagBox(row, { role: 'P' });
  });
  return stackBoxes(rows);
}

function decorateHeading(label: Box, width: number): Box {
  const y = label.height / 2;
  const path = [moveTo(0.8, y - 3.2), lineTo(5, y), lineTo(0.8, y + 3.2)];
  const chevron = createShape(path, { stroke: GREEN, strokeWidth: 1.4 });
  const prompt = decorateBox(padBox(label, { left: 11 }), [chevron]);
  return addRuleAfter(prompt, width, { stroke: '#8C959F', strokeWidth: 0.7, dash: [3, 2] });
}

export const developer: Template = {
  main: {
    x: MARGIN,
    width: CONTENT_WIDTH,
    sections: SKILLS_FIRST_SECTIONS,
    body: createStyle('Inter-Regular', 9.5, 14),
    title: createStyle('Inter-SemiBold', 10.3, 14.5),
    subtitle: createStyle('Inter-Regular', 9.5, 14, MUTED),
    link: { ...code, color: GREEN, lineHeight: 14 },
    heading: { style: createStyle('FiraCode-Bold', 11.5, 15, GREEN), decorate: decorateHeading },
    dates: { placement: 'right', style: code },
    bulletColor: GREEN,
    skills: { kind: 'tags', style: { ...code, color: INK }, paint: { fill: '#EEF1F4' }, radius: 3 },
    languages: { kind: 'grid', columnCount: 3 },
    spacing: { aboveHeading: 19, belowHeading: 7, betweenEntries: 11 },
  },

  createHeader(cv) {
    const header = createHeaderRow(cv, {
      avatar: { diameter: 66, fill: '#E3F4E8', font: 'FiraCode-Bold', color: GREEN },
      avatarSide: 'right',
      createIdentityBox: width =>
        stackBoxes([
          addCursor(createName(cv.name, identity, width - CURSOR_SPACE)),
          padBox(createHeadline(cv, identity, width), { top: 2 }),
          padBox(createContactTable(cv, width), { top: 6 }),
        ]),
    });
    return { ...header, mainTop: header.bottom + 20 };
  },
};
