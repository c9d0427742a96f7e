import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Geri',
  cancel: 'Vazgeç',
  close: 'Kapat',
  delete: 'Sil',
  done: 'Bitti',
  goPro: "Pro'ya geç",
  loading: 'Yükleniyor',
  moveUp: 'Yukarı taşı',
  moveDown: 'Aşağı taşı',
  optional: '{{label}} (isteğe bağlı)',
  ok: 'Tamam',
  pro: 'Pro',
  retry: 'Tekrar dene',
  undo: 'Geri al',
  personalSection: 'Kişisel bilgiler',
  cvTitle: 'Başlık',
  cvTitlePlaceholder: 'Örn. Tasarım başvuruları',
  cvLanguage: 'CV dili',
  crash: {
    title: 'Bir sorun oluştu',
    message: "Bu ekran gösterilemedi.\nCV'leriniz güvende.",
  },
  discard: {
    title: 'Kaydetmeden çıkılsın mı?',
    confirm: 'Kaydetmeden çık',
    cancel: 'Düzenlemeye dön',
  },
  fields: {
    fullName: 'Ad soyad',
    headline: 'Unvan',
    email: 'E-posta',
    phone: 'Telefon',
    location: 'Konum',
    summary: 'Özet',
  },
  errors: {
    required: 'Devam etmek için bu alanı doldurun.',
    too_long: 'En fazla {{limit}} karakter yazabilirsiniz.',
    too_many: 'En fazla {{limit}} tane olabilir.',
    invalid_email: 'Adresi ad@ornek.com biçiminde yazın.',
    invalid_url:
      'Adresi ornek.com biçiminde yazın. Yalnızca http ve https bağlantıları geçerlidir.',
    invalid: 'Bu değeri kontrol edin.',
    end_before_start: 'Bitiş, başlangıçtan önce olamaz.',
  },
};
