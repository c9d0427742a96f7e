import { detectLanguage } from '../grounding/language.js';
import { createRequiredTextSchema, type Language } from '../http/commonSchemas.js';
import type { ModelClient, ModelMessage } from '../llm/modelClient.js';
import type { Operation } from '../operations/operationSchema.js';
import { runInWorker } from '../workers/workerPool.js';
import type { AssistantRequest } from './assistantSchemas.js';
import { getFallbackQuestion } from './fallbackQuestions.js';
import { createModelInput } from './modelInput.js';
import { modelReplySchema, REPLY_SCHEMA_NAME, type ModelReply } from './modelReply.js';
import { createRepairPrompt, SYSTEM_PROMPT } from './prompt.js';
import type { Violation } from './violation.js';

type TurnResult = { operations: Operation[] } | { question: string };

interface TurnContext {
  model: ModelClient;
  signal: AbortSignal;
  now: Date;
}

/** The first attempt and one repair. */
const MAX_ATTEMPT_COUNT = 2;
const MAX_QUESTION_LENGTH = 600;
/** The language of a message is read from its opening, which also bounds the work. */
const LANGUAGE_SAMPLE_LENGTH = 300;

/** The app sends a question back with its answer, so it must be a valid message. */
const questionSchema = createRequiredTextSchema(MAX_QUESTION_LENGTH);

/** A short answer such as "2024" has no language, so the latest message that has one decides. */
function detectUserLanguage({ messages }: AssistantRequest): Language | undefined {
  return messages
    .filter(message => message.role === 'user')
    .map(message => detectLanguage(message.text.slice(0, LANGUAGE_SAMPLE_LENGTH)))
    .findLast(language => language !== null);
}

function checkQuestion(question: string, userLanguage: Language | undefined): Violation[] {
  if (!questionSchema.safeParse(question).success) {
    return [{ kind: 'invalid', field: 'question', terms: ['not_one_short_question'] }];
  }
  const questionLanguage = detectLanguage(question);
  return userLanguage && questionLanguage && questionLanguage !== userLanguage
    ? [{ kind: 'invalid', field: 'question', terms: ['not_in_questionLanguage'] }]
    : [];
}

/** Answers the last message with grounded, valid operations or with one question. */
export async function runTurn(
  request: AssistantRequest,
  { model, signal, now }: TurnContext,
): Promise<TurnResult> {
  const userLanguage = detectUserLanguage(request);
  const questionLanguage = userLanguage ?? request.cv.language;

  async function reviewReply(
    reply: ModelReply,
  ): Promise<{ result: TurnResult; violations: Violation[] }> {
    if ('question' in reply) {
      const question = reply.question.trim();
      return { result: { question }, violations: checkQuestion(question, userLanguage) };
    }
    const { operations, violations } = await runInWorker(
      'reviewReply',
      { request, operations: reply.operations, now },
      signal,
    );
    return { result: { operations }, violations };
  }

  const messages: ModelMessage[] = [
    { role: 'system', content: SYSTEM_PROMPT },
    { role: 'user', content: JSON.stringify(createModelInput(request, questionLanguage, now)) },
  ];
  for (let attemptCount = 1; ; attemptCount++) {
    const output = await model.generateJson({
      schemaName: REPLY_SCHEMA_NAME,
      schema: modelReplySchema,
      messages,
      signal,
    });
    const { result, violations } = await reviewReply(output.reply);
    if (violations.length === 0) {
      return result;
    }
    if (attemptCount === MAX_ATTEMPT_COUNT) {
      return { question: getFallbackQuestion(violations, questionLanguage) };
    }
    messages.push(
      { role: 'assistant', content: JSON.stringify(output) },
      { role: 'user', content: createRepairPrompt(violations) },
    );
  }
}
