import { createWordPattern, foldText } from './text.js';

/**
 * `fact`: the user says it of themselves. `denial`: they say that they lack it. `unclaimed`: it is
 * a job advert, a wish, another person's skill or a request to exaggerate.
 */
type StatementKind = 'fact' | 'denial' | 'unclaimed';

export interface Statement {
  kind: StatementKind;
  /** The statements of a message concatenate to that message. */
  text: string;
}

/** Every boundary is zero-width. A comma alone is none, so "not Go, Rust or Java" stays whole. */
const BOUNDARY_PATTERN = new RegExp(
  [
    '(?<=[.!?;]\\s|\\n)',
    '(?<=\\s)(?=(?:but|however|although|though|whereas|because|so|except|ama|fakat|ancak|çünkü|yani)[\\s,])',
    "(?<=(?:,|\\band|\\s[-–—])\\s)(?=(?:i|not|no|never|just|only|please|add|make|(?:do|have|did|can)n?['’]?t)\\b)",
    '(?<=(?:yorum|d[ıiuü]m|[ıiuü]r[ıiuü]m|değil|değilim|\\svar|\\syok|\\shariç)\\s)',
    '(?<=(?:yor|yorum|yorlar|[dt][ıiuü]m|[ıiuü]r[ıiuü]m|m[ae]m|değil|değilim|\\svar|\\syok),\\s)',
  ].join('|'),
  'iu',
);

const NEGATION = "(?:not|never|cannot|no longer|(?:do|does|did|have|has|had|ca|wo|was)n'?t)";
const DENIAL_PATTERN = createWordPattern(
  `${NEGATION} (?:\\w+ ){0,2}(?:know|use|work|learn|stud|speak|touch|tried|have|had|familiar|experience|` +
    'add|include|list|mention|put|writ|code|program|done|do |been|led|lead|manage|good|skilled|certified)\\w*',
  "i(?:'?m| am| was)(?: not|n't)",
  '(?:no|zero|without|lack(?:ing)?) (?:\\S+ ){0,3}(?:experience|knowledge|background|idea|skills?|clue)',
  'know nothing|unfamiliar|i lack|forgot(?:ten)?(?! to\\b)|leave (?:\\S+ )?out|unuttum(?<!m[ae]y[iu] unuttum)',
  '(?:bil|cak|hatirla|becer|kullan|calis|konus|anla|ogren|yap|yaz|dene|yonet|gor|al|ol|et|iste)(?:[ae]?m[iu]yorum|[ae]?m[ae]d[iu]m|m[ae]m)',
  'yok(?:tur)?|degil(?:im|dim)?|haric|(?:ekleme|yazma|koyma)(?:y[iu]n)?',
);
const LEADING_DENIAL_PATTERN =
  /^\W*(?:but |and )?(?:not|no|never|except) (?!problem|wait|sorry|actually|i\b|it)/;

/** A denial without an object of its own refers to the statement before it: "Rust? Never used it." */
const BACK_REFERENCE_PATTERN =
  /\b(?:used?|know|tried|touched|with|forgot(?:ten)?|leave|add|list) (?:it|them|either|those|that|most|all|everything)\b|^\W*(?:(?:ama|fakat|ancak|hic|pek|artik|tamamen|onu|onlari|bunlari|ikisini|de|aslinda) )*\w+m[ae]?\W*$/;

/** "Not fluent in German" denies a level and leaves the language. */
const DENIED_DEGREE_PATTERN = new RegExp(
  [
    "\\b(?:not|far from|wouldn['’]?t (?:say|call)) (?:(?:yet|very|really|quite|exactly|i['’]?m|myself|an?) ){0,3}(?:fluent|native|advanced|expert)\\b",
    '(?:akıcı|akici|ana ?dilim|ileri|uzman)(?: \\p{L}+)? (?:de[ğg]il|say[ıi]lma|diyeme|deneme[zm])\\p{L}*',
  ].join('|'),
  'giu',
);

