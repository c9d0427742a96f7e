import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import type { PhoneOptions } from './support/fixtures';

const SIZES = {
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
};

export default defineConfig<PhoneOptions>({
  ...baseConfig,
  testDir: 'captures',
  testMatch: '*.capture.ts',
  outputDir: '../test-results',
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: (['light', 'dark'] as const).flatMap(colorScheme =>
    (['en', 'tr'] as const).flatMap(language =>
      Object.entries(SIZES).map(([sizeName, size]) => ({
        name: `${colorScheme}-${language}-${sizeName}`,
        use: { colorScheme, language, ...size },
      })),
    ),
  ),
});
