import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Geri',
  cancel: 'Vazgeç',
  close: 'Kapat',
  delete: 'Sil',
  done: 'Bitti',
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
  cvLanguage: 'CV dili',
  crash: {
    title: 'Bir sorun oluştu',
    message: "Bu ekran gösterilemedi. CV'leriniz güvende.",
  },
  discard: {
    title: 'Değişiklikler silinsin mi?',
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
    invalid_email: 'ad@ornek.com biçiminde bir adres yazın.',
    invalid_url:
      'ornek.com gibi bir web adresi yazın. Yalnızca http ve https bağlantıları geçerlidir.',
    invalid: 'Bu değeri kontrol edin.',
    end_before_start: 'Bitiş, başlangıçtan önce olamaz.',
  },
};