const ADVERT_PATTERN = new RegExp(
  createWordPattern(
    '(?:the|this|that|their|job) (?:ad|advert|advertisement|posting|listing|vacancy)(?! (?:agency|campaign|platform|server|team))',
    "job (?:description|post|offer)|we(?:'re| are) (?:looking|hiring|seeking)|(?:is|are) hiring",
    "must have|nice to have|ideal candidate|you will|you'll|you have|about the role",
    '(?:they|job|role|position|employer|recruiter|company) (?:wants?|needs?|requires?|asks?|(?:is|are) (?:looking|asking))',
    'ilan(?:da\\w*|a|i|in|ina|inda\\w*)?(?! (?:site|platform|uygulama))|aranan|nitelikler|ariyoruz|araniyor|aranmaktadir',
    'istiyorlar|ariyorlar|isteniyor|istiyormus|tercihen|adaylar\\w*|is tanimi',
  ).source + '|\\b(?:requirements|qualifications|gereksinimler)(?::| *\\n)',
);
/** These show that a message holds an advert, and say nothing about the clause that has them. */
const ADVERT_HINT_PATTERN = createWordPattern(
  'match this|tailor|fit this|(?:seeking|looking for) an? (?:\\w+ ){0,3}(?:with|who)|competitive (?:salary|pay)|apply now|we offer|join our',
  'uyarla\\w*|buna gore|ekip arkadas\\w+ ar\\w+|yan haklar|dolgun',
);
const WISH_PATTERN = createWordPattern(
  '(?:want|like|plan|planning|hope|hoping|going|need|intend) to (?:learn|become|be|study)',
  'apply(?:ing)? (?:for|to)|should i|wish i|what if',
  '(?:interview(?:ed|ing)? (?:at|with|for)|applied (?:for|to)|mulakat\\w*|basvurdum)(?!.*(?:join|hire|start|got the|basla|kabul|alin))',
  "what(?:'s| is| are) (?!more)\\w+|heard (?:of|about)|nedir|ne demek|diye bir sey|duydum",
  'turned down|declined|reddettim',
  '(?:sound|look|seem|appear)s? (?:more |like )|pretend|make up|made up|invent|exaggerate|make me',
  '(?:ogrenmek|olmak|ogrenmeyi|olmayi) (?:ist|plan|dusun|hedef)\\w*|ogrenecegim|basvur(?:acagim|uyorum|mak)',
  '(?:gibi|daha \\w+) (?:goster|gorun)\\w*|uydur\\w*|abart\\w*|ekle(?:meli miyim|sem mi)',
  "signing up for|(?:will|i'll|going to|about to) (?:learn|(?:take|start|do) .{0,40}(?:course|bootcamp))",
  'kurs\\w* (?:\\w+(?:aca|ece)gim|yazildim|kaydoldum)',
);
const OTHER_PERSON_PATTERN = createWordPattern(
  'my (?:friend|colleague|co-?worker|teammate|brother|sister|wife|husband|partner|boss)s? ' +
    '(?:knows?|uses?|speaks?|works|does|handles|writes)',
  '(?:arkadas(?:lar)?im|kardesim|abim|ablam|annem|babam|kuzenim|esim) [^,]{0,40}' +
    '(?:bil|kullan|calis|konus|yap|yaz)(?:[iu]yor(?:lar)?|[aiu]r)',
);
const UNCLAIMED_PATTERNS = [ADVERT_PATTERN, WISH_PATTERN, OTHER_PERSON_PATTERN];
const FIRST_PERSON_PATTERN = createWordPattern(
  "i(?:'ve|'m| am| have| had| do| also| only| already| really| can)? (?:know|use|speak|have|\\w+ed|led|built|wrote|work)",
  "i(?:'m| am| was) (?:an?|good|fluent|experienced)|my (?:skills|experience) (?:is|are|includes?)",
  '\\w+(?:yorum|[dt][iu]m(?=\\W*$)|[iu]r[iu]m)|\\w+m var|bende',
);

function classifyClause(foldedClause: string, isInAdvert: boolean): StatementKind {
  if (DENIAL_PATTERN.test(foldedClause) || LEADING_DENIAL_PATTERN.test(foldedClause)) {
    return 'denial';
  }
  if (UNCLAIMED_PATTERNS.some(pattern => pattern.test(foldedClause))) {
    return 'unclaimed';
  }
  // An advert has no reliable end, so beside one only first-person clauses count.
  return isInAdvert && !FIRST_PERSON_PATTERN.test(foldedClause) ? 'unclaimed' : 'fact';
}

export function splitStatements(message: string): Statement[] {
  const foldedMessage = foldText(message);
  const hasAdvert = ADVERT_PATTERN.test(foldedMessage) || ADVERT_HINT_PATTERN.test(foldedMessage);
  const clauses = message
    .normalize('NFC')
    .replace(DENIED_DEGREE_PATTERN, '')
    .split(BOUNDARY_PATTERN);
  const statements = clauses.map(text => ({
    text,
    kind: classifyClause(foldText(text), hasAdvert),
  }));
  return statements.map((statement, index) => {
    const next = statements[index + 1];
    const isDeniedByNext =
      next?.kind === 'denial' && BACK_REFERENCE_PATTERN.test(foldText(next.text));
    return isDeniedByNext ? { ...statement, kind: 'denial' } : statement;
  });
}
