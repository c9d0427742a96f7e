import { isMonthName } from './dateFormats.js';
import { stemToken, type StemmedToken } from './relatedWords.js';
import { createWordSet, foldText } from './text.js';
import { isConnector, tokenizeText } from './tokens.js';

export interface Clause {
  text: string;
  /** The words that can describe work. Figures are not among them. */
  words: StemmedToken[];
  hasFigure: boolean;
  /** A verb that says what the subject does or did: "I fix bikes", "wrote the guides", "sattım". */
  verb: StemmedToken | undefined;
  /** True for the past tense, and for a phrase such as "experienced in" or "sorumluyum". */
  isExperience: boolean;
}

const ENGLISH_EXPERIENCE =
  '(?:experienced?|background|skilled) (?:in|at|\\w+ing)|responsible for|in charge of';
const EXPERIENCE_PATTERN = new RegExp(
  `\\b(?:${ENGLISH_EXPERIENCE})\\b|[dt][ae]n? (?:deneyim|tecrube|sorumlu(?!luk))`,
);

/** Every boundary is zero-width. Turkish ends a clause with a suffix: yaparak, düzenleyip, eden. */
const BOUNDARY_PATTERN = new RegExp(
  [
    '(?<=[.,;:!?]\\s|\\n)',
    `(?<=\\s)(?=(?:and|but|while|who|which|with|by(?! \\d)|ve|ama|${ENGLISH_EXPERIENCE})\\s)`,
    '(?<=(?:[ae]r[ae]k|\\p{L}{3}[ıiuü]p|ken|\\seden|\\p{L}{3}[^dt\\s][ae]n)\\s)',
  ].join('|'),
  'u',
);

/** Function words, employment, editing requests, attitudes, self-descriptions and vague outcomes. */
const STOP_WORDS = createWordSet(`
  about ago also am are been but by can could current currently from had has have here i im is it its
  ive last me month my now our out since so still that their then there they this until up was we were
  when which while who with year you
  background experience got job joined left role started work worked working
  better bullet cv detail duties expand impressive improve make more please points polish professional
  reword rewrite some something sound stronger summary whatever
  enjoy feel like love need think want
  accomplished based committed dedicated experienced focused interested motivated qualified seasoned
  skilled
  boosted contributed enhanced ensured improved strengthened

  ama arasi ay ben beri bi bu da de gecen hala halen icin kadar sene yil
  ayrildim basladim calisiyorum calistim deneyimli girdim is oldum tecrubeli
  biraz birkac daha duzelt etkileyici gelistir guclendir guzellestir lutfen madde misin ozet
  profesyonel sey yap yaz zenginlestir
  istiyorum severim seviyorum
  guclendirdim iyilestirdim katki
`);
const ADVERB_PATTERN = /^.{3,}(?<![bp]|mi)ly$/;

/** These introduce a description of work and add nothing to it. */
const LIGHT_VERBS = createWordSet(`
  add did made used
  eden ederek ediyorum ekle ettim yapan yaparak yapiyordum yapiyorum yaptim
`);

/** Every kind of work can be done in or for a team. */
const TEAM_PATTERN = /^(?:teams?$|eki[pb]|takim)/;

const ENGLISH_PAST_PATTERN =
  /^(?:\w+[^e]ed|built|cut|did|drove|gave|grew|held|kept|led|made|ran|sent|set|sold|spoke|taught|took|won|wrote)$/;
const ENGLISH_SUBJECT_PATTERN = /\b(?:i|we|who) (?:also |\w+ly )?(\w+)/;
/** The suffix has a t only after a voiceless consonant, which excludes "üretim" and "pratik". */
const TURKISH_PAST_PATTERN = /(?:[^y]d|[cfhkpt]t|[^i]st)[iu][mk]$(?<!yardim)/;
const TURKISH_PRESENT_PATTERN = /(?:yoru[mz]|[aeiu]r[iu]m)$/;

const FIGURE_PATTERN = /\b(?!(?:19|20)\d\d\b)\d/;

function isContentWord({ key, stems }: StemmedToken): boolean {
  return (
    !stems.some(stem => STOP_WORDS.has(stem)) && !ADVERB_PATTERN.test(key) && !isMonthName(key)
  );
}

export function findContentWords(text: string): StemmedToken[] {
  return tokenizeText(text)
    .filter(token => !isConnector(token) && !/^\d/.test(token.key))
    .map(stemToken)
    .filter(isContentWord);
}

/** Later in an English clause the same form is usually an adjective: "a detailed report". */
function isPastVerb({ key }: StemmedToken, index: number): boolean {
  return (index === 0 && ENGLISH_PAST_PATTERN.test(key)) || TURKISH_PAST_PATTERN.test(key);
}

export function parseClause(text: string): Clause {
  const foldedText = foldText(text);
  const words = findContentWords(text);
  const pastVerb = words.find(isPastVerb);
  const keyAfterSubject = ENGLISH_SUBJECT_PATTERN.exec(foldedText)?.[1];
  const otherVerb = words.find(
    ({ key }) =>
      key === keyAfterSubject || LIGHT_VERBS.has(key) || TURKISH_PRESENT_PATTERN.test(key),
  );
  return {
    text,
    words: words.filter(({ key }) => !LIGHT_VERBS.has(key) && !TEAM_PATTERN.test(key)),
    hasFigure: FIGURE_PATTERN.test(foldedText),
    verb: pastVerb ?? otherVerb,
    isExperience: pastVerb !== undefined || EXPERIENCE_PATTERN.test(foldedText),
  };
}

/** The texts of the clauses concatenate to `text`. */
export function splitClauses(text: string): Clause[] {
  return text.split(BOUNDARY_PATTERN).map(parseClause);
}
