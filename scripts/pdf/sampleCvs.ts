import path from 'node:path';
import type { CvContent } from '../../src/generated';
import { readCvFile } from './cli';

export function readSampleCv(
  name: 'one-page-tr' | 'twelve-jobs-en' | 'limits-en' | 'name-only-tr',
): CvContent {
  return readCvFile(path.join(__dirname, '../../dev/sampleCvs', `${name}.json`));
}
