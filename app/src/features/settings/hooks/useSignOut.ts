import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/confirm';
import { signOut } from '@/features/auth';
import { useUnsentWork } from '@/features/library';

const kinds = ['photos', 'edits', 'drafts', 'conflicts', 'entries'] as const;

/** Signing out wipes this device's copy, so it first counts whatever is kept nowhere else. */
export function useSignOut(unsentEntryCount: number): () => Promise<void> {
  const { t } = useTranslation();
  const unsent = { ...useUnsentWork(), entries: unsentEntryCount };
  return async () => {
    const counts = kinds
      .filter((kind) => unsent[kind] > 0)
      .map((kind) => t(`settings.unsent.${kind}`, { number: unsent[kind] }));
    const question =
      counts.length > 0
        ? {
            title: t('settings.unsentTitle'),
            body: [t('settings.unsentBody'), ...counts].join('\n'),
            action: t('settings.signOutAnyway'),
            danger: true,
          }
        : {
            title: t('settings.signOutTitle'),
            body: t('settings.signOutBody'),
            action: t('settings.signOut'),
          };
    if (await confirm(question)) await signOut();
  };
}
