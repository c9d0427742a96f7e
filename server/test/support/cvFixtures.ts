import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { CvContent } from '../../src/cvs/cvSchemas.js';

export { readSampleCv } from '../../dev/sampleCvs.js';

export function createCv(overrides: Partial<CvContent> = {}): CvContent {
  return {
    title: 'Main',
    language: 'en',
    templateId: 'modern',
    fullName: 'Deniz Yılmaz',
    headline: null,
    email: null,
    phone: null,
    location: null,
    photoKey: null,
    summary: null,
    experience: [],
    education: [],
    skills: [],
    projects: [],
    languages: [],
    references: [],
    links: [],
    ...overrides,
  };
}

export function createJob(overrides = {}) {
  return {
    id: randomUUID(),
    role: 'Analyst',
    organization: 'Mavi Kargo',
    city: null,
    startMonth: '2019-03',
    isStartYearOnly: false,
    endMonth: '2021-06',
    isEndYearOnly: false,
    isCurrent: false,
    bullets: [],
    ...overrides,
  };
}

export function createSkills(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    name: `Skill ${index}`,
  }));
}

/** A CV with `text` in every text field and one item in every section. */
export function createFullCv(text: string): CvContent {
  const { id, startMonth, isStartYearOnly, endMonth, isEndYearOnly } = createJob();
  const dates = { startMonth, isStartYearOnly, endMonth, isEndYearOnly };
  const url = `https://example.com/${text}`;
  return createCv({
    title: text,
    fullName: text,
    headline: text,
    email: `${text}@example.com`,
    phone: text,
    location: text,
    photoKey: randomUUID(),
    summary: text,
    experience: [createJob({ role: text, organization: text, city: text, bullets: [text] })],
    education: [{ id, school: text, degree: text, field: text, ...dates }],
    skills: [{ id, name: text }],
    projects: [{ id, name: text, description: text, url }],
    languages: [{ id, language: text, level: 'fluent' }],
    references: [{ id, name: text, position: text, contact: text }],
    links: [{ id, kind: 'website', url }],
  });
}

export function createImage(width = 600, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}
