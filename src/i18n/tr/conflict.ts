import type { conflict as english } from '../en/conflict';

export const conflict: typeof english = {
  editedElsewhere: {
    title: 'Başka telefonda düzenlendi',
    message:
      '“{{title}}” için iki sürüm var. Bu telefondakini koruyun ya da diğerini yükleyin. Seçmediğiniz sürüm silinir.',
    mine: 'Benimkini koru',
    theirs: 'Diğerini yükle',
  },
  deletedElsewhere: {
    title: 'Başka telefonda silindi',
    message: '“{{title}}” başka bir telefonda silindi, ancak bu telefonda değişiklikleriniz var.',
    mine: 'Yeni CV olarak koru',
    theirs: 'Buradan da sil',
  },
  editedBeforeDeletion: {
    title: 'Daha yeni bir sürüm var',
    message:
      '“{{title}}” bu telefonda silindi, ancak başka bir telefonda yapılmış, henüz görmediğiniz değişiklikler var.',
    mine: 'Yine de sil',
    theirs: "CV'yi koru",
  },
  thisPhone: 'Bu telefon',
  otherPhone: 'Diğer telefon',
  deleted: 'Silindi',
  changedAt: { today: 'Bugün, {{time}}', yesterday: 'Dün, {{time}}', other: '{{date}}, {{time}}' },
  differences: 'Farklar',
  parts: { template: 'Şablon', photo: 'Fotoğraf' },
  unsavedEdits: '“{{choice}}” kaydedilmemiş değişikliklerinizi de siler.',
  later: 'Sonra karar ver',
  review: 'Kalacak sürümü seç',
};
