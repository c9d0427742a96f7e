import type { settings as english } from '../en/settings';

const UNSYNCED_MESSAGE =
  "{{count}} CV'deki değişiklikler yalnızca bu telefonda. Şimdi çıkış yaparsanız bu değişiklikler kaybolur.";

export const settings: typeof english = {
  title: 'Ayarlar',
  plan: {
    free: 'Ücretsiz plan',
    pro: { monthly: 'Aylık Pro', yearly: 'Yıllık Pro', none: 'Pro' },
    signedInWith: { platform: 'Apple hesabı', google: 'Google hesabı' },
    renews: 'İptal etmezseniz {{date}} tarihinde yenilenir.',
    manage: 'Yönet',
    assistantMessages: 'Asistan mesajı',
    pdfImports: 'PDF aktarımı',
    remaining: 'Kalan: {{remaining}}/{{limit}}',
    loadFailed: 'Plan bilginiz yüklenemedi.',
    storeFailed: 'Mağaza açılamadı. Mağaza hesabınızdaki Abonelikler bölümüne bakın.',
  },
  language: 'Dil',
  appearance: { title: 'Görünüm', system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  account: 'Hesap',
  download: {
    action: 'Verilerimi indir',
    failed: 'Verileriniz hazırlanamadı. Tekrar deneyin.',
    fromCacheTitle: 'Bu kopya eksik olabilir',
    fromCacheMessage:
      'Eşitleme yapılamadığı için dosyada yalnızca bu telefondaki veriler var. Diğer telefonlarınızdaki değişiklikler için internete bağlıyken yeniden indirin.',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: "CV'leriniz hesabınızda kalır, yalnızca bu telefondan kaldırılır.",
    unsyncedTitle: 'Eşitlenmemiş değişiklikler var',
    unsyncedMessage_one: UNSYNCED_MESSAGE,
    unsyncedMessage_other: UNSYNCED_MESSAGE,
    unsyncedAction: 'Yine de çıkış yap',
  },
  about: 'Hakkında',
  version: 'Sürüm',
  licences: {
    title: 'Lisanslar',
    fonts: 'Yazı tipleri',
    libraries: 'Kütüphaneler',
  },
};
