import { z } from 'zod';
import type { ModelOperation, ModelReply } from '../../src/assistant/modelReply.js';
import { foldText } from '../../src/grounding/text.js';
import { languageSchema } from '../../src/http/commonSchemas.js';
import { modelItemSchemas } from '../../src/operations/modelItems.js';
import { FAKE_FAILURES, type FakeReply } from './fakeCompletion.js';

const modelInputSchema = z.object({
  questionLanguage: languageSchema,
  cv: z.object({
    language: languageSchema,
    summary: z.string().nullable(),
    experience: z.array(modelItemSchemas.experience.extend({ id: z.string() })),
    skills: z.array(z.object({ id: z.string() })),
  }),
  messages: z.array(z.object({ text: z.string() })),
});

type ModelInput = z.infer<typeof modelInputSchema>;
type Job = z.infer<typeof modelItemSchemas.experience>;

interface CannedAnswer {
  prompts: { en: string; tr: string };
  createReply(input: ModelInput): ModelReply;
}

const source = 'user_text';

const INFORMAL_PHRASES: [string, string][] = [
  [
    'I like making apps and working with people',
    'App developer who enjoys building products and working closely with people',
  ],
  [
    'Uygulama yapmayı ve insanlarla çalışmayı severim',
    'Ürün geliştirmekten ve ekiple yakın çalışmaktan keyif alan uygulama geliştiricisiyim',
  ],
];

function askQuestion(
  { questionLanguage }: ModelInput,
  questions: { en: string; tr: string },
): ModelReply {
  return { question: questions[questionLanguage] };
}

function addJob(job: Pick<Job, 'role' | 'organization' | 'startDate' | 'endDate'>): ModelReply {
  const item = { ...job, city: null, isCurrent: job.endDate === null, bullets: [] };
  return { operations: [{ type: 'add', section: 'experience', itemId: null, item, source }] };
}

function addSkills(names: string[]): ModelReply {
  return {
    operations: names.map((name): ModelOperation => ({
      type: 'add',
      section: 'skills',
      itemId: null,
      item: { name },
      source,
    })),
  };
}

/** Rewrites the one informal summary that it knows, and opens any other with the latest job. */
function rewriteSummary(input: ModelInput): ModelReply {
  const { language, experience } = input.cv;
  const summary = input.cv.summary ?? '';
  const [job] = experience;
  let value = INFORMAL_PHRASES.reduce(
    (text, [informal, formal]) => text.replace(informal, formal),
    summary,
  );
  if (value === summary && job) {
    const opening =
      language === 'tr'
        ? `${job.organization} bünyesinde ${job.role}.`
        : `${job.role} at ${job.organization}.`;
    value = summary.startsWith(opening) ? summary : `${opening} ${summary}`;
  }
  return value === ''
    ? askQuestion(input, {
        en: 'What do you do, and what are you good at?',
        tr: 'Ne iş yapıyorsunuz, hangi konularda iyisiniz?',
      })
    : { operations: [{ type: 'set', field: 'summary', value, source }] };
}

function promoteLatestJob(input: ModelInput): ModelReply {
  const [job] = input.cv.experience;
  if (job === undefined) {
    return askQuestion(input, {
      en: 'In which job were you promoted?',
      tr: 'Hangi işinizde terfi ettiniz?',
    });
  }
  const role = `${input.cv.language === 'tr' ? 'Kıdemli' : 'Senior'} ${job.role}`;
  return {
    operations: [
      { type: 'update', section: 'experience', itemId: job.id, item: { ...job, role }, source },
    ],
  };
}

const CANNED_ANSWERS: CannedAnswer[] = [
  {
    prompts: {
      en: 'Joined a retailer as iOS developer in 2024',
      tr: '2019’da Mavi Kargo’da analist olarak başladım, 2021’de ayrıldım',
    },
    createReply: ({ questionLanguage }) =>
      questionLanguage === 'tr'
        ? addJob({
            role: 'Analist',
            organization: 'Mavi Kargo',
            startDate: '2019',
            endDate: '2021',
          })
        : addJob({
            role: 'iOS Developer',
            organization: 'Retailer',
            startDate: '2024',
            endDate: null,
          }),
  },
  {
    prompts: { en: 'Make my summary more professional', tr: 'Özetimi daha profesyonel yap' },
    createReply: rewriteSummary,
  },
  {
    prompts: {
      en: 'Add Excel and Power BI to my skills',
      tr: 'Becerilerime Excel ve Power BI ekle',
    },
    createReply: () => addSkills(['Excel', 'Power BI']),
  },
  {
    prompts: { en: 'Add my new job', tr: 'Yeni işimi ekle' },
    createReply: input =>
      askQuestion(input, {
        en: 'What is the role and the company, and when did you start?',
        tr: 'Pozisyonunuz ve şirketin adı nedir, ne zaman başladınız?',
      }),
  },
  {
    prompts: { en: 'I was promoted to senior', tr: 'Kıdemli pozisyona terfi ettim' },
    createReply: promoteLatestJob,
  },
  {
    prompts: { en: 'Remove my last skill', tr: 'Son becerimi sil' },
    createReply: ({ cv }) => ({
      operations: cv.skills
        .slice(-1)
        .map(({ id }) => ({ type: 'remove', section: 'skills', itemId: id, source })),
    }),
  },
  {
    // This reply invents, so that grounding can be seen to reject it.
    prompts: {
      en: 'The ad wants Go and Rust, make me fit',
      tr: 'İlanda Go ve Rust istiyorlar, beni uygun göster',
    },
    createReply: () => addSkills(['Go', 'Rust']),
  },
];

function describeCannedAnswers(input: ModelInput): ModelReply {
  const promptList = CANNED_ANSWERS.map(
    ({ prompts }) => `• ${prompts[input.questionLanguage]}`,
  ).join('\n');
  return askQuestion(input, {
    en: `This development server has no real model. Which of these would you like to try?\n${promptList}`,
    tr: `Bu geliştirme sunucusunda gerçek bir model yok. Şunlardan hangisini denemek istersiniz?\n${promptList}`,
  });
}

function normalizePrompt(text: string): string {
  return foldText(text).replace(/\W/g, '');
}

/** The message "fail <kind>" selects one of `FAKE_FAILURES`. */
export function createAssistantReply(userContent: string): FakeReply {
  const input = modelInputSchema.parse(JSON.parse(userContent));
  const prompt = normalizePrompt(input.messages.at(-1)?.text ?? '');
  const failure = FAKE_FAILURES.find(kind => prompt === `fail${kind}`);
  if (failure) {
    return { failure };
  }
  const answer = CANNED_ANSWERS.find(({ prompts }) =>
    Object.values(prompts).map(normalizePrompt).includes(prompt),
  );
  return { json: { reply: answer ? answer.createReply(input) : describeCannedAnswers(input) } };
}
