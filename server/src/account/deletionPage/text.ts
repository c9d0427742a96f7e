import type { Language } from '../../http/commonSchemas.js';

function formatEnglishCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

const ENGLISH_TEXT = {
  languageName: 'English',
  signInTitle: 'Delete your account',
  signInLead: 'Sign in as you do in the app. You will confirm before anything is erased.',
  erasedHeading: 'What is erased',
  allCvs: 'All your CVs',
  allPhotos: 'All your photos',
  history: 'Sign-in, settings and usage history',
  keptRecord: 'We keep one record as proof: a random ID and the date of deletion.',
  continueWith: { platform: 'Continue with Apple', google: 'Continue with Google' },
  notices: {
    sign_in_failed: 'We couldn’t sign you in. Please try again.',
    no_account:
      'There is no Sayfa account for that sign-in. It may already be deleted, or you may have used another Apple or Google account.',
    expired:
      'Your sign-in timed out, so this request wasn’t carried out. Sign in again to continue.',
  },
  confirmTitle: 'This can’t be undone',
  confirmLead: (providerName: string) =>
    `You signed in with ${providerName}. We will erase these from our servers now, and from your phones when they next connect.`,
  cvCount: (count: number) => formatEnglishCount(count, 'CV'),
  photoCount: (count: number) => formatEnglishCount(count, 'photo'),
  downloadFirst: 'To keep a copy, first choose Download my data in the app’s Settings.',
  subscription: (appStoreLink: string, googlePlayLink: string) =>
    `Pro keeps billing until you cancel it in the ${appStoreLink} or on ${googlePlayLink}.`,
  confirmationWord: 'DELETE',
  confirmationLabel: (word: string) => `Type ${word} to confirm`,
  wrongWord: (word: string) => `That doesn’t match. Type ${word} to delete your account.`,
  delete: 'Delete my account',
  keep: 'Keep my account',
  deletedTitle: 'Your account is deleted',
  deletedLead:
    'Your CVs, photos and history are erased from our servers. The app clears its own copy when it next connects.',
};

export const DELETION_TEXT: Record<Language, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  tr: {
    languageName: 'Türkçe',
    signInTitle: 'Hesabınızı silin',
    signInLead:
      'Uygulamada kullandığınız hesapla giriş yapın. Siz onaylamadan hiçbir şey silinmez.',
    erasedHeading: 'Silinecekler',
    allCvs: 'Tüm CV’leriniz',
    allPhotos: 'Tüm fotoğraflarınız',
    history: 'Giriş, ayarlar ve kullanım geçmişi',
    keptRecord: 'Kanıt olarak tek bir kayıt tutarız: rastgele bir numara ve silme tarihi.',
    continueWith: { platform: 'Apple ile devam et', google: 'Google ile devam et' },
    notices: {
      sign_in_failed: 'Giriş yapılamadı. Lütfen yeniden deneyin.',
      no_account:
        'Bu girişe ait bir Sayfa hesabı yok. Hesap zaten silinmiş ya da başka bir Apple veya Google hesabıyla açılmış olabilir.',
      expired:
        'Girişinizin süresi dolduğu için bu işlem yapılmadı. Devam etmek için yeniden giriş yapın.',
    },
    confirmTitle: 'Bu işlem geri alınamaz',
    confirmLead: providerName =>
      `${providerName} ile giriş yaptınız. Aşağıdakiler sunucularımızdan hemen, telefonlarınızdan ise ilk bağlantıda silinecek.`,
    cvCount: count => `${count} CV`,
    photoCount: count => `${count} fotoğraf`,
    downloadFirst:
      'Bir kopya saklamak isterseniz önce uygulamanın Ayarlar ekranından verilerinizi indirin.',
    subscription: (appStoreLink, googlePlayLink) =>
      `${appStoreLink} veya ${googlePlayLink} üzerinden iptal etmediğiniz sürece Pro ücreti alınmaya devam eder.`,
    confirmationWord: 'SİL',
    confirmationLabel: word => `Onaylamak için ${word} yazın`,
    wrongWord: word => `Yazdığınız eşleşmiyor. Hesabınızı silmek için ${word} yazın.`,
    delete: 'Hesabımı sil',
    keep: 'Vazgeç',
    deletedTitle: 'Hesabınız silindi',
    deletedLead:
      'CV’leriniz, fotoğraflarınız ve geçmişiniz sunucularımızdan silindi. Uygulama, ilk bağlantıda kendi kopyasını da temizler.',
  },
};

/** Ignores spaces, letter case and the dot of İ: NFKD splits the dot off, and ı uppercases to I. */
function normalizeWord(word: string): string {
  return word
    .normalize('NFKD')
    .replaceAll(/[\s\p{M}]/gu, '')
    .toUpperCase();
}

export function isConfirmationWord(input: string, language: Language): boolean {
  return normalizeWord(input) === normalizeWord(DELETION_TEXT[language].confirmationWord);
}
