import { TEMPLATE_IDS } from '../../src/cv/templates';
import { createText } from '../../src/pdf/layout/text';
import { createCv, createJob, createLinks, createSkills } from './support/cvBuilders';
import { findTextOutsideMargins } from './support/faults';
import { layoutPages } from './support/readPages';

// Every character of this style is 6 points wide.
const MONOSPACE = { font: 'FiraCode-Regular', size: 10, lineHeight: 12, color: '#000000' };

function wrapText(text, characterCount, options) {
  return createText(text, MONOSPACE, characterCount * 6, options).nodes.map(line => line.text);
}

describe('a paragraph', () => {
  it('fills each line with as many words as fit', () => {
    expect(wrapText('aa bb cc dd ee ff', 8)).toEqual(['aa bb cc ', 'dd ee ff ']);
  });

  it('does not end with one word on its own', () => {
    expect(wrapText('aa bb cc dd ee ff', 14)).toEqual(['aa bb cc dd ', 'ee ff ']);
  });

  it('has lines of even length when it is centred', () => {
    expect(wrapText('aa bb cc dd ee ff', 14, { align: 'center' })).toEqual([
      'aa bb cc ',
      'dd ee ff ',
    ]);
  });
});

describe('a word wider than its column', () => {
  it('stays whole in smaller type when it nearly fits', () => {
    expect(wrapText('example.com', 10)).toEqual(['example.com ']);
  });

  it('breaks before punctuation, so that no line ends with a hyphen', () => {
    expect(wrapText('example.com/long-path-name', 12)).toEqual([
      'example.com',
      '/long-path',
      '-name ',
    ]);
  });

  it('breaks between letters when it has no punctuation', () => {
    expect(wrapText('abcdefghijklmnop', 8)).toEqual(['abcdefgh', 'ijklmnop ']);
  });
});

describe.each(TEMPLATE_IDS)('long tokens in the %s template', templateId => {
  const address = `example.com/${'segment/'.repeat(18)}123456`;
  const email = `${'a'.repeat(56)}@example.com`;
  const skill = 'W'.repeat(40);
  const cv = createCv({
    templateId,
    email,
    experience: [createJob('Analyst')],
    skills: createSkills([skill]),
    links: createLinks([`https://${address}`]),
  });

  it('wrap inside the margins', () => {
    expect(findTextOutsideMargins(layoutPages(cv))).toEqual([]);
  });

  it('gain no hyphen or space', () => {
    const [{ text }] = layoutPages(cv);

    expect(text.split(' ')).toEqual(expect.arrayContaining([address, email, skill]));
  });
});
