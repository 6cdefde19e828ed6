import { limits } from '@family/core';
import { useTranslation } from 'react-i18next';

import type { ParkReason } from '@/features/library';
import { useErrorText } from '@/lib/error-text';
import { importing } from '@/locales/en/importing';

const isLocal = (reason: ParkReason): reason is keyof typeof importing.failure =>
  reason in importing.failure;

/** Words why an upload failed, whether on this device or at the server. */
export function useFailureText(): (reason: ParkReason) => string {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const megabytes = limits.pickedFileBytes / 2 ** 20;
  const megapixels = limits.pickedFilePixels / 1e6;
  return (reason) =>
    isLocal(reason)
      ? t(`importing.failure.${reason}`, { megabytes, megapixels })
      : errorText(reason);
}
