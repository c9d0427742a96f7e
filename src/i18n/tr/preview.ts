import type { preview as english } from '../en/preview';

export const preview: typeof english = {
  title: 'Önizleme',
  subtitle_one: '{{template}} · {{count}} sayfa',
  subtitle_other: '{{template}} · {{count}} sayfa',
  changeTemplate: 'Şablonu değiştir',
  loading: "PDF'niz hazırlanıyor",
  share: "PDF'yi paylaş",
  save: "Dosyalar'a kaydet",
  saved: 'PDF kaydedildi',
  proNotice: 'Paylaşmak için Pro gerekir.',
  renderFailed: {
    title: 'Önizleme gösterilemedi',
    message: "CV'niz güvende. Telefonunuzda boş alan olduğundan emin olup tekrar deneyin.",
  },
  exportFailed: {
    share: 'PDF paylaşılamadı.',
    save: 'PDF kaydedilemedi.',
  },
  missingName: {
    notice: "PDF'yi paylaşmak için adınızı ekleyin.",
    title: 'Önce adınızı ekleyin',
    message: 'Adınız ilk sayfanın başında ve dosya adında yer alır.',
    action: 'Ad soyad ekle',
  },
  invalidField: {
    notice: 'Paylaşmadan önce {{field}} alanını düzeltin.',
    title: '{{field}} alanını kontrol edin',
    action: 'Düzelt',
  },
  missingPhoto: {
    notice: "Fotoğrafınız henüz bu telefona indirilmediği için PDF'de yok.",
    title: 'Fotoğrafınız henüz indirilmedi',
    message:
      'Fotoğrafı eklediğiniz telefon ile bu telefon internete bağlanınca indirilir. İsterseniz fotoğrafı yeniden seçebilirsiniz.',
    action: 'Fotoğrafsız devam et',
    retryFailed: 'Fotoğraf henüz indirilemedi.',
  },
  unsupportedCharacters: {
    notice: "Şu karakterler PDF'de yer almayacak: {{characters}}",
    title: 'Bazı karakterler yer almayacak',
    message: "Şunlar PDF'ye yazılamıyor:\n{{characters}}",
    action: 'Yine de devam et',
    truncated: '{{characters}} ve {{count}} karakter daha',
  },
};
