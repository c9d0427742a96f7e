import type { ExtractedCv } from '../../src/import/importSchemas.js';

/** What a model would extract from dev/samplePdf/sample-cv.pdf in the repository's root. */
export const SAMPLE_EXTRACTION = {
  fullName: 'Selin Aydın',
  headline: 'Senior Product Designer',
  email: 'selin.aydin@example.com',
  phone: '+90 555 000 00 34',
  location: 'İstanbul, Türkiye',
  summary:
    'Product designer with eight years in payments and retail. I turn research into simple flows and build the design systems that keep them consistent.',
  experience: [
    {
      role: 'Senior Product Designer',
      organization: 'Kuzey Pay',
      city: 'İstanbul',
      startDate: '2022-03',
      endDate: null,
      isCurrent: true,
      bullets: [
        'Redesigned onboarding for 1.2 million customers and raised completion from 61% to 78%.',
        'Built a design system of 90 components that four product teams share.',
        'Mentor three designers and run the weekly critique.',
      ],
    },
    {
      role: 'Product Designer',
      organization: 'Harbour Market',
      city: 'Rotterdam',
      startDate: '2018-09',
      endDate: '2022-02',
      isCurrent: false,
      bullets: [
        'Designed the checkout of the iOS and Android apps, which halved abandoned baskets.',
        'Ran more than 40 usability studies in three countries.',
      ],
    },
    {
      role: 'Volunteer Tutor',
      organization: 'Code Club',
      city: null,
      startDate: null,
      endDate: null,
      isCurrent: false,
      bullets: ['Taught interface design to secondary school students.'],
    },
  ],
  education: [
    {
      school: 'Middle East Technical University',
      degree: 'BSc',
      field: 'Industrial Design',
      startDate: '2014',
      endDate: '2018',
    },
  ],
  skills: ['Figma', 'Prototyping', 'User research', 'Design systems', 'Accessibility'].map(
    name => ({ name }),
  ),
  projects: [
    {
      name: 'Durak',
      description: 'An open-source icon set for public transport apps.',
      url: 'https://durak.example.com',
    },
  ],
  languages: [
    { language: 'Turkish', level: 'native' },
    { language: 'English', level: 'fluent' },
  ],
  references: [],
  links: [{ kind: 'linkedin', url: 'https://www.linkedin.com/in/example-selin' }],
} satisfies ExtractedCv;
