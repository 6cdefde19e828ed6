import { limits } from '@family/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { en } from '@/locales/en';

import { useFormat } from './format';
import { failureOf } from './http';

const isWorded = (problem: unknown): problem is keyof typeof en.errors =>
  typeof problem === 'string' && problem in en.errors;

/** Words a caught error, an `ErrorCode` or 'unreachable' in the reader's language. */
export function useErrorText(): (problem: unknown) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return useCallback(
    (problem) => {
      const code = typeof problem === 'string' ? problem : failureOf(problem).code;
      return t(`errors.${isWorded(code) ? code : 'internal'}`, {
        ...limits,
        earliestYear: format.year(limits.earliestYear),
      });
    },
    [t, format],
  );
}
