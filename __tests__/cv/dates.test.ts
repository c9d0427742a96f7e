import { formatDateRange, isEndBeforeStart } from '../../src/cv/dates';

function createRange(overrides) {
  return {
    startMonth: null,
    isStartYearOnly: false,
    endMonth: null,
    isEndYearOnly: false,
    ...overrides,
  };
}

describe('formatDateRange', () => {
  it.each([
    ['two months', { startMonth: '2021-01', endMonth: '2023-12' }, 'en', 'Jan 2021 – Dec 2023'],
    ['Turkish months', { startMonth: '2021-02', endMonth: '2023-08' }, 'tr', 'Şub 2021 – Ağu 2023'],
    ['a current role', { startMonth: '2021-01', isCurrent: true }, 'en', 'Jan 2021 – Present'],
    [
      'a current role in Turkish',
      { startMonth: '2021-01', isCurrent: true },
      'tr',
      'Oca 2021 – Halen',
    ],
    [
      'bare years without January',
      { startMonth: '2019-01', isStartYearOnly: true, endMonth: '2021-01', isEndYearOnly: true },
      'en',
      '2019 – 2021',
    ],
    ['equal ends once', { startMonth: '2020-06', endMonth: '2020-06' }, 'en', 'Jun 2020'],
    ['an end without a start', { endMonth: '2018-06' }, 'en', 'Jun 2018'],
    ['no date as an empty string', {}, 'en', ''],
  ])('writes %s', (_, range, language, expected) => {
    expect(formatDateRange(createRange(range), language)).toBe(expected);
  });
});

describe('isEndBeforeStart', () => {
  it('detects an end in an earlier month', () => {
    expect(isEndBeforeStart(createRange({ startMonth: '2023-02', endMonth: '2023-01' }))).toBe(
      true,
    );
  });

  it('accepts an end in the month of the start', () => {
    expect(isEndBeforeStart(createRange({ startMonth: '2023-02', endMonth: '2023-02' }))).toBe(
      false,
    );
  });

  it('compares a year-only end as December', () => {
    const range = createRange({ startMonth: '2023-11', endMonth: '2023-01', isEndYearOnly: true });

    expect(isEndBeforeStart(range)).toBe(false);
  });
});
