export const templatePicker = {
  title: 'Template',
  filterLabel: 'Show templates',
  filters: { all: 'All', free: 'Free', pro: 'Pro' },
  preview: 'Preview {{template}}',
  nothingSelected: 'Choose a template',
  sampleContent:
    'Sample text fills these pages until you add your own. It never goes into your CV.',
  descriptions: {
    modern: 'Clean, two columns',
    classic: 'Traditional, compact',
    executive: 'Bold, skills first',
    creative: 'Colourful sidebar',
    nordic: 'Calm and orderly',
    prestige: 'Deep green sidebar',
    minimal: 'Plain and airy',
    luxe: 'Black and gold',
    developer: 'For technical roles',
    horizon: 'Career timeline',
    editorial: 'Magazine style',
    accent: 'One vivid colour',
    elegant: 'Refined, centred',
  },
};
