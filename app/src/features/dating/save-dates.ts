import { notify } from '@/components/notify';
import { setDates, type DateSetting } from '@/features/library';
import { i18n } from '@/lib/i18n';

/** For a date that is kept at a tap, with no Save button to report through. */
export async function saveDates(settings: readonly DateSetting[]): Promise<void> {
  if (!(await setDates(settings))) notify({ kind: 'error', title: i18n.t('dating.notSaved') });
}
