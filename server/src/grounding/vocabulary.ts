import { getEnglishRoot, getStems } from './stems.js';
import { createWordSet } from './text.js';

/** Tools and languages that need a source even in lower case. None is an everyday word. */
const SKILL_WORDS = createWordSet(`
  android angular ansible autocad aws azure css devops django docker figma firebase flutter gcp git
  golang graphql hadoop html ios java javascript jenkins jira kafka kanban kotlin kubernetes laravel
  linux matlab mongodb mysql nodejs nosql photoshop php postgres postgresql powerpoint python pytorch
  redis rust salesforce sap scala scrum seo solidworks spss sql tableau tensorflow terraform
  typescript vue wordpress
  arabic chinese english french german italian japanese russian spanish turkish
  almanca arapca cince fransizca ingilizce ispanyolca italyanca japonca rusca turkce
`);

/** Words of CV prose that state no fact, even when capitalized in a headline or listed as a skill. */
const ENGLISH_WORDS = createWordSet(`
  a about across after all also always am an and as at before both by currently during each every for
  from he her highly his i in it its my now of on or our over she since the their these they this
  those through throughout to today together we when where while who with within

  able accurate active adept ambitious analytical attentive calm capable careful clear comfortable
  competent confident consistent creative curious customer daily data dependable detail diligent
  dynamic eager effective efficient energetic enthusiastic familiar fast flexible focus free friendly
  good great hands hard hardworking high independent innovative keen key known main methodical
  meticulous modern new open outcome passionate patient people personal positive practical pragmatic
  precise proactive productive professional proficient proven quality quick ready recent reliable
  resourceful responsible result self simple small solid solution strategic strong team technical
  thorough thoughtful user versatile weekly well

  aim analyse analyze began bring brought build built care collaborate combine communicate coordinate
  create cut define deliver design develop drew drive drove enjoy ensure find found gave give grew
  grow handle has have held help hold implement improve increase keep kept lead led like love made
  maintain make manage met operate oversaw own partner plan prepare provide put ran rebuilt reduce
  rewrote run seek sent serve set ship sold solve sped spoke support take taught test thrive took
  track turn understand undertook use value won work write wrote

  ability app application approach attention background business candidate career client
  communication experience goal graduate individual interest member platform problem process product
  project record role service skill software strength student system task tool web website year
`);

const TURKISH_WORDS = createWordSet(`
  ayni ayrica ben bir bircok birlikte bu bugun butun cesitli cok daha en farkli halen hem her kendi
  ozellikle simdi su tum ve

  acik analitik aylik basarili cozum deneyimli detay dikkatli dinamik disiplinli dogru duzenli
  etkili etkin gelisim guclu guncel gunluk guvenilir haftalik hizli iyi karmasik kolay kucuk mevcut
  modern ogrenme ozenli profesyonel sonuc sorumluluk surekli tecrubeli teknik temel titiz ucretsiz
  uyumlu verimli yaratici yeni yenilikci yillik yogun yuksek

  alan altyapi amac analiz arayuz bakim belge birim calisma deneyim depo destek donem egitim ekip
  gelen gorev hata hedef hizmet ic icerik ihtiyac iletisim insan is islem kalite kariyer kayit kod
  kullanici kurum magaza maliyet mobil musteri odeme ogrenci operasyon paydas performans plan problem
  proje rapor satis siparis sirket sistem sorun stok sure surec takim talep tasarim tecrube teknoloji
  teslimat test urun uygulama veri web yazilim zaman
`);

const ENGLISH_ROOTS = new Set(Array.from(ENGLISH_WORDS, getEnglishRoot));

/** Endings of participles, adverbs, adjectives and Turkish verb forms, which names seldom have. */
const COMMON_ENDING_PATTERN =
  /^.{3,}(?:ed|ing|ly|ful|ous|[dt][iu]m|[ae]r[ae]k|m[ae]y[ae]|m[ae]yi|[iu]yorum|l[ae]r[iu]n?[aeiu]?|l[ae]rl[ae])$/;

export function isSkillWord(key: string): boolean {
  return SKILL_WORDS.has(key);
}

export function isCommonWord(key: string): boolean {
  return (
    ENGLISH_WORDS.has(key) ||
    ENGLISH_ROOTS.has(getEnglishRoot(key)) ||
    getStems(key).some(stem => TURKISH_WORDS.has(stem))
  );
}

export function hasCommonEnding(key: string): boolean {
  return COMMON_ENDING_PATTERN.test(key);
}
