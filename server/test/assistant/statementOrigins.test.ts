import { expect, it } from 'vitest';
import { addItem, addJob, ENGLISH, reviewReply, setField, TURKISH } from './support/fixtures.js';

function appendBullet(profile, bullet) {
  return profile.updateJob(1, { bullets: [...profile.cv.experience[1].bullets, bullet] });
}

function replaceBullet(profile, bullet) {
  return profile.updateJob(1, { bullets: [bullet] });
}

// Model-labelled: [behaviour, profile, messages, the model's operation].
it.each([
  [
    'praise in a summary',
    ENGLISH,
    'Make my summary more professional',
    setField(
      'summary',
      'Results-driven iOS developer with a passion for crafting intuitive apps. Known for thriving in fast-paced environments.',
    ),
  ],
  [
    'praise in a Turkish summary',
    TURKISH,
    'Özetimi daha profesyonel yap',
    setField(
      'summary',
      'Veriye dayalı karar almayı önemseyen, analitik düşünme becerisi güçlü ve iletişime açık bir iş analistiyim.',
    ),
  ],
  [
    'a duty in a summary that paraphrases the message',
    ENGLISH,
    'I also haggled with vendors over our deals, put that in the summary',
    setField(
      'summary',
      'App developer who enjoys working with people and has negotiated supplier contracts.',
    ),
  ],
  [
    'a translated summary that draws on the bullets',
    TURKISH,
    'özetimi İngilizce yaz, yaptıklarımdan da bahset',
    setField(
      'summary',
      'Business analyst who enjoys working with data. Redesigned the order screen and prepared daily reports.',
    ),
  ],
  [
    'a vague outcome of a stated duty',
    ENGLISH,
    'improve my bullets',
    ENGLISH.updateJob(0, {
      bullets: ['Strengthened app stability by eliminating frequent crashes.'],
    }),
  ],
  [
    'one bullet split in two',
    ENGLISH,
    'split it in two',
    ENGLISH.updateJob(1, {
      bullets: ['Responded to customer queries using Zendesk.', 'Worked within a team of 5.'],
    }),
  ],
  [
    'a paraphrase of work in the past tense',
    ENGLISH,
    'I also picked up the phone when people rang',
    appendBullet(ENGLISH, 'Handled inbound customer calls.'),
  ],
  [
    'a paraphrase of work in the present tense',
    ENGLISH,
    'at Harbour I also chase up late lorries',
    appendBullet(ENGLISH, 'Follow up on delayed deliveries.'),
  ],
  [
    'a paraphrase of an answer without a verb',
    ENGLISH,
    ['flesh out Harbour', 'What else did you do there?', 'mostly phones and paperwork'],
    appendBullet(ENGLISH, 'Handled calls and administrative documents.'),
  ],
  [
    'a paraphrase of a list after a colon',
    ENGLISH,
    'other duties: rotas, holiday cover',
    appendBullet(ENGLISH, 'Arranged staff schedules and absence planning.'),
  ],
  [
    'a Turkish paraphrase',
    TURKISH,
    'telefonlara da ben bakardım',
    appendBullet(TURKISH, 'Gelen çağrıları karşıladım.'),
  ],
  [
    'a paraphrase of a Turkish responsibility',
    TURKISH,
    'evrak işlerinden de sorumluydum',
    appendBullet(TURKISH, 'Belge süreçlerini takip ettim.'),
  ],
  [
    'a translation of a message',
    ENGLISH,
    'Harbour için iade takibi ve fatura kontrolü ekle',
    appendBullet(ENGLISH, 'Tracked returns and checked invoices.'),
  ],
  [
    'a translation that divides a bullet differently',
    TURKISH,
    'İngilizceye çevir',
    replaceBullet(TURKISH, 'Answered customer requests, using Zendesk in a team of 5.'),
  ],
])('accepts %s', (_behaviour, { cv }, messages, operation) => {
  expect(reviewReply(cv, messages, operation).violations).toEqual([]);
});

