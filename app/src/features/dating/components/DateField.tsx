/** A photo's date, where it came from, and the way to change it. */

import { asTakenAt, shownDate } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LibraryPhoto } from '@/features/library';
import { useErrorText } from '@/lib/error-text';
import { useFormat } from '@/lib/format';
import { size, space } from '@/lib/tokens';

import type { DateDraft } from '../hooks/useDateDraft';
import { saveDates } from '../save-dates';
import { DateClash } from './DateClash';
import { DateSheet } from './DateSheet';

interface Props {
  photo: LibraryPhoto;
  draft: DateDraft;
}

export function DateField({ photo, draft }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  // The draft as it was on opening: a date that arrives behind the sheet has not been seen.
  const [opened, setOpened] = useState<DateDraft | null>(null);
  const { source, date, precision } = shownDate({ ...photo, ...asTakenAt(draft.date) });
  const shown = { date, precision };
  const isGuess = photo.needsDate && source !== 'added' && !draft.isDirty;
  const origin = t(`dating.origin.${draft.isDirty ? 'unsaved' : source}`);

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={`${t('dating.change', { date: format.date(shown) })}. ${origin}`}
        onPress={() => setOpened(draft)}
        style={styles.row}
        testID="date-field"
      >
        <View style={styles.words}>
          <Text variant="title">{format.date(shown)}</Text>
          <Text variant="small" tone="secondary" aria-live="polite" testID="date-origin">
            {origin}
          </Text>
        </View>
        <Icon name="calendar-outline" />
      </Touchable>
      <ErrorText>{draft.problem && errorText(draft.problem)}</ErrorText>
      {isGuess && (
        <Button
          compact
          kind="secondary"
          icon="checkmark"
          label={t('dating.confirmGuess')}
          onPress={() => void saveDates([{ photoId: photo.id, date: shown }])}
          style={styles.confirm}
          testID="confirm-date"
        />
      )}
      <DateClash photo={photo} />
      {opened && (
        <DateSheet
          title={t('dating.when')}
          initial={draft.date ?? (photo.needsDate ? null : shown)}
          onDone={opened.choose}
          onClear={opened.date ? () => opened.choose(null) : undefined}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  confirm: { alignSelf: 'flex-start' },
});
