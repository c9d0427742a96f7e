import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  title: 'Asistan',
  welcome: {
    title: 'Siz anlatın, ben yazayım',
    message: 'Anlattıklarınızı doğru bölüme eklerim, eksik bilgi varsa sorarım.',
    exampleHint: 'Bu örneği mesaj kutusuna yazar',
    privacy:
      "Mesajlarınız ve bu CV'nin metni Sayfa'nın sunucusuna ve yapay zekâ modeline gider. Fotoğrafınız gitmez, sohbet saklanmaz.",
  },
  examples: {
    job: "2019'da Mavi Kargo'da analist olarak başladım, 2021'de ayrıldım",
    summary: 'Özetimi daha profesyonel yap',
    skills: 'Becerilerime Excel ve Power BI ekle',
  },
  message: 'Mesaj',
  placeholder: 'Deneyiminizi anlatın…',
  answerPlaceholder: 'Yanıtınız…',
  send: 'Gönder',
  stop: 'Durdur',
  thinking: 'Düşünüyor…',
  remaining_one: 'Bugün kalan mesaj hakkınız: {{remaining}}/{{count}}',
  remaining_other: 'Bugün kalan mesaj hakkınız: {{remaining}}/{{count}}',
  tooLong: '{{length}}/{{limit}} karakter. Göndermek için kısaltın.',
  offline: 'Mesaj göndermek için internete bağlanın.',
  exhausted: 'Bugünkü mesaj hakkınız bitti.',
  applied: 'Asistan taslağınızı değiştirdi.',
  replied: 'Asistan yanıt verdi.',
  status: { added: 'Eklendi', changed: 'Değişti', removed: 'Silindi' },
  previousText: 'Silinen: {{text}}',
  undo: {
    done: 'Geri alındı',
    title: 'Sonraki değişiklikler de geri alınsın mı?',
    message_one: 'Bu değişikliğin öncesine dönerseniz sonraki {{count}} değişiklik de geri alınır.',
    message_other:
      'Bu değişikliğin öncesine dönerseniz sonraki {{count}} değişiklik de geri alınır.',
    confirm: 'Tümünü geri al',
  },
  failures: {
    network: 'Asistana ulaşılamadı. İnternet bağlantınızı kontrol edin.',
    timeout: 'Asistan zamanında yanıt veremedi.',
    server: 'Asistan yanıt veremedi. Mesaj hakkınızdan düşülmedi.',
    unavailable:
      "Asistan şu anda kullanılamıyor. CV'nizi kendiniz düzenlemeye devam edebilirsiniz.",
    rateLimited: 'Çok fazla istek gönderildi. Bir süre bekleyip tekrar deneyin.',
    invalidDraft: "CV'nizin bir bölümü gönderilemeyecek kadar uzun. Önce o bölümü kısaltın.",
    draftChanged: "Bu arada CV'nizin o bölümünü düzenlediğiniz için hiçbir şey değiştirilmedi.",
  },
};
