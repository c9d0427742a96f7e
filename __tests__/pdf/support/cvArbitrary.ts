import fc from 'fast-check';
import { TEMPLATE_IDS } from '../../../src/cv/templates';
import { createCv, createEducation, createJob } from './cvBuilders';

const WORDS = [
  ...'a of led built payment onboarding infrastructure (2019–2024) R&D 99.8% e-ticaret'.split(' '),
  ...'Çağrı ışığında İzmir ₺2,5 Управление Αθήνα Nguyễn → WWWWWWWWWWWW'.split(' '),
  'example.com/a/rather/long/path?with=query&and=more#fragment',
  'x'.repeat(90),
];

/** Starts with a number, so that two values are rarely alike. Short values are the most common. */
function createTextArbitrary(maxLength) {
  const maxWordCount = Math.ceil(maxLength / 10);
  const words = fc.array(fc.constantFrom(...WORDS), { maxLength: maxWordCount, size: 'max' });
  return fc
    .tuple(fc.noBias(fc.nat(99_999)), words, fc.constantFrom(0.2, 0.4, 1))
    .map(([number, wordList, lengthRatio]) =>
      [number, ...wordList]
        .join(' ')
        .slice(0, maxLength * lengthRatio)
        .trim(),
    );
}

function createListArbitrary(fields, maxLength) {
  return fc.array(fc.record(fields), { maxLength, size: 'max' });
}

const line = createTextArbitrary(120);
const optionalLine = fc.option(line);
const url = fc
  .webUrl({ withQueryParameters: true, size: 'medium' })
  .map(value => value.slice(0, 500));
const bullets = fc.array(createTextArbitrary(300), { maxLength: 8, size: 'max' });

export const cvArbitrary = fc
  .record({
    templateId: fc.constantFrom(...TEMPLATE_IDS),
    language: fc.constantFrom('en', 'tr'),
    fullName: fc.oneof(fc.constant('Gül Şen'), line),
    headline: optionalLine,
    email: fc.option(fc.emailAddress()),
    phone: optionalLine,
    location: optionalLine,
    summary: fc.option(createTextArbitrary(1500)),
    experience: createListArbitrary(
      { role: line, organization: line, city: optionalLine, bullets },
      8,
    ),
    education: createListArbitrary(
      {
        school: line,
        degree: optionalLine,
        field: optionalLine,
        endMonth: fc.option(fc.constant('2019-06')),
      },
      4,
    ),
    skills: createListArbitrary({ name: createTextArbitrary(40) }, 40),
    projects: createListArbitrary(
      { name: line, description: fc.option(createTextArbitrary(1000)), url: fc.option(url) },
      4,
    ),
    languages: createListArbitrary({ language: line, level: fc.constant('intermediate') }, 6),
    references: createListArbitrary(
      { name: line, position: optionalLine, contact: optionalLine },
      3,
    ),
    links: createListArbitrary(
      { kind: fc.constant('website'), url: fc.oneof(url, fc.constant('https://example.com')) },
      4,
    ),
  })
  .map(cv =>
    createCv({
      ...cv,
      experience: cv.experience.map(job => createJob(job.role, job)),
      education: cv.education.map(item => createEducation(item.school, item)),
    }),
  );
