import englishDictionary from 'dictionary-en';
import turkishDictionary from 'dictionary-tr';
import { getStems } from './stems.js';
import { createWordSet, foldText } from './text.js';

/** Companies and tools whose names the dictionaries list only as ordinary words. */
const BRAND_WORDS = createWordSet(`
  adobe asana blender booking bootstrap canvas dart eclipse elixir excel express flask flutter looker
  meta notion office oracle outlook pandas rails react shell sketch slack snowflake spark spring stripe
  swift tableau target unity visa word zoom
  anadolu aras beko dogus garanti getir koc logo sahibinden yapi ziraat
`);

/** Shorter stems turn up inside foreign names. */
const MIN_TURKISH_STEM_LENGTH = 4;

/** An entry of a Hunspell dictionary is a line such as `build/SG`: a word and its affix flags. */
function readEntries(dictionary: { dic: Uint8Array }, entryPattern: RegExp): string[] {
  return new TextDecoder().decode(dictionary.dic).match(entryPattern) ?? [];
}

const ENGLISH_NAMES = new Set(
  readEntries(englishDictionary, /^[A-Z][a-z]+(?=\/|$)/gm).map(foldText),
);
const ENGLISH_WORDS = new Set(readEntries(englishDictionary, /^[a-z]+(?=\/|$)/gm));

/** Entries without flags are inflected forms, which `getStems` covers. */
const TURKISH_WORDS = new Set(
  foldText(readEntries(turkishDictionary, /^\p{Ll}{3,}(?=\/)/gmu).join(' ')).split(' '),
);

/** True when the folded `key` is an ordinary word, an English name or a listed brand. */
export function isKnownWord(key: string): boolean {
  return BRAND_WORDS.has(key) || ENGLISH_NAMES.has(key) || isDictionaryWord(key);
}

/** True when the folded `key` is an ordinary word, and not also a name as "Apple" is. */
export function isDictionaryWord(key: string): boolean {
  if (BRAND_WORDS.has(key) || ENGLISH_NAMES.has(key)) {
    return false;
  }
  const englishForms = [
    key,
    key.replace(/s$/, ''),
    key.replace(/es$/, ''),
    key.replace(/ies$/, 'y'),
    // The dictionary is American.
    key.replace(/ises?$/, 'ize'),
  ];
  return (
    englishForms.some(form => ENGLISH_WORDS.has(form)) ||
    getStems(key).some(
      stem => (stem === key || stem.length >= MIN_TURKISH_STEM_LENGTH) && TURKISH_WORDS.has(stem),
    )
  );
}
