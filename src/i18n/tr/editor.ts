import type { editor as english } from '../en/editor';

export const editor: typeof english = {
  save: 'Kaydet',
  saved: 'Kaydedildi',
  unsaved: 'kaydedilmemiş değişiklikler var',
  assistant: 'Asistan',
  template: 'Şablon',
  preview: 'Önizleme',
  options: 'Bu CV',
  details: 'Başlık ve dil',
  languageNote: "Dil, PDF'teki bölüm başlıklarını ve tarihleri belirler. Yazdıklarınız çevrilmez.",
  fillFromPdf: "PDF'ten doldur",
  discardMessage: '“{{title}}” üzerinde yaptığınız değişiklikler kaydedilmedi.',
  nameRequired: "PDF'i paylaşmak için adınızı yazın.",
  summaryPlaceholder:
    'İki üç cümleyle: ne iş yapıyorsunuz, ne zamandır ve en çok hangi konuda iyisiniz?',
  roleCount_one: '{{count}} pozisyon',
  roleCount_other: '{{count}} pozisyon',
  namesAndMore: '{{names}} ve {{more}} tane daha',
  sectionFull: 'Bu bölüm doldu: en fazla {{limit}} kayıt eklenebilir.',
  skillDragHint: 'Sıralamak için basılı tutup sürükleyin.',
  removeSkill: 'Sil: {{name}}',
  hints: {
    personal: 'Ad, iletişim ve fotoğraf',
    summary: 'Kendinizi kısaca tanıtın',
    experience: 'İşler ve stajlar',
    education: 'Okullar ve dereceler',
    skills: 'İyi olduğunuz konular',
    projects: 'Gurur duyduğunuz işler',
    languages: 'Bildiğiniz diller',
    references: 'İşinizi bilen kişiler',
    links: 'LinkedIn, GitHub, site',
    import: "Eski CV'nizi aktarın",
  },
  add: {
    experience: 'Deneyim ekle',
    education: 'Eğitim ekle',
    skills: 'Beceri ekle',
    projects: 'Proje ekle',
    languages: 'Dil ekle',
    references: 'Referans ekle',
    links: 'Bağlantı ekle',
  },
  photo: {
    add: 'Fotoğraf ekle',
    change: 'Fotoğrafı değiştir',
    remove: 'Fotoğrafı kaldır',
    cropTitle: 'Taşı ve ölçekle',
    cropConfirm: 'Kullan',
    denied: "Sayfa'nın fotoğraflarınıza erişim izni yok. Ayarlar'dan izin verip tekrar deneyin.",
    openSettings: "Ayarlar'ı aç",
    failed: 'Bu fotoğraf kullanılamadı. Başka bir fotoğraf deneyin.',
  },
  saveFailed: {
    title: 'Kaydedilemedi',
    storageFailed:
      'Telefonunuzda yer kalmamış olabilir. Yer açıp tekrar kaydedin. Değişiklikleriniz duruyor.',
    limitReached:
      "Bir hesapta en fazla {{limit}} CV olabilir ve bu sınıra ulaştınız. Bu CV'yi yine de PDF olarak paylaşabilirsiniz.",
    photoMissing:
      'Yeni fotoğraf artık bu telefonda değil. Fotoğrafı yeniden seçin veya kaldırın, sonra kaydedin.',
  },
};
