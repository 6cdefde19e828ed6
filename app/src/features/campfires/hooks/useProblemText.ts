import { useTranslation } from 'react-i18next';

import { useConnectivity } from '@/lib/connectivity';
import { useErrorText } from '@/lib/error-text';
import { failureOf } from '@/lib/http';

/** Words a failed call, telling no connection apart from a server that does not answer. */
export function useProblemText(): (error: unknown) => string {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useConnectivity((state) => state.online);
  return (error) =>
    !online && failureOf(error).code === 'unreachable' ? t('common.offline') : errorText(error);
}
