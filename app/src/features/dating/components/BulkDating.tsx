import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoableDating } from '../hooks/useUndoableDating';
import { DateSheet } from './DateSheet';
import { UndoBar } from './UndoBar';

interface Props {
  /** The photos to ask a date for, or null while nothing is asked. */
  photoIds: readonly string[] | null;
  onClose: () => void;
  onDated: () => void;
}

/** Asks for one date for many photos, then offers Undo where it stands. */
export function BulkDating({ photoIds, onClose, onDated }: Props): ReactElement {
  const { t } = useTranslation();
  const dating = useUndoableDating();
  return (
    <>
      <UndoBar dating={dating} />
      {photoIds && (
        <DateSheet
          commits
          title={t('dating.whenMany', { count: photoIds.length })}
          initial={null}
          onClose={onClose}
          onDone={(date) => {
            dating.apply(photoIds, date);
            onDated();
          }}
        />
      )}
    </>
  );
}
