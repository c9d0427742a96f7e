import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createImportReply } from '../../dev/model/importReply.js';
import { SAMPLE_EXTRACTION } from '../../dev/model/importSample.js';
import { extractText } from '../../src/import/extraction/extractText.js';
import { groundExtraction } from '../../src/import/groundExtraction.js';
import { createImportMessages } from '../../src/import/importPrompt.js';
import { createExtraction } from './support/extraction.js';

const NOW = new Date('2026-06-15T12:00:00Z');
const SAMPLE_PDF_URL = new URL('../../../dev/samplePdf/sample-cv.pdf', import.meta.url);

function getReply(pdfText) {
  const [, userMessage] = createImportMessages(pdfText, 'en');
  return createImportReply(userMessage.content);
}

describe('the fake model', () => {
  it('answers the sample PDF with an extraction that passes grounding whole', async () => {
    const { text } = await extractText(new Uint8Array(await readFile(SAMPLE_PDF_URL)));

    const reply = getReply(text);

    expect(groundExtraction(reply, text, NOW)).toEqual({
      cv: SAMPLE_EXTRACTION,
      droppedValueCount: 0,
    });
  });

  it('answers any other PDF with only its name, email, phone and links', () => {
    const text = [
      'Çağrı Işıkgöz',
      'cagri@example.com\t+90 555 000 00 12\tGitHub <https://github.com/cagri>',
      'Analist, Mavi Kargo\t2019 - 2021',
    ].join('\n');

    expect(getReply(text)).toEqual(
      createExtraction({
        fullName: 'Çağrı Işıkgöz',
        email: 'cagri@example.com',
        phone: '+90 555 000 00 12',
        links: [{ kind: 'github', url: 'https://github.com/cagri' }],
      }),
    );
  });
});
