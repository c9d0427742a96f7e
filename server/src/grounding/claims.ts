import { createWordPattern } from './text.js';

export interface ClaimRule {
  claim: RegExp;
  evidence: RegExp;
}

/** `claim` needs the same words in a source, or one of `weakerEvidence`. Both match folded text. */
function defineClaim(claim: string, weakerEvidence?: string): ClaimRule {
  return {
    claim: createWordPattern(claim),
    evidence: weakerEvidence ? createWordPattern(claim, weakerEvidence) : createWordPattern(claim),
  };
}

/** The period of a figure is a fact too: 60 tickets a week does not support 60 a day. */
function defineRate(period: string, adverb: string, turkishPeriod: string): ClaimRule {
  return defineClaim(
    `\\d\\S{0,8} (?:\\S+ ){0,3}(?:(?:a|per|each|every) ${period}|${adverb})|` +
      `${turkishPeriod}d[ae] (?:\\S+ )?\\d+`,
    `${period}s?|${adverb}|${turkishPeriod}(?:d[ae]n?|l[iu]k)?`,
  );
}

const MANAGEMENT = 'manag\\w+|yonet(?!mel|men)\\w*|mudur\\w*';
/** Managing stock or a rota is ordinary wording. Managing people, a unit or a project is a rank. */
const MANAGED_ENGLISH_NOUN =
  '(?:team|staff|people|employee|colleague|worker|dev|developer|engineer|designer|analyst|nurse|' +
  'driver|teacher|junior|intern|department|branch|project|budget)s?';
const MANAGED_TURKISH_NOUN =
  '(?:eki[pb]|takim|personel|calisan|kisi|departman|birim|sube|proje|butce)\\w*';
const MANAGEMENT_RANK = [
  'managers?|yonetici\\w*|mudur\\w*',
  `manag\\w+ (?:\\S+ ){0,3}${MANAGED_ENGLISH_NOUN}|${MANAGED_ENGLISH_NOUN} management`,
  `(?<=\\b${MANAGED_TURKISH_NOUN} (?:\\S+ )?)yonet(?!mel|men)\\w*`,
].join('|');
const LEADERSHIP =
  'led(?! to)|leads?(?! to| time| generation)|leading(?! to)|leader\\w*|headed|head of|directed|supervis\\w+|' +
  'spearhead\\w*|overs(?:aw|ee\\w*)|lider\\w*|onculuk|onderlik';

