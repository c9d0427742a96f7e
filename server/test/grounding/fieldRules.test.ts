import { expect, it } from 'vitest';
import { isValueGrounded } from '../../src/grounding/fieldRules.js';
import { createSourceIndex } from '../../src/grounding/sourceIndex.js';

function isGroundedIn(text, field, value) {
  return isValueGrounded(field, value, createSourceIndex([text], new Date('2026-10-15')));
}

it.each([
  ['fullName', 'Çağrı Işıkgöz', 'ÇAĞRI\nIŞIKGÖZ'],
  ['fullName', 'Çağrı Işıkgöz', 'Çağrı Işıkgöz'.normalize('NFD')],
  ['fullName', 'Мария Əliyeva', 'Мария Əliyeva'],
  ['organization', '東京商事', 'Buyer, 東京商事'],
  ['organization', 'AT&T', 'Technician at AT&T'],
  ['role', 'Senior Software Engineer', 'Senior Software   Jan 2020 – Present\nEngineer'],
  ['name', 'Office workflow', 'oﬃce workﬂow'],
  ['name', 'Front-end', 'frontend'],
  ['phone', '+90 555 000 00 12', '+90 (555) 000–00–12'],
  ['url', 'https://example.com/work', '(see www.example.com/work/).'],
  ['level', 'native', 'Türkçe (Ana dil)'],
  ['startDate', '2019', 'Mar 2019'],
  ['bullets', 'Cut costs by 20%.', '• Cut costs\nby 20%'],
])('finds the %s "%s" in "%s"', (field, value, text) => {
  expect(isGroundedIn(text, field, value)).toBe(true);
});

it.each([
  ['name', 'Go', 'The job is gone'],
  ['name', 'C', 'C++ and C#'],
  ['organization', '—', 'Acme'],
  ['organization', 'Acme Foods', 'Acme Bank, Acme Labs and Harbour Foods'],
  ['email', 'ana@example.com', 'dana@example.com'],
  ['url', 'https://example.com', 'dana@example.com'],
  ['phone', '555 000 00 1', '555 000 00 12'],
  ['bullets', 'Cut costs by 30%.', 'Cut costs by 20%'],
])('does not find the %s "%s" in "%s"', (field, value, text) => {
  expect(isGroundedIn(text, field, value)).toBe(false);
});
