import { randomUUID } from 'node:crypto';
import { collectEvidence } from '../../../src/assistant/evidence.js';
import { reviewOperations } from '../../../src/assistant/reviewOperations.js';
import { toItemValues } from '../../../src/operations/modelItems.js';

export const NOW = new Date('2026-10-15T12:00:00Z');

const source = 'user_text';

const ITEM_DEFAULTS = {
  experience: { city: null, startDate: null, endDate: null, isCurrent: false, bullets: [] },
  education: { degree: null, field: null, startDate: null, endDate: null },
  projects: { description: null, url: null },
  references: { position: null, contact: null },
  links: { kind: 'website' },
};

export function addItem(section, fields) {
  return {
    type: 'add',
    section,
    itemId: null,
    item: { ...ITEM_DEFAULTS[section], ...fields },
    source,
  };
}

export function addJob(role, organization, startDate, endDate = null, fields = {}) {
  return addItem('experience', {
    role,
    organization,
    startDate,
    endDate,
    isCurrent: endDate === null,
    ...fields,
  });
}

export function addSkill(name) {
  return addItem('skills', { name });
}

export function addLanguage(language, level) {
  return addItem('languages', { language, level });
}

export function setField(field, value) {
  return { type: 'set', field, value, source };
}

export function removeItem(section, itemId) {
  return { type: 'remove', section, itemId, source };
}

function createProfile(language, fields, jobs, otherAdditions) {
  const additions = [...jobs, ...otherAdditions];
  const sections = [
    'experience',
    'education',
    'skills',
    'projects',
    'languages',
    'references',
    'links',
  ];
  const lists = sections.map(section => [
    section,
    additions
      .filter(addition => addition.section === section)
      .map(({ item }) => ({ id: randomUUID(), ...toItemValues(item) })),
  ]);
  return {
    cv: { language, email: null, phone: null, ...fields, ...Object.fromEntries(lists) },
    updateJob: (index, changes) => ({
      ...jobs[index],
      type: 'update',
      itemId: `experience-${index + 1}`,
      item: { ...jobs[index].item, ...changes },
    }),
  };
}

export const ENGLISH = createProfile(
  'en',
  {
    fullName: 'Dana Reyes',
    headline: 'Developer',
    location: 'Leeds',
    summary: 'I like making apps and working with people.',
  },
  [
    addJob('iOS Developer', 'Northgate Travel', '2022-03', null, {
      bullets: ['worked on the checkout screen, made it 20% faster', 'fixed lots of crashes'],
    }),
    addJob('Support Analyst', 'Harbour Logistics', '2019-06', '2022-02', {
      bullets: ['answered tickets in Zendesk with a team of 5'],
    }),
  ],
  [
    addSkill('Python'),
    addSkill('JavaScript'),
    addSkill('C++'),
    addItem('references', { name: 'Sam Okafor', position: 'Senior Director' }),
  ],
);

export const TURKISH = createProfile(
  'tr',
  {
    fullName: 'İpek Işıkgöz',
    headline: 'Analist',
    location: 'İzmir',
    summary: 'Veriyle uğraşmayı ve insanlarla çalışmayı severim.',
  },
  [
    addJob('İş Analisti', 'Çınar Market', '2022-03', null, {
      bullets: ['sipariş ekranını değiştirdik, teslimat %20 hızlandı', 'her gün rapor hazırladım'],
    }),
    addJob('Destek Elemanı', 'Kuzey Lojistik', '2019-06', '2022-02', {
      bullets: ['5 kişilik ekipte Zendesk ile talepleri yanıtladım'],
    }),
  ],
  [addSkill('Python'), addSkill('SQL')],
);

/** `texts` alternate between the user and the assistant; an object is used as the message itself. */
export function createMessages(texts) {
  return [texts]
    .flat()
    .map((text, index) =>
      typeof text === 'string' ? { role: index % 2 ? 'assistant' : 'user', text } : text,
    );
}

export function reviewReply(cv, texts, operations) {
  const evidence = collectEvidence({ cv, messages: createMessages(texts) }, NOW);
  return reviewOperations([operations].flat(), cv, evidence);
}
