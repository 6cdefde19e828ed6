import { expect, it } from 'vitest';

import { readInviteCode } from './invite-code';

it.each([
  'AC34HJ79',
  ' ac34 hj79\n',
  'ac34-hj79',
  'Code: \u2066AC34\u200bHJ79\u2069.',
  'AC٣٤HJ٧٩',
  'a c ৩ ৪ h j ৭ ৯',
  'Join “Marketed” with this code: AC34HJ79',
  '“দাদু” আসরে যোগ দিন। কোড: AC34HJ79',
])('reads the code in %j', (text) => {
  expect(readInviteCode(text)).toBe('AC34HJ79');
});
