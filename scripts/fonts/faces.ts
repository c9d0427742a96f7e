export interface FaceSource {
  family: string;
  /** The directory of the face in its `@expo-google-fonts` package. */
  variant: string;
  isSerif: boolean;
  characters: string;
}

function getRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return Array.from({ length }, (_, index) => String.fromCodePoint(firstCodePoint + index)).join(
    '',
  );
}

const LATIN = [
  getRange(0x20, 0x7e),
  getRange(0xa0, 0x17f), // Latin-1 and Latin Extended-A
  'ƏəȘșȚț',
  '–—‘’‚“”„†•…‰′″‹›€₺₼₽₹™−≈≠≤≥',
].join('');

const EXTENDED = [
  LATIN,
  getRange(0x180, 0x2af), // Latin Extended-B and IPA letters
  getRange(0x2b9, 0x2bf), // Modifier apostrophes of transliterated names
  getRange(0x300, 0x36f), // Combining marks
  getRange(0x370, 0x52f), // Greek and Cyrillic
  getRange(0x1e00, 0x1eff), // Vietnamese and other accented Latin
  getRange(0x2012, 0x2027), // Punctuation
  getRange(0x2070, 0x2089), // Superscripts and subscripts
  getRange(0x20a0, 0x20bf), // Currency signs
  '⁄№℠',
].join('');

/** Newsreader draws the lira sign like a pound sign, so a fallback font supplies it. */
const LATIN_WITHOUT_LIRA = LATIN.replace('₺', '');

const LATIN_WITH_SYMBOLS = `${LATIN}←↑→↓↔↗↘⇒∞√∑■□▪▲▶►▼◆◇○●◦★☆♥✓✗`;

export const KERNED_CHARACTERS =
  "ABCDEFGHIJKLMNOPQRSTUVWXYZÇĞİÖŞÜabcdefghijklmnopqrstuvwxyzçğıöşüé0123456789.,-/’'()";

function listFaces(
  family: string,
  kind: 'sans' | 'serif',
  variants: string[],
  characters = LATIN,
): FaceSource[] {
  return variants.map(variant => ({ family, variant, isSerif: kind === 'serif', characters }));
}

/** Every family has all Turkish letters, and its licence declares no Reserved Font Name. */
export const FACE_SOURCES: FaceSource[] = [
  ...listFaces('Cormorant Garamond', 'serif', ['600SemiBold']),
  ...listFaces('DM Sans', 'sans', ['400Regular', '700Bold']),
  ...listFaces('EB Garamond', 'serif', ['400Regular', '400Regular_Italic', '600SemiBold']),
  ...listFaces('Fira Code', 'sans', ['400Regular', '700Bold']),
  ...listFaces('Fraunces', 'serif', ['600SemiBold']),
  ...listFaces('Inter', 'sans', ['400Regular'], LATIN_WITH_SYMBOLS),
  ...listFaces('Inter', 'sans', ['600SemiBold', '700Bold']),
  ...listFaces('Manrope', 'sans', ['400Regular', '700Bold']),
  ...listFaces('Montserrat', 'sans', ['400Regular', '600SemiBold']),
  ...listFaces(
    'Newsreader',
    'serif',
    ['400Regular', '400Regular_Italic', '600SemiBold'],
    LATIN_WITHOUT_LIRA,
  ),
  ...listFaces('Noto Sans', 'sans', ['400Regular', '600SemiBold'], EXTENDED),
  ...listFaces('Noto Serif', 'serif', ['400Regular', '400Regular_Italic', '700Bold']),
  ...listFaces('Noto Serif', 'serif', ['300Light', '600SemiBold'], EXTENDED),
  ...listFaces('Poppins', 'sans', ['400Regular', '600SemiBold', '700Bold']),
  ...listFaces('Space Grotesk', 'sans', ['500Medium', '700Bold']),
  ...listFaces('Work Sans', 'sans', ['300Light', '400Regular', '600SemiBold']),
];
