import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  allowanceReset: {
    today: 'Haklarınız bugün {{time}} itibarıyla yenilenir.',
    tomorrow: 'Haklarınız yarın {{time}} itibarıyla yenilenir.',
  },
  reasons: {
    template: {
      title: 'Her tasarımla paylaşın',
      message: '{{template}}, {{premiumCount}} Pro şablondan biri.',
    },
    assistant: {
      title: 'Asistanla devam edin',
      message: 'Bugünkü ücretsiz mesaj hakkınız bitti.',
    },
    import: {
      title: 'Daha fazla PDF aktarın',
      message: 'Bugünkü ücretsiz aktarım hakkınız bitti.',
    },
    upgrade: {
      title: 'Sayfa Pro ile daha fazlası',
      message: 'Tüm şablonlar, daha fazla günlük hak.',
    },
  },
  expiredOn: 'Pro, {{date}} tarihinde sona erdi.',
  comparison: {
    free: 'Ücretsiz',
    templates: 'Paylaşılabilen şablon',
    assistant: 'Günlük asistan mesajı',
    import: 'Günlük PDF aktarımı',
    rowLabel: '{{feature}}: ücretsiz planda {{free}}, Pro planda {{pro}}',
  },
  plans: {
    label: 'Plan',
    loading: 'Fiyatlar yükleniyor',
    monthly: 'Aylık',
    yearly: 'Yıllık',
    saving: '%{{percent}} tasarruf',
    monthlyEquivalent: 'Ayda {{price}}',
    cancelAnyTime: 'Taahhüt yok',
  },
  renewalTerms: {
    monthly: 'Mağazadan iptal edene kadar her ay yenilenir.',
    yearly: 'Mağazadan iptal edene kadar her yıl yenilenir.',
  },
  buy: {
    monthly: 'Aylık abone ol · {{price}}',
    yearly: 'Yıllık abone ol · {{price}}',
  },
  subscribe: 'Abone ol',
  purchasing: 'İşlem tamamlanıyor…',
  restore: 'Geri yükle',
  freeTemplates: 'Ücretsiz şablonlar',
  activate: "Pro'yu etkinleştir",
  activating: 'Pro etkinleştiriliyor…',
  chooseFreeTemplate: 'Ücretsiz bir şablon seç',
  offline: 'Abone olmak veya geri yüklemek için internete bağlanın.',
  plansFailed: 'Fiyatlar yüklenemedi.',
  outcomes: {
    cancelled: 'İşlem iptal edildi. Sizden ücret alınmadı.',
    purchaseFailed: 'İşlem tamamlanamadı. Tekrar deneyin.',
    restoreFailed: 'Mağazaya ulaşılamadı. Tekrar deneyin.',
    nothingToRestore: 'Bu mağaza hesabında geri yüklenecek bir abonelik yok.',
    expired: 'Önceki aboneliğiniz sona ermiş.',
    unconfirmed: 'Ödemeniz alındı ancak Pro henüz etkinleşmedi. Yeniden ödeme yapmanız gerekmez.',
    unreachable: 'Önceki aboneliğiniz kontrol edilemedi. Biraz sonra tekrar deneyin.',
    inUse: 'Bu abonelik başka bir Sayfa hesabına ait. Kullanmak için o hesapla giriş yapın.',
    invalid:
      'Mağaza bu işlemi doğrulamadı. Ücret alındıysa aboneliği geri yüklemeyi deneyin veya mağazadan iade isteyin.',
  },
  success: {
    title: 'Sayfa Pro etkin',
    message: '{{templateCount}} şablonun tamamı artık sizin. Günlük haklarınız da arttı.',
    continue: 'Devam et',
  },
  noStore: {
    title: 'Abonelik şu an sunulmuyor',
    template:
      "{{template}} için Pro gerekiyor ancak bu sürümde Pro satın alınamıyor. Aynı CV'yi {{freeCount}} ücretsiz şablondan biriyle paylaşabilirsiniz.",
    allowance: 'Bu sürümde Pro satın alınamıyor.',
    upgrade:
      'Bu sürümde Pro satın alınamıyor. {{freeCount}} ücretsiz şablonu ve günlük haklarınızı kullanmaya devam edebilirsiniz.',
  },
};
