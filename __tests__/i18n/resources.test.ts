import { en } from '../../src/i18n/en';
import { tr } from '../../src/i18n/tr';

function flattenTexts(resource: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    flattenTexts(resource).map(([key, text]) => [key, new Set(text.match(/{{\w+}}|<\w+\/>/g))]),
  );
}

it('has the same placeholders in each Turkish text as in the English one', () => {
  expect(getPlaceholdersByKey(tr)).toEqual(getPlaceholdersByKey(en));
});

it('puts no Turkish suffix on a placeholder, whose vowels are unknown', () => {
  expect(flattenTexts(tr).filter(([, text]) => /}}”?'/.test(text))).toEqual([]);
});
