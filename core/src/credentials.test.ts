import { expect, it } from 'vitest';

import { emailProblem, normalizeEmail } from './credentials';

it.each([
  ' Rahim1971@Example.com\u00a0',
  'rahim১৯৭১@example.com',
  '\u202arahim1971@example.com\u202c',
  'rahim1971\uff20example.com',
  'mailto:rahim1971@example.com',
  'Rahim Uddin <rahim1971@example.com>',
  'rahim1971@example.com. ',
  'rahim1971@example.com।',
])('reads %j as the one address', (typed) => {
  expect(normalizeEmail(typed)).toBe('rahim1971@example.com');
});

it.each([
  'rahim@example',
  'rahim uddin@example.com',
  'a@example.com, b@example.com',
  '01711000000',
])('refuses %j', (typed) => expect(emailProblem(typed)).toBe('invalid_email'));
