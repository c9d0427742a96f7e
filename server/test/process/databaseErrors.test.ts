import { expect, it } from 'vitest';
import { isDatabaseUnavailable } from '../../src/db/databaseErrors.js';

it.each([
  ['ECONNREFUSED', true],
  ['ENOTFOUND', true],
  ['57P03', true],
  ['23505', false],
])('answers whether the code %s means an unavailable database with %s', (code, expected) => {
  expect(isDatabaseUnavailable(Object.assign(new Error('failed'), { code }))).toBe(expected);
});
