import type { cvList as english } from '../en/cvList';

export const cvList: typeof english = {
  title: "CV'lerim",
  newCv: 'Yeni CV',
  offline: 'Çevrimdışısınız. Değişiklikler daha sonra eşitlenecek.',
  refreshFailed: "CV'leriniz yenilenemedi.",
  empty: {
    title: "Henüz CV'niz yok",
    message: "Sıfırdan başlayın ya da eski CV'nizi PDF'den aktarın.",
  },
  loadFailed: {
    title: "CV'leriniz yüklenemedi",
    message: 'Hepsi hesabınızda güvende. Biraz sonra tekrar deneyin.',
  },
  loadOffline: {
    title: 'Çevrimdışısınız',
    message:
      "İnternete bağlanınca CV'leriniz burada görünür. Bu arada yeni bir CV oluşturabilirsiniz.",
  },
  edited: {
    today: 'Bugün düzenlendi',
    yesterday: 'Dün düzenlendi',
    other: 'Son düzenleme: {{date}}',
  },
  waitingToSync: 'Eşitlenmeyi bekliyor',
  syncing: 'Eşitleniyor',
  refused: {
    cvLimit: "Eşitlenemedi: hesabınız dolu. Yer açmak için başka bir CV'yi silin.",
    photo: 'Eşitlenemedi: fotoğraf kabul edilmedi. Başka bir fotoğraf seçip kaydedin.',
    parts: 'Eşitlenemedi. Şunları kontrol edip yeniden kaydedin: {{parts}}.',
    other: 'Eşitlenemedi: bu sürüm kabul edilmedi. Kontrol edip yeniden kaydedin.',
    action: "CV'yi aç",
  },
  actions: {
    more: '{{title}} için diğer işlemler',
    edit: 'Düzenle',
    duplicate: 'Çoğalt',
  },
  copyWord: 'kopya',
  duplicated: 'CV çoğaltıldı',
  deleted: 'CV silindi',
  storageFailed: 'Değişiklik telefona kaydedilemedi. Yer açıp tekrar deneyin.',
  confirmDelete: {
    title: 'Bu CV silinsin mi?',
    message: '“{{title}}” tüm telefonlarınızdan silinecek. Bu işlem geri alınamaz.',
  },
  limit: {
    title: "{{limit}} CV'niz var",
    message:
      'Bir hesapta daha fazla CV tutulamaz. Yenisini eklemek için kullanmadığınız birini silin.',
  },
  newCvSheet: {
    startWith: 'Nasıl başlayalım?',
    blank: 'Boş CV',
    blankHint: 'Sıfırdan başlayın',
    fromPdf: "PDF'den doldur",
    fromPdfHint: "Eski CV'nizi kullanın",
    importsLeft_one: 'Bugün {{count}} hak kaldı',
    importsLeft_other: 'Bugün {{count}} hak kaldı',
    noImportsLeft: 'Bugünkü hak bitti',
    needsConnection: 'İnternet gerekir',
    create: 'CV oluştur',
  },
};
