import { foldText } from '../../cv/letterCase';
import { normalizeLine } from '../../cv/normalization';

/** Phone keyboards add a space after a suggestion, and turn two spaces into a full stop. */
const IGNORED_CHARACTERS = /[ .]/g;

/** Ignores letter case, the dot of İ, spaces and full stops. */
export function matchesDeletionWord(text: string, word: string): boolean {
  return foldText(normalizeLine(text)).replace(IGNORED_CHARACTERS, '') === foldText(word);
}
