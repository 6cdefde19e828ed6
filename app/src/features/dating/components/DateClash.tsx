import { asTakenAt, shownDate } from '@family/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Question } from '@/components/Question';
import { dismissRefusal, type LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';

import { saveDates } from '../save-dates';

/** A date set here lost to one set on another device, and the person chooses between them. */
export function DateClash({ photo }: { photo: LibraryPhoto }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!photo.dateConflict) return null;
  const { mine } = photo.dateConflict;
  const shownIfMine = shownDate({ ...photo, ...asTakenAt(mine) });
  return (
    <Question title={t('dating.clash.title')} testID="date-conflict">
      <Button
        compact
        label={t('dating.clash.keep', { date: format.date(photo.shown) })}
        onPress={() => void dismissRefusal(photo.id, 'date')}
      />
      <Button
        compact
        kind="secondary"
        label={t('dating.clash.use', { date: format.date(shownIfMine) })}
        onPress={() => void saveDates([{ photoId: photo.id, date: mine }])}
      />
    </Question>
  );
}
