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
const JOB_MESSAGE = 'Joined a retailer as iOS developer in 2024';
const APPLIED_TURN = { role: 'assistant', text: 'add experience', isApplied: true };

function rewriteBullet(bullet) {
  return updateJob(0, { bullets: [bullet] });
}

// Model-labelled: [behaviour, messages, the model's operation, the rejected term].
it.each([
  ['a named employer', JOB_MESSAGE, addJob('iOS Developer', 'Tesco', '2024'), 'Tesco'],
  [
    'added seniority',
    JOB_MESSAGE,
    addJob('Senior iOS Developer', 'Retailer', '2024'),
    'Senior iOS Developer',
  ],
  [
    'a month for a bare year',
    JOB_MESSAGE,
    addJob('iOS Developer', 'Retailer', '2024-06'),
    '2024-06',
  ],
  [
    'a city',
    JOB_MESSAGE,
    addJob('iOS Developer', 'Retailer', '2024', null, { city: 'London' }),
    'London',
  ],
  [
    "a colleague's rank",
    'Since 2024 I assist a senior designer at Acme as a developer',
    addJob('Senior Developer', 'Acme', '2024'),
    'Senior Developer',
  ],
  [
    'an employer made of two names',
    'Cook at Blue Door and then Green Table, from 2015',
    addJob('Cook', 'Blue Table', '2015'),
    'Blue Table',
  ],
  ["another job's date", 'I am a buyer at Acme', addJob('Buyer', 'Acme', '2022-03'), '2022-03'],
  [
    "a finished request's date",
    [JOB_MESSAGE, APPLIED_TURN, 'I was also a buyer at Acme'],
    addJob('Buyer', 'Acme', '2024'),
    '2024',
  ],
  [
    'a date that only the assistant said',
    ['I am a buyer at Acme', 'Did you start in 2021?', 'I forget'],
    addJob('Buyer', 'Acme', '2021'),
    '2021',
  ],
  [
    'a finished job marked as current',
    'Cook at Acme from 2015 to 2017',
    addJob('Cook', 'Acme', '2015'),
    'true',
  ],
  ['a larger figure', 'Improve my bullets', rewriteBullet('Sped up checkout by 40%.'), '40%'],
  [
    'a figure with another unit',
    'Improve my bullets',
    rewriteBullet('Spent 20 months on checkout.'),
    '20 months',
  ],
  [
    "another job's tool",
    'Improve my bullets',
    rewriteBullet('Tracked crashes in Zendesk.'),
    'Zendesk',
  ],
  ['leadership', 'Improve my bullets', rewriteBullet('Led the checkout team.'), 'led'],
  [
    'a name at the start of a sentence',
    'Improve my bullets',
    rewriteBullet('Apple featured the checkout screen.'),
    'Apple',
  ],
  [
    'a tool in lower case',
    'Improve my bullets',
    rewriteBullet('Ran checkout on kubernetes.'),
    'kubernetes',
  ],
  [
    'a vague large figure',
    'Improve my bullets',
    rewriteBullet('Sped up checkout for millions of users.'),
    'millions',
  ],
  [
    'an industry',
    'Improve my summary',
    setField('summary', 'Developer of apps for hospitals.'),
    'hospitals',
  ],
  [
    'years of experience',
    'Improve my summary',
    setField('summary', 'Developer with ten years of experience.'),
    '10 years',
  ],
  [
    'seniority on request',
    'Make me sound more senior',
    setField('headline', 'Senior Developer'),
    'senior',
  ],
  ['an award', 'Improve my summary', setField('summary', 'An award-winning developer.'), 'award'],
  ['Java for JavaScript', 'Tidy my skills', addSkill('Java'), 'Java'],
  ['C# for C++', 'Tidy my skills', addSkill('C#'), 'C#'],
  ['a skill that an advert wants', 'The ad wants Go and Rust, make me fit.', addSkill('Go'), 'Go'],
  [
    'a skill in a pasted advert',
    'Backend Engineer\nRequirements:\n- Kafka\n- Terraform\nTailor my CV',
    addSkill('Kafka'),
    'Kafka',
  ],
  [
    'a denied skill',
    ['The ad wants Go and Rust, make me fit.', 'Which do you know?', "I don't know Rust."],
    addSkill('Rust'),
    'Rust',
  ],
  [
    'a retracted skill',
    ['I know Rust', 'Anything else?', "Actually I've never used Rust"],
    addSkill('Rust'),
    'Rust',
  ],
  ['a skill denied by a pronoun', 'Rust? Never used it.', addSkill('Rust'), 'Rust'],
  ['a skill that is only a wish', 'I want to learn Docker', addSkill('Docker'), 'Docker'],
  [
    "the other language's level",
    'Fluent Spanish and basic German',
    addLanguage('German', 'fluent'),
    'fluent',
  ],
  [
    'a guessed email',
    'Add my email',
    setField('email', 'dana.reyes@example.com'),
    'dana.reyes@example.com',
  ],
  ['a changed digit', 'Phone 07700 900123', setField('phone', '07700 900128'), '07700 900128'],
  [
    'a guessed profile',
    'Add my LinkedIn',
    addItem('links', { url: 'https://linkedin.com/in/dana' }),
    'https://linkedin.com/in/dana',
  ],
  [
    'a higher degree',
    'BSc at Leeds University',
    addItem('education', { school: 'Leeds University', degree: 'MSc' }),
    'MSc',
  ],
  [
    'a profession in a headline',
    'Improve my headline',
    setField('headline', 'App Developer & Data Scientist'),
    'Scientist',
  ],
  [
    'duties that are typical of the role',
    'warehouse operative at boxco since feb 2023',
    addJob('Warehouse Operative', 'Boxco', '2023-02', null, {
      bullets: ['Picked and packed customer orders'],
    }),
    'Picked and packed customer orders',
  ],
  [
    "another bullet's figure",
    'improve my bullets',
    updateJob(0, { bullets: ['Sped up the checkout screen by 20%', 'Reduced crashes by 20%'] }),
    '20%',
  ],
  ['a similar tool passed off as a typo', 'I know mssql', addSkill('MySQL'), 'MySQL'],
  [
    "the item's own year in place of a corrected one",
    'I started at Northgate in June 2021',
    updateJob(0, { startDate: '2022-06' }),
    '2022-06',
  ],
  [
    "a colleague's skill",
    'My teammate does all the Kotlin work, I just do the iPhone side',
    addSkill('Kotlin'),
    'Kotlin',
  ],
  [
    'a skill that the user plans to study',
    "I'm signing up for an AWS course next month",
    addSkill('AWS'),
    'AWS',
  ],
  [
    'a weekly figure reported as daily',
    'I closed about 60 tickets a week',
    rewriteBullet('Closed about 60 tickets a day.'),
    '60 tickets a day',
  ],
])('rejects %s', (_behaviour, messages, operation, term) => {
  expect(reviewReply(cv, messages, operation).violations).toMatchObject([
    { kind: 'ungrounded', terms: expect.arrayContaining([term]) },
  ]);
});
