import { LIMITS } from '../../generated';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** "Main (copy)", then "Main (copy 2)": within the title limit and unlike `existingTitles`. */
export function createCopyTitle(title: string, copyWord: string, existingTitles: string[]): string {
  const baseTitle = title.replace(new RegExp(` \\(${copyWord}( \\d+)?\\)$`), '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ` (${copyWord})` : ` (${copyWord} ${copyNumber})`;
    const prefix = baseTitle
      .slice(0, LIMITS.textLength.title - suffix.length)
      .replace(TRAILING_HIGH_SURROGATE, '')
      .trimEnd();
    if (!existingTitles.includes(prefix + suffix)) {
      return prefix + suffix;
    }
  }
}
