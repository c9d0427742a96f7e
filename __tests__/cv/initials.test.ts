import { getInitials } from '../../src/cv/initials';

it.each([
  ['the first and last of three words', 'Ada Maria Lovelace', 'en', 'AL'],
  ['one letter for one word', 'ışıl', 'tr', 'I'],
  ['dotted and dotless capitals in Turkish', 'ipek ışıl', 'tr', 'İI'],
  ['no dotted capital in English', 'ian irving', 'en', 'II'],
  ['composed letters for decomposed input', 'Çağrı Şen'.normalize('NFD'), 'tr', 'ÇŞ'],
  ['letters rather than punctuation', '  "Ada" (Lovelace) 🚀 ', 'en', 'AL'],
  ['nothing for an empty name', '', 'en', ''],
])('takes %s', (_, fullName, language, expected) => {
  expect(getInitials(fullName, language)).toBe(expected);
});
