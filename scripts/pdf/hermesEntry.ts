// Runs on the Hermes VM: prints each PDF as one line of base64. See checkHermes.ts.
import { fromByteArray, toByteArray } from 'base64-js';
import type { CvContent } from '../../src/generated';
import { renderPdf } from '../../src/pdf/renderPdf';

export interface HermesInput {
  cvs: CvContent[];
  photoBase64: string;
}

declare const hermesInput: HermesInput;
declare function print(line: string): void;

async function printPdfs(): Promise<void> {
  const photo = toByteArray(hermesInput.photoBase64);
  for (const cv of hermesInput.cvs) {
    const { bytes } = await renderPdf(cv, photo);
    print(fromByteArray(bytes));
  }
}

printPdfs().catch(error => print(`Error: ${error instanceof Error ? error.stack : error}`));
