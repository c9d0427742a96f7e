import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readCvFile } from '../../scripts/pdf/cli';
import { createCv, createJob } from './support/cvBuilders';
import { readPdfPages } from './support/readPages';

const SCRIPT_PATH = path.join(__dirname, '../../scripts/pdf/renderPdf.ts');
let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'sayfa-pdf-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function writeCvFile(content) {
  const filePath = path.join(directory, 'cv.json');
  writeFileSync(filePath, content);
  return filePath;
}

function runRenderPdf(cv, templateId, environment = {}) {
  const commandArguments = [writeCvFile(JSON.stringify(cv)), directory, '--template', templateId];
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', SCRIPT_PATH, ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
  });
}

describe('render:pdf', () => {
  it.each([
    { TZ: 'America/Los_Angeles', LC_ALL: 'en_US.UTF-8' },
    { TZ: 'Pacific/Auckland', LC_ALL: 'tr_TR.UTF-8' },
  ])('prints the same month and capitals in $TZ with $LC_ALL', async environment => {
    const job = createJob('Analyst', { id: crypto.randomUUID(), startMonth: '2021-01' });

    runRenderPdf(createCv({ experience: [job] }), 'classic', environment);

    const [page] = await readPdfPages(readFileSync(path.join(directory, 'classic.pdf')));
    expect(page.text).toContain('EXPERIENCE Analyst Analyst Ltd Jan 2021 – Present');
  });

  it('fails with one line for an unknown template', () => {
    expect(runRenderPdf(createCv(), 'fancy')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^--template fancy is not one of modern, .*\n$/),
    });
  });
});

describe('readCvFile', () => {
  it('accepts a byte order mark and no photoKey', () => {
    const filePath = writeCvFile(`\ufeff${JSON.stringify(createCv({ photoKey: undefined }))}`);

    expect(readCvFile(filePath)).toEqual(createCv());
  });

  it('names the file that is not JSON', () => {
    expect(() => readCvFile(writeCvFile('{'))).toThrow('cv.json is not JSON');
  });

  it('names the field that is wrong', () => {
    const filePath = writeCvFile(JSON.stringify(createCv({ language: 'de' })));

    expect(() => readCvFile(filePath)).toThrow('cv.json is not a CV: language:');
  });
});