/** Statements of rank, distinction, scale, outcome or industry that no capital letter or digit reveals. */
export const CLAIM_RULES: ClaimRule[] = [
  defineClaim(LEADERSHIP, `${MANAGEMENT}|in charge|ran|direct(?:or|ed)|basinda\\w*|sefi?`),
  defineClaim(
    MANAGEMENT_RANK,
    `${MANAGEMENT}|${LEADERSHIP}|in charge|responsible|ran|run|handl\\w+|look\\w* after|own\\w*|` +
      'organi[sz]\\w+|sorumlu\\w*|yurut\\w+',
  ),
  defineClaim(
    'owned|sahiplen\\w+',
    `${LEADERSHIP}|${MANAGEMENT}|own\\w*|responsible|in charge|sorumlu\\w*`,
  ),
  defineClaim('single-handedly|solely|tek basima', 'alone|by myself|on my own|yalniz'),
  defineClaim('senior|sr|kidemli\\w*'),
  defineClaim('principal|chief|vice president|executive|ust duzey'),
  defineClaim('director|direktor\\w*'),
  defineClaim('president|chair(?:man|woman|person)|chaired|baskan\\w*'),
  defineClaim('foreman|sefi(?:yim)?|amiri(?:yim)?|ustabasi\\w*', `${LEADERSHIP}|sef\\w*|amir\\w*`),
  defineClaim('architect|mimar(?:i?m|iyim)?'),
  defineClaim('experts?|uzman(?:i|im|iyim)?', 'speciali[sz]\\w+|uzman\\w+'),
  defineClaim('(?:co-?)?found(?:ed|er)|kurucu\\w*', 'started|set up|kurdum'),
  defineClaim('mentor\\w*|coach\\w*|kocluk', 'train\\w+|taught|teach\\w*|egit\\w+|yetistir\\w+'),
  defineClaim('promoted to|terfi\\w*', 'promot\\w+'),
  defineClaim('award\\w*|prizes?|winner|honou?rs|odul\\w*|birinci(?:lik)?\\w*', 'won|first place'),
  defineClaim('certifi\\w+|licensed|accredited|sertifika\\w*'),
  defineClaim('patent\\w*'),
  defineClaim('publications?|peer-reviewed|makale\\w*', 'papers?|publish\\w+'),
  defineClaim('phd|doctorate|doktora\\w*'),
  defineClaim("master'?s|yuksek lisans\\w*", 'msc|master'),
  defineClaim(
    '(?:world|industry|market)-(?:class|leading)|best-?selling|top-\\w+|record-breaking|rekor\\w*',
  ),
  defineClaim(
    'global\\w*|international\\w*|multinational|worldwide|uluslararasi|kuresel',
    'abroad|overseas|foreign|export\\w*|europe\\w*|countries|yurt ?disi\\w*|ihracat\\w*|avrupa\\w*|ulke\\w*',
  ),
  defineClaim('doubl(?:ed|ing)|twice|ikiye katla\\w+', '2x|100 ?%|% ?100|iki kat\\w*'),
  defineClaim('tripl(?:ed|ing)|uce katla\\w+', '3x|uc kat\\w*'),
  defineClaim('halv(?:ed|ing)|(?:in|by) half|yariya|yari yariya', 'half|50 ?%|% ?50'),
  defineClaim('dozens?|onlarca|duzine\\w*'),
  defineClaim('hundreds|yuzlerce', '[2-9]\\d\\d'),
  defineClaim('thousands|binlerce', 'thousand|bin|\\d+k|\\d+[.,]\\d{3}'),
  defineClaim('millions|multi-?million|milyonlarca', 'million|milyon\\w*|\\d+m'),
  defineClaim('billions|milyarlarca', 'billion|milyar\\w*'),
  defineClaim('decades'),
  defineRate('day', 'daily', 'gun'),
  defineRate('week', 'weekly', 'hafta'),
  defineRate('month', 'monthly', 'ay'),
  defineRate('year', '(?:yearly|annual(?:ly)?)', '(?:yil|sene)'),
  defineClaim('revenue|profit\\w*|ciro\\w*|karlili\\w+', 'sales|income|gelir\\w*|satis\\w*'),
  defineClaim('conversions?|donusum oran\\w+', 'convert\\w*|sign-?ups?|donusum\\w*'),
  defineClaim(
    'retention|churn|loyalty|sadakat\\w*|elde tutma',
    'retain\\w*|cancel\\w*|c[ao]me back',
  ),
  defineClaim(
    'satisfaction|memnuniyet\\w*',
    'satisf\\w+|happ\\w+|complain\\w+|memnun\\w*|sikayet\\w*',
  ),
  defineClaim('engagement|etkilesim\\w*', 'engag\\w+|followers|likes|takipci\\w*'),
  defineClaim(
    'costs|savings|maliyet\\w*|tasarruf\\w*',
    'cost|sav(?:ed?|ing)|cheaper|spend\\w*|prices?|budget|fiyat\\w*|masraf\\w*|gider\\w*|butce\\w*',
  ),
  defineClaim(
    'sales|satislari\\w*',
    'sell\\w*|sold|revenue|satis\\w*|sat(?:tim|iyor\\w*)|ciro\\w*',
  ),
  defineClaim('bank(?:s|ing)?|banka\\w*'),
  defineClaim('fintech|financial services', 'financ\\w+|finans\\w*|payments?|odeme\\w*|bank\\w*'),
  defineClaim(
    'hospitals?|health ?care|hastane\\w*|saglik sektor\\w+',
    'health|saglik\\w*|clinic\\w*|klinik\\w*|nurs\\w+|hemsire\\w*|patients?|hasta\\w*',
  ),
  defineClaim('insurance|insurers?|sigorta\\w*'),
  defineClaim('e-?commerce|e-?ticaret\\w*', 'online (?:shop|store)\\w*'),
  defineClaim('retail\\w*|perakende\\w*', 'shops?|stores?|magaza\\w*|market\\w*'),
  defineClaim('automotive|otomotiv\\w*', 'cars?|araba\\w*'),
  defineClaim('aerospace|aviation|airlines?|havacilik\\w*|havayol\\w+'),
  defineClaim('defen[cs]e|savunma\\w*'),
  defineClaim('government\\w*|public sector|kamu\\w*'),
  defineClaim('telecom\\w*|telekom\\w*'),
  defineClaim('pharma\\w*|ilac\\w*'),
  defineClaim('start-?ups?', 'girisim\\w*'),
  defineClaim('machine learning|deep learning|(?:makine ogrenmesi|derin ogrenme)\\w*', 'ml'),
  defineClaim('artificial intelligence|yapay zeka\\w*', 'ai'),
  defineClaim('data science|veri bilimi\\w*', 'data scientist'),
  defineClaim('cloud|bulut\\w*', 'aws|azure|gcp'),
  defineClaim('micro-?services?|mikro ?servis\\w*'),
  defineClaim('cyber ?security|siber'),
  defineClaim('blockchain|blok ?zincir\\w*'),
  defineClaim('agile|cevik\\w*', 'scrum|kanban'),
  defineClaim('full[ -]?stack'),
];

/** Phrases that introduce skills or an employer, in any letter case. The capture group holds them. */
export const NAME_CONTEXT_PATTERNS = [
  /\b(?:(?:skilled|proficient|fluent|versed|expertise|speciali[sz]\w+) in|knowledge of|command of) ((?:(?! (?:to|with|for|who|that|across|while|at|in) )[^.;:\n]){1,80})/g,
  /\b(?:work(?:ed|ing)? (?:at|for)|(?:formerly|previously) (?:at|with)|joined) (\S+)/g,
  /(\S+) (?:kullanarak|bilgisine|bunyesinde|firmasinda|sirketinde|konusunda (?:deneyimli|yetkin|uzman))/g,
];
