import type { z } from 'zod';
import type { languageLevelSchema } from '../cvs/itemSchemas.js';
import { createWordPattern, foldText } from './text.js';

type LanguageLevel = z.infer<typeof languageLevelSchema>;

/** A phrase that lies between two levels (B2, "full professional") supports both. */
const LEVEL_PATTERNS: [LanguageLevel, RegExp][] = [
  [
    'basic',
    createWordPattern(
      'basics?|beginner|elementary|a (?:little|bit)|some|limited|get by|few words|rusty|a[12]',
      'baslangic\\w*|temel|az|biraz|zayif|cat pat|derdimi|idare ede\\w+',
    ),
  ],
  [
    'intermediate',
    createWordPattern(
      'intermediate|conversational|working|good|decent|okay|get by|conversation|independent|b[12]',
      'orta\\w*|iyi\\w*|derdimi|idare ede\\w+|gunluk konusma\\w*',
    ),
  ],
  [
    'advanced',
    createWordPattern(
      'advanced|proficient|professional|very good|well|excellent|upper|b2|c[12]',
      'ileri\\w*|iyi\\w*|profesyonel',
    ),
  ],
  [
    'fluent',
    createWordPattern(
      'fluen(?:t|tly|cy)|proficient|full professional|bilingual|excellent|c[12]',
      'akici\\w*|cok iyi\\w*|su gibi|ana ?dilim gibi',
    ),
  ],
  [
    'native',
    createWordPattern('native(?:ly)?|mother ?tongues?|first language|bilingual', 'ana ?dil\\w*'),
  ],
];

export function findLevels(text: string): LanguageLevel[] {
  const foldedText = foldText(text);
  return LEVEL_PATTERNS.filter(([, pattern]) => pattern.test(foldedText)).map(([level]) => level);
}
