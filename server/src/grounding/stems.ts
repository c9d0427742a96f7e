/** Shorter stems collide with unrelated words: "gone" would yield the language Go. */
const MIN_STEM_LENGTH = 3;

/**
 * Turkish inflections in folded spelling, outermost first. A word sheds at most one suffix per
 * layer: mühendis-ler-in-den. Derivations stay on, because Denizli is not Deniz.
 */
const SUFFIX_LAYERS = [
  /^(?:y?[iu][mz]|y?[dt][iu][mk]?|[dt][iu]r|y?ken|ki)$/,
  /^(?:n?[dt][ae]n?|[yn]?[aeiu]|n?[iu]n|y?l[ae])$/,
  /^(?:s?[iu]|[iu]?m|[iu]?m[iu]z)$/,
  /^(?:l[ae]r|e?s)$/,
];
const MAX_SUFFIX_LENGTH = 4;

/** A final k or p softens before a vowel: mühendislik, mühendisliği; ekip, ekibi. */
const HARD_CONSONANTS = new Map(Object.entries({ g: 'k', b: 'p' }));

function removeSuffixes(word: string, suffixPattern: RegExp): string[] {
  const stems = [];
  const firstIndex = Math.max(MIN_STEM_LENGTH, word.length - MAX_SUFFIX_LENGTH);
  for (let index = firstIndex; index < word.length; index++) {
    if (suffixPattern.test(word.slice(index))) {
      stems.push(word.slice(0, index));
      const hardConsonant = HARD_CONSONANTS.get(word.charAt(index - 1));
      if (hardConsonant !== undefined) {
        stems.push(word.slice(0, index - 1) + hardConsonant);
      }
    }
  }
  return stems;
}

/** Returns the folded `key` and every word of which it may be an inflected form. */
export function getStems(key: string): string[] {
  const stems = [key];
  for (const suffixPattern of SUFFIX_LAYERS) {
    for (const word of stems.slice()) {
      stems.push(...removeSuffixes(word, suffixPattern).filter(stem => !stems.includes(stem)));
    }
  }
  return stems;
}

/** Removes only the endings that a CV adds to a name: a plural or a compound's possessive. */
export function getNameStems(key: string): string[] {
  const stems = removeSuffixes(key, /^(?:s|s?[iu]|l[ae]ri?)$/);
  return [key, ...stems.filter(stem => stem.length > MIN_STEM_LENGTH || key === `${stem}s`)];
}

/** Maps English words of one family to one string: developer, developed and development. */
export function getEnglishRoot(key: string): string {
  return key.replace(/(?<=.{4})(?:e?ments?|ings?|ions?|e?ly|ers?|ed|es?|s)$/, '');
}
