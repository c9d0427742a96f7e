import { getSupportedWords } from './glossary.js';
import { isConnector, tokenizeText } from './tokens.js';

export interface WordPosition {
  /** Counts words other than connectors. */
  wordIndex: number;
  lineIndex: number;
}

export interface WordIndex {
  positionsByWord: ReadonlyMap<string, WordPosition[]>;
}

/** Added to both indexes between texts, so that no name is assembled from two of them. */
const TEXT_GAP = 100;

export function indexWords(texts: string[]): WordIndex {
  const positionsByWord = new Map<string, WordPosition[]>();
  const supportedWordsByKey = new Map<string, string[]>();
  let wordIndex = 0;
  let lineIndex = 0;

  function addWords(words: string[]): void {
    for (const word of words) {
      const positions = positionsByWord.get(word) ?? [];
      positions.push({ wordIndex, lineIndex });
      positionsByWord.set(word, positions);
    }
  }

  for (const text of texts) {
    for (const line of text.split('\n')) {
      let previousKey = '';
      for (const token of tokenizeText(line)) {
        const supportedWords = supportedWordsByKey.get(token.key) ?? getSupportedWords(token.key);
        supportedWordsByKey.set(token.key, supportedWords);
        // The joined pair lets "Node.js" and "front end" support "NodeJS" and "Frontend".
        addWords([...supportedWords, previousKey + token.key]);
        previousKey = token.key;
        wordIndex += isConnector(token) ? 0 : 1;
      }
      lineIndex += 1;
    }
    wordIndex += TEXT_GAP;
    lineIndex += TEXT_GAP;
  }
  return { positionsByWord };
}
