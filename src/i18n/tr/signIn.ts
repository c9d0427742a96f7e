import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  headline: 'İçinize sinecek\nbir CV hazırlayın.',
  description: 'Bilgilerinizi bir kez girin, tasarımı seçin, A4\u00A0PDF olarak paylaşın.',
  continueWith: { platform: 'Apple ile devam et', google: 'Google ile devam et' },
  offline: 'Giriş yapmak için internete bağlanın',
  failed: 'Giriş yapılamadı.',
  notices: {
    accountDeleted: 'Hesabınız ve tüm verileriniz silindi.',
    sessionExpired: 'Oturumunuz sona erdi. Devam etmek için yeniden giriş yapın.',
  },
  privacy: 'Reklam yok. Verileriniz asla satılmaz.',
};
