import { createBlankCv } from '../../src/cv/blankCv';
import { createBlankEntry } from '../../src/cv/items';
import { normalizeEntry } from '../../src/cv/normalization';
import {
  findEntryErrors,
  findInvalidTextField,
  findTextFieldError,
  findTitleError,
} from '../../src/cv/validation';

const ITEM_ID = '5540257e-3860-4c51-99cf-2643a4db4b0a';
const JOB = { role: 'Analyst', organization: 'Mavi Kargo', startMonth: '2023-02' };

function findErrors(section, values) {
  const { item } = createBlankEntry(section, ITEM_ID);
  return findEntryErrors(normalizeEntry({ section, item: { ...item, ...values } }));
}

describe('findEntryErrors', () => {
  it('accepts a job with a role, a company and a start', () => {
    expect(findErrors('experience', JOB)).toEqual({});
  });

  it('names each missing field of a job', () => {
    expect(findErrors('experience', { role: '  ' })).toEqual({
      role: { code: 'required' },
      organization: { code: 'required' },
      startMonth: { code: 'required' },
    });
  });

  it('refuses an end before the start', () => {
    expect(findErrors('experience', { ...JOB, endMonth: '2022-12' })).toEqual({
      endMonth: { code: 'end_before_start' },
    });
  });

  it('gives the limit for a ninth bullet', () => {
    expect(findErrors('experience', { ...JOB, bullets: Array(9).fill('Text') })).toEqual({
      bullets: { code: 'too_many', limit: 8 },
    });
  });

  it('gives the limit for a long skill', () => {
    expect(findErrors('skills', { name: 'x'.repeat(41) })).toEqual({
      name: { code: 'too_long', limit: 40 },
    });
  });

  // eslint-disable-next-line no-script-url -- the input under test
  it.each(['javascript:alert(1)', 'mailto:a@example.com', 'ftp://example.com', 'my site'])(
    'refuses the link %s',
    url => {
      expect(findErrors('links', { url })).toEqual({ url: { code: 'invalid_url' } });
    },
  );
});

describe('text fields', () => {
  it.each(['ada', 'ada@example', 'ada @example.com'])('refuses the email %s', email => {
    expect(findTextFieldError('email', email)).toEqual({ code: 'invalid_email' });
  });

  it('accepts a CV without a name, which only export needs', () => {
    expect(findInvalidTextField(createBlankCv('Main', 'en'))).toBeUndefined();
  });

  it('finds a summary over its limit', () => {
    expect(
      findInvalidTextField({ ...createBlankCv('Main', 'en'), summary: 'x'.repeat(1501) }),
    ).toBe('summary');
  });

  it('takes a title of spaces as missing', () => {
    expect(findTitleError('   ')).toEqual({ code: 'required' });
  });
});
