import { limits, readInviteCode } from '@family/core';
import type { Campfire } from '@family/core/contract';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Text } from '@/components/Text';
import { color, radius, space } from '@/lib/tokens';

import { campfiresApi } from '../api/campfires-api';
import { useChange } from '../hooks/useChange';

const length = limits.inviteCodeLength;

export function JoinForm({ onJoined }: { onJoined: (campfire: Campfire) => void }): ReactElement {
  const { t } = useTranslation();
  const change = useChange();
  const [code, setCode] = useState('');
  const [isPasteEmpty, setPasteEmpty] = useState(false);
  const isWhole = code.length === length;

  function type(text: string): void {
    setCode(readInviteCode(text).slice(0, length));
    setPasteEmpty(false);
    if (change.failure) change.reset();
  }

  async function paste(): Promise<void> {
    // The person may refuse, and a browser on plain http has no clipboard to read.
    const text = await getStringAsync().catch(() => '');
    if (readInviteCode(text)) type(text);
    else setPasteEmpty(true);
  }

  function submit(): void {
    setPasteEmpty(false);
    if (isWhole) change.run(() => campfiresApi.join(code).then(onJoined));
  }

  return (
    <>
      <Text tone="secondary">
        {t('campfires.joinHint')} {t('campfires.codeLength', { length })}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === code.length && styles.next,
                !!change.failure && styles.refused,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1}>
                {code.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('campfires.inviteCode')}
          value={code}
          onChangeText={type}
          onSubmitEditing={submit}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          testID="code-input"
        />
      </View>
      <ErrorText>{isPasteEmpty ? t('campfires.nothingToPaste') : change.failure}</ErrorText>
      <Button
        compact
        kind="quiet"
        icon="clipboard-outline"
        label={t('campfires.paste')}
        onPress={() => void paste()}
      />
      <Button
        label={t('campfires.join')}
        onPress={submit}
        disabled={!isWhole}
        busy={change.busy}
        testID="join-campfire"
      />
    </>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: space.xs },
  cell: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: color.transparent,
    backgroundColor: color.field,
  },
  next: { borderColor: color.ink },
  refused: { borderColor: color.danger },
  // iOS gives no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: color.transparent, fontSize: 16 },
});
