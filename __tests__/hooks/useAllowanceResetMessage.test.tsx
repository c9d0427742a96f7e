import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { useAllowanceResetMessage } from '../../src/hooks/useAllowanceResetMessage';
import { createI18n } from '../../src/i18n';

afterEach(() => jest.restoreAllMocks());

describe('useAllowanceResetMessage', () => {
  it.each([
    ['en', new Date(2027, 0, 10, 17), 'Your allowance resets today at 17:00.'],
    ['en', new Date(2027, 0, 11, 5, 30), 'Your allowance resets tomorrow at 05:30.'],
    ['tr', new Date(2027, 0, 11, 3), 'Haklarınız yarın 03:00 itibarıyla yenilenir.'],
  ])('words the reset in %s and in local time (case %#)', (language, resetsAt, expected) => {
    jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 10, 9).getTime());
    const i18n = createI18n(language);
    const { result } = renderHook(useAllowanceResetMessage, {
      wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
    });

    expect(result.current(resetsAt.toISOString())).toBe(expected);
  });
});
