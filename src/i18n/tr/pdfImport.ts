import type { pdfImport as english } from '../en/pdfImport';

export const pdfImport: typeof english = {
  title: "PDF'den doldur",
  intro: {
    title: "Eski CV'nizle başlayın",
    message:
      'En fazla {{pageCount}} sayfalık bir PDF seçin. Metnini bir yapay zekâ modeli okur; dosya sunucumuzda saklanmaz.',
    choose: 'PDF seç',
  },
  remaining_one: 'Bugün {{count}} aktarım hakkınız kaldı',
  remaining_other: 'Bugün {{count}} aktarım hakkınız kaldı',
  progress: {
    uploading: 'PDF gönderiliyor',
    reading: "CV'niz okunuyor",
    hint: "Uzun CV'lerde bir iki dakika sürebilir. Siz onaylamadan hiçbir şey eklenmez.",
  },
  review: {
    title: 'Gözden geçirin',
    intro:
      '<file/> dosyasında bunları bulduk. Eklemek istediklerinizi seçin. Siz kaydedene kadar hiçbir şey saklanmaz.',
    dropped_one: "PDF'de bulamadığımız {{count}} bilgi listeye alınmadı.",
    dropped_other: "PDF'de bulamadığımız {{count}} bilgi listeye alınmadı.",
    marked_one: '{{count}} öğe eksik veya hatalı. Düzeltmek için üzerine dokunun.',
    marked_other: '{{count}} öğe eksik veya hatalı. Düzeltmek için üzerlerine dokunun.',
    allPresent: "Bu PDF'deki her şey zaten CV'nizde var.",
    selectAll: 'Tümünü seç',
    clearAll: 'Seçimi kaldır',
    replaces: '{{label}} · {{value}} yerine',
    replacesSummary: 'Şu anki özetinizin yerini alır',
    duplicate: "Bu CV'de zaten var",
    replacesItem: "CV'dekinin yerini alır",
    duplicateSkills_one: "Seçili olmayan {{count}} beceri bu CV'de zaten var.",
    duplicateSkills_other: "Seçili olmayan {{count}} beceri bu CV'de zaten var.",
    highlights_one: '{{count}} madde',
    highlights_other: '{{count}} madde',
    sectionFull: 'Bu bölüm en fazla {{limit}} öğe alır. Yer açmak için birinin seçimini kaldırın.',
    apply_one: '{{count}} öğeyi ekle',
    apply_other: '{{count}} öğeyi ekle',
    nothingChecked: 'Seçili öğe yok',
    applied_one: '{{count}} öğe eklendi. Kaydetmeyi unutmayın.',
    applied_other: '{{count}} öğe eklendi. Kaydetmeyi unutmayın.',
    discardMessage:
      "Bu PDF'den hiçbir şey eklenmedi. Yeniden okutursanız bir aktarım hakkınız daha kullanılır.",
    fixHint: 'Öğeyi düzeltmek için açar',
  },
  fixes: {
    startMonth: 'Eklemek için başlangıç tarihini girin',
    role: 'Eklemek için pozisyonu girin',
    organization: 'Eklemek için şirketi girin',
    school: 'Eklemek için okulu girin',
    name: 'Eklemek için adını girin',
    level: 'Eklemek için seviye seçin',
    dateOrder: 'Eklemek için tarihleri düzeltin',
    bulletCount: 'Eklemek için en fazla {{limit}} madde bırakın',
    bulletLength: 'Eklemek için uzun maddeyi kısaltın',
    length: 'Eklemek için kısaltın',
    other: 'Eklemek için düzeltin',
  },
  unreadable: {
    title: 'Bu PDF okunamadı',
    notCharged: 'Aktarım hakkınızdan düşülmedi.',
    pdf_too_large:
      "Dosya {{megabyteCount}} MB'tan büyük. Görselleri küçültüp yeniden dışa aktarın.",
    pdf_too_many_pages:
      "Dosya {{pageCount}} sayfadan uzun. Yalnızca CV'nizin sayfalarını dışa aktarın.",
    pdf_no_text:
      "İçinde okunacak metin yok; tarama veya fotoğraf olabilir. CV'nizi yazdığınız uygulamadan PDF olarak dışa aktarın.",
    pdf_password_protected: 'Dosya parolayla korunuyor. Parolasız bir kopyasını seçin.',
    pdf_corrupt: 'Dosya bozuk. Yeniden indirin veya dışa aktarın.',
    not_a_pdf: 'Bu dosya bir PDF değil. Dosyayı açıp PDF olarak dışa aktarın.',
    pdf_too_complex: 'Dosya okunamayacak kadar karmaşık. Daha sade bir sürümünü dışa aktarın.',
    fileUnavailable: 'Dosya açılamadı. Buluttaysa önce telefonunuza indirin.',
  },
  nothingFound: {
    title: 'Eklenecek bir şey yok',
    message: "Bu PDF'de CV bilgisi bulamadık. Doğru dosyayı seçtiğinizden emin olun.",
  },
  allowanceReached: {
    title: 'Bugünkü aktarım hakkınız bitti',
    proOffer: 'Pro ile günde {{limit}} PDF aktarabilirsiniz.',
  },
  offline: {
    title: 'Çevrimdışısınız',
    message: "PDF'den aktarım için internet gerekir. Bu arada CV'nizi elle doldurabilirsiniz.",
  },
  rateLimited: {
    title: 'Çok fazla istek gönderildi',
    message: 'Bir süre bekleyip tekrar deneyin.',
  },
  serverError: {
    title: 'Aktarım tamamlanamadı',
    message: "Sunucudan beklenen yanıt gelmedi. CV'nizde hiçbir şey değişmedi.",
  },
  chooseAnother: 'Başka bir PDF seç',
  backToEditor: 'Elle doldur',
};
