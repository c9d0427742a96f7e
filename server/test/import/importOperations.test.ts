import { describe, expect, it } from 'vitest';
import { createImportOperations } from '../../src/import/importOperations.js';
import { operationSchema } from '../../src/operations/operationSchema.js';
import { createExtraction, createJob } from './support/extraction.js';

function createOperations(overrides) {
  return createImportOperations(createExtraction(overrides));
}

describe('import operations', () => {
  it('sets each personal field in an operation of its own', () => {
    const operations = createOperations({
      fullName: 'Deniz Whitfield',
      email: 'deniz@example.com',
    });

    expect(operations.map(({ values }) => values)).toEqual([
      { fullName: 'Deniz Whitfield' },
      { email: 'deniz@example.com' },
    ]);
  });

  it("are the assistant's operations when nothing needs a fix", () => {
    const [operation] = createOperations({ experience: [createJob()] });

    expect(operationSchema.parse(operation)).toEqual(operation);
  });

  it('stores a bare year as January with the year-only flag', () => {
    const [{ values }] = createOperations({ experience: [createJob({ startDate: '2019' })] });

    expect(values).toMatchObject({ startMonth: '2019-01', isStartYearOnly: true });
  });

  it.each([
    [
      'a job without a start date',
      { experience: [createJob({ startDate: null })] },
      'startMonth',
      'required',
    ],
    ['a job without a role', { experience: [createJob({ role: '' })] }, 'role', 'required'],
    [
      'a ninth bullet',
      { experience: [createJob({ bullets: Array(9).fill('Led') })] },
      'bullets',
      'too_many',
    ],
    [
      'a long bullet',
      { experience: [createJob({ bullets: ['a'.repeat(301)] })] },
      'bullets.0',
      'too_long',
    ],
    [
      'an end before the start',
      { experience: [createJob({ endDate: '2019-01', isCurrent: false })] },
      'endMonth',
      'end_before_start',
    ],
    ['a long skill', { skills: [{ name: 'a'.repeat(41) }] }, 'name', 'too_long'],
    [
      'a language without a level',
      { languages: [{ language: 'German', level: null }] },
      'level',
      'required',
    ],
    ['a long summary', { summary: 'a'.repeat(1501) }, 'summary', 'too_long'],
  ])('marks %s', (_name, overrides, field, code) => {
    const [operation] = createOperations(overrides);

    expect(operation.validationErrors).toEqual([{ field, code }]);
  });

  it('cuts nothing from a marked job', () => {
    const bullets = Array(12).fill('a'.repeat(400));

    const [{ values }] = createOperations({ experience: [createJob({ bullets })] });

    expect(values.bullets).toEqual(bullets);
  });
});
