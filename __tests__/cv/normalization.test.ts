import { createBlankCv } from '../../src/cv/blankCv';
import { createBlankEntry } from '../../src/cv/items';
import {
  normalizeEntry,
  normalizeLine,
  normalizeTextField,
  normalizeUrl,
} from '../../src/cv/normalization';

describe('normalizeLine', () => {
  it.each([
    ['trims and collapses white space', '  Ada \u00A0\t Lovelace\n', 'Ada Lovelace'],
    ['composes decomposed letters', 'Şişli'.normalize('NFD'), 'Şişli'],
    ['removes the direction marks around a copied phone number', '\u202A+90 555\u202C', '+90 555'],
    ['removes NUL and lone surrogates', 'A\u0000d\uD800a', 'Ada'],
    ['keeps an emoji whole', 'Launch 🚀', 'Launch 🚀'],
  ])('%s', (_, text, expected) => {
    expect(normalizeLine(text)).toBe(expected);
  });
});

describe('normalizeUrl', () => {
  it.each([
    ['adds a missing scheme', ' linkedin.com/in/x ', 'https://linkedin.com/in/x'],
    ['does not take a port for a scheme', 'example.com:8080/cv', 'https://example.com:8080/cv'],
    ['lowers a capitalized scheme', 'Https://Example.com', 'https://Example.com'],
    ['keeps http', 'http://example.com', 'http://example.com'],
    ['leaves another scheme for validation', 'ftp://example.com', 'ftp://example.com'],
    ['leaves an empty address empty', '  ', ''],
  ])('%s', (_, text, expected) => {
    expect(normalizeUrl(text)).toBe(expected);
  });
});

describe('normalizeTextField', () => {
  const cv = createBlankCv('Main', 'en');

  it('turns a blank optional field into null', () => {
    expect(normalizeTextField({ ...cv, phone: '  ' }, 'phone').phone).toBeNull();
  });

  it('removes mailto: from a copied email link', () => {
    expect(normalizeTextField({ ...cv, email: 'mailto:a@example.com' }, 'email').email).toBe(
      'a@example.com',
    );
  });

  it('keeps the paragraphs of a summary', () => {
    const summary = 'One. \r\n\r\n\r\n Two.\r\n';

    expect(normalizeTextField({ ...cv, summary }, 'summary').summary).toBe('One.\n\nTwo.');
  });
});

describe('normalizeEntry', () => {
  const { item } = createBlankEntry('experience', 'id');

  it('clears the end of a current role', () => {
    const entry = {
      section: 'experience',
      item: { ...item, isCurrent: true, endMonth: '2020-01', isEndYearOnly: true },
    };

    expect(normalizeEntry(entry).item).toMatchObject({ endMonth: null, isEndYearOnly: false });
  });

  it('drops blank bullets', () => {
    const entry = { section: 'experience', item: { ...item, bullets: [' ', 'Led a team '] } };

    expect(normalizeEntry(entry).item.bullets).toEqual(['Led a team']);
  });
});
