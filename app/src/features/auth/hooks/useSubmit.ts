import type { ErrorCode } from '@family/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useErrorText } from '@/lib/error-text';

export interface Submission<Field extends string> {
  submit: () => void;
  busy: boolean;
  /** Each field's problem in words, once the form has been tried. */
  errorOf: (field: Field) => string | null;
  /** The server's refusal in words. */
  failure: string | null;
}

/** Sends a form, unless one of its fields has a problem. */
export function useSubmit<Field extends string>(
  problems: Record<Field, ErrorCode | null>,
  send: () => Promise<unknown>,
): Submission<Field> {
  const errorText = useErrorText();
  const [wasTried, setTried] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: send });
  return {
    submit() {
      if (isPending) return;
      setTried(true);
      if (Object.values(problems).some(Boolean)) reset();
      else mutate();
    },
    busy: isPending,
    errorOf: (field) => (wasTried && problems[field] ? errorText(problems[field]) : null),
    failure: error && errorText(error),
  };
}