// Model-labelled: [behaviour, profile, messages, the model's operation, the rejected statement].
it.each([
  [
    'a past duty in a summary',
    ENGLISH,
    'Improve my summary',
    setField('summary', 'App developer who has negotiated supplier contracts.'),
    'who has negotiated supplier contracts.',
  ],
  [
    'a present duty in a summary',
    ENGLISH,
    'Improve my summary',
    setField('summary', 'I like making apps. I negotiate supplier contracts.'),
    'I negotiate supplier contracts.',
  ],
  [
    'a field of experience in a summary',
    ENGLISH,
    'Improve my summary',
    setField('summary', 'Developer experienced in accessibility audits.'),
    'experienced in accessibility audits.',
  ],
  [
    'a Turkish duty as a participle',
    TURKISH,
    'özetimi uzat',
    setField('summary', 'Tedarikçi sözleşmelerini müzakere eden bir analistim.'),
    'Tedarikçi sözleşmelerini müzakere eden',
  ],
  [
    'a duty appended to a bullet',
    ENGLISH,
    'improve this bullet',
    replaceBullet(ENGLISH, 'Answered tickets in Zendesk and negotiated supplier contracts.'),
    'and negotiated supplier contracts.',
  ],
  [
    'a Turkish duty before a stated one',
    TURKISH,
    'maddeyi güçlendir',
    replaceBullet(TURKISH, 'Kargo firmalarıyla pazarlık yaparak Zendesk taleplerini yanıtladım.'),
    'Kargo firmalarıyla pazarlık yaparak',
  ],
  [
    'a duty beside one from the message',
    ENGLISH,
    'I also picked up the phone',
    appendBullet(ENGLISH, 'Handled phone calls and wrote manuals.'),
    'and wrote manuals.',
  ],
  [
    'a duty that shares only the team with a source',
    ENGLISH,
    'improve this job',
    appendBullet(ENGLISH, 'Negotiated supplier contracts for the team.'),
    'Negotiated supplier contracts for the team.',
  ],
  [
    'a bullet after a wordy request',
    ENGLISH,
    'could you flesh out this job, it looks thin',
    appendBullet(ENGLISH, 'Monitor service levels.'),
    'Monitor service levels.',
  ],
  [
    'a bullet after a wordy Turkish request',
    TURKISH,
    'Kuzey Lojistik kısmı çok boş duruyor, biraz doldurabilir misin',
    appendBullet(TURKISH, 'İade süreçlerini takip ettim.'),
    'İade süreçlerini takip ettim.',
  ],
  [
    'a bullet after a request in the other language',
    ENGLISH,
    'Harbour kısmı çok zayıf kalmış, bir şeyler ekleyebilir misin',
    appendBullet(ENGLISH, 'Tracked returns.'),
    'Tracked returns.',
  ],
  [
    'typical duties for a job told with its circumstances',
    ENGLISH,
    'I was a barista at Caffè Nero from 2017 to 2019 while I was at university',
    addJob('Barista', 'Caffè Nero', '2017', '2019', { bullets: ['Prepared drinks.'] }),
    'Prepared drinks.',
  ],
  [
    'a duty derived from the role',
    TURKISH,
    "2017-2018 Koton'da satış danışmanıydım",
    addJob('Satış Danışmanı', 'Koton', '2017', '2018', {
      bullets: ['Satış hedeflerini takip ettim.'],
    }),
    'Satış hedeflerini takip ettim.',
  ],
  [
    'features added to a project',
    ENGLISH,
    'add my project Plantpal, it reminds you to water plants',
    addItem('projects', {
      name: 'Plantpal',
      description: 'Reminds you to water plants, with photo recognition and offline sync.',
    }),
    'with photo recognition and offline sync.',
  ],
])('rejects %s', (_behaviour, { cv }, messages, operation, statement) => {
  expect(reviewReply(cv, messages, operation).violations).toMatchObject([
    { kind: 'ungrounded', terms: [statement] },
  ]);
});
