import { getPdfFileName } from '../../src/pdf/fileName';

describe('getPdfFileName', () => {
  it.each([
    ['Gül Şen', 'Gul-Sen-CV.pdf'],
    ['İpek Işıkgöz'.normalize('NFD'), 'Ipek-Isikgoz-CV.pdf'],
    ["Siobhán O'Connor-Weiß", 'Siobhan-OConnor-Weiss-CV.pdf'],
    ['Łukasz Əliyev', 'Lukasz-Eliyev-CV.pdf'],
    ['../Dr. A/B: %100', 'Dr-A-B-100-CV.pdf'],
    ['東京 🚀', 'CV.pdf'],
    ['', 'CV.pdf'],
  ])('names the PDF of "%s" %s', (fullName, expected) => {
    expect(getPdfFileName({ fullName, title: 'Ürün / Büyüme: %100' })).toBe(expected);
  });

  it('shortens a very long name', () => {
    expect(getPdfFileName({ fullName: 'a'.repeat(120) })).toBe(`${'a'.repeat(60)}-CV.pdf`);
  });
});
