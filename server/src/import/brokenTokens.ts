import { LIMITS } from '../limits.js';

const MIN_FRAGMENT_LENGTH = 12;
/** Bounds the work for a text that is one long list of single words. */
const MAX_JOINED_TOKEN_COUNT = 2000;

/**
 * An address or a word that is wider than its column wraps with no hyphen, which looks like any
 * other line break. Returns, one a line, each token that such breaks can have divided.
 */
export function joinBrokenTokens(text: string): string {
  const joinedTokens: string[] = [];
  let openTokens: string[] = [];
  for (const line of text.split('\n')) {
    const tokens = line.split(/\s/);
    const extendedTokens = openTokens
      .map(openToken => openToken + tokens[0])
      .filter(token => token.length <= LIMITS.textLength.url);
    joinedTokens.push(...extendedTokens);

    const lastToken = tokens.at(-1) ?? '';
    const unfinishedTokens = tokens.length === 1 ? [...extendedTokens, lastToken] : [lastToken];
    openTokens = lastToken.length >= MIN_FRAGMENT_LENGTH ? unfinishedTokens : [];
  }
  return joinedTokens.slice(0, MAX_JOINED_TOKEN_COUNT).join('\n');
}
