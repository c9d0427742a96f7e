import { describe, expect, it } from 'vitest';
import { findDates, hasOpenEndDate } from '../../src/grounding/dates.js';

const NOW = new Date('2026-10-15T12:00:00Z');

describe('findDates', () => {
  it.each([
    ['Sept. 2019', ['2019-09']],
    ['03/2021', ['2021-03']],
    ['03/2019-05/2021', ['2019-03', '2021-05']],
    ['2019 - 05/2021', ['2019', '2021-05']],
    ['2019-03 – 2021-05', ['2019-03', '2021-05']],
    ['01/03/2021 – 15.06.2022', ['2021-03', '2022-06']],
    ['06/30/2022', ['2022-06']],
    ['2019–21', ['2019', '2021']],
    ['1998–02', ['1998-02', '2002']],
    ['2019-2022', ['2019', '2022']],
    ['Jun – Aug 2020', ['2020-06', '2020-08']],
    ['Nov – Feb 2020', ['2019-11', '2020-02']],
    ['Mar ’19', ['2019-03']],
    ['March 5, 2020', ['2020-03']],
    ['Jan 2018 Mar 2020', ['2018-01', '2020-03']],
    ['Oca 2020 – Halen', ['2020-01']],
    ['ŞUBAT 2021 – AĞU 2022', ['2021-02', '2022-08']],
    ['2019 Mart 2021 Haziran', ['2019-03', '2021-06']],
    ["2020'nin ocağında", ['2020-01']],
    ['2020 yılının mayıs ayında', ['2020-05']],
  ])('reads the printed date "%s"', (text, expectedDates) => {
    expect(findDates(text, NOW)).toEqual(expectedDates);
  });

  it.each([
    ['last year', ['2025']],
    ['in March last year', ['2025-03']],
    ['since May', ['2026-05']],
    ['last December', ['2025-12']],
    ['a year ago', ['2025']],
    ['eleven months ago', ['2025-11']],
    ["I've been there for 4 years", ['2022']],
    ['bu yıl', ['2026']],
    ['geçen ay', ['2026-09']],
    ['iki sene önce', ['2024']],
    ['altı aydır', ['2026-04']],
    ["2015'te girdim, üç yıl sonra ayrıldım", ['2015', '2018']],
  ])('counts "%s" from the clock', (text, expectedDates) => {
    expect(findDates(text, NOW)).toEqual(expectedDates);
  });

  it.each(['I may apply', 'ara sıra', 'marketing', 'order 120195', 'a team of 12'])(
    'finds no date in "%s"',
    text => {
      expect(findDates(text, NOW)).toEqual([]);
    },
  );
});

describe('hasOpenEndDate', () => {
  it.each(['2020 – Present', 'Ongoing', 'Oca 2020 – Halen', 'Devam ediyor', 'Günümüz'])(
    'is true for "%s"',
    text => {
      expect(hasOpenEndDate(text)).toBe(true);
    },
  );

  it('is false for a closed range', () => {
    expect(hasOpenEndDate('2019 – 2021')).toBe(false);
  });
});
