/** Field rules shared by several calls. A refinement's message is the `ErrorCode` to answer with. */

import { z } from 'zod';

import { errorStatus, type ErrorCode } from '../errors';
import { requiredTextProblem } from '../text/length';
import { storableText } from '../text/storable';

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });
export const day = z.string().regex(/^\d{4}-\d\d-\d\d$/);
export const idParams = z.object({ id });

export function checkedBy(problemOf: (text: string) => ErrorCode | null): z.ZodString {
  return z
    .string()
    .overwrite(storableText)
    .superRefine((text, context) => {
      const problem = problemOf(text);
      if (problem) context.addIssue({ code: 'custom', message: problem });
    });
}

export function requiredText(maxLength: number): z.ZodString {
  return checkedBy((text) => requiredTextProblem(text.trim(), maxLength)).trim();
}

export const errorBody = z.object({
  code: z.enum(Object.keys(errorStatus) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
});
