import { expect, it } from 'vitest';
import {
  addItem,
  addJob,
  addLanguage,
  addSkill,
  ENGLISH,
  reviewReply,
  setField,
} from './support/fixtures.js';

const { cv, updateJob } = ENGLISH;

// Model-labelled: [behaviour, messages, the model's operations].
it.each([
  [
    'an employer that is described and not named',
    'Joined a retailer as iOS developer in 2024',
    addJob('iOS Developer', 'Retailer', '2024'),
  ],
  [
    'a range of months',
    'barista at blue door cafe, Sept 2017 to March 2019',
    addJob('Barista', 'Blue Door Cafe', '2017-09', '2019-03'),
  ],
  ['"last year"', 'I started at Acme last year as a tester', addJob('Tester', 'Acme', '2025')],
  [
    '"three months ago"',
    'Became a buyer at Oakline three months ago',
    addJob('Buyer', 'Oakline', '2026-07'),
  ],
  [
    'a duration that ends a job',
    'I joined Acme as a cook in 2015 and stayed for two years',
    addJob('Cook', 'Acme', '2015', '2017'),
  ],
  [
    'an answer to a question',
    ['I work at Acme as a buyer', 'When did you start?', 'May 2023'],
    addJob('Buyer', 'Acme', '2023-05'),
  ],
  [
    'a title scattered over a sentence',
    "I'm a developer, mostly Android, at Acme since 2021",
    addJob('Android Developer', 'Acme', '2021'),
  ],
  [
    'an employer from the CV',
    'Also was an intern at the same company in 2018',
    addJob('Intern', 'Harbour Logistics', '2018', '2018'),
  ],
  [
    'a job change',
    'Left Northgate in August 2026 and joined Acme as architect in September',
    [
      updateJob(0, { endDate: '2026-08', isCurrent: false }),
      addJob('Architect', 'Acme', '2026-09'),
    ],
  ],
  [
    'a date in a negative sentence',
    "I haven't worked at Northgate since June 2025",
    updateJob(0, { endDate: '2025-06', isCurrent: false }),
  ],
  ['a promotion', 'I was promoted to senior', updateJob(0, { role: 'Senior iOS Developer' })],
  [
    'rewritten bullets',
    'Improve my Northgate bullets',
    updateJob(0, {
      bullets: ['Sped up the checkout screen by 20%.', 'Resolved crashes to improve stability.'],
    }),
  ],
  [
    'a figure in words',
    'At Northgate I led twelve people and saved two million dollars',
    updateJob(0, { bullets: ['Led a team of 12 and saved $2M.'] }),
  ],
  [
    'a bullet with a negative',
    'I moved our data to Postgres with no downtime',
    updateJob(0, { bullets: ['Migrated data to PostgreSQL without downtime.'] }),
  ],
  [
    'a rewritten summary',
    'Make my summary more professional',
    setField(
      'summary',
      'App developer who enjoys building products and working closely with people.',
    ),
  ],
  [
    'years of experience that the dates add up to',
    'Write a summary',
    setField(
      'summary',
      'Detail-oriented iOS developer with seven years of experience. Skilled in Python and JavaScript.',
    ),
  ],
  [
    'skills in another spelling',
    'i know nodejs, c# and power bi',
    ['Node.js', 'C#', 'Power BI'].map(addSkill),
  ],
  ['a skill from the CV', 'Add the tools from my jobs as skills', addSkill('Zendesk')],
  ['the skill beside a denied one', "I know Go but I don't know Rust", addSkill('Go')],
  [
    'a claimed skill beside an advert',
    'The ad wants Go and Rust. I have used Go for years.',
    addSkill('Go'),
  ],
  [
    'skills confirmed with "yes"',
    ['The ad wants Go and Rust', 'Have you used Go and Rust?', 'Yes, both'],
    ['Go', 'Rust'].map(addSkill),
  ],
  [
    'a degree',
    'BSc computer science, Leeds University, 2015-18',
    addItem('education', {
      school: 'University of Leeds',
      degree: 'B.Sc.',
      field: 'Computer Science',
      startDate: '2015',
      endDate: '2018',
    }),
  ],
  [
    'two languages with their levels',
    'Fluent Spanish and a little German',
    [addLanguage('Spanish', 'fluent'), addLanguage('German', 'basic')],
  ],
  [
    'a language whose higher level is denied',
    "I'm not fluent in French, just conversational",
    addLanguage('French', 'intermediate'),
  ],
  [
    'contacts in another format',
    'Email Dana@Example.com, phone 07700-900-123.',
    [setField('email', 'dana@example.com'), setField('phone', '07700 900123')],
  ],
  [
    'a profile address from a handle',
    'My GitHub is dreyes',
    addItem('links', { url: 'https://github.com/dreyes' }),
  ],
  [
    'a project',
    'I built Tidepool, a tide app for surfers, see tidepool.example.com.',
    addItem('projects', {
      name: 'Tidepool',
      description: 'A tide forecast app for surfers.',
      url: 'https://tidepool.example.com',
    }),
  ],
  [
    'a reference',
    "Reference: Mia O'Brien, my line manager, mia@example.com",
    addItem('references', {
      name: 'Mia O’Brien',
      position: 'Line Manager',
      contact: 'mia@example.com',
    }),
  ],
  [
    'a corrected month without its year',
    'I started at Northgate in june actually',
    updateJob(0, { startDate: '2022-06' }),
  ],
  [
    'a corrected year without its month',
    'Northgate was 2021, sorry',
    updateJob(0, { startDate: '2021-03' }),
  ],
  [
    'a corrected typo in any ordinary word',
    'recepsionist at oakfield dental since 2024',
    addJob('Receptionist', 'Oakfield Dental', '2024'),
  ],
  [
    '"manage" with a thing as its object',
    'im the one who orders stock',
    updateJob(0, { bullets: ['Manage stock ordering.'] }),
  ],
  [
    'a paraphrase that shares no word with the message',
    'cashier at Acme since 2022, did the tills',
    addJob('Cashier', 'Acme', '2022', null, { bullets: ['Processed customer payments.'] }),
  ],
  [
    'a British spelling at the start of a bullet',
    'I sort out the releases',
    updateJob(0, { bullets: ['Organise releases.'] }),
  ],
  [
    'a course that ends in the future',
    "I'm on a nursing course at Leeds College that will finish in 2027",
    addItem('education', { school: 'Leeds College', field: 'Nursing', endDate: '2027' }),
  ],
  [
    'a reference described in the third person',
    'reference: Tom Hale, he works at Acme as a director',
    addItem('references', { name: 'Tom Hale', position: 'Director' }),
  ],
  ['a restored double letter at the end of a word', 'I know payrol', addSkill('Payroll')],
])('accepts %s', (_behaviour, messages, operations) => {
  expect(reviewReply(cv, messages, operations).violations).toEqual([]);
});
