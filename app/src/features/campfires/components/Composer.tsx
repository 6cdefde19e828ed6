import { entryKinds, limits, requiredTextProblem, textLength } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ErrorText } from '@/components/ErrorText';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useConnectivity } from '@/lib/connectivity';
import { color, size, space } from '@/lib/tokens';

import { useChange } from '../hooks/useChange';
import {
  changeDraft,
  discardDraft,
  draftAt,
  sendDraft,
  useDrafts,
  type DraftPlace,
} from '../store/drafts';
import { Attachment } from './Attachment';
import { PhotoChooser } from './PhotoChooser';

interface Props {
  place: DraftPlace;
  /** Called once the draft is sent, or an edit is given up. */
  onDone: () => void;
}

const CHARACTERS_IN_A_LINE = 25;
const MOST_LINES = 5;

/** A phone's field grows by itself, and a browser's does not. */
const browserRows = (text: string): object | undefined =>
  Platform.select({
    web: {
      rows: Math.min(
        MOST_LINES,
        text.split('\n').length + Math.floor(text.length / CHARACTERS_IN_A_LINE),
      ),
    },
  });

export function Composer({ place, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useConnectivity((state) => state.online);
  const draft = useDrafts(useShallow((drafts) => draftAt(place, drafts)));
  const change = useChange();
  const [isChoosing, setChoosing] = useState(false);
  const problem = requiredTextProblem(draft.text.trim(), limits.entryLength);
  const lengthError =
    problem === 'text_too_long'
      ? t('campfires.tooLong', { length: textLength(draft.text.trim()), limit: limits.entryLength })
      : null;

  function stopEditing(): void {
    discardDraft(place);
    onDone();
  }

  function attach(photoId: string): void {
    changeDraft(place, { photoId });
    setChoosing(false);
  }

  return (
    <View style={styles.composer} testID="composer">
      {place.entry && (
        <View style={styles.row}>
          <Text variant="smallStrong" style={styles.wide}>
            {t('campfires.editing')}
          </Text>
          <Button compact kind="quiet" label={t('common.cancel')} onPress={stopEditing} />
        </View>
      )}
      <Attachment place={place} draft={draft} />
      <TextField
        {...browserRows(draft.text)}
        multiline
        hideLabel
        label={t(`campfires.placeholders.${draft.kind}`)}
        placeholder={t(`campfires.placeholders.${draft.kind}`)}
        value={draft.text}
        onChangeText={(text) => changeDraft(place, { text })}
        readOnly={!!place.entry && change.busy}
        error={lengthError}
        style={styles.input}
        testID="entry-input"
      />
      <ErrorText>{online ? change.failure : t('common.offline')}</ErrorText>
      <View style={styles.row}>
        <IconButton
          icon="image-outline"
          label={t('campfires.attach')}
          onPress={() => setChoosing(true)}
        />
        <View role="radiogroup" style={[styles.row, styles.wide, styles.kinds]}>
          {entryKinds.map((kind) => (
            <Chip
              key={kind}
              label={t(`campfires.kinds.${kind}`)}
              selected={kind === draft.kind}
              onPress={() => changeDraft(place, { kind })}
            />
          ))}
        </View>
        <Button
          compact
          label={t('campfires.send')}
          disabled={!online || problem !== null}
          busy={change.busy}
          onPress={() => change.run(() => sendDraft(place).then(onDone))}
          testID="send-entry"
        />
      </View>
      {isChoosing && <PhotoChooser onChoose={attach} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderTopColor: color.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wide: { flex: 1 },
  kinds: { flexWrap: 'wrap' },
  input: { maxHeight: 140 },
});
