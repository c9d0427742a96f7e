import { formatDate, formatShortDate, formatTime, getRelativeDay } from '../../src/i18n/dateFormat';

/** `localTime` has no offset, so each test reads the same in every time zone. */
function toTimestamp(localTime: string): string {
  return new Date(localTime).toISOString();
}

const NOW_MS = Date.parse('2027-03-01T00:10');

describe('date formats', () => {
  it('writes the local time on a 24-hour clock', () => {
    expect(formatTime(toTimestamp('2027-02-09T15:05'), 'en')).toBe('15:05');
  });

  it.each([
    ['en', '9 February 2027'],
    ['tr', '9 Şubat 2027'],
  ])('writes a full date in %s', (language, expected) => {
    expect(formatDate(toTimestamp('2027-02-09T15:05'), language)).toBe(expected);
  });

  it.each([
    ['2027-01-06T12:00', '6 Jan'],
    ['2026-12-12T12:00', '12 Dec 2026'],
  ])(
    'adds the year to the short form of %s only outside the current year',
    (localTime, expected) => {
      expect(formatShortDate(toTimestamp(localTime), 'en', NOW_MS)).toBe(expected);
    },
  );

  it.each([
    ['2027-03-01T00:00', 'today'],
    ['2027-02-28T23:59', 'yesterday'],
    ['2027-02-28T00:00', 'yesterday'],
    ['2027-02-27T23:59', 'other'],
    ['2026-03-01T00:05', 'other'],
  ])('classifies %s as %s just after midnight on 1 March 2027', (localTime, expected) => {
    expect(getRelativeDay(toTimestamp(localTime), NOW_MS)).toBe(expected);
  });
});
