import { createWordSet, foldText } from './text.js';

export interface Token {
  /** As written, with any apostrophe suffix. */
  text: string;
  /** Folded, without the apostrophe suffix: `kargo` for "Kargo'da". */
  key: string;
  /** Offset of the token in the tokenized text. */
  offset: number;
}

/**
 * `+` and `#` belong to the token, so that C, C++ and C# stay distinct. "Yüksek lisans" and "ön
 * lisans" are one token each, so that "lisans" supports neither degree.
 */
const TOKEN_PATTERN =
  /(?:(?:y[üu]ksek|[öo]n) (?=l[iİ]sans))?[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:\+\+|#(?!\p{N}))?(?:['’‘`´ʼ]\p{L}+)*/giu;

/** The apostrophe in O'Brien and L'Oréal is part of the name and starts no suffix. */
const ELIDED_NAME_PATTERN = /^([odl])'(\p{L}{3,})/u;

const CONNECTORS = createWordSet('a an and as at for in of on the to bir ile olarak ve');

function getTokenKey(text: string): string {
  // Most tokens are plain ASCII, and folding is the costliest step of grounding.
  if (/^\w+$/.test(text)) {
    return text.toLowerCase();
  }
  return foldText(text).replace(ELIDED_NAME_PATTERN, '$1$2').replace(/'.*| /g, '');
}

export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), match => ({
    text: match[0],
    key: getTokenKey(match[0]),
    offset: match.index,
  }));
}

export function isConnector(token: Token): boolean {
  return CONNECTORS.has(token.key);
}
