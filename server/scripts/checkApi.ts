import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DOCUMENT_PATH, GENERATED_DIRECTORY, REPOSITORY_ROOT, writeApiFiles } from './apiFiles.js';

const expectedRoot = await mkdtemp(path.join(tmpdir(), 'sayfa-api-'));
try {
  await writeApiFiles(expectedRoot);
  const generatedNames = await readdir(path.join(expectedRoot, GENERATED_DIRECTORY));
  const filePaths = [
    DOCUMENT_PATH,
    ...generatedNames.map(name => `${GENERATED_DIRECTORY}/${name}`),
  ];
  for (const filePath of filePaths) {
    const expected = await readFile(path.join(expectedRoot, filePath), 'utf8');
    const actual = await readFile(path.join(REPOSITORY_ROOT, filePath), 'utf8');
    if (actual !== expected) {
      console.error(`${filePath} is stale: run \`npm run generate:api --prefix server\``);
      process.exitCode = 1;
    }
  }
} finally {
  await rm(expectedRoot, { recursive: true });
}
