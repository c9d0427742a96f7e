import { licences } from '../../../assets/fonts/manifest.json';
import { libraries, paragraphs } from '../../../assets/licences/libraries.json';
import { splitParagraphs } from './paragraphs';

// Both files are read only inside functions, so Metro's inline requires load them on first use.

export interface Licence {
  name: string;
  /** An SPDX expression. */
  licenceId: string;
  text: string;
}

export function getFontLicences(): Licence[] {
  return licences.map(({ family, text }) => ({
    name: family,
    licenceId: 'OFL-1.1',
    text: splitParagraphs(text).join('\n\n'),
  }));
}

export function getLibraryLicences(): Licence[] {
  return libraries.map(({ name, licenceId, paragraphIndexes }) => ({
    name,
    licenceId,
    text: paragraphIndexes.map(index => paragraphs[index]).join('\n\n'),
  }));
}
