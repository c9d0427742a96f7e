import { getStems } from './stems.js';

/**
 * Folded words that may stand for each other, so that a Turkish message can fill an English CV and
 * the reverse. Groups end at a comma or a line end. Employers and products are never translated.
 */
const EQUIVALENT_WORDS = `
  developer dev gelistirici yazilimci, software yazilim yazilimci, engineer muhendis
  engineering muhendislik, analyst analist, analysis analytics analiz analitik
  manager yonetici mudur, management yonetim, director direktor, lead leader lider
  designer tasarimci, design tasarim, consultant advisor danisman, specialist uzman
  senior sr kidemli, junior jr, intern internship interned stajyer staj, assistant asistan yardimci
  teacher taught ogretmen, nurse hemsire, doctor physician doktor hekim, lawyer attorney avukat
  accountant muhasebeci, accounting muhasebe, architect mimar, architecture mimarlik mimari
  technician teknisyen tekniker, representative rep temsilci, coordinator koordinator
  researcher arastirmaci, research arastirma, writer wrote yazar, translator cevirmen tercuman
  cashier kasiyer, waiter waitress garson, cook chef asci, driver drove sofor surucu, founder kurucu
  pharmacist eczaci, officer sorumlu yetkili gorevli, secretary sekreter
  freelance freelancer freelancing serbest, volunteer volunteered gonullu
  product urun, project proje, data veri, business is, sales satis, marketing pazarlama
  finance financial finans finansal, human insan, resources kaynak, customer musteri
  service hizmet, support destek, operations operasyon, quality kalite, test testing tester
  mobile mobil, system sistem, security guvenlik, graphic grafik, digital dijital
  social sosyal, media medya, content icerik, store magaza, warehouse depo, logistics lojistik
  purchasing procurement satinalma, production uretim, planning planlama, user kullanici
  communication iletisim, leadership liderlik, team takim ekip, presentation sunum
  negotiation muzakere, reporting raporlama, budgeting budget butce, strategy strateji
  computer bilgisayar, science bilim, industrial endustri, mechanical makine, civil insaat
  electrical elektrik, electronics elektronik, chemical chemistry kimya, physics fizik
  mathematics maths math matematik, statistics istatistik, biology biyoloji, history tarih
  economics ekonomi iktisat, business isletme, administration isletme, law hukuk, medicine tip
  psychology psikoloji, sociology sosyoloji, literature edebiyat, nursing hemsirelik
  international uluslararasi, relations iliski, technical teknik
  university uni universite, institute enstitu, faculty fakulte
  bachelor bsc undergraduate lisans, master msc yukseklisans, phd doctorate doktora
  associate onlisans
  english ingilizce, turkish turkce, german almanca, french fransizca, spanish ispanyolca
  italian italyanca, russian rusca, arabic arapca, chinese mandarin cince, japanese japonca
  korean korece, dutch felemenkce hollandaca, portuguese portekizce, greek yunanca
  persian farsi farsca, kurdish kurtce, azerbaijani azerice, ukrainian ukraynaca, polish lehce
  bulgarian bulgarca, swedish isvecce
  turkey turkiye, germany almanya, london londra, munich munih, vienna viyana, remote remotely uzaktan
  javascript js, typescript ts, postgresql postgres, kubernetes k8s, go golang
`;

const GROUPS = EQUIVALENT_WORDS.trim()
  .split(/[,\n]/)
  .map(group => group.trim().split(' '));

const EQUIVALENTS_BY_WORD = new Map<string, string[]>();
for (const group of GROUPS) {
  for (const word of group) {
    EQUIVALENTS_BY_WORD.set(word, [...(EQUIVALENTS_BY_WORD.get(word) ?? []), ...group]);
  }
}

/** True for a title, trade, field or language that the glossary lists, in any inflection. */
export function isGlossaryWord(key: string): boolean {
  return getStems(key).some(stem => EQUIVALENTS_BY_WORD.has(stem));
}

/** Doing the work supports its title: teaching and öğretmenlik. A verb confers no rank. */
function toJobTitle(word: string): string {
  if (!/(?:ing|ed|l[iu]k)$/.test(word) || /^(?:manag|lead|found)/.test(word)) {
    return word;
  }
  return word.replace(/(?<=.{4})(?:ing|ed)$/, 'er').replace(/(?<=.{4})l[iu]k$/, '');
}

/** Returns every word that the folded source word `key` supports. */
export function getSupportedWords(key: string): string[] {
  const words = new Set<string>();
  for (const stem of getStems(key)) {
    for (const word of [stem, toJobTitle(stem)]) {
      (EQUIVALENTS_BY_WORD.get(word) ?? [word]).forEach(equivalent => words.add(equivalent));
    }
  }
  return [...words];
}
