import { randomUUID } from 'node:crypto';
import { createBlankCv } from '../../src/cv/blankCv';
import { createCandidates } from '../../src/cv/importCandidates';
import {
  checkCandidates,
  createReview,
  createReviewOperations,
  fixCandidate,
  uncheckCandidates,
} from '../../src/cv/importReview';
import { applyOperations } from '../../src/cv/operations';
import { LIMITS, zCvContent } from '../../src/generated';
import {
  createAddOperation,
  createJobOperation,
  createSetOperation,
  createSkillOperations,
  createUndatedJobOperation,
  JOB_VALUES,
} from '../support/importFixtures';

function startReview(operations, cvFields = {}) {
  const cv = { ...createBlankCv('Main', 'en'), ...cvFields };
  return createReview(createCandidates(operations, randomUUID), cv);
}

function getResult(review) {
  return applyOperations(review.cv, createReviewOperations(review), randomUUID);
}

function createItem(values) {
  return { id: randomUUID(), ...values };
}

describe('applying a review', () => {
  it('sets fields and appends items after those of the CV', () => {
    const review = startReview(
      [createSetOperation({ email: 'new@example.com' }), ...createSkillOperations(['Kotlin'])],
      {
        email: 'old@example.com',
        skills: [createItem({ name: 'Swift' })],
      },
    );

    expect(getResult(review)).toMatchObject({
      email: 'new@example.com',
      skills: [{ name: 'Swift' }, { name: 'Kotlin' }],
    });
  });

  it('puts a newer job before the older ones of the CV', () => {
    const olderJob = createItem({ ...JOB_VALUES, role: 'Intern', startMonth: '2015-06' });

    const { experience } = getResult(
      startReview([createJobOperation()], { experience: [olderJob] }),
    );

    expect(experience.map(job => job.role)).toEqual(['Head of Mobile', 'Intern']);
  });

  it('leaves out what the user unchecked', () => {
    const review = startReview(createSkillOperations(['Swift', 'Kotlin']));

    const { skills } = getResult(uncheckCandidates(review, [review.candidates[0]]));

    expect(skills).toMatchObject([{ name: 'Kotlin' }]);
  });

  it('gives a CV that can be saved', () => {
    const review = startReview([createJobOperation(), createUndatedJobOperation()]);

    expect(zCvContent.safeParse(getResult(review)).error).toBeUndefined();
  });

  it('adds a skill that the PDF lists twice once', () => {
    const review = startReview(createSkillOperations(['Swift', 'SWIFT']));

    expect(getResult(review).skills).toMatchObject([{ name: 'Swift' }]);
  });
});

describe('what the CV already has', () => {
  it('is everything, when the same PDF is imported again', () => {
    const operations = [
      createSetOperation({ fullName: 'Deniz' }),
      createJobOperation(),
      ...createSkillOperations(['Swift']),
    ];

    const secondReview = startReview(operations, getResult(startReview(operations)));

    expect(secondReview.checkedIds.size).toBe(0);
  });

  it.each([
    ['a skill in another letter case', 'skills', { name: 'İLETİŞİM' }, { name: 'iletişim' }],
    [
      'a job dated by year only',
      'experience',
      { ...JOB_VALUES, startMonth: '2021-06' },
      JOB_VALUES,
    ],
    [
      'a job that has no date in the PDF',
      'experience',
      JOB_VALUES,
      { ...JOB_VALUES, startMonth: null },
    ],
    [
      'a language at another level',
      'languages',
      { language: 'German', level: 'basic' },
      { language: 'German', level: 'fluent' },
    ],
    [
      'a link with www',
      'links',
      { kind: 'github', url: 'https://github.com/d' },
      { kind: 'github', url: 'https://www.github.com/d/' },
    ],
  ])('includes %s', (_name, section, cvValues, pdfValues) => {
    const review = startReview([createAddOperation(section, pdfValues)], {
      [section]: [createItem(cvValues)],
    });

    expect(review.duplicates.size).toBe(1);
  });

  it.each([
    ['another role at the same company', { role: 'iOS Developer' }],
    ['a second period in the same role', { startMonth: '2016-01' }],
  ])('does not include %s', (_name, overrides) => {
    const review = startReview([createJobOperation(overrides)], {
      experience: [createItem(JOB_VALUES)],
    });

    expect(review.duplicates.size).toBe(0);
  });

  it('is replaced in place when the user checks it', () => {
    const job = createItem(JOB_VALUES);
    const review = startReview([createJobOperation({ bullets: ['Led'] })], { experience: [job] });

    const { experience } = getResult(checkCandidates(review, review.candidates));

    expect(experience).toEqual([{ ...job, bullets: ['Led'] }]);
  });

  it('stands for only one of two similar items', () => {
    const operations = [
      createJobOperation({ city: 'London' }),
      createJobOperation({ city: 'Leeds' }),
    ];
    const review = startReview(operations, { experience: [createItem(JOB_VALUES)] });

    const { experience } = getResult(checkCandidates(review, review.candidates));

    expect(experience.map(job => job.city)).toEqual(['London', 'Leeds']);
  });
});

describe('a marked item', () => {
  it('cannot be checked', () => {
    const review = startReview([createUndatedJobOperation()]);

    expect(checkCandidates(review, review.candidates).checkedIds.size).toBe(0);
  });

  it('is applied once it is fixed', () => {
    const review = startReview([createUndatedJobOperation()]);
    const [candidate] = review.candidates;
    const item = { ...candidate.entry.item, startMonth: '2019-05' };

    const fixedReview = fixCandidate(review, {
      ...candidate,
      entry: { section: 'experience', item },
    });

    expect(getResult(fixedReview).experience).toEqual([{ ...item, id: expect.any(String) }]);
  });
});

describe('a section near its limit', () => {
  const skills = Array.from({ length: LIMITS.itemCount.skills - 1 }, (_, index) =>
    createItem({ name: `Skill ${index}` }),
  );

  it('takes only the items that fit', () => {
    const review = startReview(createSkillOperations(['Swift', 'Kotlin']), { skills });

    expect(getResult(review).skills.slice(skills.length)).toMatchObject([{ name: 'Swift' }]);
  });

  it('takes another item after one is unchecked', () => {
    const review = startReview(createSkillOperations(['Swift', 'Kotlin']), { skills });
    const [swift, kotlin] = review.candidates;

    const result = getResult(checkCandidates(uncheckCandidates(review, [swift]), [kotlin]));

    expect(result.skills.slice(skills.length)).toMatchObject([{ name: 'Kotlin' }]);
  });
});
