import { readFileSync } from 'node:fs';
import type { CvContent } from '../../src/generated';
import { zCvContent } from '../../src/generated/zod.gen';

/** A sample may leave out `photoKey`, as the API allows. */
const cvFileSchema = zCvContent.extend({ photoKey: zCvContent.shape.photoKey.default(null) });

export function getErrorMessage(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).replace(/\s+/g, ' ');
}

function readJsonFile(filePath: string): unknown {
  // TextDecoder drops the byte order mark that some editors write.
  const text = new TextDecoder().decode(readFileSync(filePath));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath} is not JSON: ${getErrorMessage(error)}`);
  }
}

export function readCvFile(filePath: string): CvContent {
  const result = cvFileSchema.safeParse(readJsonFile(filePath));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(
      `${filePath} is not a CV: ${issue?.path.join('.') || 'root'}: ${issue?.message}`,
    );
  }
  return result.data;
}

/** Reports a failure as one line on stderr and exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch(error => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
