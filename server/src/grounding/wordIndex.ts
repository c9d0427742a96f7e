import { getSupportedWords } from './glossary.js';
import { memoizeByValue } from './memoize.js';
import { isConnector, tokenizeText } from './tokens.js';

export interface WordPosition {
  /** Counts words other than connectors. */
  wordIndex: number;
  lineIndex: number;
  textIndex: number;
}

export interface WordIndex {
  /** In text order, with at most one position for each `wordIndex`. */
  positionsByWord: ReadonlyMap<string, WordPosition[]>;
}

export function indexWords(texts: string[]): WordIndex {
  const positionsByWord = new Map<string, WordPosition[]>();
  const getCachedSupportedWords = memoizeByValue(getSupportedWords);
  let wordIndex = 0;

  function addWord(word: string, position: WordPosition): void {
    const positions = positionsByWord.get(word);
    if (positions === undefined) {
      positionsByWord.set(word, [position]);
    } else if (positions.at(-1)?.wordIndex !== position.wordIndex) {
      positions.push(position);
    }
  }

  for (const [textIndex, text] of texts.entries()) {
    for (const [lineIndex, line] of text.split('\n').entries()) {
      let previousKey = '';
      for (const token of tokenizeText(line)) {
        const position = { wordIndex, lineIndex, textIndex };
        getCachedSupportedWords(token.key).forEach(word => addWord(word, position));
        // The joined pair lets "Node.js" and "front end" support "NodeJS" and "Frontend".
        addWord(previousKey + token.key, position);
        previousKey = token.key;
        wordIndex += isConnector(token) ? 0 : 1;
      }
    }
    wordIndex += 1;
  }
  return { positionsByWord };
}
