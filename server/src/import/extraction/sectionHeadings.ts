import { createWordSet, foldText } from '../../grounding/text.js';

const MAX_WORD_COUNT = 3;

/** Folded last words of the usual section headings, in English and Turkish. */
const HEADING_WORDS = createWordSet(`
  about me profile summary objective contact contacts details information experience employment
  history education skills expertise languages projects references referees links certifications
  certificates awards interests hobbies publications
  hakkimda profil ozet iletisim bilgiler bilgileri deneyim deneyimi deneyimler deneyimleri tecrube
  tecrubesi egitim beceriler yetenekler yetkinlikler dil diller projeler referanslar baglantilar
  sertifikalar oduller hobiler
`);

export function isSectionHeading(text: string): boolean {
  const words = foldText(text).split(' ');
  return words.length <= MAX_WORD_COUNT && HEADING_WORDS.has(words.at(-1) ?? '');
}
