import type { DateMention } from './date-mentions';

const CONTEXT_LENGTH = 12;

const WORD_BEFORE = /(?:[৳$£€#]|\b(?:tk|rs|bdt|no|number|plot)\.?|(?:^| )(?:নং|নম্বর|রোল)) ?$/;
const UNIT_AFTER =
  /^ ?(?:(?:taka|tk|rupees|dollars|pounds|people|guests|miles|km|feet)\b(?!['’])|টাকা|জন(?:ের|কে)?(?![\u0980-\u09e3])|মাইল|\/-)/;
const DECADE_AFTER = /^(?:['’]?s\b|[ -]?(?:এ?র )?দশক)/;

/** Whether the words beside a number make it an amount, a label or a whole decade. */
export function isOtherNumber(key: string, { readings, start, end }: DateMention): boolean {
  const after = key.slice(end, end + CONTEXT_LENGTH);
  return (
    readings[0]?.precision === 'year' &&
    (WORD_BEFORE.test(key.slice(Math.max(0, start - CONTEXT_LENGTH), start)) ||
      UNIT_AFTER.test(after) ||
      DECADE_AFTER.test(after))
  );
}
