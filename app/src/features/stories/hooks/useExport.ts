import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/confirm';
import { notify } from '@/components/notify';
import { useUnsentWork } from '@/features/library';
import { useErrorText } from '@/lib/error-text';
import { useLanguage } from '@/lib/i18n';
import { saveArchive } from '@/platform/save-archive';

import { requestExport } from '../api/stories-api';

export interface Export {
  start(): Promise<void>;
  /** In words, while an export runs. */
  progress: string | null;
}

const MEGABYTE = 1024 * 1024;

export function useExport(): Export {
  const { t } = useTranslation();
  const language = useLanguage();
  const errorText = useErrorText();
  const { photos, edits, drafts } = useUnsentWork();
  const [megabytes, setMegabytes] = useState<number | null>(null);
  const [total, setTotal] = useState(0);

  const confirmLeavingOut = (): Promise<boolean> =>
    confirm({
      title: t('stories.export.unsentTitle'),
      body: t('stories.export.unsentBody'),
      action: t('stories.export.anyway'),
    });

  async function start(): Promise<void> {
    if (megabytes !== null) return;
    if (photos + edits + drafts > 0 && !(await confirmLeavingOut())) return;
    const fail = (detail: string): void =>
      notify({ kind: 'error', title: t('stories.export.failed'), detail });

    setMegabytes(0);
    const ticket = await requestExport(language).catch((error: unknown) => fail(errorText(error)));
    if (ticket) {
      setTotal(Math.ceil(ticket.aboutBytes / MEGABYTE));
      const outcome = await saveArchive(ticket.url, (bytes) =>
        setMegabytes(Math.floor(bytes / MEGABYTE)),
      ).catch(() => fail(t('stories.export.interrupted')));
      if (outcome === 'downloading')
        notify({ kind: 'success', title: t('stories.export.started') });
    }
    setMegabytes(null);
  }

  if (megabytes === null) return { start, progress: null };
  const progress =
    megabytes === 0
      ? t('stories.export.preparing')
      : t('stories.export.progress', { megabytes, total: Math.max(total, megabytes) });
  return { start, progress };
}
