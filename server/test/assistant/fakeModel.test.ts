import { expect, it } from 'vitest';
import { createAssistantReply } from '../../dev/model/assistantReply.js';
import { createModelInput } from '../../src/assistant/modelInput.js';
import { createMessages, ENGLISH, NOW, reviewReply, TURKISH } from './support/fixtures.js';

function getFakeReply(cv, text) {
  const input = createModelInput({ cv, messages: createMessages(text) }, cv.language, NOW);
  return createAssistantReply(JSON.stringify(input)).json.reply;
}

it.each([
  [ENGLISH.cv, 'Make my summary more professional'],
  [TURKISH.cv, 'Özetimi daha profesyonel yap'],
])(
  'rewrites a summary that it does not know within the facts of the CV (%#)',
  (profileCv, text) => {
    const cv = { ...profileCv, summary: 'SQL, Python.' };

    const { operations } = getFakeReply(cv, text);

    expect(reviewReply(cv, text, operations).violations).toEqual([]);
  },
);

it.each([
  [ENGLISH.cv, 'Add my new job'],
  [TURKISH.cv, 'Yeni işimi ekle'],
])("lists its prompts in the user's language for any other message (%#)", (cv, expectedPrompt) => {
  expect(getFakeReply(cv, 'Lorem ipsum').question).toContain(expectedPrompt);
});
