import type { deleteAccount as english } from '../en/deleteAccount';

export const deleteAccount: typeof english = {
  title: 'Hesabı sil',
  heading: 'Bu işlem geri alınamaz',
  introduction: 'Aşağıdakileri sunucularımızdan ve bu telefondan sileceğiz.',
  cvs_one: '{{count}} CV',
  cvs_other: '{{count}} CV',
  unsynced_one: '{{count}} tanesi henüz eşitlenmedi',
  unsynced_other: '{{count}} tanesi henüz eşitlenmedi',
  photos_one: '{{count}} fotoğraf',
  photos_other: '{{count}} fotoğraf',
  allCvs: "Tüm CV'leriniz",
  allPhotos: 'Tüm fotoğraflarınız',
  account: 'Hesabınız',
  accountData: 'Giriş, ayarlar ve kullanım geçmişi',
  keptRecord: 'Kanıt olarak tek bir kayıt tutarız: rastgele bir numara ve silme tarihi.',
  subscription:
    'Hesabınızı silmek Pro aboneliğinizi iptal etmez. Siz mağazadan iptal edene kadar ücret alınır.',
  manageSubscription: 'Aboneliği yönet',
  downloadFirst: 'Önce verilerimi indir',
  word: 'SİL',
  wordLabel: 'Onaylamak için {{word}} yazın',
  submit: 'Hesabımı sil',
  deleting: 'Siliniyor…',
  retry: 'Silmeyi tekrar dene',
  offline: 'Hesabınızı silmek için internete bağlanın.',
  failed: 'Silme işlemi doğrulanamadı. Bu telefondan hiçbir şey kaldırılmadı.',
};
