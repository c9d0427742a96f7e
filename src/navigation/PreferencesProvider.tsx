import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../hooks/useServices';
import { createI18n } from '../i18n';
import { selectAppearance, selectLanguage } from '../store/accountSelectors';
import { useAppSelector } from '../store/hooks';
import { DARK_COLORS, LIGHT_COLORS, ThemeContext } from '../theme';

/** Applies the account's interface language and appearance to everything below it. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const [i18n] = useState(() => createI18n(language));
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => device.setAppearance(appearance), [appearance, device]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
