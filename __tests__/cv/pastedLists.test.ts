import { findNewSkills, splitBullets } from '../../src/cv/pastedLists';

describe('splitBullets', () => {
  it.each([
    ['splits plain lines', 'One\nTwo', ['One', 'Two']],
    [
      'removes mixed marks',
      '• One\r\n- Two\r\n* Three\r\n–\tFour',
      ['One', 'Two', 'Three', 'Four'],
    ],
    ["removes Word's symbol-font mark", '\uF0B7\tOne\n\uF0B7\tTwo', ['One', 'Two']],
    ['removes the numbers of a numbered list', '1. One\n2) Two', ['One', 'Two']],
    [
      'joins the wrapped lines of a marked list',
      '• Cut costs\nby half\n• Two',
      ['Cut costs by half', 'Two'],
    ],
    ['joins a mark with the text on the next line', '•\nOne\n•\nTwo', ['One', 'Two']],
    ['keeps the sign of a number', '-5% churn', ['-5% churn']],
    ['keeps a Turkish ordinal', '3. sınıflara ders verdim', ['3. sınıflara ders verdim']],
    ['skips empty lines', '\n\nOne\n\n', ['One']],
  ])('%s', (_, text, expected) => {
    expect(splitBullets(text)).toEqual(expected);
  });
});

describe('findNewSkills', () => {
  it.each([
    ['splits at commas and semicolons', ' Swift,Kotlin ; CI/CD, ', ['Swift', 'Kotlin', 'CI/CD']],
    ['splits a marked list', '- Swift\n• C++', ['Swift', 'C++']],
    ['splits at separator dots and bars', 'Swift · Go | Rust', ['Swift', 'Go', 'Rust']],
    [
      'keeps a list in parentheses whole',
      'Office (Word, Excel), SQL',
      ['Office (Word, Excel)', 'SQL'],
    ],
    ['takes a repeated skill once', 'İletişim, iletişim', ['İletişim']],
  ])('%s', (_, text, expected) => {
    expect(findNewSkills(text, [])).toEqual(expected);
  });

  it('skips a skill that the CV already has', () => {
    expect(findNewSkills('sql, Go', [{ id: 'id', name: 'SQL' }])).toEqual(['Go']);
  });
});
