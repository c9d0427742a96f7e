import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { cvInputSchema, type CvContent } from '../src/cvs/cvSchemas.js';

const SAMPLE_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/sampleCvs');

export function listSampleCvNames(): string[] {
  return readdirSync(SAMPLE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.basename(fileName, '.json'));
}

export function readSampleCv(name: string): CvContent {
  const json = readFileSync(path.join(SAMPLE_DIRECTORY, `${name}.json`), 'utf8');
  return cvInputSchema.parse(JSON.parse(json));
}
