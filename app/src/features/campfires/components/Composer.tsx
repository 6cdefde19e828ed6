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
import { space } from '@/lib/tokens';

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
import { SendButton } from './SendButton';

interface Props {
  place: DraftPlace;
  /** Called once the draft is sent, or an edit is given up. */
  onDone: () => void;
}

/** A phone's field grows by itself. A browser too old to do so falls back on `rows`. */
const growing = Platform.select<object>({ web: { fieldSizing: 'content' } });

export function Composer({ place, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useConnectivity((state) => state.online);
  const draft = useDrafts(useShallow((drafts) => draftAt(place, drafts)));
  const change = useChange();
  const [isChoosing, setChoosing] = useState(false);
  const words = draft.text.trim();
  const problem = requiredTextProblem(words, limits.entryLength);
  const lengthError =
    problem === 'text_too_long'
      ? t('campfires.tooLong', { length: textLength(words), limit: limits.entryLength })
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
      <View style={styles.row}>
        <View role="radiogroup" aria-label={t('campfires.kind')} style={[styles.row, styles.wide]}>
          {entryKinds.map((kind) => (
            <Chip
              key={kind}
              label={t(`campfires.kinds.${kind}`)}
              selected={kind === draft.kind}
              onPress={() => changeDraft(place, { kind })}
            />
          ))}
        </View>
        <IconButton
          icon="image-outline"
          label={t('campfires.attach')}
          onPress={() => setChoosing(true)}
          testID="add-entry-photo"
        />
      </View>
      <View style={[styles.row, styles.writing]}>
        <View style={styles.wide}>
          <TextField
            {...Platform.select<object>({ web: { rows: words ? 3 : 1 } })}
            multiline
            hideLabel
            label={t(`campfires.placeholders.${draft.kind}`)}
            placeholder={t(`campfires.placeholders.${draft.kind}`)}
            value={draft.text}
            onChangeText={(text) => changeDraft(place, { text })}
            readOnly={!!place.entry && change.busy}
            style={[growing, styles.input]}
            testID="entry-input"
          />
        </View>
        <SendButton
          disabled={!online || problem !== null}
          busy={change.busy}
          onPress={() => change.run(() => sendDraft(place).then(onDone))}
        />
      </View>
      <ErrorText>
        {online ? (lengthError ?? (words && change.failure)) : t('common.offline')}
      </ErrorText>
      {isChoosing && <PhotoChooser onChoose={attach} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  writing: { alignItems: 'flex-end' },
  wide: { flex: 1 },
  input: { maxHeight: 120 },
});
