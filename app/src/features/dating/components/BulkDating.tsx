import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { datesOf, useUndoableDating, type UndoableDating } from '../hooks/useUndoableDating';
import { DateSheet } from './DateSheet';
import { UndoBar } from './UndoBar';

interface Props {
  /** The photos to ask a date for, or null while nothing is asked. */
  photoIds: readonly string[] | null;
  onClose: () => void;
  onDated: () => void;
}

function OneDateSheet(
  props: Props & { photoIds: readonly string[]; dating: UndoableDating },
): ReactElement {
  const { photoIds, dating, onClose, onDated } = props;
  const { t } = useTranslation();
  // Taken on opening: a date that arrives from another device meanwhile has not been seen.
  const [seen] = useState(() => datesOf(photoIds));
  const count = seen.filter(({ date }) => date).length;
  return (
    <DateSheet
      commits
      title={t('dating.whenMany', { count: seen.length })}
      warning={count > 0 ? t('dating.replacesSet', { count }) : undefined}
      initial={null}
      onClose={onClose}
      onDone={(date) => {
        dating.apply(seen, date);
        onDated();
      }}
    />
  );
}

/** Asks for one date for many photos, then offers Undo where it stands. */
export function BulkDating({ photoIds, ...props }: Props): ReactElement {
  const dating = useUndoableDating();
  return (
    <>
      <UndoBar dating={dating} />
      {photoIds && <OneDateSheet {...props} photoIds={photoIds} dating={dating} />}
    </>
  );
}
