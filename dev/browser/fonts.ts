import interRegularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interMediumUrl from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import interSemiBoldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBoldUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { faces } from '../../assets/fonts/manifest.json';

// The first family in react-native-web's system font stack. Inter is the closest free match for
// the phones' system fonts, and makes captures the same on every machine.
const SYSTEM_FONT_FAMILY = '-apple-system';
const SYSTEM_FONT_URLS = {
  400: interRegularUrl,
  500: interMediumUrl,
  600: interSemiBoldUrl,
  700: interBoldUrl,
};

const templateFontUrls = import.meta.glob<string>('../../assets/fonts/ttf/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Registers the fonts that the native projects link, under the same names. */
export async function loadFonts(): Promise<void> {
  const interfaceFonts = [
    new FontFace('Ionicons', `url(${ioniconsUrl})`),
    ...Object.entries(SYSTEM_FONT_URLS).map(
      ([weight, url]) => new FontFace(SYSTEM_FONT_FAMILY, `url(${url})`, { weight }),
    ),
  ];
  const templateFonts = faces.map(
    ({ postScriptName, weight, isItalic }) =>
      new FontFace(
        postScriptName,
        `url(${templateFontUrls[`../../assets/fonts/ttf/${postScriptName}.ttf`]})`,
        { weight: String(weight), style: isItalic ? 'italic' : 'normal' },
      ),
  );
  [...interfaceFonts, ...templateFonts].forEach(font => document.fonts.add(font));
  await Promise.all(interfaceFonts.map(font => font.load()));
}
