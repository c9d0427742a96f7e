import type { templatePicker as english } from '../en/templatePicker';

export const templatePicker: typeof english = {
  title: 'Şablon',
  filterLabel: 'Gösterilen şablonlar',
  filters: { all: 'Tümü', free: 'Ücretsiz', pro: 'Pro' },
  preview: '{{template}} ile önizle',
  nothingSelected: 'Bir şablon seçin',
  sampleContent: "Şimdilik örnek metin görünüyor. Bu metin CV'nize eklenmez.",
  descriptions: {
    modern: 'Yalın, iki sütunlu',
    classic: 'Geleneksel, derli toplu',
    executive: 'Güçlü, beceri odaklı',
    creative: 'Renkli yan sütun',
    nordic: 'Sakin ve düzenli',
    prestige: 'Koyu yeşil yan sütun',
    minimal: 'Sade ve ferah',
    luxe: 'Siyah ve altın',
    developer: 'Yazılımcılar için',
    horizon: 'Kariyer çizelgesi',
    editorial: 'Dergi tarzı',
    accent: 'Tek canlı renk',
    elegant: 'Zarif, ortalanmış',
  },
};
