import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import { createOpenApiDocument } from './openApiDocument.js';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
export const DOCUMENT_PATH = 'server/openapi.json';
export const GENERATED_DIRECTORY = 'src/generated';

const HEADER = `// Generated from ${DOCUMENT_PATH} by \`npm run generate:api --prefix server\`.`;

/** Writes the OpenAPI document, and the app's types, schemas and limits, under `rootDirectory`. */
export async function writeApiFiles(rootDirectory: string): Promise<void> {
  const documentPath = path.join(rootDirectory, DOCUMENT_PATH);
  const outputDirectory = path.join(rootDirectory, GENERATED_DIRECTORY);
  const document = createOpenApiDocument();

  await mkdir(path.dirname(documentPath), { recursive: true });
  await writeFile(documentPath, `${JSON.stringify(document, null, 2)}\n`);
  await createClient({
    input: documentPath,
    output: {
      path: outputDirectory,
      header: HEADER,
      clean: false,
      entryFile: false,
      tsConfigPath: null,
    },
    plugins: ['@hey-api/typescript', { name: 'zod', requests: false, responses: false }],
    logs: { level: 'silent', file: false },
  });
  await writeFile(
    path.join(outputDirectory, 'index.ts'),
    [
      HEADER,
      '',
      "export type * from './types.gen';",
      "export * from './zod.gen';",
      '',
      `export const LIMITS = ${JSON.stringify(document['x-limits'], null, 2)} as const;`,
      '',
    ].join('\n'),
  );
}
